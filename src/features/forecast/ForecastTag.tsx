import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Tag } from '../../ui';
import { describeForecastStatus } from './forecastText';

/** "On track" or "3 days late". A project without a deadline has no tag. */
export function ForecastTag({ daysToSpare }: { daysToSpare: number | null }) {
  if (daysToSpare === null) return null;
  const isLate = daysToSpare < 0;
  return (
    <Tag
      label={describeForecastStatus(daysToSpare)}
      color={isLate ? 'statusOverdue' : 'statusDone'}
      icon={isLate ? TriangleAlert : Check}
    />
  );
}
