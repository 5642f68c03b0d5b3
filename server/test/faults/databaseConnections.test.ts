import supertest from 'supertest';
import {describe, expect, it, onTestFinished} from 'vitest';
import {createApp} from '../../src/api/app.js';
import {createPool} from '../../src/db/pool.js';
import {setClock} from '../support/clock.js';
import {
  connectConsole,
  createCommand,
  DURING_OFFICE_HOURS,
  getRelayMode,
} from '../support/equipment.js';
import {signInOperator} from '../support/operators.js';
import {startDatabaseProxy} from '../support/tcpProxy.js';
import {startTestServer} from '../support/testServer.js';

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy();
  const server = await startTestServer({databaseUrl: proxy.databaseUrl});
  return {proxy, server, client: await connectConsole(server)};
}

describe('a COMMIT whose response is lost', () => {
  it('still applies a lockdown to the doors', async () => {
    setClock(DURING_OFFICE_HOURS);
    const {proxy, server, client} = await startServerBehindProxy();
    await expect.poll(() => getRelayMode(server, 'd1')).toBe('open');
    proxy.dropReplyTo(/INSERT INTO lockdowns.*COMMIT/s);

    await client.api.post('/lockdowns').send({siteId: 'office'}).expect(201);

    expect(proxy.hasDroppedReply()).toBe(true);
    await expect.poll(() => getRelayMode(server, 'd1')).toBe('controlled');
  });

  it('stores the alarm of an offline controller once', async () => {
    const {proxy, server, client} = await startServerBehindProxy();
    proxy.dropReplyTo(/ControllerOffline.*COMMIT/s);

    await server.simulator.setControllerOnline('c3', false);
    await expect.poll(proxy.hasDroppedReply).toBe(true);
    await server.context.equipment.savePendingStates();

    expect(await client.listEvents('ControllerOffline')).toHaveLength(1);
  });
});

describe('a stalled database', () => {
  /** Starts a server whose writes to `tableName` wait until `unlockTable` is called. */
  async function startServerWithLockedTable(tableName: string) {
    const server = await startTestServer();
    const client = await connectConsole(server);
    const {config, logger} = server.context;
    const pool = createPool(config.databaseUrl, logger, 1);
    const blocker = await pool.connect();
    onTestFinished(() => {
      blocker.release();
      return pool.end();
    });
    await blocker.query(`BEGIN; LOCK ${tableName} IN SHARE MODE`);

    return {
      server,
      client,
      unlockTable: () => blocker.query('COMMIT'),
      waitForBlockedWrite: () =>
        expect
          .poll(() =>
            blocker.query(
              `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
               WHERE datname = current_database() AND relation = $1::regclass AND NOT granted`,
              [tableName],
            ),
          )
          .toMatchObject({rowCount: 1}),
    };
  }

  it('does not execute a command after its deadline', async () => {
    const {server, client, unlockTable, waitForBlockedWrite} =
      await startServerWithLockedTable('commands');
    const command = createCommand({action: 'unlock', targetIds: ['d12']});
    const response = client.api.post('/commands').send(command).then();
    await waitForBlockedWrite();

    setClock(Date.now() + 11_000);
    await unlockTable();
    await response;

    expect(await client.waitForResults(command.id)).toMatchObject([
      {kind: 'commandRejection', reason: 'deadlineExceeded'},
    ]);
    expect(getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('does not keep a shutdown from securing a door whose unlock is not yet stored', async () => {
    const {server, client} = await startServerWithLockedTable('access_points');
    await client.sendCommand({
      action: 'unlockTimed',
      targetIds: ['d12'],
      durationMinutes: 30,
    });
    await expect.poll(() => getRelayMode(server, 'd12')).toBe('open');

    await server.context.equipment.secureForShutdown();

    expect(getRelayMode(server, 'd12')).toBe('controlled');
  });
});

describe('an unavailable database', () => {
  async function createAppOnProxy() {
    const server = await startTestServer();
    const {token} = await signInOperator(server);
    const {config, logger} = server.context;
    const proxy = await startDatabaseProxy(config.databaseUrl);
    const database = createPool(proxy.databaseUrl, logger);
    onTestFinished(() => database.end());
    const app = createApp({...server.context, database});
    return {proxy, api: supertest.agent(app).auth(token, {type: 'bearer'})};
  }

  it.each(['refusing', 'silent'] as const)(
    'gives 503 while its link is %s',
    async state => {
      const {proxy, api} = await createAppOnProxy();
      proxy.setState(state);

      const response = await api.get('/cards');

      expect(response.body).toMatchObject({
        status: 503,
        code: 'DATABASE_UNAVAILABLE',
      });
    },
  );

  it('gives 503 for a connection lost in a transaction, and writes nothing', async () => {
    const {proxy, api} = await createAppOnProxy();
    const card = {number: '1001', firstName: 'Zoë', lastName: 'Okafor'};
    proxy.dropReplyTo(/INSERT INTO cards/);

    const response = await api.post('/cards').send(card);

    expect(response.status).toBe(503);
    expect((await api.get('/cards')).body.items).toEqual([]);
  });
});
