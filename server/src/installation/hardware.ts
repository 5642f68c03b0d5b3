/** A physical controller: its driver's name, and the output of that driver's `connectionSchema`. */
export type Device = {
  driver: string;
  connection: {serialNumber: number | string};
};

/** What the site file's ids are wired to. It is apart from Installation, so that no address can reach an API response. */
export type Hardware = {
  devicesByControllerId: Map<string, Device>;
  relayNumbersByAccessPointId: Map<string, number>;
};

export const NO_HARDWARE: Hardware = {
  devicesByControllerId: new Map(),
  relayNumbersByAccessPointId: new Map(),
};

export function getDeviceKey({driver, connection}: Device): string {
  return `${driver}:${connection.serialNumber}`;
}

export function hasDevice(hardware: Hardware, device: Device): boolean {
  return [...hardware.devicesByControllerId.values()].some(
    candidate => getDeviceKey(candidate) === getDeviceKey(device),
  );
}
