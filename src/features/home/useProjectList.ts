import { queryOptions, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api } from '../../api/client';
import { getUserKey } from '../../api/queryKeys';

export const projectListQueryOptions = queryOptions({
  queryKey: getUserKey('projects'),
  queryFn: ({ signal }) => api.get('/projects', { signal }),
});

export function useProjectList() {
  // Every change to a project makes the list stale, so it waits while another screen covers it.
  return useQuery({ ...projectListQueryOptions, subscribed: useIsFocused() });
}
