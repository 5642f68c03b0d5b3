import type {EquipmentItem, EquipmentState} from './schemas.js';

type CountedItem = Pick<EquipmentItem, 'id' | 'type' | 'state'>;

/** Returns the `video` and `equipment` sections of the dashboard counts. */
export function countItems(items: CountedItem[]) {
  const cameras = items.filter(({type}) => type === 'camera');
  const recorders = items.filter(({type}) => type === 'recorder');
  const offlineCameraIds = cameras
    .filter(({state}) => state === 'offline')
    .map(({id}) => id);
  return {
    video: {
      cameraCount: cameras.length,
      offlineCameraCount: offlineCameraIds.length,
      ...(offlineCameraIds.length > 0 && {offlineCameraIds}),
      isRecorderOffline: countInState(recorders, 'offline') > 0,
    },
    equipment: {
      totalCount: items.length - countInState(items, 'notConfigured'),
      offlineCount: countInState(items, 'offline'),
      faultCount: countInState(items, 'fault'),
      unknownCount: countInState(items, 'unknown'),
    },
  };
}

function countInState(items: CountedItem[], state: EquipmentState): number {
  return items.filter(item => item.state === state).length;
}
