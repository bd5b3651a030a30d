import { replaceEqualDeep } from '@tanstack/react-query';

import type { Schemas } from './types';

type Board = Schemas['Board'];
type ProjectChange = Schemas['ProjectChange'];
type TaskCard = Schemas['TaskCard'];

function indexById(tasks: TaskCard[]): Map<string, TaskCard> {
  return new Map(tasks.map((task) => [task.id, task]));
}

/**
 * Applies the changes that are newer than `board`, in revision order. Cards show every change,
 * but `revision` says up to where the board is complete: it stops before a missing change, and
 * before a bulk change that reports the board stale instead of carrying its cards.
 */
export function applyChanges(board: Board, changes: ProjectChange[]): Board {
  const newerChanges = changes
    .filter((change) => change.revision > board.revision)
    .sort((first, second) => first.revision - second.revision);
  if (newerChanges.length === 0) return board;

  let { revision } = board;
  for (const change of newerChanges) {
    if (change.revision === revision + 1 && !change.staleTopics.includes('board')) revision += 1;
  }
  const changesCards = newerChanges.some(
    (change) => change.tasks.length + change.deletedTaskIds.length > 0,
  );
  if (!changesCards) return { ...board, revision };

  const tasksById = indexById(board.tasks);
  for (const { tasks, deletedTaskIds } of newerChanges) {
    for (const task of tasks)
      tasksById.set(task.id, replaceEqualDeep(tasksById.get(task.id), task));
    for (const taskId of deletedTaskIds) tasksById.delete(taskId);
  }
  return { ...board, revision, tasks: [...tasksById.values()] };
}

/** Returns `fetched` with the card objects of `cached` wherever they are equal. */
export function reuseEqualCards(cached: Board, fetched: Board): Board {
  const cachedTasksById = indexById(cached.tasks);
  const tasks = fetched.tasks.map((task) => replaceEqualDeep(cachedTasksById.get(task.id), task));
  const hasSameTasks =
    tasks.length === cached.tasks.length &&
    tasks.every((task, index) => task === cached.tasks[index]);
  return { ...fetched, tasks: hasSameTasks ? cached.tasks : tasks };
}
