import {useQuery, useQueryClient} from '@tanstack/react-query';
import {CAB_LIST, DOOR_LIST, PARTITION_LIST} from '../queries/equipment';
import {useLiveListOptions, type LiveList} from '../queries/liveList';
import {LOCKDOWN_LIST} from '../queries/lockdowns';
import {useCameras} from '../queries/video';
import {useSocketMessages} from '../session/connectionHooks';

/** Loads the doors, cabs, partitions, lockdowns and cameras at session start, so that they are there offline, and keeps them current. */
export function useLiveEquipment(): void {
  useLiveList(DOOR_LIST);
  useLiveList(CAB_LIST);
  useLiveList(PARTITION_LIST);
  useLiveList(LOCKDOWN_LIST);
  useCameras();
}

function useLiveList<Item>(list: LiveList<Item>): void {
  const queryClient = useQueryClient();
  useQuery({...useLiveListOptions(list), notifyOnChangeProps: []});
  useSocketMessages(list.messageKind, messages =>
    queryClient.setQueryData<Item[]>(
      list.queryKey,
      items => items && list.applyMessages(items, messages),
    ),
  );
}
