import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { hasErrorCode } from '../../api/apiError';
import { fieldLimits } from '../../api/generated/fieldLimits';
import type { Schemas } from '../../api/types';
import { FormField, PressableButton, ScrollBody, SectionHeader, SegmentedControl } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { FormTextField } from '../forms/FormTextField';
import { AccountCard } from './AccountCard';
import { CreationFooter } from './CreationFooter';
import { useCreateRepository } from './githubQueries';
import { describeGitHubError, GITHUB_OFFLINE_MESSAGE, toRepositoryName } from './githubText';
import { LinkRepositorySheet } from './LinkRepositorySheet';
import { TreePreview } from './TreePreview';

const { maxLength } = fieldLimits.RepositoryCreation.name;

const nameSchema = z.object({
  name: z
    .string()
    .transform(toRepositoryName)
    .pipe(
      z
        .string()
        .min(1, 'Give the repository a name.')
        .max(maxLength, `Keep the name to ${maxLength} characters.`)
        .regex(/[A-Za-z0-9]/, 'Use letters from A to Z or digits.'),
    ),
});

const VISIBILITY_OPTIONS = [
  { value: 'private', label: 'Private', icon: Lock },
  { value: 'public', label: 'Public', icon: Globe },
];

interface CreationFormProps {
  projectId: string;
  login: string;
  preview: Schemas['RepositoryPreview'];
}

export function CreationForm({ projectId, login, preview }: CreationFormProps) {
  const [visibility, setVisibility] = useState('private');
  const [isLinking, setIsLinking] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: preview.suggestedName },
  });
  const typedName = useWatch({ control, name: 'name' });
  const name = toRepositoryName(typedName);
  const create = useCreateRepository(projectId);
  const isNameTaken = hasErrorCode(create.error, 'github_name_taken');

  const submitForm = handleSubmit((values) =>
    create.mutate(
      { ...values, isPrivate: visibility === 'private', previewDigest: preview.digest },
      {
        onError(error) {
          if (!hasErrorCode(error, 'github_name_taken')) return;
          setError('name', { message: describeGitHubError(error) }, { shouldFocus: true });
        },
      },
    ),
  );

  return (
    <>
      <ScrollBody>
        <View style={styles.fields}>
          <AccountCard projectId={projectId} login={login} />
          <FormTextField
            control={control}
            name="name"
            label="Repository name"
            hint={name === typedName ? undefined : `It will be named ${name}.`}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
          <FormField
            label="Visibility"
            hint={
              visibility === 'public'
                ? 'Anyone can read the summary, the risks and the tasks.'
                : undefined
            }
          >
            <SegmentedControl
              accessibilityLabel="Visibility"
              options={VISIBILITY_OPTIONS}
              value={visibility}
              onChange={setVisibility}
            />
          </FormField>
        </View>
        <SectionHeader label="Folder structure" detail="From your plan" />
        <TreePreview name={name} preview={preview} />
        <PressableButton
          variant="outlined"
          label="Link an existing repository"
          disabled={create.isPending}
          style={styles.linkButton}
          onPress={requireOnline(() => setIsLinking(true), GITHUB_OFFLINE_MESSAGE)}
        />
      </ScrollBody>
      <CreationFooter
        isPending={create.isPending}
        error={isNameTaken ? null : create.error}
        onSubmit={() => submitForm()}
      />
      {isLinking && (
        <LinkRepositorySheet projectId={projectId} onClose={() => setIsLinking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: 16 }, linkButton: { marginTop: 18 } });
