import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';

import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { showSnackbar, triggerHaptic } from '../../ui';
import { openProjectOverview } from './navigation';
import { refreshOutdatedPlan, updatePlanTask, usePlanEdit } from './planQueries';

type PlanTask = Schemas['PlanTask'];

export function usePlanActions(projectId: string) {
  const path = { project_id: projectId };

  const startDateChange = usePlanEdit(projectId, (startDate: string) =>
    api.patch('/projects/{project_id}/plan', { path, body: { startDate } }),
  );
  const reassignment = usePlanEdit(
    projectId,
    ({ taskId, assigneeId }: { taskId: string; assigneeId: string | null }) =>
      updatePlanTask(projectId, taskId, { assigneeId }),
  );
  const restoration = usePlanEdit(projectId, (task: PlanTask) =>
    api.post('/projects/{project_id}/plan/tasks/{task_id}/restore', {
      path: { ...path, task_id: task.id },
    }),
  );
  const deletion = usePlanEdit(
    projectId,
    (task: PlanTask) =>
      api.delete('/projects/{project_id}/plan/tasks/{task_id}', {
        path: { ...path, task_id: task.id },
      }),
    {
      onSuccess(task) {
        const action = { label: 'Undo', onPress: () => restoration.mutate(task) };
        showSnackbar({ message: 'Task deleted', detail: task.title, icon: Trash, action });
      },
    },
  );
  const acceptance = useMutation({
    mutationFn: ({ version }: Schemas['PlanDetail']) =>
      api.post('/projects/{project_id}/plan/accept', { path, body: { version } }),
    onSuccess(change, plan) {
      applyProjectChange(change);
      triggerHaptic('operationSucceeded');
      openProjectOverview(projectId);
      showSnackbar({ message: `${formatCount(plan.tasks.length, 'task')} added`, tone: 'success' });
    },
    onError: (error) => refreshOutdatedPlan(projectId, error),
  });

  return {
    changeStartDate: startDateChange.mutate,
    reassignTask: reassignment.mutate,
    deleteTask: deletion.mutate,
    acceptPlan: acceptance.mutate,
    isAccepting: acceptance.isPending,
  };
}
