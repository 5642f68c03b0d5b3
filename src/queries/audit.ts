import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {
  listAuditEntries,
  listAuditOperators,
  type AuditQuery,
} from '../api/audit';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useApi} from '../session/sessionScope';
import {CURSOR_PAGING_OPTIONS, flattenPages} from './paging';

export const AUDIT_ENTRIES_QUERY_KEY = ['auditEntries'];

/** Only an open audit list follows new entries, so the query reloads whenever its screen comes into view. */
export function useAuditEntries(query: AuditQuery) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: [...AUDIT_ENTRIES_QUERY_KEY, query],
    queryFn: ({pageParam}) =>
      listAuditEntries(api, {...query, cursor: pageParam}),
    select: flattenPages,
    enabled: useIsOnScreen(),
    staleTime: 0,
  });
}

export function useAuditOperators() {
  const api = useApi();
  return useQuery({
    queryKey: ['auditOperators'],
    queryFn: () => listAuditOperators(api),
  });
}
