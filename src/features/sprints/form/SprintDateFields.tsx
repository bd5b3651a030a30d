import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type CalendarDate,
  formatDate,
  formatDateWithWeekday,
  getToday,
} from '../../../lib/calendarDate';
import { DateSheet, FormField, PickerField } from '../../../ui';
import type { SprintDates } from '../sprintRules';
import type { DateError } from './sprintFormSchema';

const FIELDS = [
  { name: 'startDate', label: 'Starts', title: 'Start date' },
  { name: 'endDate', label: 'Ends', title: 'End date' },
] as const;

interface SprintDateFieldsProps {
  dates: SprintDates;
  error: DateError | undefined;
  onChange: (field: keyof SprintDates, date: CalendarDate) => void;
}

/** A field of half the width has room for the weekday or the year, but not both. */
function formatFieldDate(date: CalendarDate): string {
  const isCurrentYear = date.startsWith(getToday().slice(0, 4));
  return isCurrentYear ? formatDateWithWeekday(date) : formatDate(date);
}

export function SprintDateFields({ dates, error, onChange }: SprintDateFieldsProps) {
  const [openField, setOpenField] = useState<(typeof FIELDS)[number] | null>(null);
  return (
    <FormField error={error?.message}>
      <View style={styles.row}>
        {FIELDS.map((field) => (
          <PickerField
            key={field.name}
            icon={Calendar}
            label={field.label}
            value={formatFieldDate(dates[field.name])}
            isInvalid={error?.field === field.name}
            style={styles.field}
            onPress={() => setOpenField(field)}
          />
        ))}
      </View>
      {openField && (
        <DateSheet
          visible
          title={openField.title}
          value={dates[openField.name]}
          onChange={(date) => onChange(openField.name, date)}
          onClose={() => setOpenField(null)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, field: { flex: 1 } });
