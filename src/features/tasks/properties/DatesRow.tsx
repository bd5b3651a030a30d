import Calendar from 'lucide-react-native/icons/calendar';

import type { Schemas } from '../../../api/types';
import { type CalendarDate, formatDate, formatDateRange } from '../../../lib/calendarDate';
import { useToday } from '../../../lib/useToday';
import { DateRangeSheet } from '../../../ui';
import { isTaskOverdue } from '../taskRules';
import { PropertyRow } from './PropertyRow';

type TaskDates = Pick<Schemas['TaskCard'], 'startDate' | 'dueDate'>;

interface DatesRowProps {
  task: TaskDates & Pick<Schemas['TaskCard'], 'status'>;
  onChange?: (dates: TaskDates) => void;
}

function describeDates({ startDate, dueDate }: TaskDates, today: CalendarDate): string | null {
  if (startDate && dueDate) return formatDateRange(startDate, dueDate, today);
  if (dueDate) return `Due ${formatDate(dueDate, today)}`;
  return startDate && `Starts ${formatDate(startDate, today)}`;
}

export function DatesRow({ task, onChange }: DatesRowProps) {
  const today = useToday();
  const start = task.startDate ?? task.dueDate;
  const end = task.dueDate ?? task.startDate;

  return (
    <PropertyRow
      icon={Calendar}
      title="Dates"
      value={describeDates(task, today)}
      valueColor={isTaskOverdue(task, today) ? 'statusOverdue' : undefined}
      renderSheet={
        onChange &&
        ((sheetProps) => (
          <DateRangeSheet
            {...sheetProps}
            title="Dates"
            value={start && end ? { start, end } : null}
            onChange={(range) => onChange({ startDate: range.start, dueDate: range.end })}
            onClear={() => onChange({ startDate: null, dueDate: null })}
          />
        ))
      }
    />
  );
}
