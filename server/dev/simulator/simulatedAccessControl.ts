import {
  decideAccess,
  type DenialReason,
} from '../../src/access/decideAccess.js';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import {convertToLocalTime} from '../../src/common/localTime.js';
import type {
  AccessControlAdapter,
  AccessControlListener,
  AccessPointStatus,
} from '../../src/adapters/accessControl.js';
import type {EquipmentEvent} from '../../src/events/equipmentEvent.js';
import {createNotFoundProblem} from '../../src/common/problem.js';
import {
  listAccessPoints,
  type Installation,
} from '../../src/installation/definition.js';
import type {ConfirmationGate} from './confirmationGate.js';
import {
  createSimulatedController,
  UNLOCK_SECONDS,
} from './simulatedController.js';

const EVENT_TYPE_BY_DOOR_STATE = {
  forced: 'DoorForced',
  heldOpen: 'DoorHeldOpen',
  normal: 'DoorClosed',
} as const;

/** `open` is an open contact without an alarm, as while someone passes. */
type SimulatedDoorState = 'forced' | 'heldOpen' | 'open' | 'offline' | 'normal';

/** Each method that reports an event resolves once the server has stored it, or the controller has buffered it. */
export function createSimulatedAccessControl(
  installation: Installation,
  gate: ConfirmationGate,
) {
  const definitions = listAccessPoints(installation);
  const controllersById = new Map(
    installation.controllers.map(({id}) => [
      id,
      createSimulatedController(
        id,
        definitions.filter(definition => definition.controllerId === id),
      ),
    ]),
  );
  const controllers = [...controllersById.values()];
  const accessPointsById = new Map(
    controllers.flatMap(controller =>
      controller.statuses.map(status => [
        status.accessPointId,
        {controller, status},
      ]),
    ),
  );
  const pulseTimersById = new Map<string, NodeJS.Timeout>();
  const stuckRelayIds = new Set<string>();
  let isRelockAvailable = true;
  let listener: AccessControlListener | null = null;

  function getController(controllerId: string) {
    const controller = controllersById.get(controllerId);
    if (!controller) {
      throw createNotFoundProblem('controller', controllerId);
    }
    return controller;
  }

  function getAccessPoint(accessPointId: string) {
    const accessPoint = accessPointsById.get(accessPointId);
    if (!accessPoint) {
      throw createNotFoundProblem('door or floor', accessPointId);
    }
    accessPoint.controller.applyDueRelocks();
    return accessPoint;
  }

  function updateStatus(
    accessPointId: string,
    changes: Partial<AccessPointStatus> = {},
  ): AccessPointStatus {
    const {controller, status} = getAccessPoint(accessPointId);
    Object.assign(status, changes);
    status.isRelayActive =
      status.mode === 'open' ||
      pulseTimersById.has(accessPointId) ||
      stuckRelayIds.has(accessPointId);
    controller.reportStatus(status);
    return {...status};
  }

  function cancelPulse(accessPointId: string) {
    clearTimeout(pulseTimersById.get(accessPointId));
    pulseTimersById.delete(accessPointId);
  }

  function startPulse(accessPointId: string): AccessPointStatus {
    cancelPulse(accessPointId);
    const timer = setTimeout(() => {
      cancelPulse(accessPointId);
      updateStatus(accessPointId);
    }, UNLOCK_SECONDS * 1000);
    pulseTimersById.set(accessPointId, timer.unref());
    return updateStatus(accessPointId);
  }

  function getDenialReason(
    accessPointId: string,
    cardNumber: string,
    time: Date,
  ): DenialReason | undefined {
    const {controller} = getAccessPoint(accessPointId);
    const credential = controller.findCredential(cardNumber);
    if (!credential) {
      return 'unknownCard';
    }
    const localTime = convertToLocalTime(time, installation.timeZone);
    const {siteId = ''} =
      definitions.find(({id}) => id === accessPointId) ?? {};
    const {reopeningDate, isRespondersOnly} =
      controller.getCardRestriction(siteId);
    const today = localTime.date;
    const closures =
      reopeningDate !== null && today < reopeningDate
        ? [
            {
              id: '',
              name: '',
              siteIds: [siteId],
              firstDate: today,
              lastDate: today,
            },
          ]
        : [];
    const decision = decideAccess(
      {...credential, state: 'active', hasPin: credential.pin !== null},
      credential.grants,
      {id: accessPointId},
      localTime,
      {siteId, closures, isRespondersOnly},
    );
    if (decision.isGranted) {
      return undefined;
    }
    // A controller cannot tell a restriction from a schedule.
    return ['closedDay', 'lockdown'].includes(decision.denialReason)
      ? 'outsideSchedule'
      : decision.denialReason;
  }

  async function reportEvent(event: EquipmentEvent): Promise<void> {
    const controller =
      accessPointsById.get(event.sourceId)?.controller ??
      controllersById.get(event.sourceId);
    await (controller?.logEvent(event) ?? listener?.onEvents([event]));
  }

  const adapter: AccessControlAdapter = {
    async start(newListener) {
      listener = newListener;
      await Promise.all(controllers.map(({connect}) => connect(newListener)));
    },
    async stop() {
      listener = null;
      gate.dropPendingRequests();
      await Promise.all(controllers.map(({disconnect}) => disconnect()));
    },
    async setMode(accessPointId, mode, {deadline, relockAt} = {}) {
      const {controller, status} = getAccessPoint(accessPointId);
      controller.requireOnline();
      await gate.transmitRequest(accessPointId, deadline);
      if (relockAt && !isRelockAvailable) {
        throw new EquipmentError(
          'relockUnavailable',
          `The controller refused the relock of "${accessPointId}"`,
        );
      }
      controller.setRelockTime(status, relockAt);
      cancelPulse(accessPointId);
      const newStatus = updateStatus(accessPointId, {mode});
      if (newStatus.isRelayActive !== (mode === 'open')) {
        throw new EquipmentError(
          'unconfirmed',
          `The relay of "${accessPointId}" stayed active`,
        );
      }
      return newStatus;
    },
    async pulseRelay(accessPointId, deadline) {
      getAccessPoint(accessPointId).controller.requireOnline();
      await gate.transmitRequest(accessPointId, deadline);
      return startPulse(accessPointId);
    },
    writeCredential: async (controllerId, credential) =>
      getController(controllerId).writeCredential(credential),
    deleteCredential: async (controllerId, cardNumber) =>
      getController(controllerId).deleteCredential(cardNumber),
    scanCredentials: async controllerId =>
      getController(controllerId).scanCredentials(),
    async readHealth(controllerId) {
      const {credentialCount} = getController(controllerId).scanCredentials();
      return {credentialCount, clockDriftSeconds: 0};
    },
    applyCardRestrictions: async controllerId =>
      getController(controllerId).applyCardRestrictions(),
    // As on UHPPOTE controllers, where the number 0 means that a card has no PIN.
    isPinSupported: pin => Number(pin) !== 0,
  };

  return {
    adapter,
    reportEvent,
    /** Presents a card at a reader, and resolves with the event that the controller logged. */
    async swipeCard(
      accessPointId: string,
      cardNumber: string,
    ): Promise<EquipmentEvent> {
      const time = new Date();
      const denialReason = getDenialReason(accessPointId, cardNumber, time);
      if (!denialReason) {
        startPulse(accessPointId);
      }
      const event: EquipmentEvent = {
        type: denialReason ? 'AccessDenied' : 'AccessGranted',
        time,
        sourceId: accessPointId,
        cardNumber,
        denialReason,
      };
      await reportEvent(event);
      return event;
    },
    /** `offline` disconnects the door's whole controller, and every other state reconnects it. */
    async setDoorState(doorId: string, state: SimulatedDoorState) {
      const {controller, status} = getAccessPoint(doorId);
      await controller.setOnline(state !== 'offline');
      if (state === 'offline') {
        return;
      }
      const previousAlarm = status.alarm;
      const alarm = state === 'forced' || state === 'heldOpen' ? state : null;
      updateStatus(doorId, {alarm, isContactOpen: state !== 'normal'});
      if (state !== 'open' && alarm !== previousAlarm) {
        await reportEvent({
          type: EVENT_TYPE_BY_DOOR_STATE[state],
          time: new Date(),
          sourceId: doorId,
        });
      }
    },
    /** A stuck relay stays active in every mode. */
    setRelayStuck(accessPointId: string, isStuck: boolean) {
      if (isStuck) {
        stuckRelayIds.add(accessPointId);
      } else {
        stuckRelayIds.delete(accessPointId);
      }
      updateStatus(accessPointId);
    },
    /** While false, every controller refuses to arm a relock, as firmware without that function does. */
    setRelockAvailable(isAvailable: boolean) {
      isRelockAvailable = isAvailable;
    },
    isControllerOnline: (controllerId: string) =>
      getController(controllerId).isOnline(),
    setControllerOnline: (controllerId: string, isOnline: boolean) =>
      getController(controllerId).setOnline(isOnline),
    setControllerNotAdopted: (controllerId: string) =>
      getController(controllerId).setOnline(false, 'notAdopted'),
    /** The physical state, which is readable while the controller is offline or the server is stopped. */
    getAccessPointStatus: (accessPointId: string): AccessPointStatus => ({
      ...getAccessPoint(accessPointId).status,
    }),
    listCredentials: (controllerId: string) =>
      getController(controllerId).listCredentials(),
  };
}
