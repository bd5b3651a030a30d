import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';
import { ConfirmSheet } from '../../ui';
import { describeGitHubError } from './githubText';

interface DisconnectSheetProps {
  onDisconnected(): unknown;
  onClose(): void;
}

export function DisconnectSheet({ onDisconnected, onClose }: DisconnectSheetProps) {
  const disconnect = useMutation({
    mutationFn: () => api.delete('/github/connection', {}),
    onSuccess: onDisconnected,
    meta: { handlesErrors: true },
  });
  return (
    <ConfirmSheet
      visible
      destructive
      title="Disconnect GitHub?"
      message="Tasks and issues stop syncing in every project you own. Your repositories stay on GitHub."
      confirmLabel="Disconnect"
      busy={disconnect.isPending}
      error={disconnect.error ? describeGitHubError(disconnect.error) : undefined}
      onConfirm={() => disconnect.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
