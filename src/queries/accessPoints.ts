import {useQuery} from '@tanstack/react-query';
import {listAccessPoints, listSchedules} from '../api/accessPoints';
import {sortAccessPoints} from '../domain/accessPoint';
import {useApi} from '../session/sessionScope';
import {INSTALLATION_QUERY_OPTIONS} from '../session/offlineCache';

/** Covers both queries. They change only with the site file. */
export const INSTALLATION_QUERY_KEY = ['siteDefinition'];

export function useAccessPoints({isEnabled = true} = {}) {
  const api = useApi();
  return useQuery({
    ...INSTALLATION_QUERY_OPTIONS,
    queryKey: [...INSTALLATION_QUERY_KEY, 'accessPoints'],
    queryFn: () => listAccessPoints(api).then(sortAccessPoints),
    enabled: isEnabled,
  });
}

export function useSchedules({isEnabled = true} = {}) {
  const api = useApi();
  return useQuery({
    ...INSTALLATION_QUERY_OPTIONS,
    queryKey: [...INSTALLATION_QUERY_KEY, 'schedules'],
    queryFn: () => listSchedules(api),
    enabled: isEnabled,
  });
}
