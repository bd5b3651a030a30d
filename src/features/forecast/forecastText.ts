import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/calendarDate';
import { formatCount } from '../../lib/format';

/** "On track" or "3 days late" */
export function describeForecastStatus(daysToSpare: number): string {
  return daysToSpare < 0 ? `${formatCount(-daysToSpare, 'day')} late` : 'On track';
}

/** "Apr 23 · On track", or null without a finish date. */
export function describeFinish({
  finishDate,
  daysToSpare,
}: Pick<Schemas['ProjectForecast'], 'finishDate' | 'daysToSpare'>): string | null {
  if (!finishDate) return null;
  const status = daysToSpare === null ? '' : ` · ${describeForecastStatus(daysToSpare)}`;
  return formatDate(finishDate) + status;
}

export function describeDelayCause(taskTitle: string, isPlannedLate: boolean): string {
  return isPlannedLate ? `Planned past the deadline: ${taskTitle}` : `Held up by ${taskTitle}`;
}

/** "7 days to spare", for a `daysToSpare` of zero or more. */
export function describeDaysToSpare(daysToSpare: number): string {
  return daysToSpare === 0 ? 'No days to spare' : `${formatCount(daysToSpare, 'day')} to spare`;
}
