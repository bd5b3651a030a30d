import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { api } from '../../api/client';
import { refreshQueries } from '../../api/queryClient';
import { getProjectPrefix } from '../../api/queryKeys';
import { spacing } from '../../theme';
import { ConfirmSheet, GroupedItem, GroupedList } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { useGitHubMutation } from './githubQueries';
import { describeGitHubError, GITHUB_OFFLINE_MESSAGE } from './githubText';

export function RemoveRepositoryRow({ projectId }: { projectId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const remove = useGitHubMutation(
    projectId,
    (path) => api.delete('/projects/{project_id}/github/repository', { path }),
    // Every card has lost its issue number.
    () => void refreshQueries(getProjectPrefix(projectId)),
  );

  return (
    <>
      <GroupedList style={styles.group}>
        <GroupedItem
          variant="destructive"
          icon={Unlink}
          title="Remove from this project"
          onPress={requireOnline(() => setIsConfirming(true), GITHUB_OFFLINE_MESSAGE)}
        />
      </GroupedList>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title="Remove the repository?"
        message="Tasks lose their links to issues. The repository and its issues stay on GitHub."
        confirmLabel="Remove"
        busy={remove.isPending}
        error={remove.error ? describeGitHubError(remove.error) : undefined}
        onConfirm={() => remove.mutate()}
        onClose={() => {
          remove.reset();
          setIsConfirming(false);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ group: { marginTop: spacing.sectionGap } });
