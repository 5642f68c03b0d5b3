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
import {deriveDoorState, type TrackedDoor} from './doorState.js';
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

  /** A mode change emits no event, so a mode is read when the relay disagrees with it, and for `staleWirings`. */
  async function readDoors(staleWirings: Wiring[]) {
    const controllerStatus = await sendRequest(createGetStatusRequest());
    const time = Date.now();
    for (const wiring of controller.wirings) {
      const {relayNumber} = wiring;
      const previous = statesByWiring.get(wiring);
      const isRelayActive =
        controllerStatus.activeRelayNumbers.includes(relayNumber);
      const isModeCurrent =
        previous?.mode === (isRelayActive ? 'open' : 'controlled') &&
        !staleWirings.includes(wiring);
      const state = deriveDoorState(wiring, previous, {
        time,
        mode: isModeCurrent ? previous.mode : await readMode(wiring),
        isRelayActive,
        isContactOpen:
          controllerStatus.openContactNumbers.includes(relayNumber),
      });
      statesByWiring.set(wiring, state);
      reportAlarmChange(wiring, previous, state);
    }
    return controllerStatus;
  }

  function reportAlarmChange(
    wiring: Wiring,
    previous: TrackedDoor | undefined,
    state: TrackedDoor,
  ) {
    const event = {time: new Date(state.time), sourceId: wiring.accessPointId};
    if (state.alarm && !previous?.alarm) {
      onAlarmEvent({...event, type: EVENT_TYPE_BY_ALARM[state.alarm]});
    } else if (previous?.alarm && !state.isContactOpen) {
      onAlarmEvent({...event, type: 'DoorClosed'});
    }
  }

  function reportChangedStatuses() {
    for (const [wiring, {mode, isRelayActive, alarm}] of statesByWiring) {
      const {accessPointId} = wiring;
      const status = {accessPointId, mode, isRelayActive, alarm};
      if (!isDeepStrictEqual(status, reportedStatusesByWiring.get(wiring))) {
        reportedStatusesByWiring.set(wiring, status);
        listener.onStatus(status);
      }
    }
  }

  return {
    readDoors,
    reportChangedStatuses,
    getReportedStatus: (wiring: Wiring) => reportedStatusesByWiring.get(wiring),
    clearReportedStatuses: () => reportedStatusesByWiring.clear(),
  };
}
