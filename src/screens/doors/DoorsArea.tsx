import {EmptyDoorDetail} from '../../components/doors';
import {AreaStack} from '../../navigation/AreaStack';
import {DoorListScreen} from './DoorListScreen';
import {useDoorListState} from './useDoorListState';

export function DoorsArea() {
  const listState = useDoorListState();
  return (
    <AreaStack
      emptyDetail={
        <EmptyDoorDetail isSelecting={listState.selectedIds !== null} />
      }
    >
      <DoorListScreen {...listState} />
    </AreaStack>
  );
}
