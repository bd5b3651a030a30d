import type { Schemas } from '../../api/types';
import { useStableCallback } from '../../lib/useStableCallback';
import { STATUS_LABELS } from '../../ui';
import type { MoveTask } from '../moves/useMoveTask';
import { TASK_STATUSES } from '../tasks/taskRules';
import { type BoardColumns, getInsertionPosition } from './boardColumns';

type TaskCard = Schemas['TaskCard'];

export type CardActionHandler = (task: TaskCard, actionName: string) => void;

/** Lists what a screen reader offers in place of dragging. */
export function listCardActions(task: TaskCard) {
  const otherStatuses = TASK_STATUSES.filter((status) => status !== task.status);
  return [
    ...otherStatuses.map((status) => ({ name: status, label: `Move to ${STATUS_LABELS[status]}` })),
    { name: 'moveUp', label: 'Move up' },
    { name: 'moveDown', label: 'Move down' },
  ];
}

/** Returns the handler of those actions. It keeps its identity, so that cards stay memoized. */
export function useCardActions(columns: BoardColumns, moveTask: MoveTask): CardActionHandler {
  return useStableCallback((task, actionName) => {
    const status = TASK_STATUSES.find((candidate) => candidate === actionName);
    if (status) return void moveTask(task, status);

    const column = columns[task.status];
    const index = column.findIndex(({ id }) => id === task.id);
    const insertionIndex = actionName === 'moveUp' ? index - 1 : index + 2;
    moveTask(task, task.status, getInsertionPosition(column, insertionIndex, task.id));
  });
}
