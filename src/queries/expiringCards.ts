import {
  useInfiniteQuery,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';
import {listExpiringCards, type Card} from '../api/cards';
import {isExpiringWithin} from '../domain/card';
import type {LocalMinute} from '../domain/localTime';
import {EXPIRING_DAY_COUNT} from '../generated/expiringCards';
import {useFormatter} from '../i18n/useFormatter';
import {useIsOnline} from '../session/connectionHooks';
import {useApi} from '../session/sessionScope';
import {CARDS_QUERY_KEY, createOfflineCardsQuery} from './cards';
import {flattenPages} from './paging';

export const EXPIRING_CARDS_QUERY_KEY = [...CARDS_QUERY_KEY, 'expiring'];

function compareExpiry(first: Card, second: Card): number {
  return (first.expiresOn ?? '').localeCompare(second.expiresOn ?? '');
}

/** False when `card` neither is in a cached list of expiring cards nor could enter one. */
export function affectsExpiringCards(
  queryClient: QueryClient,
  card: Card,
  now: LocalMinute,
): boolean {
  return (
    isExpiringWithin(card, EXPIRING_DAY_COUNT, now) ||
    queryClient
      .getQueriesData<Card[]>({queryKey: EXPIRING_CARDS_QUERY_KEY})
      .some(([, cards]) => cards?.some(({id}) => id === card.id))
  );
}

/** The first `limit` cards to expire. Offline, the cached cards replace a missing response only if they are all the cards. */
export function useExpiringCards(limit: number) {
  const api = useApi();
  const isOnline = useIsOnline();
  const now = useFormatter().getLocalMinute();
  const {data, error, refetch} = useQuery({
    queryKey: [...EXPIRING_CARDS_QUERY_KEY, limit, now.date],
    queryFn: () => listExpiringCards(api, limit),
  });
  const {data: offlinePages, hasNextPage} = useInfiniteQuery({
    ...createOfflineCardsQuery(api),
    enabled: false,
  });
  const offlineCards =
    !isOnline && offlinePages && !hasNextPage
      ? flattenPages(offlinePages)
      : undefined;
  return {
    cards: (data ?? offlineCards)
      ?.filter(card => isExpiringWithin(card, EXPIRING_DAY_COUNT, now))
      .sort(compareExpiry)
      .slice(0, limit),
    error,
    refetch,
  };
}
