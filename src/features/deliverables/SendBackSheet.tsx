import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { fieldLimits } from '../../api/generated/fieldLimits';
import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';
import { ModalSheet, PressableButton, showSnackbar } from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { applyDeliverableChange, type Deliverable } from './deliverableQueries';

const { maxLength } = fieldLimits.DeliverableSendBack.note;

const noteSchema = z.object({
  note: z
    .string()
    .trim()
    .max(maxLength, `Keep the note to ${formatNumber(maxLength)} characters.`),
});

interface SendBackSheetProps {
  deliverable: Deliverable;
  actionLabel: string;
  onClose(): void;
}

export function SendBackSheet({ deliverable, actionLabel, onClose }: SendBackSheetProps) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const request = useMutation({
    mutationFn: (body: Schemas['DeliverableSendBack']) =>
      api.post('/deliverables/{deliverable_id}/send-back', {
        path: { deliverable_id: deliverable.id },
        body,
      }),
    meta: { handlesErrors: true },
    async onSuccess(change) {
      await applyDeliverableChange(change);
      onClose();
      showSnackbar({ message: 'Moved back to Pending' });
    },
  });

  return (
    <ModalSheet
      visible
      title={actionLabel}
      subtitle={deliverable.name}
      isDirty={formState.isDirty}
      onClose={onClose}
      error={request.isError && getErrorMessage(request.error)}
      footer={
        <PressableButton
          label={actionLabel}
          busy={request.isPending}
          onPress={handleSubmit((body) => request.mutate(body))}
        />
      }
    >
      <FormTextField
        multiline
        control={control}
        name="note"
        label="What should change?"
        hint="Optional. The whole team sees this note."
      />
    </ModalSheet>
  );
}
