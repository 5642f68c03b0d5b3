import {beforeAll, describe, expect, it} from 'vitest';
import {
  insertAuditEntries,
  insertAuditEntry,
  insertAuditOutcomes,
} from '../../src/audit/repository.js';
import type {AuditEntry} from '../../src/audit/schemas.js';
import {runInTransaction} from '../../src/db/pool.js';
import {splitSearchWords} from '../../src/sharedRules/searchText.js';
import {
  createCard,
  createDoorEntry,
  createLevel,
  putCard,
} from '../cards/fixtures.js';
import {
  signInOperator,
  signInSiteOperator,
  type SignedInOperator,
} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();
let admin: SignedInOperator;

beforeAll(async () => {
  admin = await signInOperator(server);
});

async function searchActions({api}: SignedInOperator, search: string) {
  const {body} = await api.get('/audit-entries').query({search}).expect(200);
  return body.items.map((entry: AuditEntry) => entry.action);
}

describe('the audit search', () => {
  beforeAll(async () => {
    const {api} = admin;
    const level = await createLevel(api, [createDoorEntry('d12')], 'Night IT');
    const card = await createCard(api, {
      number: '5150',
      firstName: 'Zoë',
      lastName: 'O’Brien',
    });
    const assigned = await putCard(api, card, {accessLevelIds: [level.id]});
    await putCard(api, assigned.body, {lastName: 'Иванова'}).expect(200);
    await insertAuditEntry(server.context.database, null, {
      action: 'commandDoor',
      targetName: 'Server room',
      siteIds: 'office',
    });
  });

  it.each([
    ['server ROOM', ['commandDoor', 'createAccessLevel']],
    ['night', ['updateCard', 'createAccessLevel']],
    ["o'brien zoe", ['updateCard', 'updateCard', 'createCard']],
    ['иванова', ['updateCard']],
    ['5150', ['updateCard', 'updateCard', 'createCard']],
    ['%', []],
  ])('finds the entries that concern "%s"', async (search, actions) => {
    expect(await searchActions(admin, search)).toEqual(actions);
  });

  it.each([
    'O´Brien',
    'ZOË',
    'Þórðarson',
    'Łukasz',
    'Straße',
    'Οδυσσέας',
    'فاطِمة',
    'さくらだ',
    '김민준',
    'किरण',
  ])('folds %s as the search words are folded', async name => {
    const {rows} = await server.context.database.query(
      'SELECT fold_search_text($1) AS word',
      [name],
    );

    expect(rows.map(row => row.word)).toEqual(splitSearchWords(name));
  });

  it('finds nothing of another site', async () => {
    const limited = await signInSiteOperator(server, ['warehouse']);

    expect(await searchActions(limited, 'server room')).toEqual([]);
  });
});

describe('a new audit entry', () => {
  const insertEntry = (siteIds: string[]) =>
    runInTransaction(server.context.database, transaction =>
      insertAuditEntry(transaction, null, {action: 'commandDoor', siteIds}),
    );

  it('is announced to the operators of its sites only', async () => {
    const limited = await signInSiteOperator(server, ['warehouse']);
    const {messages} = await connectSocket(server, limited.token);

    await insertEntry(['office']);
    await insertEntry(['warehouse']);

    await expect
      .poll(() => messages)
      .toContainEqual({kind: 'audit', siteIds: ['warehouse']});
    expect(JSON.stringify(messages)).not.toContain('office');
  });

  it('is announced again when its outcome arrives', async () => {
    const {database} = server.context;
    const {messages} = await connectSocket(server, admin.token);
    const listAuditMessages = () =>
      messages.filter(
        message =>
          message.kind === 'audit' && message.siteIds?.includes('annex'),
      );
    const [entryId = ''] = await insertAuditEntries(database, null, [
      {action: 'commandDoor', siteIds: 'annex'},
    ]);
    await expect.poll(listAuditMessages).toHaveLength(1);

    await insertAuditOutcomes(database, [
      {entryId, fields: {outcome: 'confirmed'}},
    ]);

    await expect.poll(listAuditMessages).toHaveLength(2);
  });

  it('is announced after the listener lost its connection', async () => {
    const {messages} = await connectSocket(server, admin.token);

    await server.context.database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query = 'LISTEN audit_entries'`,
    );

    await expect
      .poll(() => messages, {timeout: 10_000})
      .toContainEqual({kind: 'audit', siteIds: []});
  });
});
