import {queryOptions, useQuery} from '@tanstack/react-query';
import {listEquipment} from '../api/equipmentStatus';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {useIsQueryCurrent} from './cacheAge';

/** Polled while on screen: during a card load, messages with its progress would reach every console. */
const REFETCH_INTERVAL_MS = 2000;
const QUERY_KEY = ['equipmentStatus'];

function useEquipmentQueryOptions() {
  const api = useApi();
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: () => listEquipment(api),
    enabled: useIsPermitted('equipment.view'),
    staleTime: 0,
    refetchInterval: useIsOnScreen() && REFETCH_INTERVAL_MS,
  });
}

export function useEquipmentItems() {
  return useQuery(useEquipmentQueryOptions());
}

export function useIsEquipmentCurrent(): boolean {
  return useIsQueryCurrent(QUERY_KEY);
}

/** `data` is null when no item has `itemId`. */
export function useEquipmentItem(itemId: string) {
  return useQuery({
    ...useEquipmentQueryOptions(),
    select: items => items.find(({id}) => id === itemId) ?? null,
  });
}
