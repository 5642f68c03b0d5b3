import type {AlarmGroup} from '../api/alarms';
import {matchesEventFilter, type EventFilter} from './event';

export type AlarmGroupFilter = Pick<
  EventFilter,
  'type' | 'sourceType' | 'sourceId'
>;

/** `group` is null when every alarm of the group is acknowledged. */
export type AlarmGroupChange = {
  id: string;
  revision: number;
  group: AlarmGroup | null;
};

export type AlarmGroupList = {
  filter: AlarmGroupFilter;
  /** Worst first. */
  groups: AlarmGroup[];
  /** A group that moves from a later page to before `nextCursor` has changed, so its socket message adds it. */
  nextCursor: string | null;
};

/** The server's order. Negative when `first` is worse. */
function compareWorstFirst(first: AlarmGroup, second: AlarmGroup): number {
  return (
    second.severity - first.severity ||
    Date.parse(second.lastTime) - Date.parse(first.lastTime) ||
    Number(second.id) - Number(first.id)
  );
}

export function filterGroups(
  groups: AlarmGroup[],
  filter: AlarmGroupFilter,
): AlarmGroup[] {
  return groups.filter(group => matchesEventFilter(group.latestAlarm, filter));
}

/** Ignores a change that is older than the listed group, and keeps the identity of unchanged groups. */
export function applyGroupChanges(
  list: AlarmGroupList,
  changes: AlarmGroupChange[],
): AlarmGroupList {
  const groupsById = new Map(list.groups.map(group => [group.id, group]));
  for (const {id, revision, group} of changes) {
    if (revision <= (groupsById.get(id)?.revision ?? 0)) {
      continue;
    }
    if (group) {
      groupsById.set(id, group);
    } else {
      groupsById.delete(id);
    }
  }
  const groups = filterGroups([...groupsById.values()], list.filter);
  return {...list, groups: groups.sort(compareWorstFirst)};
}
