import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { GroupedItem } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** The Delete account row of a `GroupedList`. */
export function DeleteAccountItem() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <GroupedItem
        variant="destructive"
        icon={Trash}
        title="Delete account"
        onPress={requireOnline(() => setIsConfirming(true))}
      />
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
