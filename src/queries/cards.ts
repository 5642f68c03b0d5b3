import {
  infiniteQueryOptions,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {getCard, listCards, type Card} from '../api/cards';
import type {ApiClient} from '../api/client';
import type {Schemas} from '../api/types';
import {
  matchesCardFilter,
  moveExactNumberFirst,
  type CardFilter,
} from '../domain/card';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useFormatter} from '../i18n/useFormatter';
import {useIsOnline} from '../session/connectionHooks';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {CURSOR_PAGING_OPTIONS, flattenPages, loadNextPage} from './paging';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';

/** Covers every search and every single card. */
export const CARDS_QUERY_KEY = ['cards'];
export const OFFLINE_CARDS_QUERY_KEY = ['offlineCards'];
export const CARD_SEARCH_QUERY_KEY = [...CARDS_QUERY_KEY, 'search'];
const CARD_DETAILS_QUERY_KEY = [...CARDS_QUERY_KEY, 'detail'];
export const ACCESS_CHECK_QUERY_KEY = [...CARDS_QUERY_KEY, 'accessCheck'];

/** Only cards.view receives card messages. */
const LOOKUP_POLL_INTERVAL_MS = 10_000;
const SEARCH_PAGE_SIZE = 50;
const OFFLINE_PAGE_SIZE = 200;

export type CardPages = InfiniteData<Schemas['CardPage']>;

export function getCardQueryKey(cardId: string | undefined) {
  return [...CARD_DETAILS_QUERY_KEY, cardId];
}

/** The first cards by name, for offline use. useLiveCards applies single changes to them and delays their refetches. */
export function createOfflineCardsQuery(api: ApiClient) {
  return infiniteQueryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    ...CURSOR_PAGING_OPTIONS,
    meta: {...PERSISTED_QUERY_OPTIONS.meta, isExemptFromReconnect: true},
    queryKey: OFFLINE_CARDS_QUERY_KEY,
    queryFn: ({pageParam}) =>
      listCards(api, {cursor: pageParam, limit: OFFLINE_PAGE_SIZE}),
  });
}

export type CardSearch = ReturnType<typeof useCardSearch>;

/** Searches on the server page by page, and offline among the cached cards. `cards` is undefined until either has a result. */
export function useCardSearch({
  search,
  state,
  accessLevelId,
  isWithoutPhoto,
  department,
  expiresWithinDays,
  unusedForDays,
}: CardFilter) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const canBrowse = useIsPermitted('cards.view');
  const isOnScreen = useIsOnScreen();
  const now = useFormatter().getLocalMinute();
  const filter = useMemo(
    () => ({
      search: search?.trim() || undefined,
      state,
      accessLevelId,
      isWithoutPhoto,
      department,
      expiresWithinDays,
      unusedForDays,
    }),
    [
      search,
      state,
      accessLevelId,
      isWithoutPhoto,
      department,
      expiresWithinDays,
      unusedForDays,
    ],
  );
  const query = useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: [...CARD_SEARCH_QUERY_KEY, filter],
    meta: {cardFilter: filter},
    queryFn: ({pageParam}) =>
      listCards(api, {...filter, cursor: pageParam, limit: SEARCH_PAGE_SIZE}),
    // cards.lookup allows only a search.
    enabled: canBrowse || filter.search !== undefined,
    refetchInterval: !canBrowse && isOnScreen && LOOKUP_POLL_INTERVAL_MS,
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  const offlineQuery = useInfiniteQuery({
    ...createOfflineCardsQuery(api),
    enabled: false,
  });
  const offlinePages = isOnline ? undefined : offlineQuery.data;

  const loadedCards = useMemo(() => {
    const cards = query.data && flattenPages(query.data);
    // The previous filter's rows must not appear under a filter that excludes them.
    return query.isPlaceholderData
      ? cards?.filter(card =>
          matchesCardFilter(card, {...filter, search: ''}, now),
        )
      : cards;
  }, [query.data, query.isPlaceholderData, filter, now]);
  const offlineCards = useMemo(() => {
    if (!offlinePages) {
      return undefined;
    }
    // After a reconnection, a search is refetched up to 2 minutes before `offlinePages`.
    const newestCards = indexNewestCards(queryClient);
    const matches = flattenPages(offlinePages)
      .map(card => newestCards.get(card.id) ?? card)
      .filter(card => matchesCardFilter(card, filter, now));
    return moveExactNumberFirst(matches, filter.search);
  }, [queryClient, offlinePages, filter, now]);
  const isFromOfflineCache =
    offlineCards !== undefined &&
    (loadedCards === undefined ||
      (query.hasNextPage && offlineCards.length > loadedCards.length));

  return {
    cards: isFromOfflineCache ? offlineCards : loadedCards,
    total: isFromOfflineCache
      ? {count: offlineCards.length, isCapped: offlineQuery.hasNextPage}
      : query.data?.pages[0]?.total,
    /** True when the server has cards that an offline search cannot see. */
    isIncomplete: isFromOfflineCache && offlineQuery.hasNextPage,
    /** True while `cards` is still the previous filter's result. */
    isOutdated: query.isPlaceholderData,
    error: query.error,
    refetch: query.refetch,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => isOnline && loadNextPage(query),
  };
}

/** Starts from the copy in a cached list, so that the card opens at once and offline. */
export function useCard(cardId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getCardQueryKey(cardId),
    queryFn: cardId ? () => getCard(api, cardId) : skipToken,
    initialData: () =>
      cardId ? indexNewestCards(queryClient).get(cardId) : undefined,
    staleTime: 0,
    refetchInterval: !useIsPermitted('cards.view') && LOOKUP_POLL_INTERVAL_MS,
  });
}

/** Removes the row before the refetch does, so that the list does not shift under the operator's next tap. */
export function removeFromListsWithoutPhoto(
  queryClient: QueryClient,
  cardId: string,
): void {
  queryClient.setQueriesData<CardPages>(
    {queryKey: [...CARD_SEARCH_QUERY_KEY, {isWithoutPhoto: true}]},
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.filter(card => card.id !== cardId),
        })),
      },
  );
}

/** The highest revision of each cached card, by id. */
function indexNewestCards(queryClient: QueryClient): Map<string, Card> {
  const listedCards = [OFFLINE_CARDS_QUERY_KEY, CARD_SEARCH_QUERY_KEY]
    .flatMap(queryKey => queryClient.getQueriesData<CardPages>({queryKey}))
    .flatMap(([, pages]) => (pages ? flattenPages(pages) : []));
  const openedCards = queryClient
    .getQueriesData<Card>({queryKey: CARD_DETAILS_QUERY_KEY})
    .flatMap(([, card]) => card ?? []);
  const cards = [...openedCards, ...listedCards].sort(
    (first, second) => first.revision - second.revision,
  );
  return new Map(cards.map(card => [card.id, card]));
}
