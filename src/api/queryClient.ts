import {
  MutationCache,
  type Query,
  QueryCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { ApiError, isUnavailableError } from './apiError';
import { getIsOnline } from './connectivity';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the query out of the offline cache. Give such a query a finite `gcTime`. */
      persist?: boolean;
    };
    mutationMeta: {
      /** The caller shows failures itself, so the failed-save snackbar stays away. */
      handlesErrors?: boolean;
      /** The mutation runs even while the app is offline. */
      runsOffline?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Realtime events invalidate what changes; this only bounds the age if events cannot arrive.
      staleTime: 60_000,
      // The persister evicts by size, never by age.
      gcTime: Infinity,
      // After a lost connection `resynchronize` refetches; any other failure offers Retry.
      retry: false,
      refetchOnReconnect: false,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    // A user who lost access while offline gets no event, and learns it from a refusal.
    onError(error, query) {
      if (!isUnavailableError(error)) return;
      query.setState({ data: undefined });
      const [scope, projectId, topic] = query.queryKey;
      if (scope !== 'project' || topic !== 'project') return;
      queryClient.removeQueries({
        queryKey: [scope, projectId],
        predicate: (projectQuery) => projectQuery.getObserversCount() === 0,
      });
    },
  }),
  mutationCache: new MutationCache({
    onMutate(_variables, mutation) {
      if (getIsOnline() || mutation.meta?.runsOffline) return;
      throw new ApiError('offline', 'The mutation was not sent because the app is offline');
    },
  }),
});

async function refreshQuery(query: Query): Promise<void> {
  // A response in flight may predate the change, so fetch again after it. Canceling it instead
  // would let a stream of changes keep the query from ever finishing.
  if (query.state.fetchStatus === 'fetching') await query.fetch().catch(() => undefined);
  query.invalidate();
  if (!query.isActive()) return;
  // Connectivity pauses an offline fetch, and a caller must not wait for that.
  const fetched = query.fetch().catch(() => undefined);
  if (query.state.fetchStatus !== 'paused') await fetched;
}

/**
 * Marks the queries under `keyPrefix` stale and refetches those on screen. Use it instead of
 * `invalidateQueries`, which loses an invalidation that arrives during a query's first fetch.
 */
export async function refreshQueries(keyPrefix: QueryKey): Promise<void> {
  await Promise.all(queryClient.getQueryCache().findAll({ queryKey: keyPrefix }).map(refreshQuery));
}
