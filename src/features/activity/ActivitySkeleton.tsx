import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock, useContentPadding } from '../../ui';

const SENTENCE_WIDTHS = ['86%', '64%', '92%', '72%', '58%', '80%'] as const;

export function ActivitySkeleton() {
  const contentPadding = useContentPadding();
  return (
    <Skeleton accessibilityLabel="Loading activity" style={[styles.skeleton, contentPadding]}>
      <SkeletonBlock width={56} />
      {SENTENCE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={36} height={36} />
          <View style={styles.lines}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width={52} height={9} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 24 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: 4 },
  lines: { flex: 1, gap: 8 },
});
