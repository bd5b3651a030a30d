import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Schemas } from '../../api/types';
import { useUserId } from '../auth/sessionStore';
import { findMoveRefusal } from '../moves/moveRules';
import { useMoveTask } from '../moves/useMoveTask';
import { TASK_STATUSES } from '../tasks/taskRules';
import { BoardCard } from './BoardCard';
import { BoardColumn } from './BoardColumn';
import type { BoardColumns, BoardFilter } from './boardColumns';
import { BOARD_MARGIN, COLUMN_GAP, DROP_BAR_OVERLAP, getColumnWidth } from './boardLayout';
import { type CardContext, getCardDetails } from './cardDetails';
import { CardFace } from './CardFace';
import { ColumnSwitcher } from './ColumnSwitcher';
import { DragOverlay } from './drag/DragOverlay';
import { useDragValues } from './drag/dragValues';
import { DropTargetBar } from './drag/DropTargetBar';
import { useCardDrag } from './drag/useCardDrag';
import { useCardActions } from './useCardActions';
import { useColumnPager } from './useColumnPager';

interface BoardProps {
  project: Schemas['ProjectDetail'];
  columns: BoardColumns;
  /** The filter that produced `columns`. */
  filter: BoardFilter;
  cardContext: CardContext;
  onAddTask?: () => void;
}

/** The four columns in a pager, with the column switcher and the dragging of cards. */
export function Board({ project, columns, filter, cardContext, onAddTask }: BoardProps) {
  const userId = useUserId();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setPagerSize] = useState({
    width: windowSize.width,
    height: windowSize.height,
  });
  const columnWidth = getColumnWidth(width);
  const viewport = { width, height, columnWidth };

  const { tasksById } = cardContext;
  const values = useDragValues();
  const moveTask = useMoveTask(project.id);
  const handleCardAction = useCardActions(columns, moveTask);
  const { gesture, draggedTask, rejectedTaskId } = useCardDrag({
    values,
    viewport,
    columns,
    tasksById,
    moveTask,
  });
  const { pagerProps, showColumn } = useColumnPager(values, columnWidth, columns, filter);

  function renderCard({ item: task }: { item: Schemas['TaskCard'] }) {
    return (
      <BoardCard
        {...getCardDetails(task, cardContext)}
        projectId={project.id}
        isDragged={task.id === draggedTask?.id}
        isRejected={task.id === rejectedTaskId}
        onAction={handleCardAction}
      />
    );
  }

  const refusals = TASK_STATUSES.map((status) =>
    draggedTask ? findMoveRefusal(draggedTask, status, { project, userId, tasksById }) : null,
  );

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          testID="board-pager"
          collapsable={false}
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) => {
            // A hidden tab has no size.
            if (layout.width > 0) setPagerSize(layout);
          }}
        >
          <Animated.ScrollView
            {...pagerProps}
            horizontal
            decelerationRate="fast"
            disableIntervalMomentum
            scrollEnabled={!draggedTask}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.columns,
              { paddingRight: width - BOARD_MARGIN - columnWidth },
            ]}
          >
            {values.columns.map((column) => (
              <BoardColumn
                key={column.status}
                tasks={columns[column.status]}
                width={columnWidth}
                values={column}
                isDragging={!!draggedTask}
                renderCard={renderCard}
                onAddTask={column.status === 'todo' ? onAddTask : undefined}
              />
            ))}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
      <ColumnSwitcher
        columns={columns}
        pagerOffset={values.pagerOffset}
        columnWidth={columnWidth}
        onSelect={showColumn}
      />
      {draggedTask && (
        <>
          <DropTargetBar
            target={values.target}
            sourceStatus={draggedTask.status}
            refusals={refusals}
            top={height - DROP_BAR_OVERLAP}
          />
          <DragOverlay values={values} viewport={viewport} refusingColumns={refusals.map(Boolean)}>
            <CardFace {...getCardDetails(draggedTask, cardContext)} />
          </DragOverlay>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingLeft: BOARD_MARGIN },
});
