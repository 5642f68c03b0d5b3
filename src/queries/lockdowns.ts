import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../api/apiError';
import {
  endLockdown,
  listLockdownCardCounts,
  listLockdowns,
  startLockdown,
} from '../api/lockdowns';
import {
  applyLockdownMessages,
  listLockdownTargets,
  type CardPolicy,
  type Lockdown,
} from '../domain/lockdowns';
import {useServices} from '../services/services';
import {useApi} from '../session/sessionScope';
import {useToastStore} from '../stores';
import {useDoors, useElevatorCabs} from './equipment';
import {useLiveListOptions, type LiveList} from './liveList';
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

/** Read each time that a confirmation opens, because no message reports a change. */
export function useLockdownCardCounts(isEnabled: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: ['lockdownCardCounts'],
    queryFn: () => listLockdownCardCounts(api),
    enabled: isEnabled,
    staleTime: 0,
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

type StartVariables = {
  sites: {id: string; name: string}[];
  cardPolicy: CardPolicy;
};

/** Starts or tightens each site's lockdown. A site that fails does not hold back the others. */
export function useStartLockdown() {
  const api = useApi();
  const queryClient = useQueryClient();
  const {t} = useTranslation();
  const {haptics} = useServices();
  const showToast = useToastStore(state => state.showToast);
  return useMutation({
    async mutationFn({sites, cardPolicy}: StartVariables) {
      const requests = sites.map(async ({id: siteId}) => {
        const lockdown = await startLockdown(api, {siteId, cardPolicy});
        recordLockdownChange(queryClient, lockdown, true);
        return lockdown;
      });
      const results = await Promise.allSettled(requests);
      const failedSiteNames = sites
        .filter((_site, index) => results[index]?.status === 'rejected')
        .map(({name}) => name);
      // The confirmation may have closed, or another press may have replaced this mutation's error.
      if (failedSiteNames.length > 0) {
        showToast(
          t('lockdown.notConfirmed', {sites: failedSiteNames.join(', ')}),
          'critical',
        );
      }
      haptics.playResult(failedSiteNames.length > 0 ? 'error' : 'success');
      return Promise.all(requests);
    },
  });
}

export function useEndLockdown(lockdown: Lockdown) {
  const api = useApi();
  const queryClient = useQueryClient();
  const {haptics} = useServices();
  return useMutation({
    mutationFn: () =>
      endLockdown(api, lockdown.id).catch(error => {
        // NOT_FOUND means that another operator ended it first.
        if (!hasErrorCode(error, 'NOT_FOUND')) {
          throw error;
        }
      }),
    onSuccess: () => recordLockdownChange(queryClient, lockdown, false),
    onSettled: (_result, error) =>
      haptics.playResult(error ? 'error' : 'success'),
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
