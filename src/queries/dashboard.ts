import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import type {ApiClient} from '../api/client';
import {getActivity, getDashboardCounts, getSiteCounts} from '../api/dashboard';
import type {Schemas} from '../api/types';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';
import {useSelectedSite} from './sites';

export const DASHBOARD_QUERY_KEY = ['dashboardCounts'];
export const SITE_COUNTS_QUERY_KEY = ['siteCounts'];
export const ACTIVITY_QUERY_KEY = ['activity'];

/** The server sends the data to each new socket, so only an empty cache needs a request. */
const PUSHED_QUERY_OPTIONS = {
  ...PERSISTED_QUERY_OPTIONS,
  meta: {
    ...PERSISTED_QUERY_OPTIONS.meta,
    isReplacedByMessages: true,
    isExemptFromReconnect: true,
  },
  staleTime: Infinity,
};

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

/** Returns what keeps `cameraId` from delivering a picture, if anything does. */
export function useCameraFault(cameraId: string) {
  return useQuery({
    ...createDashboardQuery(useApi()),
    select({video}) {
      if (video?.isRecorderOffline) {
        return 'recorderOffline' as const;
      }
      return video?.offlineCameraIds?.includes(cameraId)
        ? ('cameraOffline' as const)
        : undefined;
    },
  }).data;
}

/** Requests the counts only while a site is selected. Messages store them regardless. */
export function useSiteCounts() {
  const api = useApi();
  return useQuery({
    ...PUSHED_QUERY_OPTIONS,
    queryKey: SITE_COUNTS_QUERY_KEY,
    queryFn: () => getSiteCounts(api),
    enabled: useSelectedSite().site !== undefined,
  });
}

/** The counts with those of the selected site in place of the totals. Alarm counts stay those of all sites. */
export function useSelectedSiteCounts(): {
  counts: Schemas['DashboardCounts'];
  isPending: boolean;
} {
  const {site} = useSelectedSite();
  const {data: totals = {}, isPending} = useDashboardCounts();
  const siteQuery = useSiteCounts();
  if (!site) {
    return {counts: totals, isPending};
  }
  const {doors, elevators, events, video, intrusion} =
    siteQuery.data?.sites.find(({siteId}) => siteId === site.id) ?? {};
  return {
    counts: {
      ...totals,
      doors,
      elevators,
      video,
      events: events &&
        totals.events && {...totals.events, todayCount: events.todayCount},
      intrusion: intrusion && {
        ...intrusion,
        alarmCount: totals.intrusion?.alarmCount ?? intrusion.alarmCount,
      },
    },
    isPending: isPending || siteQuery.isPending,
  };
}

export function useActivity() {
  const api = useApi();
  return useQuery({
    ...PUSHED_QUERY_OPTIONS,
    queryKey: ACTIVITY_QUERY_KEY,
    queryFn: () => getActivity(api),
    enabled: useIsPermitted('events.view'),
  });
}

export function useRefetchDashboard() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [DASHBOARD_QUERY_KEY, SITE_COUNTS_QUERY_KEY, ACTIVITY_QUERY_KEY].map(
        queryKey => queryClient.refetchQueries({queryKey, type: 'active'}),
      ),
    );
}
