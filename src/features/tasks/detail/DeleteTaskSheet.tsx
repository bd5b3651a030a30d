import { useMutation } from '@tanstack/react-query';

import { applyProjectChange } from '../../../api/changes';
import { api } from '../../../api/client';
import { getErrorMessage } from '../../../api/errorMessages';
import { formatCount } from '../../../lib/format';
import { ConfirmSheet, showSnackbar } from '../../../ui';
import { goBack } from '../../shell/navigation';
import { listDependents } from '../dependencies/dependencyGraph';
import type { TaskView } from './taskView';

export function DeleteTaskSheet({ view, onClose }: { view: TaskView; onClose: () => void }) {
  const { task, tasks } = view;
  const deletion = useMutation({
    mutationFn: () => api.delete('/tasks/{task_id}', { path: { task_id: task.id } }),
    meta: { handlesErrors: true },
    onSuccess(change) {
      goBack();
      applyProjectChange(change);
      showSnackbar({ message: 'Task deleted' });
    },
  });
  const dependentCount = listDependents(task.id, tasks).length;
  const sentences = [
    `“${task.title}” and its outputs will be deleted for everyone.`,
    dependentCount > 0 && `${formatCount(dependentCount, 'task')} will stop waiting on it.`,
    'This can’t be undone.',
  ];

  return (
    <ConfirmSheet
      visible
      destructive
      title="Delete this task?"
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Delete task"
      busy={deletion.isPending}
      error={deletion.isError && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
