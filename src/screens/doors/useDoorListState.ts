import {useRoute, type RouteProp} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import type {DoorFilter} from '../../domain/doors';
import type {AreaParamList} from '../../navigation/routes';

export type DoorListState = ReturnType<typeof useDoorListState>;

export function useDoorListState() {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<DoorFilter>('all');
  const [view, setView] = useState<'list' | 'floorPlan'>('list');
  const [floorPlanId, setFloorPlanId] = useState<string>();
  const showList = useCallback((nextFilter: DoorFilter) => {
    setView('list');
    setFilter(nextFilter);
    setSearch('');
  }, []);
  const {params} = useRoute<RouteProp<AreaParamList, 'Doors'>>();
  useEffect(() => {
    if (params?.filter) {
      showList(params.filter);
    } else if (params?.floorPlanId) {
      setView('floorPlan');
      setFloorPlanId(params.floorPlanId);
    }
  }, [params, showList]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const toggleSelection = useCallback(
    (doorId: string) =>
      setSelectedIds(previousIds => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(doorId)) {
          nextIds.add(doorId);
        }
        return nextIds;
      }),
    [],
  );
  return {
    view,
    setView,
    floorPlanId,
    setFloorPlanId,
    showList,
    search,
    setSearch,
    filter,
    setFilter,
    selectedIds,
    setSelectedIds,
    toggleSelection,
  };
}
