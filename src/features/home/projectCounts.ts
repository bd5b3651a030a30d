import { getCachedBoard } from '../../api/boardCache';
import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../../lib/calendarDate';
import { overlayMoves } from '../moves/moveOverlay';
import type { QueuedMove } from '../moves/moveQueue';
import { getProgress, isTaskOverdue } from '../tasks/taskRules';

type ProjectListItem = Schemas['ProjectListItem'];

/**
 * Counts the tasks of `project` on its cached board if that shows moves which the server's list
 * lacks: queued ones, or confirmed ones that the list has not been refetched for.
 */
export function recountProject(
  project: ProjectListItem,
  moves: readonly QueuedMove[],
  today: CalendarDate,
): ProjectListItem {
  const board = getCachedBoard(project.id);
  if (!board || project.archived) return project;
  const tasks = overlayMoves(board.tasks, moves);
  if (tasks === board.tasks && board.revision <= project.revision) return project;
  return {
    ...project,
    progress: getProgress(tasks),
    taskCount: tasks.length,
    doneTaskCount: tasks.filter((task) => task.status === 'done').length,
    overdueTaskCount: tasks.filter((task) => isTaskOverdue(task, today)).length,
  };
}
