import {expect, it} from 'vitest';
import {createDatabaseAtMigration} from '../support/migrations.js';
import {startTestServer} from '../support/testServer.js';

const OBSERVER = 'doors.view,elevators.view,events.view,intrusion.view';
const GUARD = `${OBSERVER},doors.control,elevators.control,events.acknowledge,video.view,intrusion.control,lockdown.start`;
const CARD_ADMINISTRATOR = 'cards.view,cards.edit,levels.view,levels.assign';
const ADMINISTRATOR = `${GUARD},${CARD_ADMINISTRATOR},levels.edit,reports.request,reports.administer,lockdown.end,audit.view`;

it('gives an operator of release 1.0 the roles that its permissions cover, the other permissions and all sites', async () => {
  const {databaseUrl, database} = await createDatabaseAtMigration(9);
  await database.query(
    `INSERT INTO operators (username, display_name, password_hash, permissions)
     SELECT key, key, '', string_to_array(value, ',') FROM jsonb_each_text($1)`,
    [
      {
        a: ADMINISTRATOR,
        b: `${GUARD},${CARD_ADMINISTRATOR},audit.view`,
        c: `${OBSERVER},video.view`,
        d: 'cards.view',
      },
    ],
  );

  await startTestServer({databaseUrl});

  const {rows} = await database.query({
    text: 'SELECT roles, permissions, site_ids FROM operators ORDER BY username',
    rowMode: 'array',
  });
  expect(rows).toEqual([
    [['administrator'], [], null],
    [['guard', 'cardAdministrator'], ['audit.view'], null],
    [['observer'], ['video.view'], null],
    [[], ['cards.view'], null],
  ]);
});
