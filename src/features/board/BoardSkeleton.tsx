import { View } from 'react-native';

import { corners } from '../../theme';
import { createStyles, Skeleton, SkeletonBlock } from '../../ui';
import { BOARD_MARGIN, CARD_GAP } from './boardLayout';

const TITLE_WIDTHS = ['70%', '55%', '80%', '62%'] as const;

export function BoardSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.column}>
      <SkeletonBlock width={200} height={32} />
      <SkeletonBlock width={90} height={14} style={styles.header} />
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.card}>
          <SkeletonBlock width={44} height={9} />
          <SkeletonBlock width={titleWidth} height={14} />
          <SkeletonBlock width="40%" height={10} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { gap: CARD_GAP, maxWidth: 336, paddingTop: 10, paddingHorizontal: BOARD_MARGIN },
  header: { marginVertical: 10 },
  card: { ...corners.small, gap: 14, padding: 14, backgroundColor: colors.layer1 },
}));
