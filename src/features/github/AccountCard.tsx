import { useState } from 'react';

import { AppText, GroupedItem, GroupedList, Icon, TextLink } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { DisconnectSheet } from './DisconnectSheet';
import { GitHubLogo } from './GitHubLogo';
import { refreshGitHub } from './githubQueries';
import { GITHUB_OFFLINE_MESSAGE } from './githubText';

export function AccountCard({ projectId, login }: { projectId: string; login: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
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
              onPress={requireOnline(() => setIsConfirming(true), GITHUB_OFFLINE_MESSAGE)}
            />
          }
        />
      </GroupedList>
      {isConfirming && (
        <DisconnectSheet
          onDisconnected={() => refreshGitHub(projectId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
