import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createId } from '../../../api/ids';
import type { Schemas } from '../../../api/types';
import { getToday } from '../../../lib/calendarDate';
import { formatNumber } from '../../../lib/format';
import {
  GroupedItem,
  GroupedList,
  InlineAlert,
  ModalSheet,
  PressableButton,
  triggerHaptic,
} from '../../../ui';
import { FormTextField } from '../../forms/FormTextField';
import { createSprint, startSprint, updateSprint } from '../sprintRequests';
import { findActiveSprint, listSprintTaskIds, suggestNextSprint } from '../sprintRules';
import type { SprintSheetProps } from '../sprintSheetProps';
import { SprintTaskPicker } from '../SprintTaskPicker';
import { describeBlockedStart, getSprintErrorMessage } from '../sprintText';
import { DeleteSprintSheet } from './DeleteSprintSheet';
import { SprintDateFields } from './SprintDateFields';
import {
  createSprintUpdate,
  findDateError,
  sprintFormSchema,
  type SprintFormValues,
} from './sprintFormSchema';

interface SprintFormSheetProps extends SprintSheetProps {
  /** The sprint to edit. Without it the sheet creates one. */
  sprint?: Schemas['ProjectSprint'];
}

export function SprintFormSheet({ project, tasks, sprint, onClose }: SprintFormSheetProps) {
  const [id] = useState(() => sprint?.id ?? createId());
  const [defaultValues] = useState((): SprintFormValues => {
    const { name, startDate, endDate } = sprint ?? suggestNextSprint(project, getToday());
    return { name, startDate, endDate, taskIds: listSprintTaskIds(tasks, id) };
  });
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(sprintFormSchema),
    defaultValues,
  });
  const [name, startDate, endDate, taskIds] = useWatch({
    control,
    name: ['name', 'startDate', 'endDate', 'taskIds'],
  });
  const [childSheet, setChildSheet] = useState<'tasks' | 'delete' | null>(null);

  const otherSprints = project.sprints.filter((other) => other.id !== id);
  const activeSprint = findActiveSprint(otherSprints);
  const dateError = findDateError({ startDate, endDate }, otherSprints);

  const save = useMutation({
    mutationFn: async (request: { values: SprintFormValues; shouldStart: boolean }) => {
      if (sprint) await updateSprint(id, createSprintUpdate(defaultValues, request.values));
      else await createSprint(project.id, { ...request.values, id });
      if (request.shouldStart) await startSprint(id);
    },
    meta: { handlesErrors: true },
    onSuccess: onClose,
    onError: () => triggerHaptic('operationFailed'),
  });

  function submitForm(shouldStart: boolean) {
    void handleSubmit((values) => {
      triggerHaptic('submitAction');
      save.mutate({ values, shouldStart });
    })();
  }

  return (
    <>
      <ModalSheet
        visible
        title={sprint ? 'Edit sprint' : 'New sprint'}
        isDirty={formState.isDirty}
        onClose={onClose}
        footer={
          <>
            {save.isError && !dateError && (
              <InlineAlert tone="error" message={getSprintErrorMessage(save.error)} />
            )}
            <PressableButton
              label={sprint ? 'Save' : 'Create sprint'}
              disabled={!!dateError}
              busy={save.isPending}
              onPress={() => submitForm(false)}
            />
          </>
        }
      >
        <FormTextField control={control} name="name" label="Name" returnKeyType="done" />
        <SprintDateFields
          dates={{ startDate, endDate }}
          error={dateError}
          onChange={(field, date) => {
            setValue(field, date, { shouldDirty: true });
            if (save.isError) save.reset();
          }}
        />
        <GroupedList>
          {sprint?.state !== 'closed' && (
            <GroupedItem
              chevron
              icon={ListChecks}
              title="Tasks"
              value={taskIds.length > 0 ? `${formatNumber(taskIds.length)} selected` : 'None'}
              onPress={() => setChildSheet('tasks')}
            />
          )}
          {sprint?.state === 'planned' && (
            <GroupedItem
              icon={Play}
              title="Start sprint"
              subtitle={activeSprint && describeBlockedStart(activeSprint)}
              disabled={!!activeSprint || !!dateError || save.isPending}
              onPress={() => submitForm(true)}
            />
          )}
          {sprint && (
            <GroupedItem
              variant="destructive"
              icon={Trash2}
              title="Delete sprint"
              onPress={() => setChildSheet('delete')}
            />
          )}
        </GroupedList>
      </ModalSheet>
      {childSheet === 'tasks' && (
        <SprintTaskPicker
          project={project}
          tasks={tasks}
          sprint={{ id, name, startDate, endDate }}
          value={taskIds}
          onSave={(ids) => setValue('taskIds', ids, { shouldDirty: true })}
          onClose={() => setChildSheet(null)}
        />
      )}
      {childSheet === 'delete' && sprint && (
        <DeleteSprintSheet
          sprint={sprint}
          onDeleted={onClose}
          onClose={() => setChildSheet(null)}
        />
      )}
    </>
  );
}
