import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Floor} from '../../domain/elevators';
import {formatFloorName} from '../../generated/floorName';
import {useIsPermitted} from '../../session/sessionScope';
import {BottomSheet, IconBadge, ListRow, RowGroup} from '../common';

/** Asks which of the cab's floors. */
export function FloorHoldersLink({floors}: {floors: Floor[]}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!useIsPermitted('cards.view')) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <HoldersRow onPress={() => setIsSheetOpen(true)} />
      </RowGroup>
      <BottomSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('accessHolders.chooseFloor')}
      >
        <RowGroup>
          {floors.map(floor => (
            <ListRow
              key={floor.id}
              title={formatFloorName(floor)}
              hasChevron
              onPress={() => {
                setIsSheetOpen(false);
                navigate('AccessHolders', {accessPointId: floor.id});
              }}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}

export function HoldersRow({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <ListRow
      title={t('accessHolders.title')}
      subtitle={t('accessHolders.linkHint')}
      leading={<IconBadge icon="users" />}
      hasChevron
      onPress={onPress}
    />
  );
}
