import {skipToken, useQuery} from '@tanstack/react-query';
import {findLostNumber, listPendingRevocations} from '../api/revocations';
import {CARD_NUMBER_PATTERN} from '../domain/cardForm';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useApi} from '../session/sessionScope';
import {CARDS_QUERY_KEY} from './cards';

/** Not under CARDS_QUERY_KEY: a reload directly after a save would list the doors that are about to receive it. */
export const PENDING_REVOCATIONS_QUERY_KEY = ['pendingRevocations'];
const PENDING_POLL_INTERVAL_MS = 5000;

/** Returns the holder who lost the number `search`, if it is a lost number. */
export function useLostNumber(search = '') {
  const api = useApi();
  const number = search.trim();
  return useQuery({
    queryKey: [...CARDS_QUERY_KEY, 'lostNumber', number],
    queryFn: CARD_NUMBER_PATTERN.test(number)
      ? () => findLostNumber(api, number)
      : skipToken,
    staleTime: 0,
  }).data;
}

/** The first page. It is polled while it has items, which leave it as their controllers return. */
export function usePendingRevocations() {
  const api = useApi();
  return useQuery({
    queryKey: PENDING_REVOCATIONS_QUERY_KEY,
    queryFn: () => listPendingRevocations(api),
    enabled: useIsOnScreen(),
    staleTime: 0,
    refetchInterval: ({state: {data}}) =>
      Boolean(data?.items.length) && PENDING_POLL_INTERVAL_MS,
  }).data;
}
