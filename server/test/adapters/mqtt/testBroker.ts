import {once} from 'node:events';
import {createServer, type AddressInfo, type Socket} from 'node:net';
import {promisify} from 'node:util';
import {createBroker} from 'aedes';
import {onTestFinished} from 'vitest';

export type TestBroker = Awaited<ReturnType<typeof startTestBroker>>;

/** Starts an MQTT broker on loopback. The test plays the panel through `publishRetained`. */
export async function startTestBroker() {
  const broker = createBroker();
  const sockets = new Set<Socket>();
  const clientMessages: {
    topic: string;
    payload: string;
    qos: number;
    retain: boolean;
  }[] = [];
  const forwardedPayloads: string[] = [];
  let isReachable = true;

  broker.authorizePublish = (
    _client,
    {topic, payload, qos, retain},
    callback,
  ) => {
    clientMessages.push({topic, payload: payload.toString(), qos, retain});
    callback();
  };
  broker.authorizeForward = (_client, packet) => {
    forwardedPayloads.push(packet.payload.toString());
    return packet;
  };
  const server = createServer(socket => {
    if (isReachable) {
      sockets.add(socket);
      broker.handle(socket);
    } else {
      socket.destroy();
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    broker.close();
  });

  return {
    url: `mqtt://127.0.0.1:${(server.address() as AddressInfo).port}`,
    broker,
    clientMessages,
    forwardedPayloads,

    publishRetained: (topic: string, payload: string) =>
      promisify(broker.publish).call(broker, {
        cmd: 'publish',
        topic,
        payload,
        qos: 0,
        retain: true,
        dup: false,
      }),

    /** While unreachable, the broker drops every connection and keeps its retained messages. */
    setReachable(value: boolean) {
      isReachable = value;
      if (!isReachable) {
        sockets.forEach(socket => socket.destroy());
      }
    },

    /** Delays everything that the broker sends, as a link that fails without closing does. */
    suspendResponses() {
      sockets.forEach(socket => socket.cork());
      return () => sockets.forEach(socket => socket.uncork());
    },
  };
}
