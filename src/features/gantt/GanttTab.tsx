import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useProject } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { useToday } from '../../lib/useToday';
import { PlaceholderView } from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { useCriticalTaskIds } from '../forecast/useForecast';
import { useProjectTasks } from '../moves/useProjectTasks';
import { TaskFormSheet } from '../tasks/TaskFormSheet';
import { indexTasks } from '../tasks/taskRules';
import { GanttChart, type GanttChartControls } from './chart/GanttChart';
import { ForecastFooter } from './ForecastFooter';
import { GanttSkeleton } from './GanttSkeleton';
import { GanttToolbar } from './GanttToolbar';
import type { ScaleName, Size } from './geometry/dimensions';
import { buildLayout } from './geometry/rows';
import { useDateEditor } from './useDateEditor';

const NO_TASK_IDS: ReadonlySet<string> = new Set();

export function GanttTab({ projectId }: { projectId: string }) {
  const { data: project } = useProject(projectId);
  const tasksQuery = useProjectTasks(projectId);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const today = useToday();

  function renderTasks(tasks: Schemas['TaskCard'][]) {
    if (!project) return <GanttSkeleton />;
    if (tasks.some((task) => task.startDate ?? task.dueDate)) {
      return <Schedule project={project} savedTasks={tasks} today={today} />;
    }
    const addTask = requireOnline(() => setIsAddingTask(true));
    return (
      <PlaceholderView
        icon={ChartGantt}
        title="Nothing scheduled yet"
        message="Give a task a start and due date to see it here."
        action={project.archived ? undefined : { label: 'Add task', icon: Plus, onPress: addTask }}
      />
    );
  }

  return (
    <>
      <QueryContent query={tasksQuery} subject="your tasks" skeleton={<GanttSkeleton />}>
        {renderTasks}
      </QueryContent>
      <TaskFormSheet
        visible={isAddingTask}
        projectId={projectId}
        initialValues={{ startDate: today, dueDate: today }}
        onClose={() => setIsAddingTask(false)}
      />
    </>
  );
}

interface ScheduleProps {
  project: Schemas['ProjectDetail'];
  savedTasks: readonly Schemas['TaskCard'][];
  today: string;
}

function Schedule({ project, savedTasks, today }: ScheduleProps) {
  const { tasks, sortDaysByTaskId, editor } = useDateEditor(project, savedTasks);
  const criticalTaskIds = useCriticalTaskIds(project.id);
  const [showsCriticalPath, setShowsCriticalPath] = useState(true);
  const [scaleName, setScaleName] = useState<ScaleName>('day');
  const [size, setSize] = useState<Size | null>(null);
  const chart = useRef<GanttChartControls>(null);
  const { phases } = project.summary;
  const layout = useMemo(() => {
    const phaseNames = phases.map(({ name }) => name);
    return buildLayout(tasks, phaseNames, sortDaysByTaskId);
  }, [phases, sortDaysByTaskId, tasks]);

  function measureChart({ nativeEvent: { layout: frame } }: LayoutChangeEvent) {
    // A hidden tab measures zero.
    if (frame.height > 0) setSize({ width: frame.width, height: frame.height });
  }

  return (
    <>
      <GanttToolbar
        scaleName={scaleName}
        showsCriticalPath={showsCriticalPath}
        onSelectScale={(name) => chart.current?.zoomToScale(name)}
        onToggleCriticalPath={() => setShowsCriticalPath(!showsCriticalPath)}
        onShowToday={() => chart.current?.scrollToToday()}
      />
      <View testID="gantt-chart" onLayout={measureChart} style={styles.chart}>
        {size && (
          <GanttChart
            ref={chart}
            size={size}
            project={project}
            layout={layout}
            tasksById={indexTasks(tasks)}
            criticalTaskIds={showsCriticalPath ? criticalTaskIds : NO_TASK_IDS}
            today={today}
            editor={editor}
            onScaleChange={setScaleName}
          />
        )}
      </View>
      <ForecastFooter project={project} tasks={tasks} />
    </>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1 } });
