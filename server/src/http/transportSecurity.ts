import {readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {z} from 'zod';
import {parseEnvironment} from '../runtime/config.js';
import {StartupError} from '../runtime/startupError.js';

export type TransportSecurity = {
  /** Without it the server speaks plain HTTP. */
  tls?: {cert: Buffer; key: Buffer};
  /** Addresses and subnets whose X-Forwarded-For header gives the client's address. */
  trustedProxies?: string[];
};

const proxySchema = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'Expected an IP address or a CIDR subnet',
  )
  .refine(
    proxy => !proxy.endsWith('/0'),
    'A /0 subnet would let every client choose its own address',
  );

const environmentSchema = z.object({
  TLS_CERTIFICATE_PATH: z.string().min(1).optional(),
  TLS_KEY_PATH: z.string().min(1).optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(proxy => proxy.trim()))
    .pipe(z.array(proxySchema))
    .optional(),
});

/** Requires a certificate or a proxy that terminates TLS, so that no password crosses a network in clear text. */
export function loadTransportSecurity(
  environment: NodeJS.ProcessEnv,
): TransportSecurity {
  const {
    TLS_CERTIFICATE_PATH: certificatePath,
    TLS_KEY_PATH: keyPath,
    TRUSTED_PROXIES: trustedProxies,
  } = parseEnvironment(environmentSchema, environment);

  if (certificatePath && keyPath) {
    return {tls: readKeyPair(certificatePath, keyPath), trustedProxies};
  }
  if (certificatePath || keyPath || !trustedProxies) {
    throw new StartupError(
      'Invalid configuration. Set both TLS_CERTIFICATE_PATH and TLS_KEY_PATH, or set only TRUSTED_PROXIES to the address of a proxy that terminates TLS',
    );
  }
  return {trustedProxies};
}

function readKeyPair(certificatePath: string, keyPath: string) {
  try {
    const keyPair = {
      cert: readFileSync(certificatePath),
      key: readFileSync(keyPath),
    };
    // Throws for a malformed file, and for a key that belongs to another certificate.
    createSecureContext(keyPair);
    return keyPair;
  } catch (error) {
    throw new StartupError(
      `Cannot use TLS_CERTIFICATE_PATH=${certificatePath} with TLS_KEY_PATH=${keyPath}: ${error}`,
    );
  }
}
