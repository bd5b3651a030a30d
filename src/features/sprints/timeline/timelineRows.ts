import type { Schemas } from '../../../api/types';
import { compareDueDates, findCurrentSprint } from '../sprintRules';

type Sprint = Schemas['ProjectSprint'];
type TaskCard = Schemas['TaskCard'];

const PREVIEW_TASK_COUNT = 4;

export type Expansion = 'collapsed' | 'preview' | 'full';

/** A slice of a sprint's card. Flat rows let one list virtualize a sprint of any size. */
export type TimelineRow = { key: string; sprint: Sprint; isCardEnd: boolean } & (
  | { type: 'heading'; tasks: TaskCard[] }
  | { type: 'task'; task: TaskCard }
  | { type: 'actions'; hiddenCount: number }
);

function compareTasks(first: TaskCard, second: TaskCard): number {
  const doneOrder = Number(first.status === 'done') - Number(second.status === 'done');
  return doneOrder || compareDueDates(first, second);
}

/** A sprint that `expansions` lacks is collapsed, unless it is the current one. */
export function buildTimelineRows(
  sprints: readonly Sprint[],
  tasks: readonly TaskCard[],
  expansions: Readonly<Record<string, Expansion>>,
): TimelineRow[] {
  const tasksBySprintId = new Map<string | null, TaskCard[]>(sprints.map(({ id }) => [id, []]));
  for (const task of tasks) tasksBySprintId.get(task.sprintId)?.push(task);
  const currentSprint = findCurrentSprint(sprints);

  return sprints.flatMap((sprint): TimelineRow[] => {
    const sprintTasks = tasksBySprintId.get(sprint.id) ?? [];
    const expansion = expansions[sprint.id] ?? (sprint === currentSprint ? 'preview' : 'collapsed');
    const heading = { type: 'heading', key: sprint.id, sprint, tasks: sprintTasks } as const;
    if (expansion === 'collapsed') return [{ ...heading, isCardEnd: true }];

    const visibleTasks = sprintTasks
      .sort(compareTasks)
      .slice(0, expansion === 'preview' ? PREVIEW_TASK_COUNT : undefined);
    const hiddenCount = sprintTasks.length - visibleTasks.length;
    return [
      { ...heading, isCardEnd: false },
      ...visibleTasks.map((task): TimelineRow => ({
        type: 'task',
        key: task.id,
        sprint,
        task,
        isCardEnd: false,
      })),
      { type: 'actions', key: `${sprint.id}/actions`, sprint, hiddenCount, isCardEnd: true },
    ];
  });
}
