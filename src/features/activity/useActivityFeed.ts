import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '../../api/client';
import { getProjectKey } from '../../api/queryKeys';
import { appendPage, mergeFirstPage } from './activityPages';

function fetchPage(projectId: string, cursor?: number, signal?: AbortSignal) {
  const request = { path: { project_id: projectId }, query: { cursor }, signal };
  return api.get('/projects/{project_id}/activity', request);
}

export function getActivityQueryOptions(projectId: string) {
  return queryOptions({
    queryKey: getProjectKey(projectId, 'activity'),
    queryFn: ({ signal }) => fetchPage(projectId, undefined, signal),
  });
}

/**
 * Only the first page is a query, so only it is refetched after a change and saved for offline use.
 * Older events are component state.
 */
export function useActivityFeed(projectId: string) {
  const query = useQuery(getActivityQueryOptions(projectId));
  const [mergedPage, setMergedPage] = useState(query.data);
  const [feed, setFeed] = useState(query.data);
  if (query.data !== mergedPage) {
    setMergedPage(query.data);
    setFeed(query.data && mergeFirstPage(query.data, feed));
  }

  const olderPage = useMutation({
    mutationFn: (cursor: number) => fetchPage(projectId, cursor),
    onSuccess: (page, cursor) => setFeed((current) => current && appendPage(current, cursor, page)),
    meta: { handlesErrors: true },
  });

  function loadOlderPage() {
    if (feed?.nextCursor && !olderPage.isPending) olderPage.mutate(feed.nextCursor);
  }

  return {
    query: { data: feed, error: query.error, refetch: query.refetch },
    loadOlderPage,
    hasPagingFailed: olderPage.isError,
  };
}
