import {useCallback} from 'react';
import {useArea} from '../../navigation/areaContext';

/** Opens a door from an area's first screen. The function's identity is stable, as memoized rows need. */
export function useOpenDoor() {
  const {openDetail} = useArea();
  return useCallback(
    (doorId: string) => openDetail({name: 'DoorDetail', params: {doorId}}),
    [openDetail],
  );
}
