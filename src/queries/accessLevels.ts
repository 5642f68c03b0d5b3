import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryFunctionContext,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  getAccessLevel,
  listAccessLevels,
  type AccessLevel,
  type AccessLevelSummary,
} from '../api/accessLevels';
import {hasErrorCode} from '../api/apiError';
import type {ApiClient} from '../api/client';
import {searchLevels, type LevelMatch} from '../domain/levelSearch';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';
import {useAccessPoints} from './accessPoints';

/** Covers the list, the offline copies and every single level. */
export const LEVELS_QUERY_KEY = ['accessLevels'];
const OFFLINE_LEVELS_QUERY_KEY = [...LEVELS_QUERY_KEY, 'offline'];

/** Leaves a connection free for a command: iOS opens 4 per host, and Android 5. */
const MAX_PARALLEL_REQUEST_COUNT = 3;

type LevelsById = Partial<Record<string, AccessLevel>>;

export function getLevelQueryKey(levelId: string | undefined) {
  return [...LEVELS_QUERY_KEY, 'detail', levelId];
}

function createLevelListQuery(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...LEVELS_QUERY_KEY, 'list'],
    queryFn: () => listAccessLevels(api),
  });
}

export function useAccessLevels() {
  const canViewLevels = useIsPermitted('levels.view');
  const canViewCards = useIsPermitted('cards.view');
  return useQuery({
    ...createLevelListQuery(useApi()),
    enabled: canViewLevels || canViewCards,
  });
}

/** Starts from the offline copy, so that the level opens at once and without a connection. */
export function useAccessLevel(levelId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getLevelQueryKey(levelId),
    queryFn: levelId ? () => getAccessLevel(api, levelId) : skipToken,
    initialData: () =>
      levelId
        ? queryClient.getQueryData<LevelsById>(OFFLINE_LEVELS_QUERY_KEY)?.[
            levelId
          ]
        : undefined,
    staleTime: 0,
  });
}

function createOfflineLevelsQuery(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: OFFLINE_LEVELS_QUERY_KEY,
    queryFn: context => fetchChangedLevels(api, context),
  });
}

/** Keeps every level, with its entries, in the offline cache. */
export function useOfflineLevels(): void {
  useQuery({
    ...createOfflineLevelsQuery(useApi()),
    enabled: useIsPermitted('levels.view'),
    notifyOnChangeProps: [],
  });
}

/** Searches the offline copies, so it sends no request. Without levels.view it knows only the levels' names. */
export function useLevelMatches(
  levels: AccessLevelSummary[] | undefined,
  search: string,
): LevelMatch[] {
  const points = useAccessPoints({isEnabled: false}).data;
  const levelsById = useQuery({
    ...createOfflineLevelsQuery(useApi()),
    enabled: false,
  }).data;
  return useMemo(
    () =>
      searchLevels(
        levels ?? [],
        id => levelsById?.[id]?.entries.map(entry => entry.targetId) ?? [],
        points ?? [],
        search,
      ),
    [levels, levelsById, points, search],
  );
}

/** Shares the list's request, and then requests only the levels whose entries differ from their copy's. */
async function fetchChangedLevels(
  api: ApiClient,
  {client, queryKey, signal}: QueryFunctionContext,
): Promise<LevelsById> {
  const summaries = await client.fetchQuery(createLevelListQuery(api));
  const levelsById = {...client.getQueryData<LevelsById>(queryKey)};
  const changedIds = summaries
    .filter(summary => !hasSameEntries(levelsById[summary.id], summary))
    .map(summary => summary.id);

  while (changedIds.length > 0 && !signal.aborted) {
    await Promise.all(
      changedIds.splice(0, MAX_PARALLEL_REQUEST_COUNT).map(async levelId => {
        levelsById[levelId] = await findAccessLevel(api, levelId);
      }),
    );
    // After a failure or a cancellation, the next fetch continues from these levels.
    if (!signal.aborted) {
      client.setQueryData(queryKey, {...levelsById});
    }
  }
  return Object.fromEntries(
    summaries.map(({id, cardCount}) => {
      const level = levelsById[id];
      return [id, level && {...level, cardCount}];
    }),
  );
}

/** The removal of a door or floor from the site file changes a count, but not `revision`. */
function hasSameEntries(
  level: AccessLevel | undefined,
  summary: AccessLevelSummary,
): boolean {
  return (
    level?.revision === summary.revision &&
    level.doorCount === summary.doorCount &&
    level.floorCount === summary.floorCount
  );
}

/** Resolves to undefined for a level that was deleted after the list was read. */
async function findAccessLevel(api: ApiClient, levelId: string) {
  try {
    return await getAccessLevel(api, levelId);
  } catch (error) {
    if (hasErrorCode(error, 'NOT_FOUND')) {
      return undefined;
    }
    throw error;
  }
}
