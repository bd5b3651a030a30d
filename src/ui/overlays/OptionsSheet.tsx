import Check from 'lucide-react-native/icons/check';

import { GroupedItem, type GroupedItemProps } from '../display/GroupedItem';
import { GroupedList } from '../display/GroupedList';
import { Icon } from '../foundation/Icon';
import type { Option } from '../foundation/types';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

export type SheetOption<Value> = Option<Value> &
  Pick<GroupedItemProps, 'subtitle' | 'leading' | 'disabled'>;

interface OptionsSheetProps<Value> extends Pick<
  ModalSheetProps,
  'visible' | 'onClose' | 'title' | 'subtitle'
> {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  /** Called after `onClose`, and only for an option other than `value`. */
  onChange: (value: Value) => void;
}

/** A single choice. Choosing an option closes the sheet. */
export function OptionsSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionsSheetProps<Value>) {
  return (
    <ModalSheet {...sheetProps}>
      <GroupedList>
        {options.map(({ value: optionValue, label, ...itemProps }) => (
          <GroupedItem
            key={String(optionValue)}
            {...itemProps}
            title={label}
            role="radio"
            checked={optionValue === value}
            trailing={optionValue === value && <Icon icon={Check} color="selection" />}
            onPress={() => {
              sheetProps.onClose();
              if (optionValue !== value) onChange(optionValue);
            }}
          />
        ))}
      </GroupedList>
    </ModalSheet>
  );
}
