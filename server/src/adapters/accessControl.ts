import type {CardRestriction} from '../access/cardRestriction.js';
import type {AccessGrant} from '../access/decideAccess.js';
import type {Deadline} from '../concurrency/deadline.js';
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
  /** How long a valid card or a pulse keeps the relay active. */
  unlockSeconds: number;
  /** Null without a door contact. */
  isContactOpen: boolean | null;
  alarm: 'forced' | 'heldOpen' | null;
  /** When the latest period in `open` mode ended, or its relock ends it, as ISO 8601. For an adapter that judges logged openings after a restart. */
  openUntil?: string;
};

export type SetModeOptions = {
  /** Nothing is transmitted after it. */
  deadline?: Deadline;
  /**
   * With mode `open`: the controller itself secures the access point within 2 minutes after
   * this time. It may do so at the end of the local day instead, so the server repeats the
   * request after midnight. Without it, an earlier relock is withdrawn.
   */
  relockAt?: Date;
};

/** An active card as one controller holds it. `grants` lists only that controller's access points. */
export type Credential = {
  cardNumber: string;
  pin: string | null;
  validFrom: string | null;
  expiresOn: string | null;
  grants: AccessGrant[];
};

/** A pass over the card numbers that a controller holds. Cards may be written and deleted meanwhile. */
export type CredentialScan = {
  /** At the start of the scan. */
  credentialCount: number;
  /** Resolves with null after the last number. A call that rejects can be repeated. */
  readNextNumber: () => Promise<string | null>;
};

export type ControllerHealth = {
  credentialCount: number;
  /** The controller's clock minus the server's. Null when its reading is invalid. */
  clockDriftSeconds: number | null;
};

/** `notAdopted`: the controller holds cards and this database has never managed it, so nothing is written to it. */
export type ControllerFault = 'notAdopted';

export type AccessControlListener = {
  /** Reports the first contact or failure after `start`, and each later change. A controller with a `fault` answers, but counts as offline. */
  onConnectionChange(
    controllerId: string,
    isOnline: boolean,
    fault?: ControllerFault,
  ): void;
  /** Reports every access point after its controller comes online, and each later change. */
  onStatus(status: AccessPointStatus): void;
  /** Resolves once the events and the checkpoint have committed together. */
  onEvents(
    events: EquipmentEvent[],
    checkpoint?: EventCheckpoint,
  ): Promise<void>;
  /** Reports a connection or a controller restart, after which the server compares all of the controller's cards. */
  onCredentialsUncertain(controllerId: string): Promise<void>;
  /** The restriction that is required now. A card that is written during one must get it too. */
  getCardRestriction(siteId: string): CardRestriction;
  /** The last status that the server received, also before a restart. */
  getLastStatus(accessPointId: string): AccessPointStatus | null;
  getLastEventIndex(controllerId: string): Promise<number | null>;
};

/** Drives door controllers. A request that fails rejects with an EquipmentError. */
export type AccessControlAdapter = {
  /** Resolves without waiting for unreachable controllers. */
  start(listener: AccessControlListener): Promise<void>;
  stop(): Promise<void>;
  /** Resolves with the status read back once the mode is in effect. Rejects with `relockUnavailable`, without opening, when it cannot arm `relockAt`. */
  setMode(
    accessPointId: string,
    mode: AccessPointMode,
    options?: SetModeOptions,
  ): Promise<AccessPointStatus>;
  /** Releases the lock for a few seconds. Transmits at most once, and not after `deadline`. */
  pulseRelay(
    accessPointId: string,
    deadline: Deadline,
  ): Promise<AccessPointStatus>;
  /**
   * Idempotent. Resolves with false when the controller already held `credential`. When
   * it cannot hold it, the card number is left granting nothing.
   */
  writeCredential(
    controllerId: string,
    credential: Credential,
  ): Promise<boolean>;
  /** Idempotent. It must not wait for writes or scans. The server sends one request at a time for a number. */
  deleteCredential(controllerId: string, cardNumber: string): Promise<void>;
  scanCredentials(controllerId: string): Promise<CredentialScan>;
  /** Changes nothing, and yields to commands. */
  readHealth(controllerId: string): Promise<ControllerHealth>;
  /**
   * Makes the controller enforce `getCardRestriction` of its sites by itself, and resolves once
   * that is read back. A closure ends on its `reopeningDate` without another call. Idempotent.
   * It rewrites no card, and waits for no write or scan.
   */
  applyCardRestrictions(controllerId: string): Promise<void>;
  /** `pin` has 4 to 6 digits. */
  isPinSupported(pin: string): boolean;
};
