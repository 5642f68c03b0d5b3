import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import type {AuditEntry} from '../../src/audit/schemas.js';
import type {Lockdown} from '../../src/equipment/lockdownSchemas.js';
import {advanceClockByMinutes} from '../support/clock.js';
import {
  connectConsole,
  createCommand,
  getRelayMode,
} from '../support/equipment.js';
import {setServerReadOnly} from '../support/readOnlyDatabase.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

const NOT_WRITABLE = {status: 503, body: {code: 'DATABASE_NOT_WRITABLE'}};
const LOCK = {action: 'lock' as const, targetIds: ['d12']};

type FaultSwitch = (server: TestServer, isActive: boolean) => Promise<unknown>;

/** A full disk fails only the statements that need a new page, such as an insert into a large table. */
const setEventsTableFull: FaultSwitch = ({context}, isActive) =>
  context.database.query(
    isActive
      ? `CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
         CREATE TRIGGER disk_full BEFORE INSERT ON events FOR EACH ROW EXECUTE FUNCTION raise_disk_full()`
      : 'DROP TRIGGER disk_full ON events',
  );

/** Unlocks door d12, then starts the fault. */
async function startFault(setFault: FaultSwitch = setServerReadOnly) {
  const server = await startTestServer();
  const operator = await connectConsole(server);
  await operator.executeCommand({action: 'unlock', targetIds: ['d12']});
  const siteId = (await operator.getDoor('d12'))?.siteId;
  await setFault(server, true);
  return {
    ...operator,
    server,
    endFault: () => setFault(server, false),
    startLockdown: () => operator.api.post('/lockdowns').send({siteId}),
    listAuditEntries: async (action: string) =>
      (await operator.listItems<AuditEntry>('/audit-entries')).filter(
        entry => entry.action === action,
      ),
  };
}

describe.each([
  ['read-only', setServerReadOnly],
  ['out of disk space', setEventsTableFull],
])('a database that is %s', (_fault, setFault) => {
  it('lets a lockdown secure the doors, which is reported as not recorded', async () => {
    const {server, startLockdown} = await startFault(setFault);

    const response = await startLockdown();

    expect(response).toMatchObject({ok: true, body: {isRecorded: false}});
    await expect.poll(() => getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('records that lockdown once, with its own time, when it can write again', async () => {
    const installation = await startFault(setFault);
    const {body: lockdown} = await installation.startLockdown();
    advanceClockByMinutes(5);

    await installation.endFault();

    await expect
      .poll(() => installation.messages)
      .toContainEqual(
        expect.objectContaining({id: lockdown.id, isRecorded: true}),
      );
    await installation.server.restart();
    expect(await installation.listItems<Lockdown>('/lockdowns')).toEqual([
      {...lockdown, isRecorded: true},
    ]);
    const time = lockdown.startedAt;
    expect(await installation.listEvents('LockdownStarted')).toMatchObject([
      {time},
    ]);
    expect(await installation.listAuditEntries('startLockdown')).toMatchObject([
      {time},
    ]);
  });

  it('lets Lock secure a door, and records it when it can write again', async () => {
    const installation = await startFault(setFault);

    const results = await installation.executeCommand(LOCK);
    await installation.endFault();

    expect(results).toMatchObject([{kind: 'door', state: 'locked'}]);
    await expect
      .poll(() => installation.listEvents('DoorLocked'))
      .toHaveLength(1);
    await expect
      .poll(
        async () =>
          (await installation.listAuditEntries('commandDoor'))[0]?.after,
      )
      .toEqual({command: 'lock', outcome: 'confirmed'});
  });

  it.each([
    ['floor', 'setSecured', 'north-g', 'secured', 'FloorSecured'],
    ['partition', 'arm', 'p1', 'armed', 'PartitionArmed'],
  ] as const)(
    'lets a %s take %s, and records it when it can write again',
    async (targetType, action, targetId, state, eventType) => {
      const installation = await startFault(setFault);

      const results = await installation.executeCommand({
        targetType,
        action,
        targetIds: [targetId],
      });
      await installation.endFault();

      expect(results).toMatchObject([{kind: targetType, state}]);
      await expect
        .poll(() => installation.listEvents(eventType))
        .toMatchObject([{sourceId: targetId, operatorName: 'Night desk'}]);
    },
  );
});

describe('a disk that is full after a momentary unlock was accepted', () => {
  it('delays the event of the opening, and does not lose it', async () => {
    const installation = await startFault(setEventsTableFull);

    await installation.executeCommand({
      action: 'unlockMomentary',
      targetIds: ['d18'],
    });
    await installation.endFault();

    await expect
      .poll(() => installation.listEvents('DoorUnlockedMomentary'))
      .toMatchObject([{sourceId: 'd18', operatorName: 'Night desk'}]);
  });
});

describe('a read-only database', () => {
  it('fails /health until it can write again', async () => {
    const {server, endFault} = await startFault();
    const getHealth = () => supertest(server.url).get('/health');

    const response = await getHealth();
    await endFault();

    expect(response).toMatchObject(NOT_WRITABLE);
    expect((await getHealth()).status).toBe(200);
  });

  it('is announced to the consoles', async () => {
    const {api, messages} = await startFault();

    await expect.poll(() => messages).toContainEqual({kind: 'session'});

    expect((await api.get('/session')).body.isDatabaseWritable).toBe(false);
  });

  it('serves reads for longer than the idle timeout', async () => {
    const {api} = await startFault();
    advanceClockByMinutes(10);
    await api.get('/doors').expect(200);
    advanceClockByMinutes(10);

    const responses = await Promise.all(
      ['/doors', '/events', '/cards', '/dashboard-counts'].map(path =>
        api.get(path),
      ),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 200, 200, 200]);
  });

  it('refuses an edit', async () => {
    const {api} = await startFault();

    const response = await api
      .post('/cards')
      .send({number: '1', firstName: 'Zoë', lastName: 'Okafor'});

    expect(response).toMatchObject(NOT_WRITABLE);
  });

  it('refuses an unlock, and leaves the door secured', async () => {
    const {api, server} = await startFault();

    const response = await api
      .post('/commands')
      .send(createCommand({action: 'unlock', targetIds: ['d18']}));

    expect(response).toMatchObject(NOT_WRITABLE);
    expect(getRelayMode(server, 'd18')).toBe('controlled');
  });

  it('refuses to end a lockdown', async () => {
    const {api, listItems, startLockdown} = await startFault();
    const {body: lockdown} = await startLockdown();

    const response = await api.delete(`/lockdowns/${lockdown.id}`);

    expect(response).toMatchObject(NOT_WRITABLE);
    expect(await listItems('/lockdowns')).toHaveLength(1);
  });

  it('executes a repeated Lock once, and reports it as not recorded', async () => {
    const installation = await startFault();
    const command = createCommand(LOCK);
    await installation.api.post('/commands').send(command).expect(202);

    const {body} = await installation.api.post('/commands').send(command);
    await installation.waitForResults(command.id);
    await installation.endFault();
    await installation.server.context.deferredWrites.flush();

    expect(body).toEqual({id: command.id, isRecorded: false});
    expect(await installation.listEvents('DoorLocked')).toHaveLength(1);
  });

  it('stores a deferred Lock before an Unlock that follows the recovery', async () => {
    const installation = await startFault();
    await installation.executeCommand(LOCK);
    await installation.endFault();

    await installation.executeCommand({action: 'unlock', targetIds: ['d12']});
    await installation.server.restart();

    await expect
      .poll(() => installation.getDoor('d12'))
      .toMatchObject({state: 'unlocked'});
  });
});
