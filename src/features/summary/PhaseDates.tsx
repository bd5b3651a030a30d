import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate, formatDateRange } from '../../lib/calendarDate';
import { type DateRange, DateRangeSheet, TextLink } from '../../ui';
import type { DraftItem } from './summaryDraft';

export function formatPhaseDates({ startDate, endDate }: DraftItem): string | undefined {
  if (startDate && endDate) return formatDateRange(startDate, endDate);
  if (endDate) return `Until ${formatDate(endDate)}`;
  return startDate ? `From ${formatDate(startDate)}` : undefined;
}

interface PhaseDatesProps {
  phase: DraftItem;
  onChange(range: DateRange | null): void;
}

/** The link below a phase's open field. */
export function PhaseDates({ phase, onChange }: PhaseDatesProps) {
  const [isPicking, setIsPicking] = useState(false);
  const start = phase.startDate ?? phase.endDate;
  return (
    <>
      <TextLink
        icon={Calendar}
        label={formatPhaseDates(phase) ?? 'Add dates'}
        onPress={() => setIsPicking(true)}
        style={styles.link}
      />
      <DateRangeSheet
        visible={isPicking}
        title="Phase dates"
        value={start ? { start, end: phase.endDate ?? start } : null}
        onChange={onChange}
        onClear={() => onChange(null)}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -6, paddingHorizontal: 8 },
});
