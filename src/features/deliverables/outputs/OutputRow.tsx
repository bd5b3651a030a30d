import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { spacing } from '../../../theme';
import { GroupedItem, IconButton, IconSquare } from '../../../ui';
import { describeOutput, getOutputTitle } from '../deliverableText';
import { OutputActionIcon } from './OutputActionIcon';
import type { Output } from './outputQueries';
import { useOpenOutput } from './useOpenOutput';

interface OutputRowProps {
  output: Output;
  members: readonly Schemas['ProjectMember'][];
  onDelete?: () => void;
}

export function OutputRow({ output, members, onDelete }: OutputRowProps) {
  const { openOutput, isDownloading } = useOpenOutput(output);
  const title = getOutputTitle(output);
  return (
    <GroupedItem
      role={output.url ? 'link' : 'button'}
      title={title}
      titleLineCount={output.name ? 2 : 1}
      subtitle={describeOutput(output, members)}
      subtitleLineCount={output.url ? 1 : 2}
      leading={<IconSquare icon={output.url ? Link : FileText} />}
      trailing={<OutputActionIcon output={output} isDownloading={isDownloading} />}
      control={
        onDelete && (
          <View style={styles.deleteButton}>
            <IconButton
              icon={Trash}
              size={16}
              color="foregroundLow"
              accessibilityLabel={`Delete ${title}`}
              onPress={onDelete}
            />
          </View>
        )
      }
      onPress={openOutput}
    />
  );
}

// The button's target is wider than its icon, which lines up with the other rows' icons.
const styles = StyleSheet.create({ deleteButton: { marginRight: -spacing.cardPadding } });
