import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {StartupError} from '../runtime/startupError.js';

const DRAIN_TIMEOUT_MS = 5000;
/** Beyond Node's default of 511 the system drops connections, and a command then waits a second or more for its retransmission. */
const MAX_PENDING_CONNECTION_COUNT = 4096;
/**
 * Exceeds the clients' idle timeouts, of which OkHttp's 300 s is the longest. With Node's 5 s, a POST
 * can reach a connection that is closing, and iOS does not send it again.
 */
const KEEP_ALIVE_TIMEOUT_MS = 310_000;

/** Returns the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(
  server: Server,
  host: string,
  port: number,
): Promise<number> {
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(
    server.listen(port, host, MAX_PENDING_CONNECTION_COUNT),
    'listening',
  ).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port}: ${error.message}`,
    );
  });
  return (server.address() as AddressInfo).port;
}

/** Lets requests in progress finish, then closes the connections that remain. */
export async function closeHttpServer(server: Server): Promise<void> {
  const drainTimer = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearTimeout(drainTimer);
}
