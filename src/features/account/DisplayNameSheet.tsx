import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { accountQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { ModalSheet, PressableButton } from '../../ui';
import { displayNameSchema } from '../auth/authSchemas';
import { nameInputProps } from '../auth/inputProps';
import { FormTextField } from '../forms/FormTextField';

const formSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameSheetProps {
  displayName: string;
  onClose(): void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const updateAccount = useMutation({
    mutationFn: (body: Schemas['AccountUpdate']) => api.patch('/account', { body }),
    meta: { handlesErrors: true },
    onSuccess(account) {
      queryClient.setQueryData(accountQueryOptions.queryKey, account);
      onClose();
    },
    onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit((values) => updateAccount.mutate(values));

  return (
    <ModalSheet
      visible
      title="Edit name"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<PressableButton label="Save" busy={updateAccount.isPending} onPress={submitForm} />}
    >
      <FormTextField
        {...nameInputProps}
        autoFocus
        control={control}
        name="displayName"
        label="Display name"
        hint="Your friends and teammates see this name."
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </ModalSheet>
  );
}
