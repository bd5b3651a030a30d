import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '../../api/errorMessages';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { AppText, ModalSheet, PressableButton } from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { useAcceptInvite } from './inviteQueries';

// The server finds the code in whatever was typed or pasted.
const joinSchema = z.object({
  code: z
    .string()
    .trim()
    .min(1, 'Enter the code or paste the link.')
    .max(fieldLimits.InviteCode.code.maxLength, 'Paste only the link or the code.'),
});

/** Joins a project by its invite code, then opens the project. */
export function JoinSheet({ onClose }: { onClose(): void }) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: '' },
  });
  const acceptInvite = useAcceptInvite(onClose);
  const submitForm = handleSubmit((values) =>
    acceptInvite.mutate(values, {
      onError: (error) => setError('code', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <ModalSheet
      visible
      title="Join with a code"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <PressableButton label="Join project" busy={acceptInvite.isPending} onPress={submitForm} />
      }
    >
      <AppText color="foregroundMedium">
        You’ll join the project and become friends with its owner.
      </AppText>
      <FormTextField
        autoFocus
        control={control}
        name="code"
        label="Invite code or link"
        placeholder="XXXXX-XXXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </ModalSheet>
  );
}
