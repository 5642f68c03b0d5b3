import type {Queryable} from '../db/pool.js';
import {
  findStoredStates,
  upsertStoredStates,
  type StoredState,
} from './repository.js';
import type {EquipmentItem, Observation} from './schemas.js';

type Status = Pick<EquipmentItem, 'state' | 'cause' | 'since'>;

const UNKNOWN_STATUS: Status = {state: 'unknown', cause: null, since: null};

/** Holds each item's latest observation. A stored state supplies only `since`, and only once it is observed again. */
export async function loadObservationLog(database: Queryable) {
  const statesById = new Map(
    (await findStoredStates(database)).map(state => [state.id, state]),
  );
  const statusesById = new Map<string, Status>();
  const unsavedStates = new Set<StoredState>();

  return {
    getStatus: (id: string) => statusesById.get(id) ?? UNKNOWN_STATUS,
    recordObservation(id: string, {state, cause}: Observation) {
      let storedState = statesById.get(id);
      if (storedState?.state !== state) {
        if (storedState) {
          unsavedStates.delete(storedState);
        }
        storedState = {id, state, changedAt: new Date()};
        statesById.set(id, storedState);
        unsavedStates.add(storedState);
      }
      const since = storedState.changedAt.toISOString();
      statusesById.set(id, {state, cause, since});
    },
    /** What it fails to save stays pending for the next call. */
    async saveStates() {
      const states = [...unsavedStates];
      if (states.length > 0) {
        await upsertStoredStates(database, states);
        states.forEach(state => unsavedStates.delete(state));
      }
    },
  };
}
