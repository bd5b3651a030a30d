import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasInvalidField } from '../../api/apiError';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { AppText, ModalSheet, PressableButton, showSnackbar } from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { useGitHubMutation } from './githubQueries';
import { describeGitHubError } from './githubText';

const INVALID_MESSAGE = 'Paste the repository’s link, or type owner/name.';

const choiceSchema = z.object({ repository: z.string().trim().min(1, INVALID_MESSAGE) });

interface LinkRepositorySheetProps {
  projectId: string;
  onClose(): void;
}

export function LinkRepositorySheet({ projectId, onClose }: LinkRepositorySheetProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(choiceSchema),
    defaultValues: { repository: '' },
  });
  const link = useGitHubMutation(
    projectId,
    (path, body: Schemas['RepositoryChoice']) =>
      api.put('/projects/{project_id}/github/repository', { path, body }),
    () => showSnackbar({ message: 'Repository linked', tone: 'success' }),
  );
  const submitForm = handleSubmit((values) =>
    link.mutate(values, {
      onSuccess: onClose,
      onError(error) {
        const isInvalid = hasInvalidField(error, 'repository');
        const message = isInvalid ? INVALID_MESSAGE : describeGitHubError(error);
        setError('repository', { message });
      },
    }),
  );

  return (
    <ModalSheet
      visible
      title="Link a repository"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <PressableButton label="Link repository" busy={link.isPending} onPress={submitForm} />
      }
    >
      <AppText color="foregroundMedium">
        Its files stay as they are. Members can create and close their tasks’ issues through your
        account.
      </AppText>
      <FormTextField
        autoFocus
        control={control}
        name="repository"
        label="Repository"
        placeholder="owner/name or link"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </ModalSheet>
  );
}
