import {useMutation, useQueryClient} from '@tanstack/react-query';
import {
  changeAssignments,
  createAccessLevel,
  deleteAccessLevel,
  updateAccessLevel,
  type AccessLevel,
} from '../api/accessLevels';
import {hasErrorCode} from '../api/apiError';
import type {Schemas} from '../api/types';
import {useApi} from '../session/sessionScope';
import {getLevelQueryKey, LEVELS_QUERY_KEY} from './accessLevels';
import {SITE_DEFINITION_QUERY_KEY} from './accessPoints';
import {CARDS_QUERY_KEY} from './cards';
import {reloadQueries} from './queryClient';

function useLevelCacheUpdates() {
  const queryClient = useQueryClient();
  return {
    onSuccess(level: AccessLevel | void) {
      if (level) {
        queryClient.setQueryData(getLevelQueryKey(level.id), level);
      }
      reloadQueries(queryClient, {queryKey: LEVELS_QUERY_KEY});
      reloadQueries(queryClient, {queryKey: CARDS_QUERY_KEY});
    },
    /** These refusals mean that the cache is outdated. The mutation stays pending until it is current. */
    async onError(error: Error) {
      if (
        hasErrorCode(
          error,
          'REVISION_CONFLICT',
          'NOT_FOUND',
          'ACCESS_LEVEL_IN_USE',
        )
      ) {
        await reloadQueries(queryClient, {queryKey: LEVELS_QUERY_KEY});
      } else if (hasErrorCode(error, 'UNKNOWN_LEVEL_ENTRY')) {
        await reloadQueries(queryClient, {queryKey: SITE_DEFINITION_QUERY_KEY});
      }
    },
  };
}

/** Creates a level when `levelId` is undefined. */
export function useSaveLevel(levelId: string | undefined) {
  const api = useApi();
  return useMutation({
    ...useLevelCacheUpdates(),
    mutationFn: ({revision, ...level}: Schemas['AccessLevelUpdate']) =>
      levelId === undefined
        ? createAccessLevel(api, level)
        : updateAccessLevel(api, levelId, {...level, revision}),
  });
}

export function useDeleteLevel(levelId: string) {
  const api = useApi();
  return useMutation({
    ...useLevelCacheUpdates(),
    mutationFn: () => deleteAccessLevel(api, levelId),
  });
}

export function useChangeAssignments(levelId: string) {
  const api = useApi();
  return useMutation({
    ...useLevelCacheUpdates(),
    mutationFn: (change: Schemas['AssignmentChange']) =>
      changeAssignments(api, levelId, change),
  });
}
