import { z } from 'zod';

import { getIsOnline } from '../../api/connectivity';
import { createId } from '../../api/ids';
import { getServerNow } from '../../api/serverClock';
import { createUserStore } from '../../storage/userStores';
import { TASK_STATUSES } from '../tasks/taskRules';

const queuedMoveSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  taskId: z.string(),
  /** For the notice about a task that was deleted meanwhile. */
  taskTitle: z.string(),
  status: z.enum(TASK_STATUSES),
  /** Null leaves it to the server, which appends the task to its column. */
  position: z.number().nullable(),
  /** When the user made the move, by the server's clock. */
  movedAtMs: z.number(),
  /** A request was started, so the server may have applied the move. */
  wasSent: z.boolean(),
  /** The move was made offline or is behind a failed request, as opposed to merely in flight. */
  isWaiting: z.boolean(),
});

export type QueuedMove = z.infer<typeof queuedMoveSchema>;
type NewMove = Pick<QueuedMove, 'projectId' | 'taskId' | 'taskTitle' | 'status' | 'position'>;

/** The moves that the server has not confirmed, oldest first. */
export const useMoveQueue = createUserStore({
  name: 'moveQueue',
  schema: z.object({ moves: z.array(queuedMoveSchema) }),
  initialState: { moves: [] },
});

export function getQueuedMoves(): QueuedMove[] {
  return useMoveQueue.getState().moves;
}

export function findQueuedMove(moveId: string): QueuedMove | undefined {
  return getQueuedMoves().find(({ id }) => id === moveId);
}

/** Returns the id of the queued move. */
export function enqueueMove(newMove: NewMove): string {
  const moves = getQueuedMoves();
  const lastMove = moves.at(-1);
  const move: QueuedMove = {
    ...newMove,
    id: createId(),
    // The server orders moves by this time, so it must increase even if the clock is set back.
    movedAtMs: Math.max(getServerNow().getTime(), (lastMove?.movedAtMs ?? 0) + 1),
    wasSent: false,
    isWaiting: !getIsOnline() || lastMove?.isWaiting === true,
  };
  useMoveQueue.setState({ moves: [...moves, move] });
  return move.id;
}

export function removeMove(moveId: string): void {
  useMoveQueue.setState({ moves: getQueuedMoves().filter(({ id }) => id !== moveId) });
}

export function markMoveSent(moveId: string): void {
  const moves = getQueuedMoves().map((move) =>
    move.id === moveId ? { ...move, wasSent: true } : move,
  );
  useMoveQueue.setState({ moves });
}

export function markMovesWaiting(): void {
  const moves = getQueuedMoves();
  if (moves.every((move) => move.isWaiting)) return;
  useMoveQueue.setState({ moves: moves.map((move) => ({ ...move, isWaiting: true })) });
}

/** Counts the unconfirmed moves of one project, or of all projects without `projectId`. */
export function useQueuedMoveCount(projectId?: string): number {
  return useMoveQueue(
    ({ moves }) => moves.filter((move) => !projectId || move.projectId === projectId).length,
  );
}

export function useIsWaitingToSync(taskId: string): boolean {
  return useMoveQueue(({ moves }) =>
    moves.some((move) => move.taskId === taskId && move.isWaiting),
  );
}
