import { isUnavailableError } from '../../../api/apiError';
import { useProject } from '../../../api/queries';
import { useUserId } from '../../auth/sessionStore';
import { useCriticalTaskIds } from '../../forecast/useForecast';
import { useProjectTasks } from '../../moves/useProjectTasks';
import { useTaskDetail } from '../taskQueries';
import { canEditTask, indexTasks } from '../taskRules';
import type { TaskView } from './taskView';

/** Combines the project, its board and the task's detail into one result for `QueryContent`. */
export function useTaskView(projectId: string, taskId: string) {
  const userId = useUserId();
  const projectQuery = useProject(projectId);
  const tasksQuery = useProjectTasks(projectId);
  const detailQuery = useTaskDetail(projectId, taskId);
  const criticalTaskIds = useCriticalTaskIds(projectId);

  function buildView(): TaskView | undefined {
    const project = projectQuery.data;
    const tasks = tasksQuery.data;
    if (!project || !tasks) return undefined;
    const tasksById = indexTasks(tasks);
    const detail = detailQuery.data;
    // A task that a teammate has just created can be missing from the cached board.
    const task = tasksById.get(taskId) ?? detail;
    if (!task) return undefined;
    const canEdit = canEditTask(task, project, userId);
    return { project, task, detail, tasks, tasksById, criticalTaskIds, canEdit };
  }

  const queries = [projectQuery, tasksQuery, detailQuery];
  const errors = queries.map((query) => query.error);
  const unavailableError = errors.find(isUnavailableError);
  return {
    data: unavailableError ? undefined : buildView(),
    error: unavailableError ?? errors.find(Boolean) ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
