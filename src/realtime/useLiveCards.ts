import {
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useFormatter} from '../i18n/useFormatter';
import {storeCardMessage} from '../queries/cardCache';
import {
  ACCESS_CHECK_QUERY_KEY,
  CARD_SEARCH_QUERY_KEY,
  CARDS_QUERY_KEY,
  createOfflineCardsQuery,
  OFFLINE_CARDS_QUERY_KEY,
} from '../queries/cards';
import {
  affectsExpiringCards,
  EXPIRING_CARDS_QUERY_KEY,
} from '../queries/expiringCards';
import {flattenPages} from '../queries/paging';
import {reloadQueries} from '../queries/queryClient';
import {LOST_NUMBERS_QUERY_KEY} from '../queries/revocations';
import {MAX_PERSISTED_ITEM_COUNT} from '../session/offlineCache';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {useOnConnect, useSocketMessages} from '../session/connectionHooks';
import {useDelayedRefetch} from './useDelayedRefetch';

const MAX_REFETCH_DELAY_MS = 1000;
/** The offline cards are three large pages, which every console requests after the same import or outage. */
const MAX_OFFLINE_REFETCH_DELAY_MS = 120_000;

const useCardRefetch = (queryKey: QueryKey) =>
  useDelayedRefetch(queryKey, MAX_REFETCH_DELAY_MS);

/** Stores the card that a message carries, and refetches only what cannot be derived from it. */
export function useLiveCards(): void {
  const queryClient = useQueryClient();
  const {getLocalMinute} = useFormatter();
  const refetchCards = useCardRefetch(CARDS_QUERY_KEY);
  const refetchSearches = useCardRefetch(CARD_SEARCH_QUERY_KEY);
  const refetchAccessChecks = useCardRefetch(ACCESS_CHECK_QUERY_KEY);
  const refetchLostNumbers = useCardRefetch(LOST_NUMBERS_QUERY_KEY);
  const refetchExpiringCards = useCardRefetch(EXPIRING_CARDS_QUERY_KEY);
  const invalidateOfflineCards = useOfflineCards();

  function refetchAllCards() {
    refetchCards();
    invalidateOfflineCards();
  }

  useSocketMessages('cardList', refetchAllCards);
  useSocketMessages('card', messages => {
    for (const message of messages) {
      if (message.card) {
        if (!storeCardMessage(queryClient, message, getLocalMinute())) {
          refetchSearches();
        }
        refetchAccessChecks();
        refetchLostNumbers();
        if (affectsExpiringCards(queryClient, message.card, getLocalMinute())) {
          refetchExpiringCards();
        }
      } else if (message.change === 'deleted') {
        storeCardMessage(queryClient, message, getLocalMinute());
        refetchCards();
      } else {
        refetchAllCards();
      }
    }
  });
}

/** Loads the offline cards. Returns a function that marks them as outdated and schedules their refetch. */
function useOfflineCards(): () => void {
  const queryClient = useQueryClient();
  const isPermitted = useIsPermitted('cards.view');
  const {data, hasNextPage, isFetching, isError, fetchNextPage} =
    useInfiniteQuery({
      ...createOfflineCardsQuery(useApi()),
      enabled: isPermitted,
    });
  const cardCount = data ? flattenPages(data).length : 0;
  const canLoadMore = isPermitted && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (canLoadMore && cardCount < MAX_PERSISTED_ITEM_COUNT) {
      fetchNextPage();
    }
  }, [canLoadMore, cardCount, fetchNextPage]);

  const refetchOfflineCards = useDelayedRefetch(
    OFFLINE_CARDS_QUERY_KEY,
    MAX_OFFLINE_REFETCH_DELAY_MS,
  );
  function invalidateOfflineCards() {
    queryClient.invalidateQueries({
      queryKey: OFFLINE_CARDS_QUERY_KEY,
      refetchType: 'none',
    });
    refetchOfflineCards();
  }

  // Consoles start at different times, so only a reconnection has to be delayed.
  const hasConnectedRef = useRef(false);
  useOnConnect(() => {
    if (hasConnectedRef.current && data) {
      invalidateOfflineCards();
    } else {
      reloadQueries(queryClient, {queryKey: OFFLINE_CARDS_QUERY_KEY});
    }
    hasConnectedRef.current = true;
  });
  return invalidateOfflineCards;
}
