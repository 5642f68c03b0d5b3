import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {
  EmptyState,
  IconButton,
  NoResultsState,
  QueryPlaceholder,
  SearchField,
} from '../../components/common';
import {DoorFilters, DoorList, SelectionControls} from '../../components/doors';
import {AreaScreen, FixedContent, ScrollContent} from '../../components/layout';
import {filterDoors, searchDoors} from '../../domain/doors';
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
  const mayControl = useIsPermitted('doors.control');
  const doors = query.data ?? [];
  const matchingDoors = searchDoors(doors, search);
  const visibleDoors = filterDoors(matchingDoors, filter);
  const selectedIds = mayControl ? storedSelectedIds : null;
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      const subscription = isSelecting
        ? BackHandler.addEventListener('hardwareBackPress', () => {
            setSelectedIds(null);
            return true;
          })
        : undefined;
      return () => subscription?.remove();
    }, [isSelecting, setSelectedIds]),
  );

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
        mayControl &&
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
        <SearchField
          label={t('doors.search')}
          value={search}
          onChangeText={setSearch}
        />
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
          criteriaKey={`${filter} ${search}`}
          doors={visibleDoors}
          selectedIds={selectedIds}
          onToggleSelection={mayControl ? toggleSelection : undefined}
          onRefresh={query.refetch}
          emptyState={
            search === '' ? (
              <EmptyState
                icon={filter === 'all' ? 'door' : 'checkCircle'}
                tone={filter === 'all' ? 'neutral' : 'secure'}
                {...t(`doors.empty.${filter}`, {returnObjects: true})}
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

function SelectionButtons({
  visibleIds,
  selectedIds,
  setSelectedIds,
}: Pick<DoorListState, 'selectedIds' | 'setSelectedIds'> & {
  visibleIds: string[];
}) {
  const {t} = useTranslation();
  if (!selectedIds) {
    return (
      <IconButton
        icon="checklist"
        label={t('doors.selection.start')}
        onPress={() => setSelectedIds(new Set())}
      />
    );
  }
  const areAllSelected =
    selectedIds.size > 0 && visibleIds.every(id => selectedIds.has(id));
  return (
    <>
      <IconButton
        icon="checkDouble"
        variant={areAllSelected ? 'selected' : 'secondary'}
        label={t(`doors.selection.${areAllSelected ? 'clear' : 'selectAll'}`)}
        onPress={() =>
          setSelectedIds(
            new Set(areAllSelected ? [] : [...selectedIds, ...visibleIds]),
          )
        }
      />
      <IconButton
        icon="close"
        label={t('doors.selection.cancel')}
        onPress={() => setSelectedIds(null)}
      />
    </>
  );
}
