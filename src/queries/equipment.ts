import {useQuery} from '@tanstack/react-query';
import {listDoors, listElevatorCabs, listPartitions} from '../api/equipment';
import type {Schemas} from '../api/types';
import type {CommandDraft} from '../domain/commands';
import type {CommandTarget} from '../domain/commandTargets';
import {
  applyDoorMessages,
  applyFloorMessages,
  applyPartitionMessages,
  sortByName,
} from '../domain/equipment';
import {useIsQueryCurrent} from './cacheAge';
import {useLiveListOptions, type LiveList} from './liveList';

export const DOOR_LIST: LiveList<Schemas['Door']> = {
  queryKey: ['doors'],
  permission: 'doors.view',
  messageKind: 'door',
  listItems: api => listDoors(api).then(sortByName),
  applyMessages: applyDoorMessages,
};

export const CAB_LIST: LiveList<Schemas['ElevatorCab']> = {
  queryKey: ['elevatorCabs'],
  permission: 'elevators.view',
  messageKind: 'floor',
  listItems: listElevatorCabs,
  applyMessages: applyFloorMessages,
};

export const PARTITION_LIST: LiveList<Schemas['Partition']> = {
  queryKey: ['partitions'],
  permission: 'intrusion.view',
  messageKind: 'partition',
  listItems: api => listPartitions(api).then(sortByName),
  applyMessages: applyPartitionMessages,
};

export function useDoors() {
  return useQuery(useLiveListOptions(DOOR_LIST));
}

export function useAreDoorsCurrent(): boolean {
  return useIsQueryCurrent(DOOR_LIST.queryKey);
}

export function useDoor(doorId: string) {
  return useLiveItem(DOOR_LIST, doorId);
}

export function useElevatorCabs() {
  return useQuery(useLiveListOptions(CAB_LIST));
}

export function useAreCabsCurrent(): boolean {
  return useIsQueryCurrent(CAB_LIST.queryKey);
}

export function useElevatorCab(cabId: string) {
  return useLiveItem(CAB_LIST, cabId);
}

export function usePartitions() {
  return useQuery(useLiveListOptions(PARTITION_LIST));
}

export function useArePartitionsCurrent(): boolean {
  return useIsQueryCurrent(PARTITION_LIST.queryKey);
}

/** The live states of the draft's targets, as far as the operator may view them. */
export function useCommandTargets(draft: CommandDraft | null): CommandTarget[] {
  const targetIds = new Set(draft?.targetIds);
  const selectTargets = (items: CommandTarget[]) =>
    items.filter(item => targetIds.has(item.id));
  const queriesByType = {
    door: useQuery({...useLiveListOptions(DOOR_LIST), select: selectTargets}),
    floor: useQuery({
      ...useLiveListOptions(CAB_LIST),
      select: cabs => selectTargets(cabs.flatMap(cab => cab.floors)),
    }),
    partition: useQuery({
      ...useLiveListOptions(PARTITION_LIST),
      select: selectTargets,
    }),
  };
  return queriesByType[draft?.targetType ?? 'door'].data ?? [];
}

/** `data` is null when the list has no item with `id`. */
function useLiveItem<Item extends {id: string}>(
  list: LiveList<Item>,
  id: string,
) {
  return useQuery({
    ...useLiveListOptions(list),
    select: items => items.find(item => item.id === id) ?? null,
  });
}
