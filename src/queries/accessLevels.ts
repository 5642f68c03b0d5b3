import {skipToken, useQuery, type QueryClient} from '@tanstack/react-query';
import {getAccessLevel, listAccessLevels} from '../api/accessLevels';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';

/** Covers the list and every single level. */
export const LEVELS_QUERY_KEY = ['accessLevels'];
const DETAIL_QUERY_KEY = [...LEVELS_QUERY_KEY, 'detail'];

/** Bounds the offline cache, because one level can have 2,000 entries. */
const MAX_INACTIVE_LEVEL_COUNT = 10;

export function getLevelQueryKey(levelId: string | undefined) {
  return [...DETAIL_QUERY_KEY, levelId];
}

export function useAccessLevels() {
  const api = useApi();
  const canViewLevels = useIsPermitted('levels.view');
  const canViewCards = useIsPermitted('cards.view');
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...LEVELS_QUERY_KEY, 'list'],
    queryFn: () => listAccessLevels(api),
    enabled: canViewLevels || canViewCards,
  });
}

export function useAccessLevel(levelId: string | undefined) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getLevelQueryKey(levelId),
    queryFn: levelId
      ? ({client}) => {
          evictOldestLevels(client);
          return getAccessLevel(api, levelId);
        }
      : skipToken,
    staleTime: 0,
  });
}

function evictOldestLevels(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({queryKey: DETAIL_QUERY_KEY, type: 'inactive'})
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .slice(MAX_INACTIVE_LEVEL_COUNT)
    .forEach(query => cache.remove(query));
}
