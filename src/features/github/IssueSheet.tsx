import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '../../api/apiError';
import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import { fieldLimits } from '../../api/generated/fieldLimits';
import type { Schemas } from '../../api/types';
import { Divider, InlineAlert, ModalSheet, PressableButton } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { FormTextField } from '../forms/FormTextField';
import { describeGitHubError } from './githubText';

const { minLength, maxLength } = fieldLimits.IssueChoice.issue;
const INVALID_MESSAGE = 'Enter the issue’s number or link.';

const choiceSchema = z.object({
  issue: z.string().trim().min(minLength, INVALID_MESSAGE).max(maxLength, INVALID_MESSAGE),
});

interface IssueSheetProps {
  project: Schemas['ProjectDetail'];
  taskId: string;
  onClose(): void;
}

export function IssueSheet({ project, taskId, onClose }: IssueSheetProps) {
  const isOwner = useUserId() === project.ownerId;
  const path = { task_id: taskId };
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(choiceSchema),
    defaultValues: { issue: '' },
  });
  const create = useMutation({
    mutationFn: () => api.post('/tasks/{task_id}/issue', { path }),
    onSuccess: applyProjectChange,
    meta: { handlesErrors: true },
  });
  const link = useMutation({
    mutationFn: (body: Schemas['IssueChoice']) => api.put('/tasks/{task_id}/issue', { path, body }),
    onSuccess: applyProjectChange,
    onError: (error) => setError('issue', { message: describeGitHubError(error) }),
    meta: { handlesErrors: true },
  });
  const submitForm = handleSubmit((values) => link.mutate(values, { onSuccess: onClose }));
  const isDisconnected =
    project.githubUnlinked || hasErrorCode(create.error, 'github_disconnected');

  function openSetup() {
    onClose();
    router.navigate(`/projects/${project.id}/github`);
  }

  if (isDisconnected) {
    return (
      <ModalSheet
        visible
        title="GitHub was disconnected"
        subtitle={`${isOwner ? 'Connect' : 'The owner can connect'} again to keep tasks linked to issues.`}
        onClose={onClose}
      >
        <PressableButton label="Open GitHub setup" onPress={openSetup} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      visible
      title="GitHub issue"
      subtitle="Finish the task or close the issue, and the other follows."
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      {create.error && <InlineAlert tone="error" message={describeGitHubError(create.error)} />}
      <PressableButton
        icon={Plus}
        label="Create an issue"
        busy={create.isPending}
        disabled={link.isPending}
        onPress={() => create.mutate(undefined, { onSuccess: onClose })}
      />
      {isOwner && (
        <>
          <Divider />
          <FormTextField
            control={control}
            name="issue"
            label="Or link an existing issue"
            placeholder="#12 or link"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
          />
          <PressableButton
            variant="tonal"
            label="Link issue"
            busy={link.isPending}
            disabled={create.isPending}
            onPress={submitForm}
          />
        </>
      )}
    </ModalSheet>
  );
}
