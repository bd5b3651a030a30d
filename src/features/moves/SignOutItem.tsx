import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { formatCount } from '../../lib/format';
import { useServices } from '../../services/services';
import { ConfirmSheet, GroupedItem, hideSnackbar } from '../../ui';
import { signOut } from '../auth/session';
import { useQueuedMoveCount } from './moveQueue';

/** The Sign out row of a `GroupedList`. It asks first if that would discard queued moves. */
export function SignOutItem() {
  const services = useServices();
  const moveCount = useQueuedMoveCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    moveCount > 0
      ? `${formatCount(moveCount, 'move')} on this phone will be lost. Reconnect first to sync.`
      : 'Your moves have synced.';

  function requestSignOut() {
    // A move's Undo must not outlive the session.
    hideSnackbar();
    if (moveCount > 0) setIsConfirming(true);
    else void signOut(services);
  }

  return (
    <>
      <GroupedItem icon={LogOut} title="Sign out" onPress={requestSignOut} />
      <ConfirmSheet
        visible={isConfirming}
        title="Sign out?"
        message={message}
        confirmLabel={moveCount > 0 ? 'Sign out anyway' : 'Sign out'}
        destructive={moveCount > 0}
        onConfirm={() => void signOut(services)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
