import type {Page} from '../api/types';

/** Spread into the options of an infinite query over a keyset-paged list. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: Pick<Page<unknown>, 'nextCursor'>) =>
    lastPage.nextCursor,
};
