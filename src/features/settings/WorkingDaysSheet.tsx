import { useState } from 'react';

import { CheckboxIndicator, GroupedItem, GroupedList, ModalSheet, PressableButton } from '../../ui';
import { WEEKDAY_NAMES } from './weekdays';

interface WorkingDaysSheetProps {
  /** ISO weekday numbers. */
  value: number[];
  /** Called after `onClose`. */
  onChange(weekdays: number[]): void;
  onClose(): void;
}

export function WorkingDaysSheet({ value, onChange, onClose }: WorkingDaysSheetProps) {
  const [weekdays, setWeekdays] = useState(value);
  const isEmpty = weekdays.length === 0;

  function saveWeekdays() {
    onClose();
    onChange(weekdays);
  }

  return (
    <ModalSheet
      visible
      title="Working days"
      subtitle={isEmpty ? 'Choose at least one day.' : 'Plans and forecasts use only these days.'}
      onClose={onClose}
      footer={<PressableButton label="Save" disabled={isEmpty} onPress={saveWeekdays} />}
    >
      <GroupedList>
        {WEEKDAY_NAMES.map((name, index) => {
          const weekday = index + 1;
          const otherWeekdays = weekdays.filter((other) => other !== weekday);
          const isChecked = weekdays.includes(weekday);
          return (
            <GroupedItem
              key={name}
              role="checkbox"
              title={name}
              checked={isChecked}
              trailing={<CheckboxIndicator checked={isChecked} />}
              onPress={() => setWeekdays(isChecked ? otherWeekdays : [...weekdays, weekday])}
            />
          );
        })}
      </GroupedList>
    </ModalSheet>
  );
}
