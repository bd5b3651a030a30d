import { StyleSheet } from 'react-native';

import { corners, spacing } from '../../../theme';
import { Skeleton, SkeletonBlock } from '../../../ui';
import { RAIL_WIDTH } from './TimelineCell';

export function TimelineSkeleton() {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock height={64} style={corners.large} />
      <SkeletonBlock height={300} style={corners.large} />
      <SkeletonBlock height={64} style={corners.large} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.cardGap,
    paddingTop: 12,
    paddingLeft: RAIL_WIDTH,
    paddingRight: spacing.screenMargin,
  },
});
