import {queryOptions, useQuery} from '@tanstack/react-query';
import type {ApiClient} from '../api/client';
import {getDashboardCounts} from '../api/dashboard';
import {useApi} from '../session/sessionScope';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';

export const DASHBOARD_QUERY_KEY = ['dashboardCounts'];

function createDashboardQuery(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    meta: {...PERSISTED_QUERY_OPTIONS.meta, isReplacedByMessages: true},
    queryKey: DASHBOARD_QUERY_KEY,
    queryFn: () => getDashboardCounts(api),
    // useLiveDashboard stores each change.
    staleTime: Infinity,
  });
}

export function useDashboardCounts() {
  return useQuery(createDashboardQuery(useApi()));
}

export function useUnacknowledgedAlarmCount(): number {
  return (
    useQuery({
      ...createDashboardQuery(useApi()),
      select: counts => counts.events?.unacknowledgedAlarmCount,
    }).data ?? 0
  );
}
