import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getAccessPointLocation,
  getAccessPointName,
} from '../../domain/accessPoint';
import {useAccessPoints} from '../../queries/accessPoints';
import {BottomSheet, IconBadge, ListRow, QueryPlaceholder} from '../common';
import {FixedContent} from '../layout';
import {AccessPointList} from '../levels';

type Props = {
  doorId: string | undefined;
  onChange: (doorId: string | undefined) => void;
};

export function DoorChoice({doorId, onChange}: Props) {
  const {t} = useTranslation();
  const points = useAccessPoints();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const point = points.data?.find(({id}) => id === doorId);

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
      <BottomSheet
        isVisible={isPickerOpen}
        title={t('accessCheck.chooseDoor')}
        hasOwnList
        onClose={() => setIsPickerOpen(false)}
      >
        {points.data ? (
          <AccessPointList
            points={points.data}
            searchLabel={t('accessCheck.searchDoors')}
            role="radio"
            selectedIds={new Set(doorId ? [doorId] : [])}
            onToggle={([pickedId]) => {
              onChange(pickedId);
              setIsPickerOpen(false);
            }}
          />
        ) : (
          <FixedContent>
            <QueryPlaceholder query={points} />
          </FixedContent>
        )}
      </BottomSheet>
    </>
  );
}
