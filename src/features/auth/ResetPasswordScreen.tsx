import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import {
  AppBar,
  AppText,
  InlineAlert,
  PressableButton,
  Screen,
  ScrollBody,
  showSnackbar,
} from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { goBack } from '../shell/navigation';
import { AuthAlert } from './AuthAlert';
import { AuthHeading } from './AuthHeading';
import { CODE_LENGTH, passwordResetSchema } from './authSchemas';
import { authStyles } from './authStyles';
import { codeInputProps } from './inputProps';
import { NewPasswordField } from './NewPasswordField';
import { useResetCodeMutation } from './useResetCodeMutation';
import { useSignInMutation } from './useSignInMutation';

async function sendPasswordReset(body: Schemas['PasswordResetRequest']) {
  const session = await api.post('/auth/password-reset', { body });
  showSnackbar({ message: 'Password changed', tone: 'success' });
  return session;
}

export function ResetPasswordScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ResetPasswordForm email={email} /> : <Redirect href="/forgot-password" />;
}

function ResetPasswordForm({ email }: { email: string }) {
  const { control, handleSubmit, setError, setFocus, resetField } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { code: '', password: '' },
  });
  const resetPassword = useSignInMutation(sendPasswordReset);
  const sendCode = useResetCodeMutation();

  const submitForm = handleSubmit((values) => {
    if (resetPassword.isPending) return;
    sendCode.reset();
    resetPassword.mutate(
      { ...values, email },
      {
        onError(error) {
          if (!hasErrorCode(error, 'invalid_code')) return;
          setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
        },
      },
    );
  });

  function resendCode() {
    resetPassword.reset();
    sendCode.mutate(email, { onSuccess: () => resetField('code') });
  }

  const error = sendCode.error ?? resetPassword.error;
  return (
    <Screen>
      <AppBar onBack={goBack} />
      <ScrollBody contentContainerStyle={authStyles.content}>
        <AuthHeading title="Check your email">
          If{' '}
          <AppText variant="bodyLarge" color="foregroundHigh">
            {email}
          </AppText>{' '}
          has an account, we sent it a {CODE_LENGTH}-digit code.
        </AuthHeading>
        <View style={authStyles.form}>
          <FormTextField
            {...codeInputProps}
            autoFocus
            control={control}
            name="code"
            label="Code"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <NewPasswordField
            control={control}
            name="password"
            label="New password"
            onSubmit={submitForm}
          />
          {sendCode.isSuccess && <InlineAlert tone="success" message="We sent a new code." />}
          <AuthAlert
            error={hasErrorCode(error, 'invalid_code') ? null : error}
            offlineMessage="You’re offline. Reconnect to reset your password."
            onRetry={sendCode.isError ? resendCode : submitForm}
          />
          <PressableButton
            label="Reset password"
            busy={resetPassword.isPending}
            onPress={submitForm}
            style={authStyles.submitButton}
          />
          <PressableButton
            variant="text"
            label="Resend code"
            busy={sendCode.isPending}
            onPress={resendCode}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
