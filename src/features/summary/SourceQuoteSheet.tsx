import Pencil from 'lucide-react-native/icons/pencil';

import type { Schemas } from '../../api/types';
import { applyOpacity } from '../../theme';
import {
  AppText,
  ButtonRow,
  ContentCard,
  createStyles,
  GroupedItem,
  GroupedList,
  type IconComponent,
  ModalSheet,
  PressableButton,
  SectionHeader,
} from '../../ui';
import { describeSource } from './sourceText';

interface SourceQuoteSheetProps {
  citation: Schemas['Citation'];
  source: Schemas['SummarySource'] | null;
  /** What the quote supports, such as `{ text: 'Pilot report', label: 'Deliverable' }`. */
  usedFor: { text: string; label: string; icon: IconComponent };
  /** Adds "Edit item". */
  onEdit?: () => void;
  onClose(): void;
}

/** Shows a quote highlighted within the text around it on its page. */
export function SourceQuoteSheet({
  citation,
  source,
  usedFor,
  onEdit,
  onClose,
}: SourceQuoteSheetProps) {
  const styles = useStyles();
  const { page, quote, contextBefore, contextAfter } = citation;
  // The server trims each part, so a space is restored except before punctuation.
  const separator = /^[,.;:!?)\]]/.test(contextAfter ?? '') ? '' : ' ';
  return (
    <ModalSheet
      visible
      title={`Source: page ${page}`}
      subtitle={source ? describeSource(source) : undefined}
      onClose={onClose}
      footer={
        <ButtonRow>
          {onEdit && (
            <PressableButton variant="tonal" icon={Pencil} label="Edit item" onPress={onEdit} />
          )}
          <PressableButton label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      {!!quote && (
        <ContentCard>
          <AppText selectable variant="bodyLarge" color="foregroundLow" style={styles.passage}>
            {!!contextBefore && `…${contextBefore} `}
            <AppText color="foregroundHigh" style={styles.highlight}>
              {quote}
            </AppText>
            {!!contextAfter && `${separator}${contextAfter.replace(/\.?$/, '…')}`}
          </AppText>
        </ContentCard>
      )}
      <SectionHeader label="Used for" isFirst style={styles.header} />
      <GroupedList>
        <GroupedItem icon={usedFor.icon} title={usedFor.text} subtitle={usedFor.label} />
      </GroupedList>
    </ModalSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  passage: { lineHeight: 24 },
  highlight: { backgroundColor: applyOpacity(colors.selection, 0.24) },
  header: { paddingBottom: 0 },
}));
