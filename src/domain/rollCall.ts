import type {RollCall, RollCallChange, RollCallPerson} from '../api/rollCalls';
import {
  createFullSearchName,
  matchesSearchName,
  parseSearch,
  splitSearchWords,
} from '../generated/searchText';
import {HOUR_MS} from '../utils/durations';

export const DEFAULT_HOUR_COUNT = 12;
export const HOUR_COUNTS = [4, 8, 12, 24, 72];
export const MAX_PERSON_NAME_LENGTH = 100;
const STALE_AGE_MS = HOUR_MS;

/** A console's copy of one roll call. */
export type Roster = {
  rollCall: RollCall;
  people: RollCallPerson[];
  /** `people` has every change up to this revision, and possibly some later ones. */
  syncedRevision: number;
};

export type RosterView = 'missing' | 'safe';

export function countMissing({personCount, safeCount}: RollCall): number {
  return personCount - safeCount;
}

export function getHourCount({since, startedAt}: RollCall): number {
  return Math.round((Date.parse(startedAt) - Date.parse(since)) / HOUR_MS);
}

/** True for a roll call that nobody ended, whose marks may belong to an earlier evacuation. */
export function isRollCallStale(
  {startedAt, endedAt}: RollCall,
  serverTime: number,
): boolean {
  return endedAt === null && serverTime - Date.parse(startedAt) > STALE_AGE_MS;
}

export function isRosterComplete({rollCall, syncedRevision}: Roster): boolean {
  return syncedRevision >= rollCall.revision;
}

/** Keeps the higher revision of everything, so changes may repeat or arrive in any order. `untilRevision` is the last that `change` covers. */
export function applyRosterChange(
  roster: Roster | undefined,
  change: RollCallChange,
  untilRevision = change.rollCall.revision,
): Roster {
  const {
    rollCall = change.rollCall,
    people = [],
    syncedRevision = 0,
  }: Partial<Roster> = roster ?? {};
  return {
    rollCall:
      change.rollCall.revision > rollCall.revision ? change.rollCall : rollCall,
    people: upsertPeople(people, change.people),
    syncedRevision:
      change.afterRevision <= syncedRevision
        ? Math.max(syncedRevision, untilRevision)
        : syncedRevision,
  };
}

function upsertPeople(people: RollCallPerson[], changes: RollCallPerson[]) {
  if (changes.length === 0) {
    return people;
  }
  const peopleById = new Map(people.map(person => [person.id, person]));
  for (const change of changes) {
    if (change.revision > (peopleById.get(change.id)?.revision ?? 0)) {
      peopleById.set(change.id, change);
    }
  }
  return [...peopleById.values()];
}

/** A roster keeps removed people, so that a late message cannot bring one back. */
export function omitRemovedPeople(people: RollCallPerson[]): RollCallPerson[] {
  return people.filter(({status}) => status !== 'removed');
}

/** Returns the running roll calls after `changes`, in a stable order. */
export function applyRunningChanges(
  running: RollCall[],
  changes: RollCall[],
): RollCall[] {
  const rollCallsById = new Map(running.map(item => [item.id, item]));
  for (const change of changes) {
    if (change.revision > (rollCallsById.get(change.id)?.revision ?? -1)) {
      rollCallsById.set(change.id, change);
    }
  }
  return [...rollCallsById.values()].filter(({endedAt}) => endedAt === null);
}

/** Normalizing thousands of names at each mark would block the interface. */
const keysByPerson = new WeakMap<
  RollCallPerson,
  {sortKey: string; searchName: string}
>();

function getKeys(person: RollCallPerson) {
  let keys = keysByPerson.get(person);
  if (!keys) {
    const name = person.name ?? person.cardNumber ?? '';
    const rank = person.status === 'reentered' ? 0 : 1;
    keys = {
      sortKey: `${rank} ${splitSearchWords(name).join(' ')} ${person.id}`,
      searchName: createFullSearchName(name),
    };
    keysByPerson.set(person, keys);
  }
  return keys;
}

/** Sorts by name, those who went back in first. A search covers both views, so that nobody seems to be unlisted. */
export function selectPeople(
  people: RollCallPerson[],
  view: RosterView,
  search: string,
): RollCallPerson[] {
  const searchWords = parseSearch(search);
  return people
    .filter(person =>
      searchWords?.length === 0
        ? (person.status === 'safe') === (view === 'safe')
        : matchesSearchName(getKeys(person).searchName, searchWords),
    )
    .sort((first, second) =>
      getKeys(first).sortKey < getKeys(second).sortKey ? -1 : 1,
    );
}
