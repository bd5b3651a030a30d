import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatFileSize } from '../../lib/format';
import { AppText, ContentCard, IconSquare } from '../../ui';

export interface FileDetails {
  fileName: string;
  sizeBytes: number | null;
  pages?: number | null;
}

interface FileCardProps {
  file: FileDetails;
  trailing: ReactNode;
  children?: ReactNode;
}

export function FileCard({ file, trailing, children }: FileCardProps) {
  const details = [
    file.pages && formatCount(file.pages, 'page'),
    file.sizeBytes !== null && formatFileSize(file.sizeBytes),
  ].filter(Boolean);
  return (
    <ContentCard style={styles.card}>
      <View style={styles.row}>
        <IconSquare icon={FileText} size="medium" />
        <View style={styles.text}>
          <AppText weight="600" numberOfLines={1} ellipsizeMode="middle">
            {file.fileName}
          </AppText>
          {details.length > 0 && (
            <AppText variant="labelMedium" color="foregroundLow">
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 1 },
});
