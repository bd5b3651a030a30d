import { useState } from 'react';

import { formatDateWithWeekday } from '../../lib/calendarDate';
import { ButtonRow } from '../controls/ButtonRow';
import { selectRangeDate, type DateRange, type DateSelection } from '../controls/dateRange';
import { MonthCalendar } from '../controls/MonthCalendar';
import { PressableButton } from '../controls/PressableButton';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

interface DateSheetProps<Value> extends Pick<ModalSheetProps, 'visible' | 'onClose' | 'title'> {
  value: Value | null;
  /** Called after `onClose`. */
  onChange: (value: Value) => void;
  /** Adds a Clear button while there is a value. Called after `onClose`. */
  onClear?: () => void;
  /** Defaults to the device's date. */
  today?: string;
  minDate?: string;
  maxDate?: string;
}

function ClearButton({ onClose, onClear }: { onClose: () => void; onClear: () => void }) {
  return (
    <PressableButton
      variant="tonal"
      label="Clear"
      onPress={() => {
        onClose();
        onClear();
      }}
    />
  );
}

/** Picks one `YYYY-MM-DD` date. Pressing a day closes the sheet. */
export function DateSheet({
  visible,
  title,
  value,
  onChange,
  onClear,
  onClose,
  ...calendarProps
}: DateSheetProps<string>) {
  return (
    <ModalSheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={!!value && onClear && <ClearButton onClose={onClose} onClear={onClear} />}
    >
      <MonthCalendar
        {...calendarProps}
        showsSixWeeks
        selection={value ? { start: value, end: value } : null}
        onSelectDate={(date) => {
          onClose();
          onChange(date);
        }}
      />
    </ModalSheet>
  );
}

/** Picks a first and a last day. Saving after one press gives a one-day range. */
export function DateRangeSheet(props: DateSheetProps<DateRange>) {
  // Mounting on each opening resets the selection to `value`.
  return props.visible ? <OpenDateRangeSheet {...props} /> : null;
}

function describeSelection(selection: DateSelection | null, today?: string): string {
  if (!selection) return 'Choose the first day.';
  const formatDate = (date: string) => formatDateWithWeekday(date, today);
  const end = selection.end ? formatDate(selection.end) : 'choose the last day';
  return `${formatDate(selection.start)} – ${end}`;
}

function OpenDateRangeSheet({
  visible,
  title,
  value,
  onChange,
  onClear,
  onClose,
  ...calendarProps
}: DateSheetProps<DateRange>) {
  const [selection, setSelection] = useState<DateSelection | null>(value);

  function saveSelection() {
    if (!selection) return;
    onClose();
    onChange({ start: selection.start, end: selection.end ?? selection.start });
  }

  return (
    <ModalSheet
      visible={visible}
      title={title}
      subtitle={describeSelection(selection, calendarProps.today)}
      onClose={onClose}
      footer={
        <ButtonRow>
          {value && onClear && <ClearButton onClose={onClose} onClear={onClear} />}
          <PressableButton label="Save" disabled={!selection} onPress={saveSelection} />
        </ButtonRow>
      }
    >
      <MonthCalendar
        {...calendarProps}
        showsSixWeeks
        selection={selection}
        onSelectDate={(date) => setSelection(selectRangeDate(selection, date))}
      />
    </ModalSheet>
  );
}
