import { formatCount } from '../../lib/format';

/** "On track" or "3 days late" */
export function describeForecastStatus(daysToSpare: number): string {
  return daysToSpare < 0 ? `${formatCount(-daysToSpare, 'day')} late` : 'On track';
}

/** "7 days to spare", for a `daysToSpare` of zero or more. */
export function describeDaysToSpare(daysToSpare: number): string {
  return daysToSpare === 0 ? 'No days to spare' : `${formatCount(daysToSpare, 'day')} to spare`;
}
