import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import type { AuthorizationGrant } from '../../services/authorizer';
import {
  AppText,
  ConfirmSheet,
  InlineAlert,
  ModalSheet,
  PressableButton,
  TextLink,
} from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { signInSchema } from './authSchemas';
import { passwordInputProps } from './inputProps';
import { useSignInMutation } from './useSignInMutation';

const passwordSchema = signInSchema.pick({ password: true });

interface ExistingAccountSheetProps {
  email: string;
  grant: AuthorizationGrant;
  /** The server no longer accepts `grant`. */
  onExpired(): void;
  onClose(): void;
}

/** Asks an Apple user whether the unverified account that has their address is theirs. */
export function ExistingAccountSheet({
  email,
  grant,
  onExpired,
  onClose,
}: ExistingAccountSheetProps) {
  const [isConfirmingCreation, setIsConfirmingCreation] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: '' },
  });
  const joinAccount = useSignInMutation((password: string) =>
    api.post('/auth/apple', { body: { ...grant, password } }),
  );
  const createAccount = useSignInMutation<void>(() =>
    api.post('/auth/apple', { body: { ...grant, createsAccount: true } }),
  );

  function handleError(error: Error) {
    if (hasErrorCode(error, 'authorization_failed')) onExpired();
    if (hasErrorCode(error, 'wrong_password')) {
      setError('password', { message: 'Wrong password.' }, { shouldFocus: true });
    }
  }

  const submitForm = handleSubmit(({ password }) => {
    if (!joinAccount.isPending) joinAccount.mutate(password, { onError: handleError });
  });

  function openForgotPassword() {
    onClose();
    router.navigate({ pathname: '/forgot-password', params: { email } });
  }

  const footer = (
    <>
      <PressableButton label="Link and sign in" busy={joinAccount.isPending} onPress={submitForm} />
      <PressableButton
        variant="text"
        label="This isn’t my account"
        disabled={joinAccount.isPending}
        onPress={() => setIsConfirmingCreation(true)}
      />
    </>
  );

  return (
    <>
      <ModalSheet visible title="Is this your account?" footer={footer} onClose={onClose}>
        <AppText color="foregroundMedium">
          <AppText color="foregroundHigh">{email}</AppText> already has a Planloom account. Enter
          its password once to keep your projects and sign in with Apple from now on.
        </AppText>
        <FormTextField
          {...passwordInputProps}
          control={control}
          name="password"
          label="Planloom password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <TextLink label="Forgot password?" onPress={openForgotPassword} style={styles.forgotLink} />
        {joinAccount.isError && !hasErrorCode(joinAccount.error, 'wrong_password') && (
          <InlineAlert tone="error" message={getErrorMessage(joinAccount.error)} />
        )}
      </ModalSheet>
      <ConfirmSheet
        visible={isConfirmingCreation}
        title="Create a new account?"
        message="It starts empty and takes this email. You won’t be able to sign in to the existing account or see its projects."
        confirmLabel="Create account"
        busy={createAccount.isPending}
        error={createAccount.error ? getErrorMessage(createAccount.error) : undefined}
        onConfirm={() => createAccount.mutate(undefined, { onError: handleError })}
        onClose={() => setIsConfirmingCreation(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ forgotLink: { alignSelf: 'flex-end' } });
