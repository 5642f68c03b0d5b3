import {setImmediate} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import type {Queryable} from '../db/pool.js';
import type {AccessPointView} from '../equipment/accessPointRecord.js';
import {
  findChangedPeople,
  findPeople,
  upsertPeople,
} from './peopleRepository.js';
import {applySwipe, type PersonState, type Swipe} from './personRules.js';
import {updateRollCall} from './repository.js';
import type {RollCall, RollCallChange} from './schemas.js';
import {
  findLastEntries,
  takeNewSwipes,
  type StoredSwipe,
} from './swipeRepository.js';

/** A larger change names no people in its message, and each console lists them. */
const MAX_CHANGE_PERSON_COUNT = 200;
/** People per event loop iteration. 5,000 at once would delay a door command by about 50 ms. */
const BATCH_SIZE = 250;

export type AccessPointSource = {
  findAccessPoint: (id: string) => AccessPointView | undefined;
  listAccessPoints: () => readonly AccessPointView[];
};

export type RollCallDraft = ReturnType<typeof createDraft>;

/** A swipe in a cab is granted for all of the holder's floors, so its location is `cabName`. */
const getLocationName = ({summary}: AccessPointView) =>
  summary.cabName ?? summary.name;

/** Collects the changes to one running roll call. `transaction` must hold the roll call lock. */
export function createDraft(
  transaction: Queryable,
  equipment: AccessPointSource,
  storedRollCall: RollCall,
) {
  const rollCall = {...storedRollCall};
  const peopleById = new Map<string, PersonState>();
  const changedIds = new Set<string>();

  async function loadPeople(personIds: string[]) {
    const ids = personIds.filter(id => !peopleById.has(id));
    if (ids.length > 0 && storedRollCall.revision > 0) {
      for (const person of await findPeople(transaction, rollCall.id, ids)) {
        peopleById.set(person.id, person);
      }
    }
  }

  /** A listed person must have been loaded before. A removed person must not change again. */
  function setPerson(person: PersonState) {
    const previous = peopleById.get(person.id);
    if (person !== previous) {
      rollCall.personCount +=
        Number(!previous) - Number(person.status === 'removed');
      rollCall.safeCount +=
        Number(person.status === 'safe') - Number(previous?.status === 'safe');
      peopleById.set(person.id, person);
      changedIds.add(person.id);
    }
  }

  function convertSwipe(row: StoredSwipe, isAfterStart: boolean): Swipe {
    const accessPoint = equipment.findAccessPoint(row.sourceId);
    return {
      person: {
        id: row.personId,
        cardId: row.cardId ?? undefined,
        ...(row.cardholderName === null
          ? {cardNumber: row.cardNumber}
          : {name: row.cardholderName}),
      },
      time: row.time.toISOString(),
      doorName: accessPoint ? getLocationName(accessPoint) : row.sourceName,
      isGranted: row.isGranted,
      denialReason: row.denialReason,
      isAtAssemblyPoint:
        isAfterStart &&
        !row.isTimeUnknown &&
        accessPoint?.definition.isAssemblyPoint === true,
    };
  }

  async function applySwipes(rows: StoredSwipe[], isAfterStart: boolean) {
    await loadPeople(rows.map(row => row.personId));
    for (const [index, row] of rows.entries()) {
      if (index > 0 && index % BATCH_SIZE === 0) {
        await setImmediate();
      }
      const swipe = convertSwipe(row, isAfterStart);
      const person = applySwipe(
        peopleById.get(swipe.person.id),
        swipe,
        rollCall,
      );
      if (person) {
        setPerson(person);
      }
    }
  }

  return {
    rollCall,
    setPerson,
    async findPerson(personId: string) {
      await loadPeople([personId]);
      return peopleById.get(personId);
    },
    /** Adds the entries from `since` on. It must be earlier than `rollCall.since`. */
    async extendPeriod(since: string) {
      // The first read has no end, because a controller's clock may be ahead.
      const until = rollCall.since < rollCall.startedAt ? rollCall.since : null;
      const rows = await findLastEntries(
        transaction,
        rollCall.siteId,
        since,
        until,
      );
      rollCall.since = since;
      await applySwipes(rows, false);
    },
    /** Applies the swipes and the controller states that are new since the last change. */
    async catchUp() {
      const rows = await takeNewSwipes(transaction, rollCall);
      await applySwipes(rows, true);
      const offlineNames = equipment
        .listAccessPoints()
        .filter(
          ({definition, isOnline}) =>
            definition.siteId === rollCall.siteId && !isOnline,
        )
        .map(getLocationName);
      rollCall.offlineDoorNames = [...new Set(offlineNames)];
    },
    /** Stores the changes. Each changed person gets a distinct `revision`, which is the paging key. */
    async save(): Promise<RollCallChange> {
      const afterRevision = storedRollCall.revision;
      if (
        changedIds.size === 0 &&
        isDeepStrictEqual(rollCall, storedRollCall)
      ) {
        return {rollCall, afterRevision, people: []};
      }
      const changedPeople = [...changedIds].flatMap(
        id => peopleById.get(id) ?? [],
      );
      for (let start = 0; start < changedPeople.length; start += BATCH_SIZE) {
        const batch = changedPeople
          .slice(start, start + BATCH_SIZE)
          .map((person, index) => ({
            ...person,
            revision: afterRevision + start + index + 1,
          }));
        await upsertPeople(transaction, rollCall.id, batch);
      }
      rollCall.revision += Math.max(changedPeople.length, 1);
      await updateRollCall(transaction, rollCall);
      if (changedPeople.length > MAX_CHANGE_PERSON_COUNT) {
        return {rollCall, afterRevision: rollCall.revision, people: []};
      }
      const people = await findChangedPeople(
        transaction,
        rollCall.id,
        afterRevision,
        null,
      );
      return {rollCall, afterRevision, people};
    },
  };
}
