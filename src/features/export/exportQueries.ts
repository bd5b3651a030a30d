import { queryOptions } from '@tanstack/react-query';

import { api } from '../../api/client';
import { getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

export const POLL_INTERVAL_MS = 5_000;

export type ExportState = Schemas['ExportState'];
export type ExportFormat = Schemas['ExportFormat'];

export const exportListQueryOptions = queryOptions({
  queryKey: getUserKey('exports'),
  queryFn: ({ signal }) => api.get('/exports', { signal }),
  // An export expires without an event, so a saved list would offer files that are gone.
  meta: { persist: false },
  gcTime: 0,
  refetchInterval: ({ state }) =>
    state.data?.exports.some(({ status }) => status === 'pending') && POLL_INTERVAL_MS,
});
