import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createDatabaseAtMigration} from '../support/migrations.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';

it('filters the cards that were stored before the photo index existed', async () => {
  const {databaseUrl, database} = await createDatabaseAtMigration(7);
  await database.query(
    `INSERT INTO cards (number, first_name, last_name, search_name, state, photo_id, updated_at)
     VALUES ('0042', 'Mei', 'Lin', 'lin mei', 'suspended', NULL, now()),
       ('1001', 'Sam', 'Marino', 'marino sam', 'active', gen_random_uuid(), now())`,
  );
  const {api} = await signInOperator(await startTestServer({databaseUrl}));

  const response = await api.get('/cards').query({isWithoutPhoto: true});

  expect(response.body.items).toMatchObject([
    {number: '0042', firstName: 'Mei', lastName: 'Lin', state: 'suspended'},
  ]);
});

it('restores lost numbers and suspensions from the audit trail of release 1.0', async () => {
  const {databaseUrl, database} = await createDatabaseAtMigration(9);
  const [deletedId, reusedId, storedId] = [1, 2, 3].map(() => randomUUID());
  await database.query(
    `INSERT INTO cards (id, number, first_name, last_name, search_name, state, updated_at)
     VALUES ($1, '3003', 'Sam', 'Marino', 'marino sam', 'lost', now())`,
    [storedId],
  );
  await database.query('INSERT INTO replaced_card_numbers VALUES (4004, $1)', [
    storedId,
  ]);
  await database.query(
    `INSERT INTO audit_entries (time, area, action, target_id, target_name, before, after) VALUES
       (now(), 'cards', 'deleteCard', $1, 'Mei Lin', '{"number": "01001", "state": "lost"}', NULL),
       (now(), 'cards', 'deleteCard', $2, 'Ann Reed', '{"number": "2002", "state": "lost"}', NULL),
       (now(), 'cards', 'deleteCard', $2, 'Bo Kim', '{"number": "2002", "state": "active"}', NULL),
       (now(), 'cards', 'replaceCard', $3, 'Sam Marino', '{"number": "4004", "state": "suspended"}', '{"number": "3003", "state": "suspended"}'),
       (now(), 'cards', 'updateCard', $3, 'Sam Marino', '{"number": "3003", "state": "suspended"}', '{"number": "3003", "state": "lost"}')`,
    [deletedId, reusedId, storedId],
  );
  const {api} = await signInOperator(await startTestServer({databaseUrl}));

  const responses = await Promise.all(
    ['1001', '2002', '3003', '4004'].map(number =>
      api.get('/lost-numbers').query({number}),
    ),
  );

  expect(responses.map(({body}) => body.items)).toMatchObject([
    [{cardholderName: 'Mei Lin', isCardDeleted: true}],
    [],
    [{restoredState: 'suspended'}],
    [{cardholderName: 'Sam Marino', isCardDeleted: false}],
  ]);
});

it('finds the cards of release 1.0 by the names that people write, also within a level', async () => {
  const {databaseUrl, database} = await createDatabaseAtMigration(9);
  const accessLevelId = randomUUID();
  await database.query(
    `INSERT INTO cards (number, first_name, last_name, search_name, state, updated_at)
     VALUES ('1', '伟', '张', '张 伟', 'active', now()), ('2', 'عبد الله', 'حسن', 'حسن عبد الله', 'active', now()),
       ('3', 'राम', 'सिंह', 'सह रम', 'active', now()), ('4', 'अनिल', 'शर्मा', 'शरम अनल', 'active', now());
     INSERT INTO access_levels (id, name, normalized_name) VALUES ('${accessLevelId}', 'Staff', 'staff');
     INSERT INTO card_access_levels SELECT id, '${accessLevelId}', search_name FROM cards`,
  );
  const {api} = await signInOperator(await startTestServer({databaseUrl}));

  const responses = await Promise.all(
    ['张伟', 'عبدالله', 'राम'].map(search =>
      api.get('/cards').query({search, accessLevelId}),
    ),
  );

  expect(responses.map(({body}) => body.items)).toMatchObject(
    ['1', '2', '3'].map(number => [{number, revision: 1}]),
  );
});

it('derives the last use and the enrollment time of a card of release 1.0', async () => {
  const {databaseUrl, database} = await createDatabaseAtMigration(9);
  const cardId = randomUUID();
  await database.query(
    `INSERT INTO cards (id, number, first_name, last_name, search_name, state, updated_at)
     VALUES ('${cardId}', '1001', 'Mei', 'Lin', 'lin mei', 'active', now());
     INSERT INTO audit_entries (time, area, action, target_id) VALUES ('2020-01-01T09:00Z', 'cards', 'createCard', '${cardId}');
     INSERT INTO events (change_sequence, time, type, priority, source_type, source_id, source_name, card_id) VALUES
       (nextval('event_change_sequence'), '2020-02-01T09:00Z', 'AccessGranted', 0, 'door', 'd12', 'Server room', '${cardId}'),
       (nextval('event_change_sequence'), '2020-03-01T09:00Z', 'AccessDenied', 1, 'door', 'd12', 'Server room', '${cardId}')`,
  );
  const {api} = await signInOperator(await startTestServer({databaseUrl}));

  const {body} = await api.get(`/cards/${cardId}`);

  expect(body).toMatchObject({
    createdAt: '2020-01-01T09:00:00.000Z',
    lastUsedAt: '2020-02-01T09:00:00.000Z',
  });
});
