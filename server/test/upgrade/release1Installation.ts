import {readFileSync} from 'node:fs';
import pg from 'pg';
import supertest from 'supertest';
import {expect} from 'vitest';
import {NEW_PASSWORD, runCommandLine} from '../cli/support.js';
import {spawnServer} from '../production/installation.js';
import {createEmptyDatabase} from '../support/emptyDatabase.js';
import {writeTemporaryFile} from '../support/files.js';
import {startFakeController} from '../support/uhppote/fakeController.js';

const PIN_ENCRYPTION_KEY = 'ab'.repeat(32);
/** The queue drains at the start, and `restoreDatabase` postpones the expiry. */
const CHANGING_FIELDS = ['syncStatus', 'expiresAt'];

/**
 * The files in release1/ are what the production entry of release 1.0 stored and answered after
 * `sendRelease1Writes`. Its controller was then offline while card 1004 was suspended and card 3001 created.
 */
function readFixture(fileName: string): string {
  return readFileSync(new URL(`release1/${fileName}`, import.meta.url), 'utf8');
}

export const RELEASE_1_RESPONSES: {
  permissionsByUsername: Record<string, string[]>;
  bodiesByPath: Record<string, {items?: object[]}>;
  fileHashesByPath: Record<string, string>;
} = JSON.parse(readFixture('responses.json'), (key, value) =>
  CHANGING_FIELDS.includes(key) ? undefined : value,
);

async function restoreDatabase(): Promise<string> {
  const databaseUrl = await createEmptyDatabase();
  const database = new pg.Client(databaseUrl);
  await database.connect();
  await database.query(readFixture('database.sql'));
  await database.query(
    `UPDATE public.report_jobs SET file_expires_at = now() + interval '1 day'`,
  );
  await database.end();
  return databaseUrl;
}

async function restoreController() {
  const controller = await startFakeController();
  const stored: {
    cardSlots: (string | null)[];
    profiles: {id: number; payload: string}[];
    events: string[];
    modeCodes: number[];
  } = JSON.parse(readFixture('controller.json'));
  const decodeHex = (text: string) => Buffer.from(text, 'hex');

  const {memory} = controller;
  memory.cardSlots = stored.cardSlots.map(slot =>
    slot === null ? null : decodeHex(slot),
  );
  memory.events = stored.events.map(decodeHex);
  for (const {id, payload} of stored.profiles) {
    memory.profilesById.set(id, decodeHex(payload));
  }
  stored.modeCodes.forEach((modeCode, index) => {
    controller.getDoor(index + 1).modeCode = modeCode;
  });
  return controller;
}

/** Restores an installation of release 1.0, and upgrades it by the steps of the deployment guide. */
export async function upgradeRelease1Installation() {
  const controller = await restoreController();
  const siteFile = JSON.parse(readFixture('siteFile.json'));
  siteFile.controllers[0].port = controller.connection.port;
  const environment = {
    DATABASE_URL: await restoreDatabase(),
    PIN_ENCRYPTION_KEY,
    SITE_CONFIG_PATH: writeTemporaryFile(JSON.stringify(siteFile)),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    TRUSTED_PROXIES: '127.0.0.1',
  };
  for (const commandLine of ['site validate', 'migrate']) {
    const {errorMessage} = await runCommandLine(commandLine, environment);
    expect(errorMessage).toBeUndefined();
  }

  const url = `http://127.0.0.1:${await spawnServer(environment).waitForPort()}`;
  const signIn = (username: string) =>
    supertest(url).post('/sign-in').send({username, password: NEW_PASSWORD});
  const {body: session} = await signIn('dana').expect(200);
  const api = supertest.agent(url).auth(session.token, {type: 'bearer'});
  return {api, controller, environment, signIn};
}
