import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '../../api/errorMessages';
import { fieldLimits } from '../../api/generated/fieldLimits';
import type { Schemas } from '../../api/types';
import { ModalSheet, PressableButton } from '../../ui';
import { FormTextField } from '../forms/FormTextField';
import { useUpdateProject } from './settingsMutations';

const { minLength, maxLength } = fieldLimits.ProjectUpdate.name;

const renameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(minLength, 'Give the project a name.')
    .max(maxLength, `Keep the name to ${maxLength} characters.`),
});

interface RenameSheetProps {
  project: Schemas['ProjectDetail'];
  onClose(): void;
}

export function RenameSheet({ project, onClose }: RenameSheetProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: project.name },
  });
  const updateProject = useUpdateProject(project.id, { handlesErrors: true });
  const submitForm = handleSubmit((values) =>
    updateProject.mutate(values, {
      onSuccess: onClose,
      onError: (error) => setError('name', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <ModalSheet
      visible
      title="Rename project"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<PressableButton label="Save" busy={updateProject.isPending} onPress={submitForm} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label="Name"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </ModalSheet>
  );
}
