import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../ui';

export function TaskSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock width={120} height={32} />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: 14, padding: spacing.screenMargin } });
