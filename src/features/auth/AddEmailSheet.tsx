import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { hasInvalidField } from '../../api/apiError';
import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { AppText, ModalSheet, PressableButton } from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { CODE_LENGTH, codeRequestSchema, INVALID_EMAIL_MESSAGE } from './authSchemas';
import { emailInputProps } from './inputProps';
import { VerifyEmailSheet } from './VerifyEmailSheet';

function sendAdditionCode(email: string) {
  return api.post('/auth/email-addition-code', { body: { email } });
}

/** Asks an account without an email for an address, and then for the code mailed to it. */
export function AddEmailSheet({ onClose }: { onClose(): void }) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const { isDirty } = formState;
  const sendCode = useMutation({
    mutationFn: sendAdditionCode,
    meta: { handlesErrors: true },
    onError(error) {
      const isInvalid = hasInvalidField(error, 'email');
      setError('email', { message: isInvalid ? INVALID_EMAIL_MESSAGE : getErrorMessage(error) });
    },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!sendCode.isPending) sendCode.mutate(email);
  });

  if (sendCode.isSuccess) {
    const email = sendCode.variables;
    return (
      <VerifyEmailSheet email={email} sendCode={() => sendAdditionCode(email)} onClose={onClose} />
    );
  }
  return (
    <ModalSheet
      visible
      title="Add an email"
      isDirty={isDirty}
      onClose={onClose}
      footer={<PressableButton label="Send code" busy={sendCode.isPending} onPress={submitForm} />}
    >
      <AppText color="foregroundMedium">
        We’ll send it a {CODE_LENGTH}-digit code to check that it’s yours.
      </AppText>
      <FormTextField
        {...emailInputProps}
        autoFocus
        control={control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </ModalSheet>
  );
}
