import type {Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import type {EquipmentEvent} from './equipmentEvent.js';
import {
  groupDenialsBySwipe,
  isPartOfSwipe,
  mapCabFloorIds,
  SAME_SWIPE_WINDOW_MS,
  selectDenial,
} from './floorSwipes.js';
import {
  deletePendingDenials,
  findEventsNear,
  findPendingDenials,
  insertPendingDenials,
} from './logRecordRepository.js';

/** Longer than the longest poll interval, so that every controller of a cab has been read. */
export const FLOOR_DENIAL_TIMEOUT_MS = 3000;
const SAME_PULSE_WINDOW_MS = 6000;

type WriteEvents = (
  transaction: Queryable,
  events: EquipmentEvent[],
) => Promise<void>;

/** Applies the two rules under which several records share one event. Each `transaction` must hold the event writer lock. */
export function createLogRecordWriter(
  installation: Installation,
  writeEvents: WriteEvents,
) {
  const startTime = new Date();
  const cabFloorIdsByFloorId = mapCabFloorIds(installation);

  function isFloorDenial({type, sourceId, cardNumber}: EquipmentEvent) {
    return (
      type === 'AccessDenied' &&
      cardNumber !== undefined &&
      cabFloorIdsByFloorId.has(sourceId)
    );
  }

  /** An adapter knows the pulses of this process only, and reports one from before `startTime` as unexpected. */
  async function isPulseOfEarlierProcess(
    transaction: Queryable,
    {sourceId, time}: EquipmentEvent,
  ) {
    const pulses = await findEventsNear(transaction, {
      sourceIds: [sourceId],
      types: ['DoorUnlockedMomentary'],
      time,
      windowMs: SAME_PULSE_WINDOW_MS,
    });
    return pulses.some(pulse => pulse.time < startTime);
  }

  /** Stores one denial for each swipe that has no other event. Returns whether any denial is still pending. */
  async function resolvePendingDenials(
    transaction: Queryable,
  ): Promise<boolean> {
    const pendingDenials = await findPendingDenials(transaction);
    const swipes = groupDenialsBySwipe(
      pendingDenials,
      floorId => cabFloorIdsByFloorId.get(floorId) ?? [floorId],
    );
    const resolvedIds: string[] = [];
    for (const swipe of swipes) {
      const {floorIds, denials} = swipe;
      const isComplete = denials.length === floorIds.length;
      const nearbyEvents = isComplete
        ? []
        : await findEventsNear(transaction, {
            sourceIds: floorIds,
            types: ['AccessGranted', 'AccessDenied'],
            time: denials[0].time,
            windowMs: SAME_SWIPE_WINDOW_MS,
          });
      if (!nearbyEvents.some(event => isPartOfSwipe(swipe, event))) {
        if (!isComplete && denials[0].ageMs < FLOOR_DENIAL_TIMEOUT_MS) {
          continue;
        }
        await writeEvents(transaction, [
          {...selectDenial(swipe), type: 'AccessDenied'},
        ]);
      }
      resolvedIds.push(...denials.map(denial => denial.id));
    }
    await deletePendingDenials(transaction, resolvedIds);
    return resolvedIds.length < pendingDenials.length;
  }

  return {
    resolvePendingDenials,
    /** `loggedEvents` is the subset of `events` that came from a controller's log. Returns whether it left a denial pending. */
    async writeRecords(
      transaction: Queryable,
      events: EquipmentEvent[],
      loggedEvents: EquipmentEvent[],
    ): Promise<boolean> {
      const floorDenials = loggedEvents.filter(isFloorDenial);
      const omittedEvents = new Set(floorDenials);
      for (const event of loggedEvents) {
        if (
          event.type === 'UnexpectedRemoteOpen' &&
          (await isPulseOfEarlierProcess(transaction, event))
        ) {
          omittedEvents.add(event);
        }
      }
      await writeEvents(
        transaction,
        events.filter(event => !omittedEvents.has(event)),
      );
      if (floorDenials.length === 0) {
        return false;
      }
      await insertPendingDenials(transaction, floorDenials);
      return resolvePendingDenials(transaction);
    },
  };
}
