import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api } from '../../api/client';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

export function getForecastQueryOptions(projectId: string) {
  return queryOptions({
    queryKey: getProjectKey(projectId, 'forecast'),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}/forecast', { path: { project_id: projectId }, signal }),
  });
}

export function useForecast(projectId: string) {
  return useQuery(getForecastQueryOptions(projectId));
}

function selectCriticalTaskIds(forecast: Schemas['ProjectForecast']): string[] {
  return forecast.criticalTaskIds;
}

/** Empty until the forecast loads. The set keeps its identity until the critical path changes. */
export function useCriticalTaskIds(projectId: string): ReadonlySet<string> {
  const { data: taskIds } = useQuery({
    ...getForecastQueryOptions(projectId),
    select: selectCriticalTaskIds,
  });
  return useMemo(() => new Set(taskIds), [taskIds]);
}
