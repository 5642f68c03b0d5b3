import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  IconButton,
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
import {filterBySite} from '../../domain/sites';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useArea} from '../../navigation/areaContext';
import {useDoors} from '../../queries/equipment';
import {useFloorPlans} from '../../queries/floorPlans';
import {useSelectedSite} from '../../queries/sites';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';
import type {DoorListState} from './useDoorListState';

type Props = DoorListState & {
  /** False while the selected site has no floor plan. */
  viewSwitch: ReactNode;
};

export function DoorListScreen({
  search,
  setSearch,
  filter,
  setFilter,
  selectedIds: storedSelectedIds,
  setSelectedIds,
  toggleSelection,
  viewSwitch,
}: Props) {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const query = useDoors();
  const canControl = useIsPermitted('doors.control');
  const isShortWindow = useIsShortWindow();
  const doors = query.data ?? [];
  const {site} = useSelectedSite();
  const matchingDoors = searchDoors(filterBySite(doors, site), search);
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
        <>
          {!viewSwitch && !selectedIds && <FirstFloorPlanButton />}
          {canControl && doors.length > 0 && (
            <SelectionButtons
              visibleIds={visibleDoors.map(door => door.id)}
              selectedIds={selectedIds}
              setSelectedIds={setSelectedIds}
            />
          )}
        </>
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
        <View style={[styles.controls, isShortWindow && styles.controlRow]}>
          {viewSwitch && (
            <View style={isShortWindow && styles.rowItem}>{viewSwitch}</View>
          )}
          {(query.isPending || doors.length > 0) && (
            <View style={isShortWindow && styles.rowItem}>
              <SearchField
                label={t('doors.search')}
                value={search}
                onChangeText={setSearch}
              />
            </View>
          )}
        </View>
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
          filterKey={`${site?.id} ${filter} ${search}`}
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

function FirstFloorPlanButton() {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const isOnline = useIsOnline();
  const isLoaded = useFloorPlans().data !== undefined;
  return (
    useIsPermitted('plans.edit') &&
    isLoaded && (
      <IconButton
        icon="floorPlan"
        label={t('floorPlans.add')}
        isDisabled={!isOnline}
        onPress={() => openDetail({name: 'FloorPlanEditor', params: {}})}
      />
    )
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.md},
  // Stacked, the controls leave a rotated phone one row of the list.
  controlRow: {flexDirection: 'row', alignItems: 'center'},
  rowItem: {flex: 1},
});
