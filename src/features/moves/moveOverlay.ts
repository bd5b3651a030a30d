import type { Schemas } from '../../api/types';
import type { QueuedMove } from './moveQueue';

type TaskCard = Schemas['TaskCard'];

// A moved card keeps its identity while other moves come and go, so that it does not render again.
const movedTasksByTask = new WeakMap<TaskCard, TaskCard>();

function applyMove(task: TaskCard, move: QueuedMove): TaskCard {
  const { status } = move;
  const position = move.position ?? task.position;
  const wasReopened = status !== 'done' && (task.status === 'done' || task.wasReopened);
  const movedTask = [task, movedTasksByTask.get(task)].find(
    (candidate) => candidate?.status === status && candidate.position === position,
  ) ?? { ...task, status, position, wasReopened };
  movedTasksByTask.set(task, movedTask);
  return movedTask;
}

/** Returns `tasks` as they will be once the server has applied `moves`. */
export function overlayMoves(tasks: TaskCard[], moves: readonly QueuedMove[]): TaskCard[] {
  if (moves.length === 0) return tasks;
  const lastMovesByTaskId = new Map(moves.map((move) => [move.taskId, move]));
  return tasks.map((task) => {
    const move = lastMovesByTaskId.get(task.id);
    return move ? applyMove(task, move) : task;
  });
}
