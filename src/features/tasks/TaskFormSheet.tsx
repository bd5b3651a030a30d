import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasInvalidField } from '../../api/apiError';
import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { createId } from '../../api/ids';
import type { Schemas } from '../../api/types';
import { ModalSheet, PressableButton, showSnackbar, triggerHaptic } from '../../ui';
import { getChangedValues } from '../forms/changedValues';
import { FormTextField } from '../forms/FormTextField';
import { TaskFormProperties } from './form/TaskFormProperties';
import {
  DATE_ORDER_MESSAGE,
  getFormValues,
  listEditedFields,
  taskFormSchema,
  type TaskFormValues,
} from './form/taskFormSchema';
import { openTask } from './openTask';
import { updateTask } from './taskQueries';

interface TaskFormSheetProps {
  visible: boolean;
  projectId: string;
  /** The task to edit. Without it the sheet creates one. */
  task?: Schemas['TaskDetail'];
  /** Prefills a new task. */
  initialValues?: Partial<TaskFormValues>;
  onClose: () => void;
}

export function TaskFormSheet({ visible, ...props }: TaskFormSheetProps) {
  // Mounting on each opening resets the fields and the new task's id.
  return visible ? <OpenTaskForm {...props} /> : null;
}

async function createTask(
  projectId: string,
  id: string,
  values: Schemas['TaskCreation'],
): Promise<void> {
  const path = { project_id: projectId };
  applyProjectChange(
    await api.post('/projects/{project_id}/tasks', { path, body: { ...values, id } }),
  );
  const action = { label: 'Open', onPress: () => openTask(projectId, id) };
  showSnackbar({ message: 'Task created', tone: 'success', action });
}

function OpenTaskForm({
  projectId,
  task,
  initialValues,
  onClose,
}: Omit<TaskFormSheetProps, 'visible'>) {
  const [newTaskId] = useState(createId);
  const sentValues = useRef<TaskFormValues[]>([]);
  const [defaultValues] = useState(() => getFormValues(task ?? initialValues));
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues,
  });

  const save = useMutation({
    mutationFn(values: TaskFormValues) {
      if (task) {
        const changes = getChangedValues(defaultValues, values);
        const base = changes.dependsOn && { dependsOn: defaultValues.dependsOn };
        return updateTask(task.id, { ...changes, base });
      }
      const editedFields = listEditedFields(sentValues.current, values);
      sentValues.current.push(values);
      return createTask(projectId, newTaskId, { ...values, editedFields });
    },
    meta: { handlesErrors: true },
    onSuccess: onClose,
    onError: () => triggerHaptic('operationFailed'),
  });
  const submitForm = handleSubmit((values) => {
    triggerHaptic('submitAction');
    save.mutate(values);
  });
  const saveErrorMessage = hasInvalidField(save.error, 'dueDate')
    ? DATE_ORDER_MESSAGE
    : getErrorMessage(save.error);

  return (
    <ModalSheet
      visible
      title={task ? 'Edit task' : 'New task'}
      isDirty={formState.isDirty}
      onClose={onClose}
      error={save.isError && saveErrorMessage}
      footer={
        <PressableButton
          label={task ? 'Save' : 'Create task'}
          busy={save.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!task}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What needs to be done?"
        multiline
      />
      <TaskFormProperties projectId={projectId} task={task} control={control} />
    </ModalSheet>
  );
}
