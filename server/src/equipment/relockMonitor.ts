import type {EventType} from '../events/eventTypes.js';
import type {NewEvent} from '../events/writer.js';
import type {AccessPointRecord} from './accessPointRecord.js';
import type {RequiredMode} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';

const RELOCK_OVERDUE_MS = 30_000;
/** Added to an unlock time that leaves less of RELOCK_OVERDUE_MS. */
const PULSE_MARGIN_MS = 10_000;
/** A controller that is online reports a changed mode within this time. */
const STATUS_TIMEOUT_MS = 15_000;

const PULSE_EVENT_TYPES: EventType[] = [
  'DoorOpenedByPasscode',
  'UnexpectedRemoteOpen',
  'Duress',
  'AccessGranted',
  'ExitRequested',
  'DoorUnlockedMomentary',
];

export type RelockMonitor = ReturnType<typeof createRelockMonitor>;

/** Records the events of relays that are active when they must not be. Its times are of the monotonic clock. */
export function createRelockMonitor(store: AccessPointStore) {
  const dueRelocksById = new Map<
    string,
    {dueTimeMs: number; isAlarmRaised: boolean}
  >();
  const unconfirmedOpeningsById = new Map<
    string,
    {event: NewEvent; lastOfflineTimeMs: number}
  >();

  function recordRevertedOpening(event: NewEvent) {
    const {sourceId} = event;
    const time = new Date();
    store.recordEvent({...event, time});
    store.recordEvent({type: 'UnlockReverted', sourceId, time});
  }

  function checkUnconfirmedOpening(
    {definition: {id}, isOnline, status}: AccessPointRecord,
    {mode}: RequiredMode,
  ) {
    const opening = unconfirmedOpeningsById.get(id);
    if (!opening) {
      return;
    }
    if (!isOnline) {
      opening.lastOfflineTimeMs = performance.now();
    } else if (mode === 'controlled' && status?.mode === 'open') {
      unconfirmedOpeningsById.delete(id);
      recordRevertedOpening(opening.event);
    } else if (
      mode === 'open' ||
      performance.now() - opening.lastOfflineTimeMs > STATUS_TIMEOUT_MS
    ) {
      unconfirmedOpeningsById.delete(id);
    }
  }

  function checkDueRelock(
    {definition: {id}, isOnline, status}: AccessPointRecord,
    {mode}: RequiredMode,
  ) {
    // A pulse ends by itself while the controller is offline.
    const isRelockDue =
      mode === 'controlled' &&
      status?.isRelayActive &&
      (isOnline || status.mode === 'open');
    if (!isRelockDue) {
      dueRelocksById.delete(id);
      return;
    }
    const relock = dueRelocksById.get(id) ?? {
      dueTimeMs: performance.now(),
      isAlarmRaised: false,
    };
    dueRelocksById.set(id, relock);
    const pulseMs = status.mode === 'open' ? 0 : status.unlockSeconds * 1000;
    const timeoutMs = Math.max(RELOCK_OVERDUE_MS, pulseMs + PULSE_MARGIN_MS);
    if (
      !relock.isAlarmRaised &&
      performance.now() - relock.dueTimeMs >= timeoutMs
    ) {
      relock.isAlarmRaised = true;
      store.recordEvent({
        type: 'RelockOverdue',
        sourceId: id,
        time: new Date(),
      });
    }
  }

  return {
    recordRevertedOpening,
    /** Records `event` as a reverted opening if the access point turns out to be open. */
    trackUnconfirmedOpening(event: NewEvent) {
      unconfirmedOpeningsById.set(event.sourceId, {
        event,
        lastOfflineTimeMs: performance.now(),
      });
    },
    /** Each passage restarts the timeout, because overlapping pulses keep the relay of a busy door active. */
    handleEvents(events: NewEvent[]) {
      for (const {type, sourceId} of events) {
        const relock = dueRelocksById.get(sourceId);
        if (
          relock &&
          PULSE_EVENT_TYPES.includes(type) &&
          store.getRecord(sourceId).status?.mode === 'controlled'
        ) {
          relock.dueTimeMs = performance.now();
        }
      }
    },
    checkRelay(record: AccessPointRecord, requiredMode: RequiredMode) {
      checkUnconfirmedOpening(record, requiredMode);
      checkDueRelock(record, requiredMode);
    },
  };
}
