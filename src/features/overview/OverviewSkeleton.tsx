import { StyleSheet, View } from 'react-native';

import { corners, spacing } from '../../theme';
import { ContentCard, Skeleton, SkeletonBlock, SkeletonRows, useContentPadding } from '../../ui';
import { TASK_STATUSES } from '../tasks/taskRules';

export function OverviewSkeleton() {
  const contentPadding = useContentPadding();
  return (
    <Skeleton style={[styles.skeleton, contentPadding]}>
      <ContentCard style={styles.forecast}>
        <View style={styles.lines}>
          <SkeletonBlock width="40%" height={10} />
          <SkeletonBlock width="60%" height={20} />
          <SkeletonBlock width="75%" />
        </View>
        <SkeletonBlock width={76} height={76} />
      </ContentCard>
      <View style={styles.counters}>
        {TASK_STATUSES.map((status) => (
          <ContentCard key={status} style={styles.counter} />
        ))}
      </View>
      <SkeletonBlock width={72} height={10} style={styles.heading} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.cardGap },
  forecast: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: 12 },
  counters: { flexDirection: 'row', gap: spacing.cardGap },
  counter: { ...corners.small, flex: 1, height: 62 },
  heading: { marginTop: 14, marginBottom: 2 },
});
