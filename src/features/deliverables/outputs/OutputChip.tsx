import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import { Pressable } from 'react-native';

import { corners, MIN_TARGET_SIZE } from '../../../theme';
import { AppText, createStyles, Icon } from '../../../ui';
import { getOutputTitle, shortenUrl } from '../deliverableText';
import { OutputActionIcon } from './OutputActionIcon';
import type { Output } from './outputQueries';
import { useOpenOutput } from './useOpenOutput';

/** An output on one line, inside a card. */
export function OutputChip({ output }: { output: Output }) {
  const styles = useStyles();
  const { openOutput, isDownloading } = useOpenOutput(output);
  return (
    <Pressable
      role={output.url ? 'link' : 'button'}
      onPress={openOutput}
      style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
    >
      <Icon icon={output.url ? Link : FileText} size={16} />
      <AppText variant="labelLarge" numberOfLines={1} style={styles.title}>
        {getOutputTitle(output)}
        {!!output.url && !!output.name && (
          <AppText
            variant="labelMedium"
            color="foregroundLow"
          >{` · ${shortenUrl(output.url)}`}</AppText>
        )}
      </AppText>
      <OutputActionIcon output={output} isDownloading={isDownloading} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    ...corners.extraSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    backgroundColor: colors.layer2,
  },
  pressed: { backgroundColor: colors.layerPressed },
  title: { flex: 1 },
}));
