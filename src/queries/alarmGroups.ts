import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  acknowledgeAlarmGroup,
  listAlarmGroups,
  type AlarmGroup,
} from '../api/alarms';
import {hasErrorCode} from '../api/apiError';
import {
  applyGroupChanges,
  filterGroups,
  type AlarmGroupChange,
  type AlarmGroupFilter,
  type AlarmGroupList,
} from '../domain/alarmGroups';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';
import {
  useIsPermitted,
  useSessionScope,
  type SessionScope,
} from '../session/sessionScope';
import {DASHBOARD_QUERY_KEY} from './dashboard';
import {requestWithLiveChanges} from './liveChanges';
import {reloadQueries} from './queryClient';
import {useWrite} from './useWrite';

const ALARM_GROUPS_QUERY_KEY = ['alarmGroups'];

export type AlarmGroupsQuery = ReturnType<typeof useAlarmGroups>;

/** Resolves with the page's groups and the changes that arrived meanwhile, in the order to apply them. */
async function fetchPage(
  {api, connection}: SessionScope,
  filter: AlarmGroupFilter,
  cursor?: string,
) {
  const {result, liveChanges} = await requestWithLiveChanges(
    connection,
    messages => messages.filter(message => message.kind === 'alarmGroup'),
    () => listAlarmGroups(api, {...filter, cursor}),
  );
  const changes: AlarmGroupChange[] = [
    ...result.items.map(group => ({
      id: group.id,
      revision: group.revision,
      group,
    })),
    ...liveChanges,
  ];
  return {changes, nextCursor: result.nextCursor};
}

function createListQuery(scope: SessionScope, filter: AlarmGroupFilter) {
  return queryOptions({
    queryKey: [...ALARM_GROUPS_QUERY_KEY, filter],
    async queryFn(): Promise<AlarmGroupList> {
      const {changes, nextCursor} = await fetchPage(scope, filter);
      return applyGroupChanges({filter, groups: [], nextCursor}, changes);
    },
    staleTime: Infinity,
    // Structural sharing matches by index, so a group that moves would render every row.
    structuralSharing: false,
    // While the socket stays open no reconnection repeats the request, and the list lacks the alarms of the disconnection.
    retry: (_retryCount, error) =>
      !hasErrorCode(error, 'NOT_PERMITTED') &&
      scope.connection.statusStore.getState() === 'connected',
  });
}

/** The unfiltered list, which is also the offline copy. */
export function useAllAlarmGroups() {
  return useQuery({
    ...createListQuery(useSessionScope(), {}),
    ...PERSISTED_QUERY_OPTIONS,
    enabled: useIsPermitted('events.view'),
  });
}

/** A filter costs a request only while the unfiltered list has further pages. */
export function useAlarmGroups({type, sourceType, sourceId}: AlarmGroupFilter) {
  const queryClient = useQueryClient();
  const scope = useSessionScope();
  const filter = useMemo(
    () => ({type, sourceType, sourceId}),
    [type, sourceType, sourceId],
  );
  const allQuery = useAllAlarmGroups();
  const needsOwnList =
    Boolean(allQuery.data?.nextCursor) &&
    Boolean(type ?? sourceType ?? sourceId);
  const ownQuery = useQuery({
    ...createListQuery(scope, filter),
    queryKey: [...ALARM_GROUPS_QUERY_KEY, filter, 'filtered'],
    enabled: needsOwnList,
    gcTime: 0,
  });
  const query = needsOwnList ? ownQuery : allQuery;
  const list = query.data ?? allQuery.data;

  const nextPage = useMutation({
    async mutationFn({filter: listFilter, nextCursor: cursor}: AlarmGroupList) {
      const page = await fetchPage(scope, listFilter, cursor ?? undefined);
      updateLists(queryClient, cachedList =>
        cachedList.filter === listFilter && cachedList.nextCursor === cursor
          ? applyGroupChanges(
              {...cachedList, nextCursor: page.nextCursor},
              page.changes,
            )
          : cachedList,
      );
    },
  });

  return {
    groups: useMemo(
      () => list && filterGroups(list.groups, filter),
      [list, filter],
    ),
    hasMore: Boolean(list?.nextCursor),
    // Unlike `error`, it is set during the retries, and a stored message does not clear it.
    error: query.failureReason ?? nextPage.error,
    refetch() {
      nextPage.reset();
      return reloadQueries(queryClient, {queryKey: ALARM_GROUPS_QUERY_KEY});
    },
    isLoadingMore: nextPage.isPending || (needsOwnList && ownQuery.isFetching),
    loadMore() {
      if (query.data?.nextCursor && !nextPage.isPending) {
        nextPage.mutate(query.data);
      }
    },
  };
}

function updateLists(
  queryClient: QueryClient,
  updateList: (list: AlarmGroupList) => AlarmGroupList,
): void {
  queryClient.setQueriesData<AlarmGroupList>(
    {queryKey: ALARM_GROUPS_QUERY_KEY},
    list => list && updateList(list),
  );
}

export function storeGroupChanges(
  queryClient: QueryClient,
  changes: AlarmGroupChange[],
): void {
  updateLists(queryClient, list => applyGroupChanges(list, changes));
}

/** Acknowledges the alarms that `group` counts, and none that arrived since. */
export function useAcknowledgeAlarmGroup(groupId = 'none') {
  const queryClient = useQueryClient();
  return useWrite({
    name: `groupAcknowledgement:${groupId}`,
    send: (api, {group, comment}: {group: AlarmGroup; comment: string}) =>
      acknowledgeAlarmGroup(api, group.id, {
        lastAlarmId: group.lastAlarmId,
        comment: comment.trim() || undefined,
      }),
    onSuccess(change) {
      // A slow response must not restore a group that a later message has removed.
      updateLists(queryClient, list =>
        list.groups.some(({id}) => id === change.id)
          ? applyGroupChanges(list, [change])
          : list,
      );
      queryClient.invalidateQueries({queryKey: DASHBOARD_QUERY_KEY});
    },
  });
}
