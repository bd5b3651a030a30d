import { shallow } from 'zustand/shallow';

import type { Schemas } from '../../api/types';
import { indexTasks } from '../tasks/taskRules';
import type { QueuedMove } from './moveQueue';

type TaskCard = Schemas['TaskCard'];

// A moved card keeps its identity while other moves come and go, so that it does not render again.
const movedTasksByTask = new WeakMap<TaskCard, TaskCard>();
// So does the list, so that screens share what they derive from it and sending a move redoes nothing.
const overlaysByTasks = new WeakMap<TaskCard[], { movedTasks: TaskCard[]; tasks: TaskCard[] }>();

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

/** Returns the cards that `moves` change, in their moved state. */
function listMovedTasks(tasks: TaskCard[], moves: readonly QueuedMove[]): TaskCard[] {
  const lastMovesByTaskId = new Map(moves.map((move) => [move.taskId, move]));
  return [...lastMovesByTaskId.values()].flatMap((move) => {
    const task = indexTasks(tasks).get(move.taskId);
    const movedTask = task && applyMove(task, move);
    return movedTask && movedTask !== task ? movedTask : [];
  });
}

/** Returns `tasks` as they will be once the server has applied `moves`. */
export function overlayMoves(tasks: TaskCard[], moves: readonly QueuedMove[]): TaskCard[] {
  const movedTasks = listMovedTasks(tasks, moves);
  if (movedTasks.length === 0) return tasks;
  const overlay = overlaysByTasks.get(tasks);
  if (overlay && shallow(overlay.movedTasks, movedTasks)) return overlay.tasks;

  const movedTasksById = indexTasks(movedTasks);
  const overlaidTasks = tasks.map((task) => movedTasksById.get(task.id) ?? task);
  overlaysByTasks.set(tasks, { movedTasks, tasks: overlaidTasks });
  return overlaidTasks;
}
