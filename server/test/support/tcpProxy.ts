import {once} from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import {pipeline} from 'node:stream/promises';
import {onTestFinished} from 'vitest';
import {createEmptyDatabase} from './emptyDatabase.js';

type Endpoint = {host: string; port: number};

/**
 * `refusing` closes every connection, as a stopped peer does. `silent` keeps them open and
 * forwards nothing, not even a close, as a cut cable does; the bytes arrive once it is `open`.
 */
type LinkState = 'open' | 'refusing' | 'silent';

/** Forwards a free loopback port to `getTarget()` until the current test ends. */
export async function startTcpProxy(getTarget: () => Endpoint) {
  const sockets = new Set<Socket>();
  const delayedActions: (() => void)[] = [];
  let state: LinkState = 'open';
  let lostReplyPattern: RegExp | undefined;

  function runWhenOpen(action: () => void) {
    if (state === 'silent') {
      delayedActions.push(action);
    } else {
      action();
    }
  }

  function forwardBytes(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay();
    source.on('error', () => {});
    source.on('data', bytes => runWhenOpen(() => destination.write(bytes)));
    source.on('close', () => {
      sockets.delete(source);
      runWhenOpen(() => destination.destroySoon());
    });
  }

  const server = createServer(client => {
    if (state === 'refusing') {
      client.destroy();
      return;
    }
    const target = connect(getTarget());
    forwardBytes(client, target);
    forwardBytes(target, client);
    let sentText = '';
    client.on('data', bytes => {
      sentText = lostReplyPattern ? sentText + bytes.toString('latin1') : '';
      if (lostReplyPattern?.test(sentText)) {
        lostReplyPattern = undefined;
        client.destroy();
      }
    });
  });

  function setState(newState: LinkState) {
    state = newState;
    if (state === 'refusing') {
      sockets.forEach(socket => socket.destroy());
    }
    delayedActions.splice(0).forEach(runWhenOpen);
  }

  const port = await listenOnFreePort(server);
  onTestFinished(() => {
    setState('refusing');
    server.close();
  });

  return {
    host: `127.0.0.1:${port}`,
    setState,
    /** Delivers the bytes that next complete `pattern` on a connection, and closes it before the reply. */
    dropReplyTo(pattern: RegExp) {
      lostReplyPattern = pattern;
    },
    hasDroppedReply: () => lostReplyPattern === undefined,
  };
}

/** Forwards each connection to the first of `ports` that accepts it, as the proxy before a server and its standby does. */
export async function startFailoverProxy(ports: number[]): Promise<number> {
  async function forwardConnection(client: Socket) {
    client.on('error', () => {});
    for (const port of ports) {
      const target = connect({host: '127.0.0.1', port, noDelay: true});
      if (await once(target, 'connect').catch(() => false)) {
        return pipeline(client, target, client).catch(() => {});
      }
    }
    client.destroy();
  }

  const server = createServer({noDelay: true}, forwardConnection);
  onTestFinished(() => void server.close());
  return listenOnFreePort(server);
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Puts a proxy before `directUrl`, which defaults to a new empty database. */
export async function startDatabaseProxy(directUrl?: string) {
  const url = new URL(directUrl ?? (await createEmptyDatabase()));
  const {href, hostname: host, port} = url;
  const proxy = await startTcpProxy(() => ({host, port: Number(port || 5432)}));
  url.host = proxy.host;
  return {...proxy, databaseUrl: url.href, directUrl: href};
}
