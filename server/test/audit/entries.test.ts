import {beforeAll, describe, expect, it} from 'vitest';
import {
  insertAuditEntries,
  type NewAuditEntry,
} from '../../src/audit/repository.js';
import type {AuditEntry} from '../../src/audit/schemas.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();
let dana: SignedInOperator;

beforeAll(async () => {
  dana = await signInOperator(server, undefined, 'Dana');
  const actor = {operatorId: dana.id, displayName: dana.displayName};
  const insertEntry = (
    entryActor: typeof actor | null,
    time: string,
    entry: NewAuditEntry,
  ) =>
    insertAuditEntries(
      server.context.database,
      entryActor,
      [entry],
      new Date(time),
    );

  await insertEntry(actor, '2026-01-03T10:00:00Z', {
    action: 'updateCard',
    targetId: 'card-1',
    targetName: 'Mei Lin',
    before: {state: 'active', accessLevels: ['Staff']},
    after: {state: 'lost', accessLevels: []},
  });
  await insertEntry(null, '2026-01-01T10:00:00Z', {action: 'createOperator'});
  await insertEntry(actor, '2026-01-02T10:00:00Z', {
    action: 'commandDoor',
    targetId: 'd12',
  });
});

async function listActions(query: string) {
  const {body} = await dana.api.get(`/audit-entries?${query}`).expect(200);
  return body.items.map((entry: AuditEntry) => entry.action);
}

describe('GET /audit-entries', () => {
  it('shows who did what and when, with before and after', async () => {
    const response = await dana.api.get('/audit-entries?limit=1');

    expect(response.body.items).toEqual([
      {
        id: expect.any(String),
        siteIds: [],
        time: '2026-01-03T10:00:00.000Z',
        operatorId: dana.id,
        operatorName: 'Dana',
        area: 'cards',
        action: 'updateCard',
        targetId: 'card-1',
        targetName: 'Mei Lin',
        before: {state: 'active', accessLevels: ['Staff']},
        after: {state: 'lost', accessLevels: []},
      },
    ]);
  });

  it.each([
    ['', ['updateCard', 'commandDoor', 'createOperator']],
    ['area=doors', ['commandDoor']],
    ['targetId=card-1', ['updateCard']],
    ['from=2026-01-02T10:00:00Z', ['updateCard', 'commandDoor']],
    ['to=2026-01-02T10:00:00Z', ['commandDoor', 'createOperator']],
  ])('lists newest first, filtered by "%s"', async (query, expectedActions) => {
    expect(await listActions(query)).toEqual(expectedActions);
  });

  it('filters by operator', async () => {
    expect(await listActions(`operatorId=${dana.id}`)).toEqual([
      'updateCard',
      'commandDoor',
    ]);
  });

  it('continues from a cursor', async () => {
    const {body} = await dana.api.get('/audit-entries?limit=2');

    const actions = await listActions(`cursor=${body.nextCursor}`);

    expect(actions).toEqual(['createOperator']);
  });

  it.each([
    ['area=cards&targetId=card-1', 200],
    ['area=cards', 403],
    ['targetId=d12', 403],
    ['area=doors&targetId=d12', 403],
  ])(
    'responds to %s from an operator with only cards.view with %i',
    async (query, status) => {
      const {api} = await signInOperator(server, ['cards.view']);

      const response = await api.get(`/audit-entries?${query}`);

      expect(response.status).toBe(status);
    },
  );

  it.each(['area=unknown', 'operatorId=7', 'targetId=%00', 'cursor=x'])(
    'responds 400 to %s',
    async query => {
      const response = await dana.api.get(`/audit-entries?${query}`);

      expect(response.status).toBe(400);
    },
  );
});

describe('GET /audit-operators', () => {
  it('lists the id and names of each operator, and nothing else', async () => {
    const response = await dana.api.get('/audit-operators');

    expect(response.body.items).toContainEqual({
      id: dana.id,
      username: dana.username,
      displayName: 'Dana',
    });
  });
});

describe('the audit table', () => {
  it.each([
    "UPDATE audit_entries SET operator_name = 'Nobody'",
    'DELETE FROM audit_entries',
    'TRUNCATE audit_entries',
  ])('refuses %s', async statement => {
    await expect(server.context.database.query(statement)).rejects.toThrow(
      'append-only',
    );
  });
});
