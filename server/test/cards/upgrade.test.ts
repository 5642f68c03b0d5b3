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
