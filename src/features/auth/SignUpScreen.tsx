import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { hasErrorCode, hasInvalidField } from '../../api/apiError';
import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { AppBar, PressableButton, Screen, ScrollBody } from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { AppleSignIn } from './AppleSignIn';
import { AuthAlert } from './AuthAlert';
import { AuthFooter } from './AuthFooter';
import { AuthHeading } from './AuthHeading';
import { INVALID_EMAIL_MESSAGE, signUpSchema } from './authSchemas';
import { authStyles } from './authStyles';
import { emailInputProps, nameInputProps } from './inputProps';
import { NewPasswordField } from './NewPasswordField';
import { getDeviceTimeZone } from './timeZone';
import { useSignInMutation } from './useSignInMutation';

async function sendSignUp(values: Schemas['SignUpRequest']) {
  try {
    return await api.post('/auth/signup', { body: { ...values, timeZone: getDeviceTimeZone() } });
  } catch (error) {
    // A time zone name that the server does not know must not keep anyone from signing up.
    if (hasInvalidField(error, 'timeZone')) return api.post('/auth/signup', { body: values });
    throw error;
  }
}

function getEmailError(error: unknown): string | null {
  if (hasErrorCode(error, 'email_taken')) return getErrorMessage(error);
  return hasInvalidField(error, 'email') ? INVALID_EMAIL_MESSAGE : null;
}

function openSignIn() {
  router.dismissTo('/sign-in');
}

export function SignUpScreen() {
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const signUp = useSignInMutation(sendSignUp);

  const submitForm = handleSubmit((values) => {
    if (signUp.isPending) return;
    signUp.mutate(values, {
      onError(error) {
        const message = getEmailError(error);
        if (message) setError('email', { message }, { shouldFocus: true });
      },
    });
  });

  return (
    <Screen>
      <AppBar onBack={openSignIn} />
      <ScrollBody contentContainerStyle={authStyles.content}>
        <AuthHeading title="Create your account">Your first 5 projects are free.</AuthHeading>
        <View style={authStyles.form}>
          <FormTextField
            {...nameInputProps}
            control={control}
            name="displayName"
            label="Display name"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('email')}
          />
          <FormTextField
            {...emailInputProps}
            control={control}
            name="email"
            label="Email"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <NewPasswordField
            control={control}
            name="password"
            label="Password"
            onSubmit={submitForm}
          />
          <AuthAlert
            error={getEmailError(signUp.error) ? null : signUp.error}
            offlineMessage="You’re offline. Reconnect to create an account."
            onRetry={submitForm}
          />
          <PressableButton
            label="Create account"
            busy={signUp.isPending}
            onPress={submitForm}
            style={authStyles.submitButton}
          />
          <AppleSignIn />
        </View>
        <AuthFooter prompt="Have an account?" action={{ label: 'Sign in', onPress: openSignIn }} />
      </ScrollBody>
    </Screen>
  );
}
