import { GroupedItem } from '../display/GroupedItem';
import { GroupedList } from '../display/GroupedList';
import type { Action } from '../foundation/types';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

interface SheetAction extends Action {
  subtitle?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionsSheetProps extends Pick<
  ModalSheetProps,
  'visible' | 'onClose' | 'title' | 'subtitle'
> {
  /** `false` entries are skipped, so an action can be written as `isOwner && {...}`. */
  actions: readonly (SheetAction | false)[];
}

/** A menu. Pressing an action calls `onClose` and then the action. */
export function ActionsSheet({ actions, ...sheetProps }: ActionsSheetProps) {
  return (
    <ModalSheet {...sheetProps}>
      <GroupedList>
        {actions
          .filter((action) => action !== false)
          .map(({ label, destructive, onPress, ...itemProps }) => (
            <GroupedItem
              key={label}
              {...itemProps}
              title={label}
              variant={destructive ? 'destructive' : 'default'}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </GroupedList>
    </ModalSheet>
  );
}
