import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';

type PlanTask = Schemas['PlanTask'];

export type PlanListItem =
  | { kind: 'phase'; key: string; phase: string; taskCount: number }
  | { kind: 'task'; key: string; task: PlanTask; isFirst: boolean; isLast: boolean };

const INPUT_NAMES: Record<Schemas['PlanInput'], string> = {
  summary: 'the summary',
  team: 'the team',
  tasks: 'the project’s tasks',
};

/** An outdated preview is replaced without a question only when it holds no edits. */
export function needsGeneration({ status, plan }: Schemas['PlanState']): boolean {
  if (plan) return !plan.isEdited && plan.changedInputs.length > 0;
  return status !== 'generating';
}

/** Groups `tasks` by phase, earliest first. Tasks without a phase come last. */
export function buildListItems(
  tasks: readonly PlanTask[],
  phaseNames: readonly string[],
): PlanListItem[] {
  const tasksByPhase = new Map([...phaseNames, ''].map((name) => [name, [] as PlanTask[]]));
  const sortedTasks = [...tasks].sort(
    (first, second) => Date.parse(first.startDate) - Date.parse(second.startDate),
  );
  for (const task of sortedTasks) tasksByPhase.get(task.phase)?.push(task);

  return [...tasksByPhase]
    .filter(([, phaseTasks]) => phaseTasks.length > 0)
    .flatMap(([phase, phaseTasks]): PlanListItem[] => [
      { kind: 'phase', key: `phase/${phase}`, phase, taskCount: phaseTasks.length },
      ...phaseTasks.map((task, index) => ({
        kind: 'task' as const,
        key: task.id,
        task,
        isFirst: index === 0,
        isLast: index === phaseTasks.length - 1,
      })),
    ]);
}

export function describeDeadlineGap(daysToSpare: number | null): string {
  if (daysToSpare === null) return 'No deadline set';
  if (daysToSpare === 0) return 'On the brief’s deadline';
  const direction = daysToSpare < 0 ? 'after' : 'before';
  return `${formatCount(Math.abs(daysToSpare), 'day')} ${direction} the brief’s deadline`;
}

export function describeChangedInputs(inputs: readonly Schemas['PlanInput'][]): string {
  const names = inputs.map((input) => INPUT_NAMES[input]);
  const lastName = names.pop();
  const list = names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
  return `This plan is from before a change to ${list}.`;
}
