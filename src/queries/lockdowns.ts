import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {hasErrorCode} from '../api/apiError';
import {listSites} from '../api/equipment';
import {endLockdown, listLockdowns, startLockdown} from '../api/lockdowns';
import {
  applyLockdownMessages,
  listLockdownTargets,
  type Lockdown,
} from '../domain/lockdowns';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {useDoors, useElevatorCabs} from './equipment';
import {useLiveListOptions, type LiveList} from './liveList';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';
import {reloadQueries} from './queryClient';

export const LOCKDOWN_LIST: LiveList<Lockdown> = {
  queryKey: ['lockdowns'],
  messageKind: 'lockdown',
  listItems: listLockdowns,
  applyMessages: applyLockdownMessages,
};

export function useLockdowns() {
  return useQuery(useLiveListOptions(LOCKDOWN_LIST));
}

/** The sites that the operator may lock down. */
export function useLockdownSites() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['lockdownSites'],
    queryFn: () => listSites(api),
    enabled: useIsPermitted('lockdown.start'),
  });
}

/** Lists only the doors and floors that the operator may view. */
export function useLockdownTargets(siteId: string) {
  const {data: doors} = useDoors();
  const {data: cabs} = useElevatorCabs();
  return useMemo(
    () => listLockdownTargets(siteId, doors ?? [], cabs ?? []),
    [siteId, doors, cabs],
  );
}

export function useStartLockdown() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (siteId: string) => startLockdown(api, siteId),
    onSuccess: lockdown => recordLockdownChange(queryClient, lockdown, true),
  });
}

export function useEndLockdown(lockdown: Lockdown) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      endLockdown(api, lockdown.id).catch(error => {
        // NOT_FOUND means that another operator ended it first.
        if (!hasErrorCode(error, 'NOT_FOUND')) {
          throw error;
        }
      }),
    onSuccess: () => recordLockdownChange(queryClient, lockdown, false),
  });
}

function recordLockdownChange(
  queryClient: QueryClient,
  lockdown: Lockdown,
  isActive: boolean,
): void {
  const {queryKey} = LOCKDOWN_LIST;
  queryClient.setQueryData<Lockdown[]>(queryKey, (lockdowns = []) =>
    applyLockdownMessages(lockdowns, [
      {kind: 'lockdown', ...lockdown, isActive},
    ]),
  );
  // A lockdown has no revision, and a slow response may predate another operator's change.
  reloadQueries(queryClient, {queryKey});
}
