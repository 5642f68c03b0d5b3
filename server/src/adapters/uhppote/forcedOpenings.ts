import type {EquipmentEvent} from '../../events/equipmentEvent.js';
import type {AccessPointStatus} from '../accessControl.js';
import {convertLocalTime, MAX_DRIFT_MS} from './clock.js';
import type {ControllerContext} from './controllerContext.js';
import {createGetEventRequest, type EventRecord} from './controllerRequests.js';
import type {DoorMonitor} from './doorMonitor.js';
import type {SendRequest} from './request.js';
import type {Wiring} from './settings.js';

const OPENED_REASON_CODE = 23;
const CLOSED_REASON_CODE = 24;
/** Card, exit button, passcode, duress and remote open. */
const RELEASE_REASON_CODES = [1, 2, 3, 20, 25, 34, 44, 45];
/** Records have whole seconds. */
const TIME_MARGIN_MS = 1000;

type UnobservedDoor = {
  wiring: Wiring;
  /** The door was in controlled mode from this epoch time on. */
  controlledSinceMs: number;
  /** Openings up to this index were seen before the outage. Infinity until the door's closing is read. */
  lastObservedIndex: number;
  isForced: boolean;
};

function getControlledSinceMs({mode, openUntil}: AccessPointStatus): number {
  if (openUntil) {
    return Date.parse(openUntil) + MAX_DRIFT_MS;
  }
  return mode === 'controlled' ? 0 : Infinity;
}

/** Finds the doors that were forced during an outage: the log has their opening, and no release of the lock before it. */
export function createForcedOpeningDetector(
  {settings, controller, listener}: ControllerContext,
  sendRequest: SendRequest,
  monitor: DoorMonitor,
) {
  let doors: UnobservedDoor[] = [];
  let lastOutageIndex = 0;

  /** Reads backwards, because the release can be in an earlier batch or precede the outage. */
  async function hasRelease(
    {relayNumber, unlockSeconds}: Wiring,
    opening: EventRecord,
    batch: EventRecord[],
  ) {
    const getTimeMs = ({localTime}: EventRecord) => Date.parse(`${localTime}Z`);
    const minTimeMs =
      getTimeMs(opening) - unlockSeconds * 1000 - TIME_MARGIN_MS;
    for (let index = opening.index - 1; index > 0; index--) {
      const record =
        batch.find(item => item.index === index) ??
        (await sendRequest(createGetEventRequest(index)));
      if (record.isOverwritten || !(getTimeMs(record) >= minTimeMs)) {
        return false;
      }
      if (
        record.relayNumber === relayNumber &&
        RELEASE_REASON_CODES.includes(record.reasonCode)
      ) {
        return true;
      }
    }
    return false;
  }

  async function checkRecord(
    door: UnobservedDoor,
    record: EventRecord,
    batch: EventRecord[],
  ): Promise<EquipmentEvent | undefined> {
    if (record.reasonCode === CLOSED_REASON_CODE) {
      door.lastObservedIndex = Math.min(door.lastObservedIndex, record.index);
      door.isForced = false;
    }
    if (record.reasonCode !== OPENED_REASON_CODE) {
      return undefined;
    }
    const time =
      convertLocalTime(record.localTime, settings.timeZone) ?? new Date();
    door.isForced =
      record.index > door.lastObservedIndex &&
      time.getTime() >= door.controlledSinceMs &&
      !(await hasRelease(door.wiring, record, batch));
    return door.isForced
      ? {type: 'DoorForced', time, sourceId: door.wiring.accessPointId}
      : undefined;
  }

  return {
    /** Must precede the first status report of a connection, which replaces the listener's last statuses. */
    handleConnection(lastEventIndex: number) {
      lastOutageIndex = lastEventIndex;
      doors = controller.wirings.flatMap(wiring => {
        const status = listener.getLastStatus(wiring.accessPointId);
        return status &&
          wiring.hasDoorContact &&
          monitor.getMode(wiring) === 'controlled'
          ? {
              wiring,
              controlledSinceMs: getControlledSinceMs(status),
              lastObservedIndex: status.isContactOpen ? Infinity : 0,
              isForced: false,
            }
          : [];
      });
    },

    /** A repeated `batch` gives the same events. A door that is still open after its forced opening gets the alarm state. */
    async findForcedEvents(batch: EventRecord[]) {
      const events = new Map<EventRecord, EquipmentEvent>();
      for (const record of batch.filter(
        ({index}) => index <= lastOutageIndex,
      )) {
        const door = doors.find(
          ({wiring}) => wiring.relayNumber === record.relayNumber,
        );
        const event = door && (await checkRecord(door, record, batch));
        if (event) {
          events.set(record, event);
        }
        if (record.index === lastOutageIndex) {
          doors
            .filter(({isForced}) => isForced)
            .forEach(({wiring}) => monitor.setForced(wiring));
        }
      }
      return events;
    },
  };
}
