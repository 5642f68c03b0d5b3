import {useQueryClient} from '@tanstack/react-query';
import {
  changeAssignments,
  createAccessLevel,
  deleteAccessLevel,
  deleteDisabledEntry,
  updateAccessLevel,
  type AccessLevel,
} from '../api/accessLevels';
import {hasErrorCode} from '../api/apiError';
import type {Schemas} from '../api/types';
import type {LevelFormValues} from '../domain/levelForm';
import {getLevelQueryKey, LEVELS_QUERY_KEY} from './accessLevels';
import {INSTALLATION_QUERY_KEY} from './accessPoints';
import {CARDS_QUERY_KEY} from './cards';
import {reloadQueries, storeWrittenRecord} from './queryClient';
import {useListCache} from './useListCache';
import {useWrite, type FormSubmission} from './useWrite';

function useLevelCacheUpdates() {
  const queryClient = useQueryClient();
  const {reloadIfOutdated} = useListCache(LEVELS_QUERY_KEY);
  return {
    onSuccess(level: AccessLevel | void) {
      if (level) {
        storeWrittenRecord(queryClient, getLevelQueryKey(level.id), level);
      }
      reloadQueries(queryClient, {queryKey: LEVELS_QUERY_KEY});
      reloadQueries(queryClient, {queryKey: CARDS_QUERY_KEY});
    },
    async onError(error: Error) {
      await reloadIfOutdated(error, 'ACCESS_LEVEL_IN_USE');
      if (hasErrorCode(error, 'UNKNOWN_LEVEL_ENTRY')) {
        await reloadQueries(queryClient, {queryKey: INSTALLATION_QUERY_KEY});
      }
    },
  };
}

export function useSaveLevel(levelId = 'new') {
  return useWrite<AccessLevel, FormSubmission<AccessLevel, LevelFormValues>>({
    ...useLevelCacheUpdates(),
    name: `level:${levelId}`,
    send: (api, {base, values}) =>
      base
        ? updateAccessLevel(api, base.id, {...values, revision: base.revision})
        : createAccessLevel(api, values),
  });
}

export function useDeleteLevel(levelId: string) {
  return useWrite<void>({
    ...useLevelCacheUpdates(),
    name: `levelDeletion:${levelId}`,
    send: api => deleteAccessLevel(api, levelId),
  });
}

export function useDeleteDisabledEntry(levelId: string) {
  return useWrite<void, string>({
    ...useLevelCacheUpdates(),
    name: `disabledEntryDeletion:${levelId}`,
    send: (api, targetId) => deleteDisabledEntry(api, levelId, targetId),
  });
}

export function useChangeAssignments(levelId: string) {
  return useWrite<AccessLevel, Schemas['AssignmentChange']>({
    ...useLevelCacheUpdates(),
    name: `assignments:${levelId}`,
    send: (api, change) => changeAssignments(api, levelId, change),
  });
}
