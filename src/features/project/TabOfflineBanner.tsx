import { useQuery } from '@tanstack/react-query';

import { useBoard } from '../../api/queries';
import { getActivityQueryOptions } from '../activity/useActivityFeed';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { getForecastQueryOptions } from '../forecast/useForecast';
import { useQueuedMovesMessage } from '../moves/ProjectOfflineBanner';

/** The offline banner for the data that `tab` shows, so none while that data is not cached. */
export function TabOfflineBanner({ projectId, tab }: { projectId: string; tab: string }) {
  const boardQuery = useBoard(projectId);
  // These two only read the cache: their tabs fetch them.
  const forecastQuery = useQuery({ ...getForecastQueryOptions(projectId), enabled: false });
  const activityQuery = useQuery({ ...getActivityQueryOptions(projectId), enabled: false });
  const message = useQueuedMovesMessage(projectId);

  const updatedAtByTab: Record<string, number> = {
    overview: Math.min(boardQuery.dataUpdatedAt, forecastQuery.dataUpdatedAt),
    activity: activityQuery.dataUpdatedAt,
  };
  return (
    <OfflineBanner updatedAt={updatedAtByTab[tab] ?? boardQuery.dataUpdatedAt} message={message} />
  );
}
