import type { Schemas } from '../../api/types';
import { compareText } from '../../lib/compareText';

type PhasedTask = Pick<Schemas['TaskCard'], 'phase' | 'startDate' | 'dueDate'>;

/** Sorts after every calendar date. */
const UNDATED_START = '9999-12-31';

/**
 * Keeps the order of `summaryNames`, and inserts each other name of `namesByStart` before the first
 * of them that starts later. A plan can add phases, such as Discovery, that its summary lacks.
 */
export function mergePhaseNames(
  summaryNames: readonly string[],
  namesByStart: readonly string[],
): string[] {
  const startRanks = new Map(namesByStart.map((name, rank) => [name, rank]));
  const names = [...new Set(summaryNames)];
  for (const [name, rank] of startRanks) {
    if (names.includes(name)) continue;
    const laterIndex = names.findIndex((other) => (startRanks.get(other) ?? -1) > rank);
    names.splice(laterIndex === -1 ? names.length : laterIndex, 0, name);
  }
  return names;
}

/** Every phase that the summary or one of `tasks` names, in the order of `mergePhaseNames`. */
export function listPhaseNames(
  summaryPhases: readonly { name: string }[],
  tasks: readonly PhasedTask[],
): string[] {
  const startsByName = new Map<string, string>();
  for (const { phase, startDate, dueDate } of tasks) {
    const start = startDate ?? dueDate ?? UNDATED_START;
    if (phase && start <= (startsByName.get(phase) ?? start)) startsByName.set(phase, start);
  }
  const namesByStart = [...startsByName]
    .sort(([, first], [, second]) => compareText(first, second))
    .map(([name]) => name);
  return mergePhaseNames(
    summaryPhases.map(({ name }) => name),
    namesByStart,
  );
}
