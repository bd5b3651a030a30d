import { memo, type Ref, useCallback, useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Schemas } from '../../../api/types';
import type { CalendarDate } from '../../../lib/calendarDate';
import { useMirroredValue } from '../../../lib/useMirroredValue';
import { useStableCallback } from '../../../lib/useStableCallback';
import { createStyles, triggerHaptic } from '../../../ui';
import { openTask } from '../../tasks/openTask';
import { isTaskLocked, type TasksById } from '../../tasks/taskRules';
import { listArrows, listMountedArrows } from '../geometry/arrows';
import { convertToDay } from '../geometry/days';
import {
  AXIS_HEIGHT,
  DAY_WIDTHS,
  NAME_COLUMN_WIDTH,
  type ScaleName,
  type Size,
} from '../geometry/dimensions';
import {
  type ChartLayout,
  findScrollOffset,
  getWindowTop,
  listMountedRows,
} from '../geometry/rows';
import { getScaleName } from '../geometry/timeScale';
import { useBarDrag } from '../gestures/useBarDrag';
import { type TouchMode, useNavigationGestures } from '../gestures/useNavigationGestures';
import { scrollToDay, scrollToOffset, useViewport, zoomTo } from '../gestures/useViewport';
import type { DateEditor } from '../useDateEditor';
import { ChartGroupRow, ChartTaskRow } from './ChartRows';
import { DependencyArrows } from './DependencyArrows';
import { DraftLabel } from './DraftLabel';
import { RowScrollBar } from './RowScrollBar';
import { TimeAxis } from './TimeAxis';

const SCROLL_MARGIN_DAYS = 30;

export interface GanttChartControls {
  zoomToScale(scaleName: ScaleName): void;
  scrollToToday(): void;
}

interface GanttChartProps {
  ref: Ref<GanttChartControls>;
  size: Size;
  project: Schemas['ProjectDetail'];
  layout: ChartLayout;
  tasksById: TasksById;
  /** The tasks to highlight. */
  criticalTaskIds: ReadonlySet<string>;
  today: CalendarDate;
  editor: DateEditor;
  onScaleChange: (scaleName: ScaleName) => void;
}

function useChartViewport({ ref, size, layout, today, onScaleChange }: GanttChartProps) {
  const todayDay = convertToDay(today);
  const { startDay, endDay } = layout.span ?? { startDay: todayDay, endDay: todayDay };
  const height = size.height - AXIS_HEIGHT;
  const bounds = {
    width: size.width - NAME_COLUMN_WIDTH,
    height,
    maxScrollY: Math.max(layout.height - height, 0),
    minDay: Math.min(startDay, todayDay) - SCROLL_MARGIN_DAYS,
    maxDay: Math.max(endDay, todayDay) + SCROLL_MARGIN_DAYS,
  };
  const viewport = useViewport(bounds, () => {
    const day = clamp(todayDay, startDay, endDay);
    return { day, scrollY: findScrollOffset(layout, day) };
  });

  useImperativeHandle(ref, () => ({
    zoomToScale: (scaleName) => scheduleOnUI(zoomTo, viewport, DAY_WIDTHS[scaleName], todayDay),
    scrollToToday() {
      scheduleOnUI(scrollToDay, viewport, todayDay);
      scheduleOnUI(scrollToOffset, viewport, findScrollOffset(layout, todayDay));
    },
  }));

  const { dayWidth } = viewport;
  useAnimatedReaction(
    () => getScaleName(dayWidth.get()),
    (scaleName, previousName) => {
      if (previousName === null || scaleName === previousName) return;
      scheduleOnRN(onScaleChange, scaleName);
      scheduleOnRN(triggerHaptic, 'selectionChange');
    },
  );
  return viewport;
}

export const GanttChart = memo(function GanttChart(props: GanttChartProps) {
  const { project, layout, tasksById, criticalTaskIds, today, editor } = props;
  const styles = useStyles();
  const viewport = useChartViewport(props);
  const { scrollY, height } = viewport;
  const windowTop = useMirroredValue(useDerivedValue(() => getWindowTop(scrollY.get())));
  const rows = useMemo(
    () => listMountedRows(layout.rows, windowTop, height),
    [height, layout, windowTop],
  );
  const allArrows = useMemo(
    () => listArrows(layout, tasksById, criticalTaskIds),
    [criticalTaskIds, layout, tasksById],
  );
  const arrows = useMemo(() => listMountedArrows(allArrows, rows), [allArrows, rows]);

  const touchMode = useSharedValue<TouchMode>('press');
  const bars = rows.flatMap((row) => (row.kind === 'task' && row.bar) || []);
  const navigationGestures = useNavigationGestures(viewport, touchMode);
  const { gesture: dragGesture, draft } = useBarDrag({ viewport, touchMode, bars, editor });

  const changeSpan = useStableCallback(editor.changeSpan);
  const pressTask = useCallback(
    (taskId: string) => {
      if (touchMode.get() === 'stop') touchMode.set('press');
      else openTask(project.id, taskId);
    },
    [project.id, touchMode],
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(...navigationGestures, dragGesture)}>
      <View collapsable={false} style={styles.chart}>
        <TimeAxis viewport={viewport} today={today} workingWeekdays={project.workingWeekdays} />
        <View style={styles.body}>
          <DependencyArrows arrows={arrows} viewport={viewport} draft={draft} />
          {rows.map((row) =>
            row.kind === 'group' ? (
              <ChartGroupRow key={row.key} label={row.label} top={row.top} viewport={viewport} />
            ) : (
              <ChartTaskRow
                key={row.key}
                task={row.task}
                top={row.top}
                members={project.members}
                isLocked={isTaskLocked(row.task, tasksById)}
                isCritical={criticalTaskIds.has(row.key)}
                today={today}
                viewport={viewport}
                draft={draft}
                onChangeSpan={changeSpan}
                onPress={pressTask}
              />
            ),
          )}
          {viewport.maxScrollY > 0 && <RowScrollBar viewport={viewport} />}
        </View>
        <DraftLabel viewport={viewport} draft={draft} />
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyles(({ colors }) => ({
  chart: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.layer0 },
  body: { ...StyleSheet.absoluteFill, top: AXIS_HEIGHT, overflow: 'hidden' },
}));
