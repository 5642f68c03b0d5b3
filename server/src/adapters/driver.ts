import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {z} from 'zod';
import type {Queryable} from '../db/pool.js';
import type {AccessControlAdapter} from './accessControl.js';
import type {Wiring} from './wiring.js';

type ControllerConnection = {serialNumber: number | string};

export type ControllerConfiguration = {
  id: string;
  /** The output of the driver's `connectionSchema`. */
  connection: ControllerConnection;
  wirings: Wiring[];
};

/** The part of the site file that concerns one driver. */
export type DriverConfiguration = {
  timeZone: string;
  /** The output of the driver's `settingsSchema`. */
  settings: unknown;
  controllers: ControllerConfiguration[];
};

/** A card as any software may have left it on a controller. The dates are not validated. */
export type StoredCredential = {
  cardNumber: string;
  validFrom: string;
  expiresOn: string;
  hasPin: boolean;
  /** The relays that the card opens at some time. */
  relayNumbers: number[];
};

export type DriverDependencies = {database: Pool; logger: Logger};

/** Everything that is specific to one brand of controller. Its schemas must accept their own output. */
export type AccessControlDriver = {
  /** The top-level section of the site file that has the driver's name. */
  settingsSchema: z.ZodType;
  /** A controller's keys besides `id`, `name` and `driver`. */
  connectionSchema: z.ZodType<ControllerConnection>;
  /** Refuses a wiring that the controllers cannot hold. */
  wiringLimitsSchema: z.ZodType;
  createAdapter(
    configuration: DriverConfiguration,
    dependencies: DriverDependencies,
  ): AccessControlAdapter;
  /** Describes the controller without changing it. Rejects when it does not answer. */
  checkController(
    controller: ControllerConfiguration,
    settings: unknown,
  ): Promise<string>;
  /** Reads every card without changing the controller. */
  readCredentials(
    controller: ControllerConfiguration,
    settings: unknown,
  ): Promise<StoredCredential[]>;
  /** What the adapter overwrites on a managed controller, besides its cards. */
  resetSettingNames: string[];
  isControllerManaged(
    controller: ControllerConfiguration,
    database: Queryable,
  ): Promise<boolean>;
  /** Lets the adapter write to the device, also while it runs. Transmits nothing. */
  adoptController(
    controller: ControllerConfiguration,
    database: Queryable,
  ): Promise<void>;
  /** Undoes `adoptController`. Transmits nothing. */
  releaseController(
    controller: ControllerConfiguration,
    database: Queryable,
  ): Promise<void>;
  /** Secures every relay and deletes every card. Resolves with the number of cards, or rejects with an EquipmentError. */
  clearController(
    controller: ControllerConfiguration,
    settings: unknown,
  ): Promise<number>;
};
