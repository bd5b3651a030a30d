/** Both ends are inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  start: string;
  end: string;
}

/** A range being chosen: `end` is null between the first and the second press. */
export interface DateSelection {
  start: string;
  end: string | null;
}

/** Returns the selection after pressing `date`: it completes an open range or starts a new one. */
export function selectRangeDate(selection: DateSelection | null, date: string): DateSelection {
  if (!selection || selection.end !== null) return { start: date, end: null };
  return date < selection.start
    ? { start: date, end: selection.start }
    : { start: selection.start, end: date };
}
