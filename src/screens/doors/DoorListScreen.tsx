import {useTranslation} from 'react-i18next';
import {
  NoResultsState,
  QueryPlaceholder,
  SearchField,
} from '../../components/common';
import {
  DoorFilters,
  DoorList,
  EmptyDoorList,
  SelectionButtons,
  SelectionControls,
} from '../../components/doors';
import {AreaScreen, FixedContent, ScrollContent} from '../../components/layout';
import {filterDoors, searchDoors} from '../../domain/doors';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useArea} from '../../navigation/areaContext';
import {useDoors} from '../../queries/equipment';
import {useIsPermitted} from '../../session/sessionScope';
import type {DoorListState} from './useDoorListState';

export function DoorListScreen({
  search,
  setSearch,
  filter,
  setFilter,
  selectedIds: storedSelectedIds,
  setSelectedIds,
  toggleSelection,
}: DoorListState) {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const query = useDoors();
  const canControl = useIsPermitted('doors.control');
  const doors = query.data ?? [];
  const matchingDoors = searchDoors(doors, search);
  const visibleDoors = filterDoors(matchingDoors, filter);
  const selectedIds = canControl ? storedSelectedIds : null;
  useHardwareBack(selectedIds !== null, () => setSelectedIds(null));

  function showResults(commandId: string) {
    setSelectedIds(null);
    openDetail({name: 'DoorResults', params: {commandId}});
  }

  return (
    <AreaScreen
      title={
        selectedIds
          ? t('doors.selection.title', {count: selectedIds.size})
          : t('areas.Doors')
      }
      actions={
        canControl &&
        doors.length > 0 && (
          <SelectionButtons
            visibleIds={visibleDoors.map(door => door.id)}
            selectedIds={selectedIds}
            setSelectedIds={setSelectedIds}
          />
        )
      }
      footer={
        selectedIds && (
          <SelectionControls
            doors={doors.filter(door => selectedIds.has(door.id))}
            onSent={showResults}
          />
        )
      }
    >
      <FixedContent>
        {(query.isPending || doors.length > 0) && (
          <SearchField
            label={t('doors.search')}
            value={search}
            onChangeText={setSearch}
          />
        )}
        {doors.length > 0 && (
          <DoorFilters
            doors={matchingDoors}
            value={filter}
            onChange={setFilter}
          />
        )}
      </FixedContent>
      {query.data ? (
        <DoorList
          filterKey={`${filter} ${search}`}
          doors={visibleDoors}
          selectedIds={selectedIds}
          onToggleSelection={canControl ? toggleSelection : undefined}
          onRefresh={query.refetch}
          emptyState={
            search === '' ? (
              <EmptyDoorList
                filter={filter}
                onShowAll={() => setFilter('all')}
              />
            ) : (
              <NoResultsState onClear={() => setSearch('')} />
            )
          }
        />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} />
        </ScrollContent>
      )}
    </AreaScreen>
  );
}
