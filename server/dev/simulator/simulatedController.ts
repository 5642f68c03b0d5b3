import {isDeepStrictEqual} from 'node:util';
import {
  NO_RESTRICTION,
  type CardRestriction,
} from '../../src/access/cardRestriction.js';
import type {
  AccessControlListener,
  AccessPointStatus,
  ControllerFault,
  Credential,
  CredentialScan,
} from '../../src/adapters/accessControl.js';
import type {EquipmentEvent} from '../../src/events/equipmentEvent.js';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import type {AccessPoint} from '../../src/installation/definition.js';

export const UNLOCK_SECONDS = 5;
/** A controller's relock follows the requested time, so that a running server secures first. */
const RELOCK_DELAY_MS = 30_000;

/** A door controller. It keeps its memory and its event log while it is offline or the server is stopped. */
export function createSimulatedController(
  controllerId: string,
  accessPoints: AccessPoint[],
) {
  const statuses = accessPoints.map(({id, type}): AccessPointStatus => ({
    accessPointId: id,
    mode: 'controlled',
    isRelayActive: false,
    unlockSeconds: UNLOCK_SECONDS,
    isContactOpen: type === 'door' ? false : null,
    alarm: null,
  }));
  const relockTimesByStatus = new Map<AccessPointStatus, Date | undefined>();
  const credentialsByNumber = new Map<bigint, Credential>();
  const restrictionsBySiteId = new Map<string, CardRestriction>();
  const undeliveredEvents: EquipmentEvent[] = [];
  let listener: AccessControlListener | null = null;
  let isOnline = true;
  let fault: ControllerFault | undefined;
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

  /** Runs when the state is read rather than on a timer, so that it follows a test's clock. */
  function applyDueRelocks() {
    for (const [status, relockAt] of relockTimesByStatus) {
      if (relockAt && Date.now() >= relockAt.getTime() + RELOCK_DELAY_MS) {
        relockTimesByStatus.delete(status);
        Object.assign(status, {mode: 'controlled', isRelayActive: false});
        reportStatus(status);
      }
    }
  }

  async function reportConnection() {
    listener?.onConnectionChange(controllerId, isOnline, fault);
    if (!listener || !isOnline) {
      return;
    }
    applyDueRelocks();
    statuses.forEach(reportStatus);
    await listener.onCredentialsUncertain(controllerId);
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

  function applyCardRestrictions() {
    requireOnline();
    for (const {siteId} of accessPoints) {
      restrictionsBySiteId.set(
        siteId,
        listener?.getCardRestriction(siteId) ?? NO_RESTRICTION,
      );
    }
  }

  return {
    statuses,
    applyCardRestrictions,
    getCardRestriction: (siteId: string) =>
      restrictionsBySiteId.get(siteId) ?? NO_RESTRICTION,
    reportStatus,
    requireOnline,
    applyDueRelocks,
    setRelockTime(status: AccessPointStatus, relockAt: Date | undefined) {
      relockTimesByStatus.set(status, relockAt);
    },
    isOnline: () => isOnline,
    connect(newListener: AccessControlListener) {
      listener = newListener;
      return reportConnection();
    },
    async disconnect() {
      listener = null;
      await lastDelivery;
    },
    async setOnline(isNowOnline: boolean, newFault?: ControllerFault) {
      if (isOnline !== isNowOnline || fault !== newFault) {
        fault = newFault;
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
      applyCardRestrictions();
      const numberValue = BigInt(credential.cardNumber);
      const previousCredential = credentialsByNumber.get(numberValue);
      credentialsByNumber.set(numberValue, credential);
      return !isDeepStrictEqual(previousCredential, credential);
    },
    scanCredentials(): CredentialScan {
      requireOnline();
      const numberValues = credentialsByNumber.keys();
      return {
        credentialCount: credentialsByNumber.size,
        async readNextNumber() {
          requireOnline();
          return numberValues.next().value?.toString() ?? null;
        },
      };
    },
    deleteCredential(cardNumber: string) {
      requireOnline();
      credentialsByNumber.delete(BigInt(cardNumber));
    },
  };
}
