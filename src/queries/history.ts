import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {listAccessHolders, listDeletedCardholders} from '../api/history';
import type {DateRange} from '../domain/dateRange';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {CARDS_QUERY_KEY} from './cards';
import {CURSOR_PAGING_OPTIONS, flattenPages} from './paging';

export const ACCESS_HOLDERS_QUERY_KEY = ['accessHolders'];

/** No message reports that a card's validity has started or ended. */
const POLL_INTERVAL_MS = 60_000;

/** Without `range`, lists who has access now. */
export type AccessHolderFilter = {search: string; range?: DateRange};

function listWithIds<Item extends {cardId: string}>(items: Item[]) {
  return items.map(item => ({...item, id: item.cardId}));
}

export function useAccessHolders(
  accessPointId: string,
  {search, range}: AccessHolderFilter,
) {
  const api = useApi();
  const isOnScreen = useIsOnScreen();
  const scope = JSON.stringify([accessPointId, range]);
  const query = {...range, search: search.trim() || undefined};
  return useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: [...ACCESS_HOLDERS_QUERY_KEY, scope, query.search],
    queryFn: ({pageParam}) =>
      listAccessHolders(api, accessPointId, {...query, cursor: pageParam}),
    select: data => ({
      holders: listWithIds(flattenPages(data)),
      coveredFrom: data.pages[0]?.coveredFrom,
    }),
    // The people of another door or period must never show under this one.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === scope ? previousData : undefined,
    enabled: useIsPermitted('cards.view') && isOnScreen,
    refetchInterval: !range && POLL_INTERVAL_MS,
    staleTime: 0,
    // Only the open list follows card changes, so a closed one must not be shown offline.
    gcTime: 0,
  });
}

export function useDeletedCardholders(search: string) {
  const api = useApi();
  const query = {search: search.trim() || undefined};
  return useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: [...CARDS_QUERY_KEY, 'deleted', query],
    queryFn: ({pageParam}) =>
      listDeletedCardholders(api, {...query, cursor: pageParam}),
    select: data => listWithIds(flattenPages(data)),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
