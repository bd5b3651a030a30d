import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: number | null;
}

/** The `useInfiniteQuery` options of a newest-first endpoint. */
export const CURSOR_OPTIONS = {
  initialPageParam: null as number | null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>, unknown>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Returns a list's `onEndReached`, and the props of its `PagingFooter`. */
export function getPagingProps(query: UseInfiniteQueryResult<unknown>) {
  async function loadNextPage() {
    // A refetch in flight absorbs the first call, which would leave the list without its page.
    if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }
  const hasFailed = query.isError && !query.isFetching;
  return {
    onEndReached() {
      if (query.hasNextPage && !query.isFetchNextPageError) void loadNextPage();
    },
    footerProps: { hasNextPage: query.hasNextPage, hasFailed, onRetry: () => void loadNextPage() },
  };
}
