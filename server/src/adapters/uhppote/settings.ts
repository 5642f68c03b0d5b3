import {z} from 'zod';
import type {ControllerConfiguration, DriverConfiguration} from '../driver.js';
import type {Wiring} from '../wiring.js';

export type {Wiring};

export const RELAY_NUMBERS = [1, 2, 3, 4] as const;

const portSchema = z.int().min(1).max(65535);

const unicastAddressSchema = z.ipv4().refine(address => {
  const firstOctet = Number.parseInt(address, 10);
  return firstOctet > 0 && firstOctet < 224;
}, 'Expected a unicast address');

export const networkSettingsSchema = z.strictObject({
  /** The server's address on the controllers' network. Without it, events wait for the next poll. */
  listener: z
    .strictObject({
      address: unicastAddressSchema,
      port: portSchema.default(60001),
    })
    .optional(),
  pollIntervalMs: z.int().min(20).max(2000).default(1000),
  requestTimeoutMs: z.int().min(50).max(3000).default(1000),
});

export const connectionSettingsSchema = z.strictObject({
  serialNumber: z.int().min(1).max(0xffffffff),
  address: unicastAddressSchema,
  port: portSchema.default(60000),
});

export const wiringLimitsSchema = z.object({
  relayNumber: z.literal(RELAY_NUMBERS),
  // A pulse must outlast the longest poll interval, or an entry would look forced.
  unlockSeconds: z.int().min(3).max(255),
});

type NetworkSettings = z.infer<typeof networkSettingsSchema>;
export type ConnectionSettings = z.infer<typeof connectionSettingsSchema>;

export type ControllerSettings = ConnectionSettings & {
  id: string;
  wirings: Wiring[];
};

export type UhppoteSettings = NetworkSettings & {
  timeZone: string;
  controllers: ControllerSettings[];
};

/** The sites that `wirings` serve, in the order of their lowest relay. */
export function listSiteIds(wirings: Wiring[]): string[] {
  const siteIds = wirings
    .toSorted((first, second) => first.relayNumber - second.relayNumber)
    .map(wiring => wiring.siteId);
  return [...new Set(siteIds)];
}

export function parseControllerSettings({
  id,
  connection,
  wirings,
}: ControllerConfiguration): ControllerSettings {
  return {...connectionSettingsSchema.parse(connection), id, wirings};
}

export function parseUhppoteSettings({
  timeZone,
  settings,
  controllers,
}: DriverConfiguration): UhppoteSettings {
  return {
    ...networkSettingsSchema.parse(settings),
    timeZone,
    controllers: controllers.map(parseControllerSettings),
  };
}
