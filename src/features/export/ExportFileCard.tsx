import FileArchive from 'lucide-react-native/icons/file-archive';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { StyleSheet, View } from 'react-native';

import { formatFileSize } from '../../lib/format';
import { AppText, ContentCard, IconSquare, Spinner, StatusSymbol } from '../../ui';
import type { ExportFormat, ExportState } from './exportQueries';

const FORMATS = {
  json: { icon: FileBraces, name: 'JSON file' },
  zip: { icon: FileArchive, name: 'JSON and files' },
  csv: { icon: FileSpreadsheet, name: 'Spreadsheet' },
};

interface ExportFileCardProps {
  format: ExportFormat;
  /** Undefined while the file is being prepared. */
  readyExport: ExportState | undefined;
}

export function ExportFileCard({ format, readyExport }: ExportFileCardProps) {
  const { icon, name } = FORMATS[format];
  return (
    <ContentCard style={styles.card}>
      <IconSquare icon={icon} size="medium" />
      <View style={styles.text}>
        <AppText weight="600" numberOfLines={1} ellipsizeMode="middle">
          {readyExport?.fileName ?? name}
        </AppText>
        <AppText variant="labelMedium" color="foregroundLow">
          {readyExport
            ? `${name} · ${formatFileSize(readyExport.sizeBytes ?? 0)}`
            : 'You can close this and come back.'}
        </AppText>
      </View>
      {readyExport ? <StatusSymbol status="done" size={18} /> : <Spinner />}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 1 },
});
