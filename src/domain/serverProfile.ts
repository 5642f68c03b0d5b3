import * as yup from 'yup';
import type {Schemas} from '../api/types';

export type ServerAddress = {host: string; port: number; useTls: boolean};

export type ServerProfile = ServerAddress &
  Schemas['ServerInfo'] & {
    id: string;
    name: string;
    lastUsedAt: string | null;
    rememberedUsername: string | null;
  };

export const MAX_SERVER_NAME_LENGTH = 40;
export const HTTPS_PORT = 443;
const HTTP_PORT = 80;
const MAX_PORT = 65535;

const HOST_PATTERN = /^([a-z0-9]([a-z0-9._-]*[a-z0-9.])?|\[[0-9a-f:.]+\])$/;
// React Native's URL class is partial, so the address is split here: scheme, host, port, and an ignored path.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?(\[[^\]]*\]|[^/:?#]*)(?::(\d+))?(?:[/?#].*)?$/;

/** Reads a host, a host with a port, or a pasted URL. What the text does not state is undefined. */
function parseServerAddress(
  text: string,
): Partial<ServerAddress> & {host: string} {
  const normalizedText = text.trim().toLowerCase();
  const [, scheme, host = normalizedText, port] =
    ADDRESS_PATTERN.exec(normalizedText) ?? [];
  if (scheme === undefined) {
    return {host, port: port === undefined ? undefined : Number(port)};
  }
  const useTls = scheme === 'https';
  return {
    host,
    useTls,
    port: Number(port ?? (useTls ? HTTPS_PORT : HTTP_PORT)),
  };
}

export function getBaseUrl({host, port, useTls}: ServerAddress): string {
  return `${useTls ? 'https' : 'http'}://${host}:${port}`;
}

export function findServerByAddress(
  servers: ServerProfile[],
  address: ServerAddress,
): ServerProfile | undefined {
  return servers.find(server => getBaseUrl(server) === getBaseUrl(address));
}

/** Messages are translation keys. */
export const serverFormSchema = yup.object({
  name: yup
    .string()
    .trim()
    .required('servers.errors.nameRequired')
    .max(MAX_SERVER_NAME_LENGTH),
  host: yup
    .string()
    .trim()
    .required('servers.errors.hostRequired')
    .test(
      'host',
      'servers.errors.hostInvalid',
      text => text === '' || HOST_PATTERN.test(parseServerAddress(text).host),
    ),
  port: yup
    .string()
    .trim()
    .defined()
    .test(
      'port',
      'servers.errors.portInvalid',
      text =>
        /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT,
    ),
  useTls: yup.boolean().required(),
});

export type ServerFormValues = yup.InferType<typeof serverFormSchema>;

/** A port or scheme in the host field takes precedence over the other fields. */
export function resolveServerAddress(
  values: ServerFormValues,
  isCleartextAllowed: boolean,
): ServerAddress {
  const parsedAddress = parseServerAddress(values.host);
  return {
    host: parsedAddress.host,
    port: parsedAddress.port ?? Number(values.port),
    useTls: !isCleartextAllowed || (parsedAddress.useTls ?? values.useTls),
  };
}
