import { StyleSheet, View } from 'react-native';

import { corners, spacing } from '../../theme';
import { ContentCard, Skeleton, SkeletonBlock, useContentPadding } from '../../ui';

const COUNTER_COUNT = 3;
const TITLE_WIDTHS = ['52%', '62%', '46%', '40%'] as const;

export function ProjectsSkeleton() {
  const contentPadding = useContentPadding();
  return (
    <Skeleton style={[styles.skeleton, contentPadding]}>
      <View style={styles.row}>
        {Array.from({ length: COUNTER_COUNT }, (_, index) => (
          <ContentCard key={index} style={styles.counter}>
            <SkeletonBlock width={22} height={18} />
            <SkeletonBlock width="65%" height={10} />
          </ContentCard>
        ))}
      </View>
      <SkeletonBlock width={126} height={26} style={styles.badge} />
      {TITLE_WIDTHS.map((width) => (
        <ContentCard key={width} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width={width} height={14} />
            <SkeletonBlock width={36} height={18} />
          </View>
          <SkeletonBlock width="36%" height={10} />
          <SkeletonBlock height={6} />
          <View style={styles.row}>
            <SkeletonBlock width={64} height={10} />
            <SkeletonBlock width={64} height={22} />
          </View>
        </ContentCard>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.cardGap, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.cardGap,
  },
  counter: { ...corners.small, flex: 1, height: 62, gap: 8, padding: 12 },
  badge: { margin: 3 },
  card: { gap: 9 },
});
