import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/time';
import { ConfirmSheet, GroupedItem, GroupedList, SwitchItem } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { describeRebalancing } from './rescheduleText';

interface RescheduleOptionsProps {
  rebalance: boolean;
  /** Undefined unless the preview shown is a rebalanced one. */
  reassignedCount?: number;
  undoable: Schemas['UndoableReschedule'] | null;
  isUndoing: boolean;
  onChangeRebalance: (rebalance: boolean) => void;
  onUndo: (rescheduleId: string) => void;
}

export function RescheduleOptions({
  rebalance,
  reassignedCount,
  undoable,
  isUndoing,
  onChangeRebalance,
  onUndo,
}: RescheduleOptionsProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <GroupedList>
        <SwitchItem
          icon={Users}
          title="Rebalance the team"
          subtitle={describeRebalancing(reassignedCount)}
          checked={rebalance}
          onChange={onChangeRebalance}
        />
        {undoable && (
          <GroupedItem
            variant="link"
            icon={Undo}
            title="Undo the last reschedule"
            value={formatDateTime(undoable.appliedAt)}
            disabled={isUndoing}
            onPress={requireOnline(() => setIsConfirming(true))}
          />
        )}
      </GroupedList>
      {undoable && (
        <ConfirmSheet
          visible={isConfirming}
          title="Undo the last reschedule?"
          message="Tasks go back to their earlier dates and assignees. Any that were finished or changed since stay as they are."
          confirmLabel="Undo"
          onConfirm={() => {
            setIsConfirming(false);
            onUndo(undoable.rescheduleId);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
