import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getAccessPointLocation,
  getAccessPointName,
} from '../../domain/accessPoint';
import {useAccessPoints} from '../../queries/accessPoints';
import {IconBadge, ListRow} from '../common';
import {AccessPointPickerSheet} from '../levels';

type Props = {
  accessPointId: string | undefined;
  onChange: (accessPointId: string | undefined) => void;
};

export function AccessPointChoice({accessPointId, onChange}: Props) {
  const {t} = useTranslation();
  const points = useAccessPoints();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const point = points.data?.find(({id}) => id === accessPointId);

  return (
    <>
      <ListRow
        title={point ? getAccessPointName(point) : t('accessCheck.chooseDoor')}
        subtitle={point && getAccessPointLocation(point)}
        leading={
          <IconBadge icon={point?.type === 'floor' ? 'elevator' : 'door'} />
        }
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <AccessPointPickerSheet
        isVisible={isPickerOpen}
        selectedId={accessPointId}
        onPick={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
