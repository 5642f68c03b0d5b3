import pg from 'pg';
import type {Logger} from 'pino';
import type {Publisher} from '../common/publisher.js';
import {auditMessageSchema, type AuditMessage} from './schemas.js';

const PUBLISH_DELAY_MS = 500;
const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 5000;
/** The payload for entries that all sites share, which reaches every socket. */
const SHARED_PAYLOAD = '[]';

type AuditPublisherContext = {
  config: {databaseUrl: string};
  logger: Logger;
  realtime: Publisher<AuditMessage>;
};

/** Turns the notifications of the triggers on audit_entries and audit_outcomes into at most one message for each site in PUBLISH_DELAY_MS. */
export async function startAuditPublisher({
  config,
  logger,
  realtime,
}: AuditPublisherContext) {
  const pendingPayloads = new Set<string>();
  let client: pg.Client | undefined;
  let publishTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function enqueuePayload(payload: string) {
    pendingPayloads.add(payload);
    publishTimer ??= setTimeout(publishPending, PUBLISH_DELAY_MS);
  }

  function publishPending() {
    publishTimer = undefined;
    realtime.publish([...pendingPayloads].flatMap(parsePayload));
    pendingPayloads.clear();
  }

  function parsePayload(payload: string): AuditMessage[] {
    try {
      const siteIds: unknown = JSON.parse(payload);
      return [auditMessageSchema.parse({kind: 'audit', siteIds})];
    } catch (error) {
      logger.warn({err: error, payload}, 'Invalid audit notification');
      return [];
    }
  }

  /** Resolves with false after a failure, which schedules the next attempt. */
  async function connectListener(): Promise<boolean> {
    const listener = new pg.Client({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    });
    client = listener;

    function handleError(error: unknown) {
      if (client === listener) {
        logger.warn({err: error}, 'Audit listener disconnected');
        closeListener();
        reconnectTimer = setTimeout(reconnectListener, RECONNECT_DELAY_MS);
      }
    }

    listener.on('error', handleError);
    listener.on('notification', ({payload = ''}) => enqueuePayload(payload));
    try {
      await listener.connect();
      await listener.query('LISTEN audit_entries');
      return client === listener;
    } catch (error) {
      handleError(error);
      return false;
    }
  }

  /** Publishes SHARED_PAYLOAD after the reconnection, because notifications may have been missed. */
  function reconnectListener() {
    void connectListener().then(isConnected => {
      if (isConnected) {
        enqueuePayload(SHARED_PAYLOAD);
      }
    });
  }

  /** Does not wait, because a silent link never confirms the end. */
  function closeListener() {
    client?.end().catch(() => {});
    client = undefined;
  }

  await connectListener();
  return {
    async stop() {
      closeListener();
      clearTimeout(publishTimer);
      clearTimeout(reconnectTimer);
    },
  };
}
