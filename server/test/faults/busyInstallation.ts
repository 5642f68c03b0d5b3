import supertest from 'supertest';
import {expect} from 'vitest';
import type {AuditEntry} from '../../src/audit/schemas.js';
import type {Card} from '../../src/cards/schemas.js';
import {NEW_PASSWORD} from '../cli/support.js';
import {
  createInstallation,
  PROCESS_TEST_OPTIONS,
  spawnServer,
} from '../production/installation.js';
import {createCommand} from '../support/equipment.js';
import {
  findFreePort,
  startFailoverProxy,
  startTcpProxy,
} from '../support/tcpProxy.js';
import {MODE_CODES} from '../support/uhppote/controllerModel.js';
import {enrollCard} from '../support/uhppote/cardSetup.js';
import {readEventChanges, startLiveConsole} from './liveConsole.js';
import {startWorkload} from './workload.js';

export const VAULT_RELAY_NUMBER = 3;

type BusyInstallation = Awaited<ReturnType<typeof startBusyInstallation>>;

/**
 * Runs the production entry under a workload, with a fake controller and a live console.
 * The console has a link that the test can cut. `databaseUrl` defaults to a new empty database.
 */
export async function startBusyInstallation(databaseUrl?: string) {
  const {controller, environment} = await createInstallation(databaseUrl);
  let serverPort = 0;
  const getServerEndpoint = () => ({host: '127.0.0.1', port: serverPort});
  const consoleLink = await startTcpProxy(getServerEndpoint);
  // The server's port changes at a restart, and `editorLink.host` does not.
  const editorLink = await startTcpProxy(getServerEndpoint);

  const spawnInstance = (overrides?: NodeJS.ProcessEnv) =>
    spawnServer({
      ...environment,
      TLS_CERTIFICATE_PATH: undefined,
      TLS_KEY_PATH: undefined,
      TRUSTED_PROXIES: '127.0.0.1',
      ...overrides,
    });

  async function startServer() {
    const instance = spawnInstance();
    serverPort = await instance.waitForPort();
    return instance;
  }

  /** Resolves once the standby waits for the lock. New connections then pass through a failover proxy. */
  async function startStandby() {
    const port = await findFreePort();
    const standby = spawnInstance({STANDBY: 'true', PORT: String(port)});
    serverPort = await startFailoverProxy([serverPort, port]);
    await expect
      .poll(() => standby.logLines.join(), PROCESS_TEST_OPTIONS)
      .toContain('Waiting for the instance lock');
    return {...standby, port};
  }

  const server = await startServer();
  const {body: session} = await supertest(`http://${editorLink.host}`)
    .post('/sign-in')
    .send({username: 'dana', password: NEW_PASSWORD})
    .expect(200);
  const createApi = (host: string) =>
    supertest.agent(`http://${host}`).auth(session.token, {type: 'bearer'});
  const api = createApi(editorLink.host);
  const liveConsole = startLiveConsole(
    `http://${consoleLink.host}`,
    session.token,
    createApi(consoleLink.host),
  );

  const {accessLevelIds} = await enrollCard(api, {number: '1'});
  // The first contact skips the controller's earlier records, so one must arrive before the workload.
  await expect
    .poll(() => {
      controller.swipeCard(1, 1);
      return liveConsole.listEvents().length;
    })
    .toBeGreaterThan(0);
  const workload = startWorkload(api, controller, accessLevelIds);
  await workload.waitForSavedCards();

  return {
    api,
    consoleLink,
    controller,
    liveConsole,
    server,
    spawnInstance,
    startServer,
    startStandby,
    workload,
  };
}

export function createVaultUnlock() {
  return createCommand({action: 'unlock', targetIds: ['vault']});
}

/** The driver sends `recordDoorEvents` once per connection. */
export function countControllerConnections({
  controller,
}: BusyInstallation): number {
  return controller.listRequests('recordDoorEvents').length;
}

export function countVaultUnlocks({controller}: BusyInstallation): number {
  return controller
    .listRequests('setDoorControl')
    .filter(
      ({packet}) =>
        packet[8] === VAULT_RELAY_NUMBER && packet[9] === MODE_CODES.open,
    ).length;
}

/** Lets the workload run on after a fault, stops it, and compares the database, the controller and the console. */
export async function expectConsistentState(
  installation: BusyInstallation,
): Promise<void> {
  await installation.workload.waitForSavedCards();
  await installation.workload.stop();
  await expectEachSwipeOnce(installation);
  await expectEachCardWriteOnce(installation);
  await expectCurrentConsole(installation);
}

async function expectEachSwipeOnce({api, workload}: BusyInstallation) {
  await expect
    .poll(async () =>
      (await readEventChanges(api, 0))
        .filter(({type}) => type === 'AccessDenied')
        .map(({cardNumber}) => cardNumber),
    )
    .toEqual(workload.swipedNumbers);
}

async function expectEachCardWriteOnce({
  api,
  controller,
  workload,
}: BusyInstallation) {
  const listCards = () => readAllPages<Card>(api, '/cards');
  await expect
    .poll(async () => new Set((await listCards()).map(card => card.syncStatus)))
    .toEqual(new Set(['synced']));
  const cards = await listCards();
  const auditEntries = await readAllPages<AuditEntry>(api, '/audit-entries');

  const lostWrites = [...workload.savedCardsById.values()].filter(
    saved =>
      !cards.some(
        card => card.id === saved.id && card.revision >= saved.revision,
      ),
  );
  expect(lostWrites).toEqual([]);
  expect(
    cards.map(
      ({id}) => auditEntries.filter(entry => entry.targetId === id).length,
    ),
  ).toEqual(cards.map(card => card.revision));
  const activeNumbers = cards
    .filter(card => card.state === 'active')
    .map(card => Number(card.number));
  await expect
    .poll(() => new Set(controller.listCardNumbers()))
    .toEqual(new Set(activeNumbers));
}

async function expectCurrentConsole({
  api,
  controller,
  liveConsole,
}: BusyInstallation) {
  await expect
    .poll(liveConsole.listEvents)
    .toMatchObject(await readEventChanges(api, 0));
  await expect
    .poll(() => liveConsole.getDoorState('vault'))
    .toBe(controller.isRelayActive(VAULT_RELAY_NUMBER) ? 'unlocked' : 'locked');
}

async function readAllPages<Item>(
  api: supertest.Agent,
  path: string,
  cursor?: string,
): Promise<Item[]> {
  const {body} = await api.get(path).query({cursor, limit: 200}).expect(200);
  return body.nextCursor === null
    ? body.items
    : [...body.items, ...(await readAllPages(api, path, body.nextCursor))];
}
