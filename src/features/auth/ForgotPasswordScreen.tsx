import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { hasInvalidField } from '../../api/apiError';
import { AppBar, PressableButton, Screen, ScrollBody } from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { goBack } from '../shell/navigation';
import { AuthAlert } from './AuthAlert';
import { AuthHeading } from './AuthHeading';
import { CODE_LENGTH, codeRequestSchema, INVALID_EMAIL_MESSAGE } from './authSchemas';
import { authStyles } from './authStyles';
import { emailInputProps } from './inputProps';
import { useResetCodeMutation } from './useResetCodeMutation';

export function ForgotPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: params.email ?? '' },
  });
  const sendCode = useResetCodeMutation();

  const submitForm = handleSubmit(({ email }) => {
    if (sendCode.isPending) return;
    sendCode.mutate(email, {
      onSuccess: () => router.push({ pathname: '/reset-password', params: { email } }),
      onError(error) {
        if (hasInvalidField(error, 'email')) setError('email', { message: INVALID_EMAIL_MESSAGE });
      },
    });
  });

  return (
    <Screen>
      <AppBar onBack={goBack} />
      <ScrollBody contentContainerStyle={authStyles.content}>
        <AuthHeading title="Reset your password">
          We’ll email you a {CODE_LENGTH}-digit code.
        </AuthHeading>
        <View style={authStyles.form}>
          <FormTextField
            {...emailInputProps}
            autoFocus
            control={control}
            name="email"
            label="Email"
            returnKeyType="send"
            onSubmitEditing={() => submitForm()}
          />
          <AuthAlert
            error={hasInvalidField(sendCode.error, 'email') ? null : sendCode.error}
            offlineMessage="You’re offline. Reconnect to get a code."
            onRetry={submitForm}
          />
          <PressableButton
            label="Send code"
            busy={sendCode.isPending}
            onPress={submitForm}
            style={authStyles.submitButton}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
