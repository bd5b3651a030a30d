import type { ListRenderItem } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';
import { COMPACT_FONT_SCALE_LIMIT, corners, MIN_TARGET_SIZE } from '../../theme';
import {
  AppText,
  createStyles,
  Icon,
  PressableSurface,
  RecyclingList,
  STATUS_LABELS,
  StatusSymbol,
} from '../../ui';
import { CARD_GAP, COLUMN_HEADER_HEIGHT, DROP_BAR_OVERLAP } from './boardLayout';
import type { ColumnValues } from './drag/dragValues';
import { useColumnMeasurement } from './drag/useColumnMeasurement';

type TaskCard = Schemas['TaskCard'];

// The default would scroll a card that is dropped at the top out of view.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface BoardColumnProps {
  tasks: TaskCard[];
  width: number;
  values: ColumnValues;
  isDragging: boolean;
  renderCard: ListRenderItem<TaskCard>;
  onAddTask?: () => void;
}

function getTaskId(task: TaskCard): string {
  return task.id;
}

export function BoardColumn({
  tasks,
  width,
  values,
  isDragging,
  renderCard,
  onAddTask,
}: BoardColumnProps) {
  const styles = useStyles();
  const measurementProps = useColumnMeasurement(values, tasks, isDragging);
  const { status } = values;
  const label = STATUS_LABELS[status];

  return (
    <View style={{ width }}>
      <View
        accessible
        role="heading"
        aria-label={`${label}, ${formatCount(tasks.length, 'task')}`}
        style={styles.header}
      >
        <StatusSymbol status={status} size={16} />
        <AppText variant="bodyLarge" weight="600" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {label}
        </AppText>
        <AppText
          variant="bodyLarge"
          color="foregroundLow"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {formatNumber(tasks.length)}
        </AppText>
      </View>
      <RecyclingList
        {...measurementProps}
        data={tasks}
        keyExtractor={getTaskId}
        renderItem={renderCard}
        scrollEnabled={!isDragging}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        showsVerticalScrollIndicator={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <View style={styles.empty}>
            <AppText color="foregroundLow">No tasks here</AppText>
          </View>
        }
        ListFooterComponent={
          onAddTask && (
            <PressableSurface onPress={onAddTask} style={styles.addTask}>
              <Icon icon={Plus} size={16} color="foregroundLow" />
              <AppText color="foregroundLow">Add task</AppText>
            </PressableSurface>
          )
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: COLUMN_HEADER_HEIGHT,
    paddingHorizontal: 4,
  },
  content: { paddingBottom: DROP_BAR_OVERLAP + CARD_GAP },
  empty: {
    ...corners.small,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 88,
    marginBottom: CARD_GAP,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strokeEmphasis,
  },
  addTask: {
    ...corners.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
  },
}));
