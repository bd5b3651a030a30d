import type { Schemas } from '../../api/types';
import { findAssignee, getFirstName } from '../tasks/assignees';
import { canEditTask, findBlocker, type TasksById } from '../tasks/taskRules';

type TaskCard = Schemas['TaskCard'];
type TaskStatus = Schemas['TaskStatus'];

export type MoveRefusal =
  | { reason: 'archived' }
  | { reason: 'forbidden'; assigneeName: string | null }
  | { reason: 'locked'; blocker: TaskCard };

export interface MoveContext {
  /** Undefined while it is not cached, which leaves the permission check to the server. */
  project: Schemas['ProjectDetail'] | undefined;
  userId: string;
  tasksById: TasksById;
}

/** Mirrors the server's rules. Returns null if `task` may move to `status`. */
export function findMoveRefusal(
  task: TaskCard,
  status: TaskStatus,
  { project, userId, tasksById }: MoveContext,
): MoveRefusal | null {
  if (project?.archived) return { reason: 'archived' };
  if (project && !canEditTask(task, project, userId)) {
    const assigneeId = task.assigneeId === project.ownerId ? null : task.assigneeId;
    const assignee = findAssignee(project.members, assigneeId);
    return { reason: 'forbidden', assigneeName: assignee && getFirstName(assignee) };
  }
  const blocker = status === 'todo' ? undefined : findBlocker(task, tasksById);
  return blocker ? { reason: 'locked', blocker } : null;
}

/** Returns a position after every card of the column `status`. */
export function getEndPosition(tasks: readonly TaskCard[], status: TaskStatus): number {
  const lastPosition = tasks.reduce(
    (maximum, task) => (task.status === status ? Math.max(maximum, task.position) : maximum),
    0,
  );
  return lastPosition + 1;
}
