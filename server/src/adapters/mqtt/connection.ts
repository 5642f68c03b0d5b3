import {connect} from 'mqtt';
import type {Logger} from 'pino';
import type {EndpointCredentials} from '../endpoint.js';

/** The client drops a silent connection after 1.5 times this interval. */
const KEEPALIVE_SECONDS = 5;
const CONNECT_TIMEOUT_MS = 5000;
const RECONNECT_PERIOD_MS = 1000;
const PROBE_TIMEOUT_MS = 3000;
const PROBE_TOPIC = 'lintel/probe';

type BrokerConnectionOptions = {
  brokerUrl: string;
  credentials?: EndpointCredentials;
  logger: Logger;
  topics: string[];
  onMessage(topic: string, payload: string, isRetained: boolean): void;
  onClose(): void;
};

export type BrokerConnection = ReturnType<typeof connectToBroker>;

/** Stays subscribed to `topics`, reconnecting until `close`. */
export function connectToBroker(options: BrokerConnectionOptions) {
  const {brokerUrl, logger} = options;
  const client = connect(brokerUrl, {
    ...options.credentials,
    keepalive: KEEPALIVE_SECONDS,
    connectTimeout: CONNECT_TIMEOUT_MS,
    reconnectPeriod: RECONNECT_PERIOD_MS,
    reconnectOnConnackError: true,
    resubscribe: false,
    // By default a message published while offline is delivered after the reconnect.
    queueQoSZero: false,
  });
  let lastErrorMessage: string | undefined;

  /** Logs once per cause rather than once per reconnect attempt. */
  function logError(error: Error) {
    if (error.message !== lastErrorMessage) {
      lastErrorMessage = error.message;
      logger.warn({brokerUrl, cause: error.message}, 'MQTT broker error');
    }
  }

  client.on('error', logError);
  client.on('close', options.onClose);
  client.on('connect', () => {
    lastErrorMessage = undefined;
    logger.info({brokerUrl}, 'MQTT broker connected');
    client.subscribeAsync(options.topics).catch(logError);
  });
  client.on('message', (topic, payload, packet) =>
    options.onMessage(topic, payload.toString(), packet.retain),
  );

  return {
    /**
     * Resolves with whether the broker responds now. Until the keepalive expires,
     * a dead link accepts writes, and TCP delivers them if the link recovers.
     * UNSUBSCRIBE serves as the probe: it is acknowledged and has no effect.
     */
    probe(): Promise<boolean> {
      return new Promise(resolve => {
        const timer = setTimeout(resolve, PROBE_TIMEOUT_MS, false);
        client.unsubscribe(PROBE_TOPIC, error => {
          clearTimeout(timer);
          resolve(!error);
        });
      });
    },

    /** QoS 0 and no retain flag, so that neither the client nor the broker stores the message. */
    publishOnce(topic: string, payload: string): void {
      client.publish(topic, payload, {qos: 0, retain: false});
    },

    close: () => client.endAsync(true),
  };
}
