import type { Schemas } from '../../api/types';
import type { SheetOption } from '../../ui';
import { formatSprintDates, SPRINT_STATE_LABELS } from './sprintText';

/** Lists the open sprints, then "No sprint" as null, then the closed sprints, latest first. */
export function listSprintOptions(
  sprints: readonly Schemas['ProjectSprint'][],
): SheetOption<string | null>[] {
  const toOption = (sprint: Schemas['ProjectSprint']) => ({
    value: sprint.id,
    label: sprint.name,
    subtitle: `${SPRINT_STATE_LABELS[sprint.state]} · ${formatSprintDates(sprint)}`,
  });
  return [
    ...sprints.filter(({ state }) => state !== 'closed').map(toOption),
    { value: null, label: 'No sprint' },
    ...sprints
      .filter(({ state }) => state === 'closed')
      .map(toOption)
      .reverse(),
  ];
}
