import {isDeepStrictEqual} from 'node:util';
import type {EquipmentEvent} from '../../events/equipmentEvent.js';
import type {AccessPointMode, AccessPointStatus} from '../accessControl.js';
import type {ControllerContext} from './controllerContext.js';
import {
  createGetDoorControlRequest,
  createGetStatusRequest,
  createSetDoorControlRequest,
  DOOR_MODE_CODES,
} from './controllerRequests.js';
import {
  deriveDoorState,
  type DoorReading,
  type TrackedDoor,
} from './doorState.js';
import type {SendRequest} from './request.js';
import type {Wiring} from './settings.js';

const EVENT_TYPE_BY_ALARM = {
  forced: 'DoorForced',
  heldOpen: 'DoorHeldOpen',
} as const;

export type DoorMonitor = ReturnType<typeof createDoorMonitor>;

/** Tracks one controller's doors and floors. Each call must have the controller to itself. */
export function createDoorMonitor(
  {controller, listener}: ControllerContext,
  sendRequest: SendRequest,
  onAlarmEvent: (event: EquipmentEvent) => void,
) {
  const statesByWiring = new Map<Wiring, TrackedDoor>();
  const reportedStatusesByWiring = new Map<Wiring, AccessPointStatus>();
  const openEndsByWiring = new Map(
    controller.wirings.map(wiring => [
      wiring,
      listener.getLastStatus(wiring.accessPointId)?.openUntil,
    ]),
  );

  /** Also corrects the unlock time, and the "normally closed" mode, which would block the exit button. */
  async function readMode({
    relayNumber,
    unlockSeconds,
  }: Wiring): Promise<AccessPointMode> {
    const control = await sendRequest(createGetDoorControlRequest(relayNumber));
    const mode =
      control.modeCode === DOOR_MODE_CODES.open ? 'open' : 'controlled';
    if (
      control.modeCode !== DOOR_MODE_CODES[mode] ||
      control.unlockSeconds !== unlockSeconds
    ) {
      await sendRequest(
        createSetDoorControlRequest(relayNumber, mode, unlockSeconds),
      );
    }
    return mode;
  }

  /** A controller does not report an alarm, so the one from before a restart comes from the server. */
  function restoreAlarm(
    {accessPointId}: Wiring,
    reading: DoorReading,
  ): TrackedDoor | undefined {
    const alarm = listener.getLastStatus(accessPointId)?.alarm;
    return alarm ? {...reading, alarm, openSince: reading.time} : undefined;
  }

  /** A mode change emits no event, so a mode is read when the relay disagrees with it, and for `staleWirings`. */
  async function readDoors(staleWirings: Wiring[]) {
    const controllerStatus = await sendRequest(createGetStatusRequest());
    const time = performance.now();
    for (const wiring of controller.wirings) {
      const {relayNumber} = wiring;
      const previous = statesByWiring.get(wiring);
      const isRelayActive =
        controllerStatus.activeRelayNumbers.includes(relayNumber);
      const isModeCurrent =
        previous?.mode === (isRelayActive ? 'open' : 'controlled') &&
        !staleWirings.includes(wiring);
      const reading = {
        time,
        mode: isModeCurrent ? previous.mode : await readMode(wiring),
        isRelayActive,
        isContactOpen:
          controllerStatus.openContactNumbers.includes(relayNumber),
      };
      const baseline = previous ?? restoreAlarm(wiring, reading);
      const state = deriveDoorState(wiring, baseline, reading);
      statesByWiring.set(wiring, state);
      reportAlarmChange(wiring, baseline, state);
      updateOpenEnd(wiring, previous, state);
    }
    return controllerStatus;
  }

  function updateOpenEnd(
    wiring: Wiring,
    previous: TrackedDoor | undefined,
    state: TrackedDoor,
  ) {
    const {mode} =
      previous ?? listener.getLastStatus(wiring.accessPointId) ?? {};
    if (mode === 'open' && state.mode === 'controlled') {
      const now = new Date().toISOString();
      const relockEnd = openEndsByWiring.get(wiring) ?? now;
      openEndsByWiring.set(wiring, relockEnd < now ? relockEnd : now);
    }
  }

  function reportAlarmChange(
    wiring: Wiring,
    previous: TrackedDoor | undefined,
    state: TrackedDoor,
  ) {
    const event = {time: new Date(), sourceId: wiring.accessPointId};
    if (state.alarm && !previous?.alarm) {
      onAlarmEvent({...event, type: EVENT_TYPE_BY_ALARM[state.alarm]});
    } else if (previous?.alarm && !state.isContactOpen) {
      onAlarmEvent({...event, type: 'DoorClosed'});
    }
  }

  function reportChangedStatuses() {
    for (const [wiring, state] of statesByWiring) {
      const status: AccessPointStatus = {
        accessPointId: wiring.accessPointId,
        mode: state.mode,
        isRelayActive: state.isRelayActive,
        unlockSeconds: wiring.unlockSeconds,
        isContactOpen: wiring.hasDoorContact ? state.isContactOpen : null,
        alarm: state.alarm,
        openUntil: openEndsByWiring.get(wiring),
      };
      if (!isDeepStrictEqual(status, reportedStatusesByWiring.get(wiring))) {
        reportedStatusesByWiring.set(wiring, status);
        listener.onStatus(status);
      }
    }
  }

  return {
    readDoors,
    reportChangedStatuses,
    getMode: (wiring: Wiring) => statesByWiring.get(wiring)?.mode,
    /** `end` is the time by which the controller's relock has secured the door. */
    setRelockEnd(wiring: Wiring, end: Date | undefined) {
      openEndsByWiring.set(wiring, end?.toISOString());
    },
    /** Gives an open door the alarm whose event came from the log. The next poll reports it. */
    setForced(wiring: Wiring) {
      const state = statesByWiring.get(wiring);
      if (state?.isContactOpen) {
        state.alarm = 'forced';
      }
    },
    getReportedStatus: (wiring: Wiring) => reportedStatusesByWiring.get(wiring),
    clearReportedStatuses: () => reportedStatusesByWiring.clear(),
  };
}
