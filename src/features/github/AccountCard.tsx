import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { api } from '../../api/client';
import { spacing } from '../../theme';
import { AppText, ConfirmSheet, GroupedItem, GroupedList, Icon, TextLink } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { GitHubLogo } from './GitHubLogo';
import { refreshGitHub } from './githubQueries';
import { describeGitHubError, GITHUB_OFFLINE_MESSAGE } from './githubText';

export function AccountCard({ projectId, login }: { projectId: string; login: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnect = useMutation({
    mutationFn: () => api.delete('/github/connection', {}),
    onSuccess() {
      setIsConfirming(false);
      return refreshGitHub(projectId);
    },
    meta: { handlesErrors: true },
  });

  return (
    <>
      <GroupedList>
        <GroupedItem
          leading={<Icon icon={GitHubLogo} size={30} color="foregroundHigh" />}
          title={login}
          subtitle={<AppText color="statusDone">Connected</AppText>}
          control={
            <TextLink
              label="Disconnect"
              style={styles.link}
              onPress={requireOnline(() => setIsConfirming(true), GITHUB_OFFLINE_MESSAGE)}
            />
          }
        />
      </GroupedList>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title="Disconnect GitHub?"
        message="Tasks and issues stop syncing in every project you own. Your repositories stay on GitHub."
        confirmLabel="Disconnect"
        busy={disconnect.isPending}
        error={disconnect.error ? describeGitHubError(disconnect.error) : undefined}
        onConfirm={() => disconnect.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ link: { marginRight: spacing.cardPadding } });
