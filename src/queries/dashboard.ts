import {queryOptions, useQuery} from '@tanstack/react-query';
import type {ApiClient} from '../api/client';
import {getDashboardCounts} from '../api/dashboard';
import {useApi} from '../session/sessionScope';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';

export const DASHBOARD_QUERY_KEY = ['dashboardCounts'];

/** Covers the figures that change without a socket message, such as today's count at midnight. */
const REFETCH_INTERVAL_MS = 30_000;

function createDashboardQuery(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: DASHBOARD_QUERY_KEY,
    queryFn: () => getDashboardCounts(api),
  });
}

export function useDashboardCounts() {
  return useQuery({
    ...createDashboardQuery(useApi()),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useUnacknowledgedAlarmCount(): number {
  return (
    useQuery({
      ...createDashboardQuery(useApi()),
      select: counts => counts.events?.unacknowledgedAlarmCount,
    }).data ?? 0
  );
}
