import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { api } from '../../../api/client';
import { getErrorMessage } from '../../../api/errorMessages';
import { createId } from '../../../api/ids';
import type { Schemas } from '../../../api/types';
import { formatDateRange } from '../../../lib/calendarDate';
import { ModalSheet, PressableButton, showSnackbar, triggerHaptic } from '../../../ui';
import { getChangedValues } from '../../forms/changedValues';
import { FormTextField } from '../../forms/FormTextField';
import { updatePlanTask, usePlanEdit } from '../planQueries';
import { PlanTaskProperties } from './PlanTaskProperties';
import { getFields, planTaskSchema, type PlanTaskValues } from './planTaskSchema';

interface PlanTaskSheetProps {
  project: Schemas['ProjectDetail'];
  plan: Schemas['PlanDetail'];
  /** The task to edit. Without it the sheet adds one. */
  task?: Schemas['PlanTask'];
  /** Prefills a new task. */
  initialValues?: Partial<PlanTaskValues>;
  onClose: () => void;
}

async function addTask(projectId: string, id: string, values: PlanTaskValues) {
  const state = await api.post('/projects/{project_id}/plan/tasks', {
    path: { project_id: projectId },
    body: { ...values, id },
  });
  // The new row may be out of view.
  const task = state.plan?.tasks.find((item) => item.id === id);
  const detail = task && `Scheduled for ${formatDateRange(task.startDate, task.dueDate)}`;
  showSnackbar({ message: 'Task added', detail, tone: 'success' });
  return state;
}

/** Mount it to open it. */
export function PlanTaskSheet({ project, plan, task, initialValues, onClose }: PlanTaskSheetProps) {
  const [newTaskId] = useState(createId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(planTaskSchema),
    defaultValues: getFields(task ?? initialValues),
  });
  const { isDirty } = formState;

  const save = usePlanEdit(
    project.id,
    // Unchanged dependencies must not be sent: they would replace those on a deleted task.
    (values: PlanTaskValues) =>
      task
        ? updatePlanTask(project.id, task.id, getChangedValues(task, values))
        : addTask(project.id, newTaskId, values),
    { handlesErrors: true, onSuccess: onClose },
  );
  const submitForm = handleSubmit((values) => {
    if (task && !isDirty) return onClose();
    triggerHaptic('submitAction');
    save.mutate(values);
  });

  return (
    <ModalSheet
      visible
      title={task ? 'Edit task' : 'New task'}
      isDirty={isDirty}
      onClose={onClose}
      error={save.isError && getErrorMessage(save.error)}
      footer={
        <PressableButton
          label={task ? 'Save' : 'Add task'}
          busy={save.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField control={control} name="title" label="Title" autoFocus={!task} />
      <PlanTaskProperties project={project} plan={plan} task={task} control={control} />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What needs to be done?"
        multiline
      />
      <FormTextField
        control={control}
        name="steps"
        label="Steps"
        hint="One step on each line"
        multiline
      />
    </ModalSheet>
  );
}
