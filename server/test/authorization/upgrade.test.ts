import {expect, it} from 'vitest';
import {createDatabaseAtMigration} from '../support/migrations.js';
import {startTestServer} from '../support/testServer.js';

it('gives the events and audit entries of release 1.0 their sites, and stays append-only', async () => {
  const {databaseUrl, database} = await createDatabaseAtMigration(9);
  const selectRows = async (text: string) =>
    (await database.query({text, rowMode: 'array'})).rows;
  await database.query(
    `INSERT INTO sites VALUES ('office', 'Office'), ('warehouse', 'Warehouse');
     INSERT INTO controllers (id, name) VALUES ('c1', 'Shared'), ('c6', 'Dock');
     INSERT INTO access_points (id, type, name, site_id, controller_id) VALUES
       ('d1', 'door', '', 'office', 'c1'), ('d18', 'door', '', 'warehouse', 'c6'), ('d19', 'door', '', 'warehouse', 'c1');
     INSERT INTO partitions (id, name, site_id) VALUES ('p1', '', 'office');
     INSERT INTO events (change_sequence, time, type, priority, source_type, source_id, source_name, camera_id)
     SELECT nextval('event_change_sequence'), '2026-01-01', 'DoorForced', 3, 'door', id, '', CASE id WHEN 'd18' THEN 'dock' END
     FROM unnest('{d18, p1, office, c6, c1, gone}'::text[]) AS id;
     INSERT INTO audit_entries (time, action, area, target_id) SELECT now(), '', * FROM (VALUES
       ('doors', 'd1'), ('lockdown', 'warehouse'), ('events', '2'), ('events', '6'), ('video', 'dock'),
       ('cards', 'x'), ('sessions', NULL)) AS entries`,
  );

  await startTestServer({databaseUrl});

  expect(
    await selectRows('SELECT site_id FROM events WHERE id <= 6 ORDER BY id'),
  ).toEqual([
    ['warehouse'],
    ['office'],
    ['office'],
    ['warehouse'],
    [null],
    [null],
  ]);
  expect(
    await selectRows('SELECT site_ids FROM audit_entries ORDER BY id'),
  ).toEqual([
    [['office']],
    [['warehouse']],
    [['office']],
    [null],
    [['warehouse']],
    [[]],
    [null],
  ]);
  expect(
    await selectRows(
      "SELECT site_id, event_count FROM event_counts WHERE quarter_hour < '2026-02-01' ORDER BY 1",
    ),
  ).toEqual([
    ['office', 2],
    ['warehouse', 2],
    [null, 2],
  ]);
  await expect(database.query('DELETE FROM audit_entries')).rejects.toThrow(
    'append-only',
  );
});
