import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common';
import {AreaStack} from '../../navigation/AreaStack';
import {DoorListScreen} from './DoorListScreen';
import {useDoorListState} from './useDoorListState';

export function DoorsArea() {
  const {t} = useTranslation();
  const listState = useDoorListState();
  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="door"
          tone="neutral"
          {...t('doors.noSelection', {returnObjects: true})}
        />
      }
    >
      <DoorListScreen {...listState} />
    </AreaStack>
  );
}
