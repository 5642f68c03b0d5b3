import {useTranslation} from 'react-i18next';
import type {FloorPlan} from '../../api/floorPlans';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {IconBadge, ListRow} from '../common';

type Props = {floorPlan: FloorPlan; doorId: string};

export function ShowOnPlanRow({floorPlan, doorId}: Props) {
  const {t} = useTranslation();
  const openDetail = useOpenLinkedDetail();
  return (
    <ListRow
      title={t('floorPlans.showOnPlan')}
      subtitle={floorPlan.name}
      leading={<IconBadge icon="floorPlan" />}
      hasChevron
      onPress={() => openDetail({name: 'DoorLocation', params: {doorId}})}
    />
  );
}
