import {randomUUID} from 'node:crypto';
import type pg from 'pg';
import {expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {createDatabaseAtMigration} from '../support/migrations.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';
import {listHeldGrants} from './fixtures.js';

const YEAR = {from: '2020-01-01', to: '2020-12-31'};
const [STAFF_ID, OTHER_ID, LIN_ID, REED_ID] = [1, 2, 3, 4].map(() =>
  randomUUID(),
);

type Entry = [
  date: string,
  action: string,
  targetId: string | undefined,
  before: object | null,
  after: object | null,
];

const createSnapshot = (lastName: string, levels: string[], fields = {}) => ({
  number: lastName === 'Lin' ? '1001' : '2002',
  firstName: 'Mei',
  lastName,
  state: 'active',
  validFrom: null,
  expiresOn: null,
  accessLevels: levels,
  hasPin: false,
  ...fields,
});

/** Stores the level "Staff", which opens d12 at all times, and its one member, Mei Lin. */
async function insertCurrentRows(database: pg.Client) {
  await database.query(
    `INSERT INTO sites VALUES ('office', 'Office');
     INSERT INTO controllers (id, name) VALUES ('c1', 'Panel');
     INSERT INTO access_points (id, type, name, site_id, controller_id)
     VALUES ('d12', 'door', 'Server room', 'office', 'c1'), ('d9', 'door', 'Lab (north)', 'office', 'c1');
     INSERT INTO access_levels (id, name, normalized_name) VALUES ('${STAFF_ID}', 'Staff', 'staff');
     INSERT INTO cards (id, number, first_name, last_name, search_name, state, updated_at)
     VALUES ('${LIN_ID}', '1001', 'Mei', 'Lin', 'lin mei', 'active', now());
     INSERT INTO card_access_levels VALUES ('${LIN_ID}', '${STAFF_ID}', 'lin mei')`,
  );
  await database.query(
    `WITH schedule AS (INSERT INTO schedules VALUES ('always', 'Always', $1))
     INSERT INTO access_level_entries VALUES ('${STAFF_ID}', 'd12', 'always')`,
    [
      JSON.stringify(
        demoInstallation.schedules.find(({id}) => id === 'always')?.intervals,
      ),
    ],
  );
}

async function upgradeFrom(
  migrationNumber: number,
  entries: Entry[],
  sql = '',
) {
  const {databaseUrl, database} =
    await createDatabaseAtMigration(migrationNumber);
  await insertCurrentRows(database);
  for (const [date, action, ...values] of entries) {
    await database.query(
      'INSERT INTO audit_entries (time, area, action, target_id, before, after) VALUES ($1, $2, $3, $4, $5, $6)',
      [
        `2020-${date}T12:00Z`,
        /Level|Entries/.test(action) ? 'levels' : 'cards',
        action,
        ...values,
      ],
    );
  }
  await database.query(sql);
  return (await signInOperator(await startTestServer({databaseUrl}))).api;
}

it('rebuilds the history from the audit trail of release 1.0, where a level name passed to another level', async () => {
  const lab = {name: 'Staff', entries: ['Lab (north) (Always)']};
  const servers = {name: 'IT', entries: ['Server room (Always)']};
  const reed = createSnapshot('Réed', ['Staff']);
  const api = await upgradeFrom(9, [
    ['01-01', 'createAccessLevel', OTHER_ID, null, lab],
    ['01-01', 'createAccessLevel', STAFF_ID, null, servers],
    ['02-01', 'createCard', LIN_ID, null, createSnapshot('Lin', ['Staff'])],
    ['02-02', 'importCard', REED_ID, null, reed],
    ['02-03', 'setCardPhoto', LIN_ID, null, null],
    [
      '03-01',
      'updateCard',
      LIN_ID,
      createSnapshot('Lin', ['Staff']),
      createSnapshot('Lin', ['IT']),
    ],
    ['04-01', 'deleteCard', REED_ID, reed, null],
    ['05-01', 'deleteAccessLevel', OTHER_ID, lab, null],
    [
      '06-01',
      'updateAccessLevel',
      STAFF_ID,
      servers,
      {...servers, name: 'Staff'},
    ],
  ]);

  expect(await listHeldGrants(api, 'd9', YEAR)).toEqual([
    'Lin, Staff, Always, 2020-02-01, 2020-03-01',
    'Réed, Staff, Always, 2020-02-02, 2020-04-01',
  ]);
  expect(await listHeldGrants(api, 'd12', {...YEAR, to: '2020-05-31'})).toEqual(
    ['Lin, IT, Always, 2020-03-01, open'],
  );
  expect(
    (await api.get('/deleted-cardholders?search=reed')).body.items,
  ).toMatchObject([{cardId: REED_ID, deletedAt: '2020-04-01T12:00:00.000Z'}]);
});

it('rebuilds a loss, an expiry time, a renamed door and a disabled entry from later audit entries', async () => {
  const level = {
    name: 'Staff',
    isResponder: false,
    entries: ['Old lab (Nights)', 'Server room (Always)'],
  };
  const visitor = createSnapshot('Lin', ['Staff'], {
    department: 'Visitors',
    expiresOn: '2020-02-10',
    expiryTime: '17:00',
  });
  const lost = createSnapshot('Lin', ['Staff'], {state: 'lost'});
  const api = await upgradeFrom(
    29,
    [
      ['01-01', 'createAccessLevel', STAFF_ID, null, level],
      ['02-01', 'createCard', LIN_ID, null, visitor],
      ['02-02', 'lendSpare', LIN_ID, null, {spareNumber: '9'}],
      ['03-01', 'updateCard', LIN_ID, visitor, lost],
      ['04-01', 'reportCardFound', LIN_ID, lost, {...lost, state: 'active'}],
      ['06-01', 'deleteDisabledEntries', STAFF_ID, {entries: []}, null],
    ],
    `INSERT INTO events (change_sequence, time, type, priority, source_type, source_id, source_name)
     VALUES (nextval('event_change_sequence'), '2020-05-01T12:00Z', 'LevelEntriesDisabled', 2, 'door', 'd9', 'Old lab')`,
  );

  expect(await listHeldGrants(api, 'd9', YEAR)).toEqual([
    'Lin, Staff, Nights, 2020-02-01, 2020-02-10',
    'Lin, Staff, Nights, 2020-04-01, 2020-05-01',
  ]);
});

it('covers a door only from the last audited entry that matches none', async () => {
  const before = {name: 'Staff', entries: ['Unknown door (Always)']};
  const after = {name: 'Staff', entries: ['Server room (Always)']};
  const api = await upgradeFrom(9, [
    ['01-01', 'createAccessLevel', STAFF_ID, null, before],
    ['07-01', 'updateAccessLevel', STAFF_ID, before, after],
  ]);

  const {body} = await api.get('/access-points/d12/cardholders').query(YEAR);

  expect(body).toMatchObject({
    coveredFrom: '2020-07-01',
    items: [{grants: [{startedAt: '2020-07-01T12:00:00.000Z'}]}],
  });
});
