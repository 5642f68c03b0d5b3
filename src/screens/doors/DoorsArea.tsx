import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/common';
import {EmptyDoorDetail} from '../../components/doors';
import {AreaStack} from '../../navigation/AreaStack';
import {useSiteFloorPlans} from '../../queries/floorPlans';
import {DoorFloorPlanScreen} from './DoorFloorPlanScreen';
import {DoorListScreen} from './DoorListScreen';
import {useDoorListState} from './useDoorListState';

export function DoorsArea() {
  const {t} = useTranslation();
  const state = useDoorListState();
  const floorPlans = useSiteFloorPlans();
  const hasFloorPlans = floorPlans.length > 0;
  const isSelecting = state.selectedIds !== null;
  const isFloorPlanShown =
    hasFloorPlans && state.view === 'floorPlan' && !isSelecting;

  const viewSwitch = hasFloorPlans && (
    <SegmentedControl
      label={t('floorPlans.views.label')}
      options={[
        {value: 'list', label: t('floorPlans.views.list')},
        {value: 'floorPlan', label: t('floorPlans.views.floorPlan')},
      ]}
      value={isFloorPlanShown ? 'floorPlan' : 'list'}
      isDisabled={isSelecting}
      onChange={state.setView}
    />
  );

  return (
    <AreaStack
      isListPaneWide={isFloorPlanShown}
      emptyDetail={<EmptyDoorDetail isSelecting={isSelecting} />}
    >
      {isFloorPlanShown ? (
        <DoorFloorPlanScreen
          floorPlans={floorPlans}
          state={state}
          viewSwitch={viewSwitch}
        />
      ) : (
        <DoorListScreen {...state} viewSwitch={viewSwitch} />
      )}
    </AreaStack>
  );
}
