import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import {insertAuditEntry} from '../../src/audit/repository.js';
import type {Card} from '../../src/cards/schemas.js';
import {postMute} from '../alarms/fixtures.js';
import {
  createCard,
  createLevel,
  getCard,
  postCard,
  postLoan,
  postReplacement,
  putCard,
} from '../cards/fixtures.js';
import {runCommandLine} from '../cli/support.js';
import {getReportFile, runReport} from '../reports/support.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const ERASED_NAME = 'Erased cardholder';
const HOLDER = {
  firstName: 'Zephyrine',
  lastName: 'Quillfeather',
  department: 'Xenobiology',
  email: 'zq77@example.com',
  notes: 'Allergic to walnuts',
};
const LATER_LAST_NAME = 'Vantablack (Jr.)';
const PERSONAL_VALUE_PATTERN =
  'zephyrine|quillfeather|vantablack|xenobiology|zq77|walnuts';

const server = shareTestServer();
let api: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
});

function runCommand(commandLine: string) {
  return runCommandLine(commandLine, {
    DATABASE_URL: server.context.config.databaseUrl,
  });
}

async function deleteCard({id}: Card) {
  await api.delete(`/cards/${id}`).expect(204);
}

/** Searches every column of every table, binary ones included. */
async function findTablesMatching(pattern: string): Promise<string[]> {
  const {database} = server.context;
  const {rows: tables} = await database.query<{name: string; text: string}>(
    `SELECT attrelid::regclass::text AS name, string_agg(format(
       CASE atttypid WHEN 'bytea'::regtype THEN 'encode(%I, ''escape'')' ELSE '%I' END, attname
     ), ', ') AS text
     FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE relkind = 'r' AND attnum > 0 AND NOT attisdropped
       AND relnamespace NOT IN ('pg_catalog'::regnamespace, 'information_schema'::regnamespace)
     GROUP BY 1 ORDER BY 1`,
  );
  const tableNames: string[] = [];
  for (const {name, text} of tables) {
    const {rowCount} = await database.query(
      `SELECT FROM ${name} WHERE concat(${text}) ~* $1 LIMIT 1`,
      [pattern],
    );
    if (rowCount === 1) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

/** Takes a card through everything that stores its holder's name, and deletes it. */
async function createDepartedHolder() {
  const level = await createLevel(api);
  const firstVersion = await createCard(api, {
    ...HOLDER,
    accessLevelIds: [level.id],
  });
  const {id: cardId, number: lostNumber} = firstVersion;
  const readCard = () => getCard(api, cardId);
  await storeEvent(server, {type: 'AccessGranted', cardNumber: lostNumber});

  const {body: loanedCard} = await postLoan(api, firstVersion).expect(200);
  await api
    .delete(`/cards/${cardId}/loan`)
    .query({number: loanedCard.loan.number})
    .expect(200);
  await putCard(api, await readCard(), {lastName: LATER_LAST_NAME})
    .set('Idempotency-Key', randomUUID())
    .expect(200);
  await postReplacement(api, await readCard()).expect(200);

  const ownAlarm = await storeEvent(server, {
    type: 'Duress',
    cardNumber: (await readCard()).number,
  });
  const otherAlarm = await storeEvent(server);
  await api
    .post(`/events/${ownAlarm.id}/acknowledgement`)
    .send({comment: 'Called Zephyrine'})
    .expect(200);
  await api.post(`/events/${otherAlarm.id}/acknowledgement`).send({});
  await api
    .post(`/events/${otherAlarm.id}/comments`)
    .send({comment: `It was zephyrine ${LATER_LAST_NAME}, with a trolley`})
    .expect(200);

  const mute = {reason: 'Zephyrine Quillfeather is moving out'};
  await postMute(api, mute).expect(201);
  await postMute(api, mute).expect(201);
  await storeEvent(server, {type: 'DoorHeldOpen', sourceId: 'd12'});

  const {body: rollCall} = await api
    .post('/roll-calls')
    .send({siteId: 'office'})
    .expect(201);
  await api
    .put(`/roll-calls/${rollCall.id}/people/${cardId}/status`)
    .send({isSafe: true})
    .expect(200);
  await api
    .post(`/roll-calls/${rollCall.id}/people`)
    .send({name: 'Zephyrine Quillfeather', isSafe: true});

  const today = new Date().toISOString().slice(0, 10);
  const job = await runReport(api, {cardId, from: today, to: today});
  await getReportFile(api, job).expect(200);
  const definition = {
    type: 'doorEvents',
    cardId,
    format: 'csv',
    frequency: 'monthly',
    recipients: ['ops@example.com'],
  };
  await api.post('/report-schedules').send(definition).expect(201);
  const {body: schedule} = await api
    .post('/report-schedules')
    .send({...definition, frequency: 'weekly'})
    .expect(201);
  await api.delete(`/report-schedules/${schedule.id}`).expect(204);

  await server.simulator.setControllerOnline('c3', false);
  await deleteCard(firstVersion);
  return {cardId, lostNumber, otherAlarm, job};
}

describe('an erased cardholder', () => {
  let holder: Awaited<ReturnType<typeof createDepartedHolder>>;
  let earlierTableNames: string[];

  beforeAll(async () => {
    holder = await createDepartedHolder();
    earlierTableNames = await findTablesMatching(PERSONAL_VALUE_PATTERN);
    const {errorMessage} = await runCommand(
      `cardholder erase ${holder.cardId} --yes`,
    );
    expect(errorMessage).toBeUndefined();
  });

  it('is in no table of the database', async () => {
    expect(earlierTableNames).toEqual(
      expect.arrayContaining([
        'alarm_mutes',
        'audit_entries',
        'card_sync_items',
        'ended_card_versions',
        'ended_loans',
        'event_cardholders',
        'events',
        'idempotency_keys',
        'lost_card_numbers',
        'report_file_chunks',
        'report_jobs',
        'report_schedules',
        'roll_call_people',
      ]),
    );
    expect(await findTablesMatching(PERSONAL_VALUE_PATTERN)).toEqual([]);
  });

  it('has an audit entry of the erasure', async () => {
    const {body} = await api.get('/audit-entries').query({area: 'cards'});

    expect(body.items[0]).toMatchObject({
      action: 'eraseCardholder',
      targetId: holder.cardId,
    });
  });

  it('keeps the lost number blocked', async () => {
    const response = await postCard(api, {number: holder.lostNumber});

    expect(response.status).toBe(409);
  });

  it('leaves the rest of a comment', async () => {
    const {body} = await api.get(`/events/${holder.otherAlarm.id}`);

    expect(body.comments[0].comment).toBe(
      `It was ${ERASED_NAME}, with a trolley`,
    );
  });

  it('has no report file to download', async () => {
    const {body} = await api.get(`/report-jobs/${holder.job.id}`);

    expect(body.file).toBeNull();
  });

  it('leaves the audit trail append-only', async () => {
    await expect(
      server.context.database.query('UPDATE audit_entries SET after = NULL'),
    ).rejects.toThrow('append-only');
  });
});

describe('cardholder erase', () => {
  it('leaves another holder of the same name', async () => {
    const name = {firstName: 'Robin', lastName: 'Okonkwo'};
    const card = await createCard(api, name);
    const otherCard = await createCard(api, name);
    const event = await storeEvent(server, {
      type: 'Duress',
      cardNumber: otherCard.number,
    });
    await api
      .post(`/events/${event.id}/acknowledgement`)
      .send({comment: 'Robin Okonkwo'});
    await deleteCard(card);

    const {output} = await runCommand(`cardholder erase ${card.number} --yes`);

    expect(output).toContain('Erased the holder');
    expect((await api.get(`/events/${event.id}`)).body).toMatchObject({
      cardholderName: 'Robin Okonkwo',
      ackComment: 'Robin Okonkwo',
    });
  });

  it('leaves a longer name in a comment', async () => {
    const card = await createCard(api, {firstName: 'Иван', lastName: 'Петров'});
    const event = await storeEvent(server);
    await api
      .post(`/events/${event.id}/acknowledgement`)
      .send({comment: 'Иван Петров, Иван Петровский'});
    await deleteCard(card);

    await runCommand(`cardholder erase ${card.id} --yes`);

    expect((await api.get(`/events/${event.id}`)).body.ackComment).toBe(
      `${ERASED_NAME}, Иван Петровский`,
    );
  });

  it('leaves the roll call entry of a card with a longer name', async () => {
    const card = await createCard(api, {firstName: 'Ann', lastName: 'Lee'});
    const otherCard = await createCard(api, {
      firstName: 'Ann',
      lastName: 'Lee-Smith',
    });
    await insertAuditEntry(server.context.database, null, {
      action: 'markSafe',
      targetId: otherCard.id,
      targetName: 'Ann Lee-Smith',
    });
    await deleteCard(card);

    await runCommand(`cardholder erase ${card.id} --yes`);

    const {body} = await api.get('/audit-entries').query({area: 'rollCalls'});
    expect(body.items[0].targetName).toBe('Ann Lee-Smith');
  });

  it('states the loss of the report files before the confirmation', async () => {
    const card = await createCard(api);
    await deleteCard(card);

    const {output} = await runCommand(`cardholder erase ${card.id}`);

    expect(output).toContain("every operator's stored report files");
  });

  it('refuses a card that is not deleted', async () => {
    const card = await createCard(api);

    const {errorMessage} = await runCommand(
      `cardholder erase ${card.id} --yes`,
    );

    expect(errorMessage).toContain('No deleted card');
    await expect(
      server.context.database.query('SELECT erase_audit_values($1)', [card.id]),
    ).rejects.toThrow('is not deleted');
  });

  it('refuses a number that several deleted cards have had', async () => {
    const card = await createCard(api);
    await deleteCard(card);
    await deleteCard(await createCard(api, {number: card.number}));

    const {errorMessage} = await runCommand(
      `cardholder erase ${card.number} --yes`,
    );

    expect(errorMessage).toContain(card.id);
  });

  it('erases nothing without a confirmation', async () => {
    const card = await createCard(api, {lastName: 'Thistlewood'});
    await deleteCard(card);

    await runCommand(`cardholder erase ${card.id}`);

    const {output} = await runCommand('cardholder list-deleted --search thist');
    expect(output).toContain('Sam Thistlewood');
  });
});
