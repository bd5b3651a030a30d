import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIntegrations } from '../../api/queries';
import { useServices } from '../../services/services';
import { GroupedItem, GroupedList, Icon } from '../../ui';
import { LEGAL_DOCUMENT_TITLES, openLegalDocument } from '../links/legalDocuments';

/** Links to the legal documents that the server has. Renders nothing if it has none. */
export function LegalSection({ style }: { style?: StyleProp<ViewStyle> }) {
  const { apiUrl } = useServices();
  const documents = useIntegrations().data?.legalDocuments;
  if (!documents?.length) return null;

  return (
    <GroupedList style={style}>
      {documents.map((document) => (
        <GroupedItem
          key={document}
          icon={FileText}
          title={LEGAL_DOCUMENT_TITLES[document]}
          trailing={<Icon icon={ArrowUpRight} size={16} color="foregroundLow" />}
          onPress={() => openLegalDocument(apiUrl, document)}
        />
      ))}
    </GroupedList>
  );
}
