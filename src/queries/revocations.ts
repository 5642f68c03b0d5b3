import {skipToken, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {findLostNumber, listPendingRevocations} from '../api/revocations';
import {CARD_NUMBER_PATTERN} from '../domain/cardForm';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useApi} from '../session/sessionScope';
import {CARDS_QUERY_KEY} from './cards';
import {CURSOR_PAGING_OPTIONS, flattenPages} from './paging';

export const LOST_NUMBERS_QUERY_KEY = [...CARDS_QUERY_KEY, 'lostNumber'];

/** Not under CARDS_QUERY_KEY: a reload directly after a save would list the doors that are about to receive it. */
export const PENDING_REVOCATIONS_QUERY_KEY = ['pendingRevocations'];
const PENDING_POLL_INTERVAL_MS = 5000;

/** Returns the holder who lost the number `search`, if it is a lost number. */
export function useLostNumber(search = '') {
  const api = useApi();
  const number = search.trim();
  return useQuery({
    queryKey: [...LOST_NUMBERS_QUERY_KEY, number],
    queryFn: CARD_NUMBER_PATTERN.test(number)
      ? () => findLostNumber(api, number)
      : skipToken,
    staleTime: 0,
  }).data;
}

/** Polled while it has items, because no message reports that a controller has received one. */
export function usePendingRevocations() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: PENDING_REVOCATIONS_QUERY_KEY,
    queryFn: ({pageParam}) => listPendingRevocations(api, pageParam),
    select: flattenPages,
    enabled: useIsOnScreen(),
    staleTime: 0,
    refetchInterval: ({state: {data}}) =>
      Boolean(data?.pages[0]?.items.length) && PENDING_POLL_INTERVAL_MS,
  });
}
