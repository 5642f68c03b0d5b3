import {CAB_LIST, DOOR_LIST, PARTITION_LIST} from '../queries/equipment';
import {LOCKDOWN_LIST} from '../queries/lockdowns';
import {useCameras} from '../queries/video';
import {useLiveList} from './useLiveList';

/** Loads the doors, cabs, partitions, lockdowns and cameras at session start, so that they are there offline, and keeps them current. */
export function useLiveEquipment(): void {
  useLiveList(DOOR_LIST);
  useLiveList(CAB_LIST);
  useLiveList(PARTITION_LIST);
  useLiveList(LOCKDOWN_LIST);
  useCameras();
}
