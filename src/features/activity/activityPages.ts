import type { Schemas } from '../../api/types';
import { type CalendarDate, toCalendarDate } from '../../lib/calendarDate';

type ActivityPage = Schemas['ActivityPage'];

export type FeedRow =
  | { kind: 'day'; key: string; date: CalendarDate }
  | { kind: 'event'; key: string; item: Schemas['ActivityItem']; isLastOfDay: boolean };

/** Puts a fresh first page before the loaded events. If events may lie between, it replaces them. */
export function mergeFirstPage(
  firstPage: ActivityPage,
  feed: ActivityPage | undefined,
): ActivityPage {
  const { nextCursor } = firstPage;
  if (nextCursor === null || !feed?.items.some(({ id }) => id >= nextCursor)) return firstPage;
  return {
    items: [...firstPage.items, ...feed.items.filter(({ id }) => id < nextCursor)],
    nextCursor: feed.nextCursor,
  };
}

/** Ignores `page` unless the feed still ends at the `cursor` that it was requested with. */
export function appendPage(feed: ActivityPage, cursor: number, page: ActivityPage): ActivityPage {
  if (feed.nextCursor !== cursor) return feed;
  return { items: [...feed.items, ...page.items], nextCursor: page.nextCursor };
}

/** Inserts a heading before each day's events, in the device's time zone. */
export function buildFeedRows(items: readonly Schemas['ActivityItem'][]): FeedRow[] {
  const dates = items.map(({ createdAt }) => toCalendarDate(new Date(createdAt)));
  return items.flatMap((item, index): FeedRow[] => {
    const date = dates[index] ?? '';
    const isLastOfDay = date !== dates[index + 1];
    const row: FeedRow = { kind: 'event', key: String(item.id), item, isLastOfDay };
    return date === dates[index - 1] ? [row] : [{ kind: 'day', key: `day-${item.id}`, date }, row];
  });
}
