import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { createId } from '../../api/ids';
import { ModalSheet, PressableButton } from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { applyDeliverableChange, type Deliverable } from './deliverableQueries';

const { minLength, maxLength } = fieldLimits.DeliverableUpdate.name;

const nameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(minLength, 'Give the deliverable a name.')
    .max(maxLength, `Keep the name to ${maxLength} characters.`),
});

interface DeliverableNameSheetProps {
  projectId: string;
  /** The deliverable to rename. Without it the sheet adds one. */
  deliverable?: Deliverable;
  onClose(): void;
}

export function DeliverableNameSheet({
  projectId,
  deliverable,
  onClose,
}: DeliverableNameSheetProps) {
  const [newId] = useState(createId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: deliverable?.name ?? '' },
  });
  const request = useMutation({
    mutationFn: (name: string) =>
      deliverable
        ? api.patch('/deliverables/{deliverable_id}', {
            path: { deliverable_id: deliverable.id },
            body: { name },
          })
        : api.post('/projects/{project_id}/deliverables', {
            path: { project_id: projectId },
            body: { id: newId, name },
          }),
    meta: { handlesErrors: true },
    onSuccess: (change) => applyDeliverableChange(change).then(onClose),
  });
  const submitForm = handleSubmit(({ name }) => request.mutate(name));

  return (
    <ModalSheet
      visible
      title={deliverable ? 'Rename deliverable' : 'New deliverable'}
      isDirty={formState.isDirty}
      onClose={onClose}
      error={request.isError && getErrorMessage(request.error)}
      footer={<PressableButton label="Save" busy={request.isPending} onPress={submitForm} />}
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="name"
        label="Name"
        hint="The project’s summary changes too."
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
    </ModalSheet>
  );
}
