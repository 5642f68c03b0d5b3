import type {
  AccessControlListener,
  AccessPointStatus,
  Credential,
} from '../../src/adapters/accessControl.js';
import type {EquipmentEvent} from '../../src/events/equipmentEvent.js';
import {EquipmentError} from '../../src/adapters/equipmentError.js';

/** A door controller. It keeps its memory and its event log while it is offline or the server is stopped. */
export function createSimulatedController(
  controllerId: string,
  accessPointIds: string[],
) {
  const statuses = accessPointIds.map((accessPointId): AccessPointStatus => ({
    accessPointId,
    mode: 'controlled',
    isRelayActive: false,
    alarm: null,
  }));
  const credentialsByNumber = new Map<bigint, Credential>();
  const undeliveredEvents: EquipmentEvent[] = [];
  let listener: AccessControlListener | null = null;
  let isOnline = true;
  let isMemoryBlank = true;
  let lastEventIndex: number | null = null;
  let lastDelivery = Promise.resolve();

  async function uploadEvents() {
    const currentListener = listener;
    if (!currentListener || !isOnline || undeliveredEvents.length === 0) {
      return;
    }
    lastEventIndex ??= await currentListener.getLastEventIndex(controllerId);
    const events = [...undeliveredEvents];
    const eventIndex = (lastEventIndex ?? 0) + events.length;
    await currentListener.onEvents(events, {controllerId, eventIndex});
    undeliveredEvents.splice(0, events.length);
    lastEventIndex = eventIndex;
  }

  /** Runs one upload at a time. Events of a failed upload go out with the next. */
  function deliverEvents(): Promise<void> {
    const delivery = lastDelivery.then(uploadEvents);
    lastDelivery = delivery.catch(() => {});
    return delivery;
  }

  async function reportConnection() {
    listener?.onConnectionChange(controllerId, isOnline);
    if (!listener || !isOnline) {
      return;
    }
    statuses.forEach(reportStatus);
    if (isMemoryBlank) {
      await listener.onCredentialsLost(controllerId);
      isMemoryBlank = false;
    }
    await deliverEvents();
  }

  function reportStatus(status: AccessPointStatus) {
    if (isOnline) {
      listener?.onStatus({...status});
    }
  }

  function requireOnline() {
    if (!isOnline) {
      throw new EquipmentError(
        'offline',
        `Controller "${controllerId}" is offline`,
      );
    }
  }

  return {
    statuses,
    reportStatus,
    requireOnline,
    isOnline: () => isOnline,
    connect(newListener: AccessControlListener) {
      listener = newListener;
      return reportConnection();
    },
    async disconnect() {
      listener = null;
      await lastDelivery;
    },
    async setOnline(isNowOnline: boolean) {
      if (isOnline !== isNowOnline) {
        isOnline = isNowOnline;
        await reportConnection();
      }
    },
    logEvent(event: EquipmentEvent) {
      undeliveredEvents.push(event);
      return deliverEvents();
    },
    findCredential: (cardNumber: string) =>
      credentialsByNumber.get(BigInt(cardNumber)),
    listCredentials: () => [...credentialsByNumber.values()],
    writeCredential(credential: Credential) {
      requireOnline();
      credentialsByNumber.set(BigInt(credential.cardNumber), credential);
    },
    deleteCredential(cardNumber: string) {
      requireOnline();
      credentialsByNumber.delete(BigInt(cardNumber));
    },
  };
}
