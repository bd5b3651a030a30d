import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';

import { formatDayHeading } from '../../lib/calendarDate';
import { useToday } from '../../lib/useToday';
import {
  PlaceholderView,
  RecyclingList,
  SectionHeader,
  useContentPadding,
  useRefreshControl,
} from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { PagingFooter } from '../messages/PagingFooter';
import { buildFeedRows } from './activityPages';
import { ActivityRow } from './ActivityRow';
import { ActivitySkeleton } from './ActivitySkeleton';
import { useActivityFeed } from './useActivityFeed';

/** A new event scrolls into view unless the user has scrolled further down than this. */
const SCROLL_ANCHOR = { autoscrollToTopThreshold: 80 };

export function ActivityTab({ projectId }: { projectId: string }) {
  const { query, loadOlderPage, hasPagingFailed } = useActivityFeed(projectId);
  const today = useToday();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data?.items;
  const rows = useMemo(() => buildFeedRows(items ?? []), [items]);

  return (
    <QueryContent query={query} subject="activity" skeleton={<ActivitySkeleton />}>
      {({ nextCursor }) =>
        rows.length === 0 ? (
          <PlaceholderView
            icon={History}
            title="No activity yet"
            message="Changes to this project appear here."
          />
        ) : (
          <RecyclingList
            data={rows}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={({ item: row }) =>
              row.kind === 'day' ? (
                <SectionHeader isFirst label={formatDayHeading(row.date, today)} />
              ) : (
                <ActivityRow projectId={projectId} item={row.item} isLastOfDay={row.isLastOfDay} />
              )
            }
            maintainVisibleContentPosition={SCROLL_ANCHOR}
            refreshControl={refreshControl}
            onEndReached={loadOlderPage}
            onEndReachedThreshold={1}
            ListFooterComponent={
              <PagingFooter
                subject="activity"
                hasNextPage={nextCursor !== null}
                hasFailed={hasPagingFailed}
                onRetry={loadOlderPage}
              />
            }
            contentContainerStyle={contentPadding}
          />
        )
      }
    </QueryContent>
  );
}
