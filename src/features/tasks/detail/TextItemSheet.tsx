import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '../../../api/errorMessages';
import { ButtonRow, ModalSheet, PressableButton } from '../../../ui';
import { FormTextField } from '../../forms/FormTextField';

interface TextItemSheetProps {
  itemName: 'step' | 'risk';
  maxLength: number;
  /** The text to edit. Without it the sheet adds an item. */
  initialText?: string;
  onSave: (text: string) => Promise<void>;
  onRemove?: () => Promise<void>;
  onClose: () => void;
}

const FIELD_LABELS = { step: 'What needs doing?', risk: 'What could go wrong?' };

/** Adds, rewords or removes one line of a list. Mount it to open it. */
export function TextItemSheet({
  itemName,
  maxLength,
  initialText = '',
  onSave,
  onRemove,
  onClose,
}: TextItemSheetProps) {
  const textSchema = z
    .string()
    .trim()
    .min(1, `Describe the ${itemName}.`)
    .max(maxLength, `Keep the ${itemName} to ${maxLength} characters.`);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: textSchema })),
    defaultValues: { text: initialText },
  });
  const request = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
    meta: { handlesErrors: true },
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ text }) => {
    if (!request.isPending) request.mutate(() => onSave(text));
  });

  return (
    <ModalSheet
      visible
      title={`${initialText ? 'Edit' : 'New'} ${itemName}`}
      isDirty={formState.isDirty}
      onClose={onClose}
      error={request.isError && getErrorMessage(request.error)}
      footer={
        <ButtonRow>
          {onRemove && (
            <PressableButton
              variant="tonal"
              label="Remove"
              disabled={request.isPending}
              onPress={() => request.mutate(onRemove)}
            />
          )}
          <PressableButton label="Save" busy={request.isPending} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={FIELD_LABELS[itemName]}
        autoFocus={!initialText}
        multiline
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
    </ModalSheet>
  );
}
