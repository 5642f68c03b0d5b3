import type {AccessGrant} from '../access/decideAccess.js';
import type {
  EquipmentEvent,
  EventCheckpoint,
} from '../events/equipmentEvent.js';

/** `controlled` opens for valid cards and the exit button; `open` lets anyone through. */
export type AccessPointMode = 'controlled' | 'open';

export type AccessPointStatus = {
  accessPointId: string;
  mode: AccessPointMode;
  /** True in `open` mode, and for a few seconds after a valid card or a pulse. */
  isRelayActive: boolean;
  alarm: 'forced' | 'heldOpen' | null;
};

/** An active card as one controller holds it. `grants` lists only that controller's access points. */
export type Credential = {
  cardNumber: string;
  pin: string | null;
  validFrom: string | null;
  expiresOn: string | null;
  grants: AccessGrant[];
};

export type AccessControlListener = {
  /** Reports the first contact or failure after `start`, and each later change. */
  onConnectionChange(controllerId: string, isOnline: boolean): void;
  /** Reports every access point after its controller comes online, and each later change. */
  onStatus(status: AccessPointStatus): void;
  /** Resolves once the events and the checkpoint have committed together. */
  onEvents(
    events: EquipmentEvent[],
    checkpoint?: EventCheckpoint,
  ): Promise<void>;
  /** Reports that the controller holds no credentials, so the server writes them all again. */
  onCredentialsLost(controllerId: string): Promise<void>;
  getLastEventIndex(controllerId: string): Promise<number | null>;
};

/** Drives door controllers. A request that fails rejects with an EquipmentError. */
export type AccessControlAdapter = {
  /** Resolves without waiting for unreachable controllers. */
  start(listener: AccessControlListener): Promise<void>;
  stop(): Promise<void>;
  /** Resolves with the status read back once the mode is in effect. Transmits nothing after `deadline`. */
  setMode(
    accessPointId: string,
    mode: AccessPointMode,
    deadline?: Date,
  ): Promise<AccessPointStatus>;
  /** Releases the lock for a few seconds. Transmits at most once, and not after `deadline`. */
  pulseRelay(accessPointId: string, deadline: Date): Promise<AccessPointStatus>;
  /** Idempotent. When the controller cannot hold `credential`, its card number is left granting nothing. */
  writeCredential(controllerId: string, credential: Credential): Promise<void>;
  /** Idempotent. */
  deleteCredential(controllerId: string, cardNumber: string): Promise<void>;
};
