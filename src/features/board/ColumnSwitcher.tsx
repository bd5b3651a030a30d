import { Pressable, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { formatCount, formatNumber } from '../../lib/format';
import { useMirroredValue } from '../../lib/useMirroredValue';
import { COMPACT_FONT_SCALE_LIMIT, corners } from '../../theme';
import {
  AppText,
  BottomBar,
  createStyles,
  STATUS_LABELS,
  StatusSymbol,
  triggerHaptic,
  useBottomPadding,
} from '../../ui';
import { TASK_STATUSES } from '../tasks/taskRules';
import type { BoardColumns } from './boardColumns';
import { getPageIndex } from './drag/dragGeometry';

interface ColumnSwitcherProps {
  columns: BoardColumns;
  pagerOffset: SharedValue<number>;
  columnWidth: number;
  onSelect: (columnIndex: number) => void;
}

export function ColumnSwitcher({
  columns,
  pagerOffset,
  columnWidth,
  onSelect,
}: ColumnSwitcherProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const activeIndex = useMirroredValue(
    useDerivedValue(() => getPageIndex(pagerOffset.get(), columnWidth)),
  );

  return (
    <BottomBar role="tablist" style={[styles.bar, { paddingBottom }]}>
      {TASK_STATUSES.map((status, index) => {
        const isActive = index === activeIndex;
        const taskCount = columns[status].length;
        return (
          <Pressable
            key={status}
            role="tab"
            aria-label={`${STATUS_LABELS[status]}, ${formatCount(taskCount, 'task')}`}
            aria-selected={isActive}
            onPress={() => {
              triggerHaptic('selectionChange');
              onSelect(index);
            }}
            style={({ pressed }) => [
              styles.cell,
              isActive && styles.active,
              pressed && styles.pressed,
            ]}
          >
            <View style={styles.count}>
              <StatusSymbol status={status} size={14} />
              <AppText
                variant="bodyLarge"
                weight="600"
                color={isActive ? 'foregroundHigh' : 'foregroundMedium'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatNumber(taskCount)}
              </AppText>
            </View>
            <AppText
              variant="labelSmall"
              weight={isActive ? '600' : '400'}
              color={isActive ? 'foregroundHigh' : 'foregroundLow'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {STATUS_LABELS[status]}
            </AppText>
          </Pressable>
        );
      })}
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    paddingTop: 8,
    paddingHorizontal: 12,
    borderTopWidth: 1,
    borderColor: colors.strokeDivider,
    backgroundColor: colors.layer1,
  },
  cell: {
    ...corners.small,
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  active: { backgroundColor: colors.layer2 },
  pressed: { backgroundColor: colors.layerPressed },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
