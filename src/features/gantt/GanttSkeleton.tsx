import { StyleSheet, View } from 'react-native';

import { corners, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../../ui';
import { BAR_HEIGHTS, NAME_COLUMN_WIDTH, TASK_ROW_HEIGHT } from './geometry/dimensions';

const BAR_WIDTHS = [88, 66, 110, 66, 88, 44, 66, 44];
const BAR_INDENT = 18;

export function GanttSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={126} height={36} style={styles.control} />
      {BAR_WIDTHS.map((width, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={NAME_COLUMN_WIDTH - 2 * spacing.screenMargin} />
          <SkeletonBlock
            width={width}
            height={BAR_HEIGHTS.day}
            style={[corners.extraSmall, { marginLeft: index * BAR_INDENT }]}
          />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingVertical: 8, paddingHorizontal: spacing.screenMargin },
  control: { ...corners.extraSmall, marginBottom: 54 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 24, height: TASK_ROW_HEIGHT },
});
