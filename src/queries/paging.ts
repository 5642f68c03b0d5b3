import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import type {Page} from '../api/types';

/** Spread into the options of an infinite query over a keyset-paged list. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: Pick<Page<unknown>, 'nextCursor'>) =>
    lastPage.nextCursor,
};

export function flattenPages<Item>({pages}: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** `onEndReached` fires only once, so the request waits for a refetch in progress instead of being dropped. */
export async function loadNextPage(
  query: UseInfiniteQueryResult,
): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  if (query.isRefetching) {
    await query.refetch({cancelRefetch: false});
  }
  await query.fetchNextPage({cancelRefetch: false});
}
