import {useCallback} from 'react';
import type {FloorPlanPin} from '../../api/floorPlans';
import {useArea, type DetailRoute} from '../../navigation/areaContext';

export function getPinRoute({targetType, targetId}: FloorPlanPin): DetailRoute {
  return targetType === 'door'
    ? {name: 'DoorDetail', params: {doorId: targetId}}
    : {name: 'VideoPlayer', params: {cameraId: targetId}};
}

/** Opens a pin's door or camera from an area's first screen. The function's identity is stable. */
export function useOpenPin() {
  const {openDetail} = useArea();
  return useCallback(
    (pin: FloorPlanPin) => openDetail(getPinRoute(pin)),
    [openDetail],
  );
}
