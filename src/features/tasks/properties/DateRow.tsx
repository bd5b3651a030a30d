import { type CalendarDate, formatDateWithWeekday } from '../../../lib/calendarDate';
import { DateSheet, type IconComponent } from '../../../ui';
import { PropertyRow } from './PropertyRow';

interface DateRowProps {
  icon: IconComponent;
  title: string;
  value: CalendarDate | null;
  isInvalid?: boolean;
  onChange: (date: CalendarDate | null) => void;
}

export function DateRow({ icon, title, value, isInvalid = false, onChange }: DateRowProps) {
  return (
    <PropertyRow
      icon={icon}
      title={title}
      value={value && formatDateWithWeekday(value)}
      valueColor={isInvalid ? 'statusOverdue' : undefined}
      renderSheet={(sheetProps) => (
        <DateSheet
          {...sheetProps}
          title={`${title} date`}
          value={value}
          onChange={onChange}
          onClear={() => onChange(null)}
        />
      )}
    />
  );
}
