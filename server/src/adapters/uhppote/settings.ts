import {z} from 'zod';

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

export const wiringSettingsSchema = z.strictObject({
  relayNumber: z.literal(RELAY_NUMBERS),
  // A pulse must outlast the longest poll interval, or an entry would look forced.
  unlockSeconds: z.int().min(3).max(255).default(5),
  hasKeypad: z.boolean().default(false),
  hasDoorContact: z.boolean().default(false),
  heldOpenSeconds: z.int().min(5).max(3600).default(30),
});

type NetworkSettings = z.infer<typeof networkSettingsSchema>;
export type ConnectionSettings = z.infer<typeof connectionSettingsSchema>;

export type Wiring = z.infer<typeof wiringSettingsSchema> & {
  accessPointId: string;
};

export type ControllerSettings = ConnectionSettings & {
  id: string;
  wirings: Wiring[];
};

export type UhppoteSettings = NetworkSettings & {
  timeZone: string;
  controllers: ControllerSettings[];
};
