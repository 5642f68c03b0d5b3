import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  CARDS_QUERY_KEY,
  createOfflineCardsQuery,
  OFFLINE_CARDS_QUERY_KEY,
} from '../queries/cards';
import {flattenPages} from '../queries/paging';
import {MAX_PERSISTED_ITEM_COUNT} from '../session/offlineCache';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {useSocketMessages} from '../session/connectionHooks';
import {useDelayedRefetch} from './useDelayedRefetch';

const REFETCH_DELAY_MS = 500;
const OFFLINE_REFETCH_DELAY_MS = 5000;

/** Card messages carry no fields, so each one leads to a refetch. */
export function useLiveCards(): void {
  const refetchCards = useDelayedRefetch(CARDS_QUERY_KEY, REFETCH_DELAY_MS);
  const refetchOfflineCards = useDelayedRefetch(
    OFFLINE_CARDS_QUERY_KEY,
    OFFLINE_REFETCH_DELAY_MS,
  );
  function handleMessages() {
    refetchCards();
    refetchOfflineCards();
  }

  useSocketMessages('card', handleMessages);
  useSocketMessages('cardList', handleMessages);
  useLoadOfflineCards();
}

function useLoadOfflineCards(): void {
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
}
