import {useTranslation} from 'react-i18next';
import {ItemPlaceholder} from '../../components/common';
import {FloorPlanView} from '../../components/floorPlans';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {useDoorFloorPlan} from '../../queries/floorPlans';

export function DoorLocationScreen({route}: DetailScreenProps<'DoorLocation'>) {
  const {t} = useTranslation();
  const {doorId} = route.params;
  const openDetail = useOpenLinkedDetail();
  const query = useDoorFloorPlan(doorId);
  const floorPlan = query.data;

  return (
    <DetailScreen title={t('floorPlans.floorPlan')}>
      <ScrollContent>
        {floorPlan ? (
          <FloorPlanView
            key={floorPlan.id}
            floorPlan={floorPlan}
            initialTargetId={doorId}
            openDetail={openDetail}
          />
        ) : (
          <ItemPlaceholder query={query} />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
