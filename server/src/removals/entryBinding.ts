import {isDeepStrictEqual} from 'node:util';
import {
  listAccessPoints,
  type Installation,
} from '../installation/definition.js';
import type {Hardware} from '../installation/hardware.js';
import {findSchedule} from '../schedules/catalog.js';
import type {Schedule} from '../schedules/schedule.js';

/** A level's entry, with the relay and the hours that its ids stood for. */
export type EntryBinding = {
  accessLevelId: string;
  accessLevelName: string;
  targetId: string;
  targetType: 'door' | 'floor';
  targetName: string;
  siteId: string;
  controllerId: string;
  relayNumber: number | null;
  scheduleId: string;
  scheduleName: string;
  /** The schedule's hours when it left the site file. Null if it has not. */
  removedIntervals: Schedule['intervals'] | null;
};

export type CheckedEntry = EntryBinding & {
  /** False until a server has started with a site file that drops the entry's target or schedule. */
  isDisabled: boolean;
  isTargetMissing: boolean;
  isScheduleMissing: boolean;
};

export type StoredEntry = EntryBinding & {
  isDisabled: boolean;
  /** Whether an earlier start marked the row of `targetId` or `scheduleId` as removed. */
  isTargetRemoved: boolean;
  isScheduleRemoved: boolean;
  storedIntervals: Schedule['intervals'];
};

/** A removed id counts as missing until the site file maps it to its former relay or hours again. */
export function checkEntries(
  entries: StoredEntry[],
  installation: Installation,
  hardware: Hardware,
): CheckedEntry[] {
  const wiringsById = new Map(
    listAccessPoints(installation).map(({id, controllerId}) => [
      id,
      {
        controllerId,
        relayNumber: hardware.relayNumbersByAccessPointId.get(id) ?? null,
      },
    ]),
  );

  return entries.map(
    ({isTargetRemoved, isScheduleRemoved, storedIntervals, ...entry}) => {
      const wiring = wiringsById.get(entry.targetId);
      // A door that is rewired without leaving the file keeps its enabled entries.
      const {controllerId, relayNumber} =
        wiring && !entry.isDisabled && !isTargetRemoved ? wiring : entry;
      const schedule = findSchedule(installation, entry.scheduleId);
      const removedIntervals =
        entry.removedIntervals ??
        (!schedule || isScheduleRemoved ? storedIntervals : null);
      return {
        ...entry,
        controllerId,
        relayNumber,
        removedIntervals,
        isTargetMissing: !isDeepStrictEqual(wiring, {
          controllerId,
          relayNumber,
        }),
        isScheduleMissing:
          removedIntervals !== null &&
          !isDeepStrictEqual(schedule?.intervals, removedIntervals),
      };
    },
  );
}

/** Returns the ids of the site file that `entry` lacks. */
export function listMissingIds(entry: CheckedEntry): string[] {
  return [
    ...(entry.isTargetMissing ? [entry.targetId] : []),
    ...(entry.isScheduleMissing ? [entry.scheduleId] : []),
  ];
}

export function groupEntries(
  entries: CheckedEntry[],
  listKeys: (entry: CheckedEntry) => string[],
) {
  const entriesByKey = new Map<string, [CheckedEntry, ...CheckedEntry[]]>();
  for (const entry of entries) {
    for (const key of listKeys(entry)) {
      const group = entriesByKey.get(key);
      if (group) {
        group.push(entry);
      } else {
        entriesByKey.set(key, [entry]);
      }
    }
  }
  return entriesByKey;
}

export function listLevelNames(entries: EntryBinding[]): string[] {
  return [...new Set(entries.map(entry => entry.accessLevelName))].sort();
}
