import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode, hasInvalidField } from '../../api/apiError';
import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { accountQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import {
  AppText,
  BrandMark,
  InlineAlert,
  PressableButton,
  Screen,
  ScrollBody,
  TextLink,
} from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { AppleSignIn } from './AppleSignIn';
import { AuthAlert } from './AuthAlert';
import { AuthFooter } from './AuthFooter';
import { INVALID_EMAIL_MESSAGE, signInSchema } from './authSchemas';
import { authStyles } from './authStyles';
import { emailInputProps, passwordInputProps } from './inputProps';
import { useSessionStore } from './sessionStore';
import { useSignInMutation } from './useSignInMutation';

function getFieldError(error: unknown) {
  if (hasErrorCode(error, 'invalid_credentials')) {
    return { name: 'password', message: getErrorMessage(error) } as const;
  }
  if (hasInvalidField(error, 'email')) {
    return { name: 'email', message: INVALID_EMAIL_MESSAGE } as const;
  }
  return null;
}

export function SignInScreen() {
  const hasExpired = useSessionStore((session) => session.status === 'expired');
  const expiredAccount = hasExpired ? queryClient.getQueryData(accountQueryOptions.queryKey) : null;
  const { control, handleSubmit, getValues, setError, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredAccount?.email ?? '', password: '' },
  });
  const signIn = useSignInMutation((body: Schemas['SignInRequest']) =>
    api.post('/auth/login', { body }),
  );

  const submitForm = handleSubmit((values) => {
    if (signIn.isPending) return;
    signIn.mutate(values, {
      onError(error) {
        const fieldError = getFieldError(error);
        if (fieldError) setError(fieldError.name, fieldError, { shouldFocus: true });
      },
    });
  });

  function openForgotPassword() {
    router.navigate({ pathname: '/forgot-password', params: { email: getValues('email').trim() } });
  }

  return (
    <Screen>
      <ScrollBody contentContainerStyle={authStyles.content}>
        <View style={styles.topSpace} />
        <BrandMark size={60} />
        <View style={[authStyles.heading, styles.heading]}>
          <AppText role="heading" variant="displayLarge">
            Planloom
          </AppText>
          <AppText variant="bodyLarge" color="foregroundMedium" style={styles.tagline}>
            Turn a project brief into a plan your team can start today.
          </AppText>
        </View>
        <View style={authStyles.form}>
          {hasExpired && <InlineAlert message="You were signed out. Sign in again to continue." />}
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
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
          <TextLink
            label="Forgot password?"
            onPress={openForgotPassword}
            style={styles.forgotLink}
          />
          <AuthAlert
            error={getFieldError(signIn.error) ? null : signIn.error}
            offlineMessage="You’re offline. Reconnect to sign in."
            onRetry={submitForm}
          />
          <PressableButton
            label="Sign in"
            busy={signIn.isPending}
            onPress={submitForm}
            style={authStyles.submitButton}
          />
          <AppleSignIn />
        </View>
        <AuthFooter
          prompt="New to Planloom?"
          action={{ label: 'Create an account', onPress: () => router.navigate('/sign-up') }}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpace: { flexGrow: 1, minHeight: 12, maxHeight: 80 },
  heading: { marginTop: 22, marginBottom: 14 },
  forgotLink: { alignSelf: 'flex-end' },
  tagline: { maxWidth: 300 },
});
