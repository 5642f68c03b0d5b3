import pg from 'pg';
import type supertest from 'supertest';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import type {AccessLevel} from '../../src/accessLevels/schemas.js';
import type {Card} from '../../src/cards/schemas.js';
import {
  createDoorEntry,
  createSyncedCard,
  postCard,
  postImport,
  putCard,
} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

const PAUSE_LOCK_KEY = 1;

let server: TestServer;
let api: supertest.Agent;
let card: Card;
let level: AccessLevel;

beforeEach(async () => {
  server = await startTestServer();
  ({api} = await signInOperator(server));
  ({card, level} = await createSyncedCard(api));
});

/** Starts an import of the numbers 1 to 501, and pauses it between rows 500 and 501. */
async function startPausedImport() {
  const client = new pg.Client(server.context.config.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(
    `SELECT pg_advisory_lock(${PAUSE_LOCK_KEY});
     CREATE FUNCTION pause_import() RETURNS trigger LANGUAGE plpgsql
       AS 'BEGIN PERFORM pg_advisory_xact_lock(${PAUSE_LOCK_KEY}); RETURN NEW; END';
     CREATE TRIGGER import_paused BEFORE INSERT ON cards
       FOR EACH ROW WHEN (NEW.last_name = 'Row 501') EXECUTE FUNCTION pause_import()`,
  );
  const rows = Array.from(
    {length: 501},
    (_, index) => `${index + 1},Sam,Row ${index + 1},${level.name}`,
  );
  const response = Promise.resolve(
    postImport(api, ['number,first name,last name,levels', ...rows].join('\n')),
  );
  const waitingSql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`;
  await expect
    .poll(async () => (await client.query(waitingSql)).rowCount)
    .toBe(1);

  return async function finishImport() {
    await client.query(`SELECT pg_advisory_unlock(${PAUSE_LOCK_KEY})`);
    return response;
  };
}

const getLevelCardCount = async () =>
  (await api.get(`/access-levels/${level.id}`)).body.cardCount;

describe('during an import', () => {
  it('a revocation reaches the controller', async () => {
    await startPausedImport();

    await putCard(api, card, {state: 'lost'}).expect(200);

    await expect.poll(() => server.simulator.listCredentials('c3')).toEqual([]);
  });

  it("a deletion commits, and the level's count includes both", async () => {
    const finishImport = await startPausedImport();

    await api.delete(`/cards/${card.id}`).expect(204);
    await finishImport();

    expect(await getLevelCardCount()).toBe(501);
  });

  it('an enrollment of an imported number is refused, and delays no edit', async () => {
    const finishImport = await startPausedImport();

    const enrollment = Promise.resolve(postCard(api, {number: '1'}));
    await putCard(api, card, {lastName: 'Reed'}).expect(200);
    await finishImport();

    expect((await enrollment).body.code).toBe('CARD_NUMBER_IN_USE');
  });

  it("an enrollment of a later row's number fails the whole import", async () => {
    const finishImport = await startPausedImport();

    await postCard(api, {number: '501'}).expect(201);
    const response = await finishImport();

    expect(response.body).toMatchObject({
      code: 'IMPORT_HAS_PROBLEMS',
      rowNumber: 502,
    });
    expect(await getLevelCardCount()).toBe(1);
  });

  it("a level's new door also gets the imported cards", async () => {
    const finishImport = await startPausedImport();

    await api
      .put(`/access-levels/${level.id}`)
      .send({...level, entries: [createDoorEntry('d2')]})
      .expect(200);
    await finishImport();

    await expect
      .poll(() => server.simulator.listCredentials('c1'))
      .toHaveLength(502);
  });
});
