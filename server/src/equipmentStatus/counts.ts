import type {EquipmentItem, EquipmentState} from './schemas.js';

type CountedItem = Pick<EquipmentItem, 'type' | 'state'>;

/** Returns the `video` and `equipment` sections of the dashboard counts. */
export function countItems(items: CountedItem[]) {
  const cameras = items.filter(({type}) => type === 'camera');
  const recorders = items.filter(({type}) => type === 'recorder');
  return {
    video: {
      cameraCount: cameras.length,
      offlineCameraCount: countInState(cameras, 'offline'),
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
