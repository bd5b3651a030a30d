import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { createId } from '../../api/ids';
import type { Schemas } from '../../api/types';
import { getToday } from '../../lib/calendarDate';
import { formatCount } from '../../lib/format';
import { ConfirmSheet, GroupedItem, GroupedList, RadioIndicator, showSnackbar } from '../../ui';
import { closeSprint, createSprint } from './sprintRequests';
import { findNextSprint, suggestNextSprint } from './sprintRules';
import type { SprintSheetProps } from './sprintSheetProps';
import { formatSprintDates, getSprintErrorMessage } from './sprintText';

export function CloseSprintSheet({
  project,
  tasks,
  sprint,
  onClose,
}: SprintSheetProps & { sprint: Schemas['ProjectSprint'] }) {
  // Closing changes the tasks and the sprints before this sheet leaves the screen.
  const [unfinishedCount] = useState(
    () => tasks.filter((task) => task.sprintId === sprint.id && task.status !== 'done').length,
  );
  const [plannedSprint] = useState(() => findNextSprint(project.sprints, sprint));
  const [newSprint] = useState(() => ({
    ...suggestNextSprint(project, getToday()),
    id: createId(),
  }));
  const [isCarryingOver, setIsCarryingOver] = useState(unfinishedCount > 0);
  const nextSprint = plannedSprint ?? newSprint;

  const closure = useMutation({
    mutationFn: async () => {
      if (isCarryingOver && !plannedSprint) await createSprint(project.id, newSprint);
      await closeSprint(sprint.id, { nextSprintId: isCarryingOver ? nextSprint.id : null });
    },
    meta: { handlesErrors: true },
    onSuccess() {
      onClose();
      showSnackbar({ message: `${sprint.name} closed`, tone: 'success' });
    },
  });

  const options = [
    {
      value: true,
      title: `Move to ${nextSprint.name}`,
      subtitle: `${plannedSprint ? 'Next sprint' : 'A new sprint'} · ${formatSprintDates(nextSprint)}`,
    },
    { value: false, title: 'No sprint', subtitle: 'They stay on the board, to plan later' },
  ];

  return (
    <ConfirmSheet
      visible
      title={`Close ${sprint.name}?`}
      message={
        unfinishedCount > 0
          ? `${formatCount(unfinishedCount, 'task isn’t', 'tasks aren’t')} done.`
          : 'Nothing in it is left to do.'
      }
      confirmLabel="Close sprint"
      busy={closure.isPending}
      error={closure.isError ? getSprintErrorMessage(closure.error) : undefined}
      onConfirm={() => closure.mutate()}
      onClose={onClose}
    >
      {unfinishedCount > 0 && (
        <GroupedList>
          {options.map(({ value, ...text }) => (
            <GroupedItem
              key={text.title}
              {...text}
              role="radio"
              checked={value === isCarryingOver}
              trailing={<RadioIndicator checked={value === isCarryingOver} />}
              onPress={() => setIsCarryingOver(value)}
            />
          ))}
        </GroupedList>
      )}
    </ConfirmSheet>
  );
}
