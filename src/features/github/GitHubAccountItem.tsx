import { useState } from 'react';

import { refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import { GroupedItem } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { DisconnectSheet } from './DisconnectSheet';
import { GitHubLogo } from './GitHubLogo';
import { GITHUB_OFFLINE_MESSAGE } from './githubText';

/** The row in Account, so that a user without an active project can still disconnect. */
export function GitHubAccountItem() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <GroupedItem
        icon={GitHubLogo}
        title="GitHub"
        value="Connected"
        accessibilityLabel="GitHub, Connected"
        chevron
        onPress={requireOnline(() => setIsConfirming(true), GITHUB_OFFLINE_MESSAGE)}
      />
      {isConfirming && (
        <DisconnectSheet
          onDisconnected={() => refreshQueries(getUserKey('account'))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
