import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { hasErrorCode, hasInvalidField } from '../../api/apiError';
import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { AppBar, AppText, PressableButton, Screen, ScrollBody } from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { AuthAlert } from './AuthAlert';
import { AuthFooter } from './AuthFooter';
import { INVALID_EMAIL_MESSAGE, MIN_PASSWORD_LENGTH, signUpSchema } from './authSchemas';
import { authStyles } from './authStyles';
import { emailInputProps, passwordInputProps } from './inputProps';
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
  const password = useWatch({ control, name: 'password' });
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
        <View style={authStyles.heading}>
          <AppText role="heading" variant="headlineLarge">
            Create your account
          </AppText>
          <AppText variant="bodyLarge" color="foregroundMedium">
            Your first 5 projects are free.
          </AppText>
        </View>
        <View style={authStyles.form}>
          <FormTextField
            control={control}
            name="displayName"
            label="Display name"
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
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
          <FormTextField
            {...passwordInputProps}
            control={control}
            name="password"
            label="Password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
            isHintSatisfied={password.length >= MIN_PASSWORD_LENGTH}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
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
        </View>
        <AuthFooter prompt="Have an account?" action={{ label: 'Sign in', onPress: openSignIn }} />
      </ScrollBody>
    </Screen>
  );
}
