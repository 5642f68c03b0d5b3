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

it('takes the last sign-in from the audit trail of release 1.0', async () => {
  const {databaseUrl, database} = await createDatabaseAtMigration(9);
  await database.query(
    `INSERT INTO operators (username, display_name, password_hash, permissions) VALUES ('a', 'a', '', '{}');
     INSERT INTO audit_entries (time, operator_id, area, action)
     SELECT time::timestamptz, id, 'sessions', action FROM operators, (
       VALUES ('2026-01-01Z', 'signIn'), ('2026-01-02Z', 'signIn'), ('2026-01-03Z', 'signOut')
     ) AS entry (time, action)`,
  );

  await startTestServer({databaseUrl});

  const {rows} = await database.query('SELECT last_sign_in_at FROM operators');
  expect(rows).toEqual([{last_sign_in_at: new Date('2026-01-02')}]);
});
