import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Skeleton, SkeletonRows } from '../../ui';

export function SummarySkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonRows rowCount={1} />
      <SkeletonRows rowCount={3} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sectionGap, padding: spacing.screenMargin },
});
