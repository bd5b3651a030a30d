import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import FolderGit from 'lucide-react-native/icons/folder-git-2';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Platform, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { AppText, ContentCard, createStyles, Icon, type IconComponent } from '../../ui';
import { buildTreeRows, type TreeRow } from './treeRows';

const ICONS = { directory: FolderOpen, workDirectory: Folder, file: FileText };
const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

interface TreePreviewProps {
  name: string;
  preview: Schemas['RepositoryPreview'];
}

export function TreePreview({ name, preview }: TreePreviewProps) {
  const styles = useStyles();
  const root: TreeRow = { path: name, name, depth: 0, kind: 'directory', taskCount: 0 };
  return (
    <>
      <ContentCard>
        <View>
          <TreeLine row={root} icon={FolderGit} />
          {buildTreeRows(preview).map((row) => (
            <TreeLine key={row.path} row={row} icon={ICONS[row.kind]} />
          ))}
        </View>
      </ContentCard>
      {Object.keys(preview.taskCountsByDirectory).length > 0 && (
        <AppText variant="labelMedium" color="foregroundLow" style={styles.note}>
          Each closed folder holds a README that lists its tasks.
        </AppText>
      )}
    </>
  );
}

function TreeLine({ row, icon }: { row: TreeRow; icon: IconComponent }) {
  const styles = useStyles();
  const count = row.taskCount > 0 ? formatCount(row.taskCount, 'task') : null;
  const label = [row.kind === 'file' ? 'File' : 'Folder', row.path, count];
  return (
    <View accessible accessibilityLabel={label.filter(Boolean).join(', ')} style={styles.line}>
      {Array.from({ length: row.depth }, (_, index) => (
        <View key={index} style={styles.guide} />
      ))}
      <Icon icon={icon} size={15} color={row.kind === 'file' ? 'foregroundLow' : undefined} />
      <AppText
        variant="labelLarge"
        color={row.kind === 'file' ? 'foregroundMedium' : 'foregroundHigh'}
        style={styles.name}
      >
        {row.name}
      </AppText>
      {count && (
        <AppText variant="labelMedium" color="foregroundLow">
          {count}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  guide: {
    alignSelf: 'stretch',
    width: 1,
    marginLeft: 7,
    marginRight: 12,
    backgroundColor: colors.strokeEmphasis,
  },
  name: { flex: 1, paddingHorizontal: 8, paddingVertical: 4, fontFamily: MONOSPACE_FONT },
  note: { marginTop: 8, marginHorizontal: 4 },
}));
