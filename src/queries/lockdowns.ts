import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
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
import {PERSISTED_QUERY_OPTIONS} from './persistence';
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
  return useLockdownMutation(siteId => startLockdown(api, siteId));
}

export function useEndLockdown() {
  const api = useApi();
  return useLockdownMutation(lockdownId =>
    endLockdown(api, lockdownId).catch(error => {
      // NOT_FOUND means that another operator ended it first.
      if (!hasErrorCode(error, 'NOT_FOUND')) {
        throw error;
      }
    }),
  );
}

function useLockdownMutation(mutationFn: (id: string) => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Not awaited: the socket message normally precedes the response.
    onSuccess: () => {
      reloadQueries(queryClient, {queryKey: LOCKDOWN_LIST.queryKey});
    },
  });
}
