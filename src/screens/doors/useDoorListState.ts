import {useRoute, type RouteProp} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import type {DoorFilter} from '../../domain/doors';
import type {AreaParamList} from '../../navigation/routes';

export type DoorListState = ReturnType<typeof useDoorListState>;

export function useDoorListState() {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<DoorFilter>('all');
  const {params} = useRoute<RouteProp<AreaParamList, 'Doors'>>();
  useEffect(() => {
    if (params?.filter) {
      setFilter(params.filter);
      setSearch('');
    }
  }, [params]);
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
    search,
    setSearch,
    filter,
    setFilter,
    selectedIds,
    setSelectedIds,
    toggleSelection,
  };
}
