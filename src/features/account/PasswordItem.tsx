import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '../../api/apiError';
import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import {
  AppText,
  GroupedItem,
  InlineAlert,
  ModalSheet,
  PressableButton,
  showSnackbar,
} from '../../ui';
import { passwordChangeSchema } from '../auth/authSchemas';
import { passwordInputProps } from '../auth/inputProps';
import { NewPasswordField } from '../auth/NewPasswordField';
import { requireOnline } from '../connectivity/requireOnline';
import { FormTextField } from '../forms/FormTextField';

/** The Change password row of a `GroupedList`. */
export function PasswordItem() {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <GroupedItem
        icon={KeyRound}
        title="Change password"
        chevron
        onPress={requireOnline(() => setIsEditing(true))}
      />
      {isEditing && <PasswordSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function PasswordSheet({ onClose }: { onClose(): void }) {
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const changePassword = useMutation({
    mutationFn: (body: Schemas['PasswordChangeRequest']) =>
      api.post('/auth/password-change', { body }),
    meta: { handlesErrors: true },
    onSuccess() {
      showSnackbar({ message: 'Password changed', tone: 'success' });
      onClose();
    },
    onError(error) {
      if (!hasErrorCode(error, 'wrong_password')) return;
      setError('currentPassword', { message: getErrorMessage(error) }, { shouldFocus: true });
    },
  });
  const submitForm = handleSubmit((values) => {
    if (!changePassword.isPending) changePassword.mutate(values);
  });

  return (
    <ModalSheet
      visible
      title="Change password"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<PressableButton label="Save" busy={changePassword.isPending} onPress={submitForm} />}
    >
      <AppText color="foregroundMedium">This signs you out on your other devices.</AppText>
      <FormTextField
        {...passwordInputProps}
        autoFocus
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label="New password"
        onSubmit={submitForm}
      />
      {changePassword.isError && !hasErrorCode(changePassword.error, 'wrong_password') && (
        <InlineAlert tone="error" message={getErrorMessage(changePassword.error)} />
      )}
    </ModalSheet>
  );
}
