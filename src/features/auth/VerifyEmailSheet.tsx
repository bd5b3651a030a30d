import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { accountQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import {
  AppText,
  ButtonRow,
  InlineAlert,
  ModalSheet,
  PressableButton,
  showSnackbar,
} from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { CODE_LENGTH, verifyEmailSchema } from './authSchemas';
import { codeInputProps } from './inputProps';

interface VerifyEmailSheetProps {
  email: string;
  /** Mails a new code to `email`. */
  sendCode(): Promise<unknown>;
  onClose(): void;
}

export function VerifyEmailSheet({ email, sendCode, onClose }: VerifyEmailSheetProps) {
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(verifyEmailSchema),
    defaultValues: { code: '' },
  });
  const verifyEmail = useMutation({
    mutationFn: (body: Schemas['VerifyEmailRequest']) => api.post('/auth/verify-email', { body }),
    meta: { handlesErrors: true },
    onSuccess(account) {
      queryClient.setQueryData(accountQueryOptions.queryKey, account);
      showSnackbar({ message: 'Email verified', tone: 'success' });
      onClose();
    },
    onError: (error) => setError('code', { message: getErrorMessage(error) }),
  });
  const resendCode = useMutation({
    mutationFn: sendCode,
    meta: { handlesErrors: true },
    onSuccess: () => reset(),
  });
  const submitForm = handleSubmit((values) => verifyEmail.mutate(values));

  return (
    <ModalSheet
      visible
      title="Verify your email"
      onClose={onClose}
      footer={
        <ButtonRow>
          <PressableButton
            variant="tonal"
            label="Resend code"
            busy={resendCode.isPending}
            onPress={() => resendCode.mutate()}
          />
          <PressableButton label="Verify" busy={verifyEmail.isPending} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <AppText color="foregroundMedium">
        Enter the {CODE_LENGTH}-digit code we sent to{' '}
        <AppText color="foregroundHigh">{email}</AppText>.
      </AppText>
      <FormTextField
        {...codeInputProps}
        control={control}
        name="code"
        label="Code"
        onSubmitEditing={() => submitForm()}
      />
      {resendCode.isSuccess && <InlineAlert tone="success" message="We sent a new code." />}
      {resendCode.isError && (
        <InlineAlert tone="error" message={getErrorMessage(resendCode.error)} />
      )}
    </ModalSheet>
  );
}
