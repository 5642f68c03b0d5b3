import {useContext, useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FloorPlan} from '../../api/floorPlans';
import {Banner, IconButton, QueryPlaceholder} from '../../components/common';
import {ListPaneContext} from '../../components/common/listPaneContext';
import {
  FloorPlanChips,
  FloorPlanView,
  LiveFloorPlan,
  useMaxPlanHeight,
  useOpenPin,
} from '../../components/floorPlans';
import {AreaScreen, ScrollContent} from '../../components/layout';
import {listAttentionDoors} from '../../domain/doors';
import {filterBySite} from '../../domain/sites';
import {
  filterPinnedDoors,
  findMostUrgentFloorPlan,
} from '../../domain/floorPlans';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useArea} from '../../navigation/areaContext';
import {useDoors} from '../../queries/equipment';
import {useFloorPlans} from '../../queries/floorPlans';
import {useSelectedSite} from '../../queries/sites';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import type {DoorListState} from './useDoorListState';

const MAX_WIDTH = 1200;

type Props = {
  floorPlans: FloorPlan[];
  state: DoorListState;
  viewSwitch: ReactNode;
};

/** The Doors area as a floor plan. */
export function DoorFloorPlanScreen({floorPlans, state, viewSwitch}: Props) {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const isWide = useIsWideLayout();
  const doorQuery = useDoors();
  const {site} = useSelectedSite();
  const {refetch: refetchFloorPlans} = useFloorPlans();
  const doors = filterBySite(doorQuery.data ?? [], site);
  const attentionDoors = listAttentionDoors(doors);
  const unpinnedCount =
    attentionDoors.length -
    filterPinnedDoors(attentionDoors, floorPlans).length;

  const {floorPlanId, setFloorPlanId} = state;
  const floorPlan =
    floorPlans.find(({id}) => id === floorPlanId) ??
    findMostUrgentFloorPlan(floorPlans, doors);
  // Stores the default, so that a later alarm does not replace the plan in view.
  useEffect(
    () => setFloorPlanId(floorPlan?.id),
    [floorPlan?.id, setFloorPlanId],
  );

  const setPaneHasRows = useContext(ListPaneContext);
  useEffect(() => {
    setPaneHasRows?.(true);
    return () => setPaneHasRows?.(false);
  }, [setPaneHasRows]);

  if (!floorPlan) {
    return null;
  }
  return (
    <AreaScreen
      title={t('areas.Doors')}
      maxWidth={MAX_WIDTH}
      actions={<EditButtons floorPlanId={floorPlan.id} />}
    >
      <ScrollContent
        onRefresh={() =>
          Promise.all([doorQuery.refetch(), refetchFloorPlans()])
        }
      >
        {viewSwitch}
        <FloorPlanChips
          floorPlans={floorPlans}
          attentionDoors={attentionDoors}
          selectedId={floorPlan.id}
          onSelect={setFloorPlanId}
        />
        {!doorQuery.data && <QueryPlaceholder query={doorQuery} />}
        {doorQuery.data &&
          (isWide ? (
            <PaneFloorPlan key={floorPlan.id} floorPlan={floorPlan} />
          ) : (
            <FloorPlanView
              key={floorPlan.id}
              floorPlan={floorPlan}
              openDetail={openDetail}
            />
          ))}
        {unpinnedCount > 0 && (
          <Banner
            tone="neutral"
            icon="warning"
            title={t('floorPlans.unpinnedCount', {count: unpinnedCount})}
            message={t('floorPlans.editor.sections.noPlan')}
            onPress={() => state.showList('attention')}
          />
        )}
      </ScrollContent>
    </AreaScreen>
  );
}

/** Beside the detail pane, a pin opens its door at once, and needs no card. */
function PaneFloorPlan({floorPlan}: {floorPlan: FloorPlan}) {
  const {selectedRoute} = useArea();
  return (
    <LiveFloorPlan
      floorPlan={floorPlan}
      maxHeight={useMaxPlanHeight()}
      selectedId={
        selectedRoute?.name === 'DoorDetail'
          ? selectedRoute.params.doorId
          : undefined
      }
      onPressPin={useOpenPin()}
    />
  );
}

function EditButtons({floorPlanId}: {floorPlanId: string}) {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const isOnline = useIsOnline();
  return (
    useIsPermitted('plans.edit') && (
      <>
        <IconButton
          icon="add"
          label={t('floorPlans.add')}
          isDisabled={!isOnline}
          onPress={() => openDetail({name: 'FloorPlanEditor', params: {}})}
        />
        <IconButton
          icon="edit"
          label={t('floorPlans.edit')}
          isDisabled={!isOnline}
          onPress={() =>
            openDetail({name: 'FloorPlanEditor', params: {floorPlanId}})
          }
        />
      </>
    )
  );
}
