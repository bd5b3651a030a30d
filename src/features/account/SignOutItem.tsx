import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { useAccount } from '../../api/queries';
import { formatCount } from '../../lib/format';
import { useServices } from '../../services/services';
import { ConfirmSheet, GroupedItem } from '../../ui';
import { signOut } from '../auth/session';
import { useQueuedMoveCount } from '../moves/moveQueue';

/** Returns what signing out would cost the user, or null if nothing. */
function useSignOutWarning(): string | null {
  const { data: account } = useAccount();
  const moveCount = useQueuedMoveCount();
  if (account?.hasPassword && account.email === null) {
    return 'This account has no email, so a forgotten password can’t be reset. Add an email first.';
  }
  if (moveCount === 0) return null;
  return `${formatCount(moveCount, 'move')} on this phone will be lost. Reconnect first to sync.`;
}

/** The Sign out row of a `GroupedList`. It asks first if the user would lose something. */
export function SignOutItem() {
  const services = useServices();
  const warning = useSignOutWarning();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <GroupedItem
        icon={LogOut}
        title="Sign out"
        onPress={() => (warning ? setIsConfirming(true) : signOut(services))}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Sign out?"
        message={warning ?? 'Your moves have synced.'}
        confirmLabel={warning ? 'Sign out anyway' : 'Sign out'}
        destructive={!!warning}
        onConfirm={() => void signOut(services)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
