import { useRef } from 'react';

import type { Schemas } from '../../../api/types';
import { PressableButton } from '../../../ui';
import { useUserId } from '../../auth/sessionStore';
import { CommentsFooter } from '../../comments/CommentsFooter';
import { requireOnline } from '../../connectivity/requireOnline';
import { useMoveTask } from '../../moves/useMoveTask';
import { useUpdateTask } from '../taskQueries';
import { canTakeTask, isTaskLocked } from '../taskRules';
import type { TaskView } from './taskView';

type TaskStatus = Schemas['TaskStatus'];

const DOUBLE_TAP_INTERVAL_MS = 400;

const NEXT_MOVES: Record<TaskStatus, { label: string; status: TaskStatus }> = {
  todo: { label: 'Start task', status: 'in_progress' },
  in_progress: { label: 'Move to Review', status: 'review' },
  review: { label: 'Mark as done', status: 'done' },
  done: { label: 'Reopen', status: 'in_progress' },
};

export function TaskFooter({ view }: { view: TaskView }) {
  const { project, task, tasksById, canEdit } = view;
  const userId = useUserId();
  const moveTask = useMoveTask(project.id);
  const update = useUpdateTask(task.id);
  const lastMoveTimeMs = useRef(-Infinity);

  // A move replaces the button's action at once, so a double tap would also run the next one.
  function moveOnce(status: TaskStatus) {
    if (performance.now() - lastMoveTimeMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastMoveTimeMs.current = performance.now();
    moveTask(task, status);
  }

  if (canEdit && !isTaskLocked(task, tasksById)) {
    const { label, status } = NEXT_MOVES[task.status];
    return (
      <CommentsFooter view={view}>
        <PressableButton
          label={label}
          variant={task.status === 'done' ? 'tonal' : 'filled'}
          onPress={() => moveOnce(status)}
        />
      </CommentsFooter>
    );
  }
  if (!canTakeTask(task, project)) return <CommentsFooter view={view} />;
  return (
    <CommentsFooter view={view}>
      <PressableButton
        label="Take this task"
        busy={update.isPending}
        onPress={requireOnline(() => update.mutate({ assigneeId: userId }))}
      />
    </CommentsFooter>
  );
}
