import {describe, expect, it} from 'vitest';
import {
  createHardware,
  createInstallation,
} from '../../src/siteFile/conversion.js';
import {siteFileSchema} from '../../src/siteFile/schema.js';
import {createDatabaseAtMigration} from '../support/migrations.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';
import {
  CONTROLLER_ID,
  createSiteFileInput,
} from '../support/uhppote/testSiteFile.js';

const LEVEL_ID = '00000000-0000-4000-8000-000000000001';

/** Release 1.0 stored neither relay numbers nor serial numbers. It had removed the door "vault", whose id the site file uses again. */
async function startUpgradedServer() {
  const {databaseUrl, database} = await createDatabaseAtMigration(9);
  await database.query(
    `INSERT INTO sites (id, name) VALUES ('office', 'Office');
     INSERT INTO schedules (id, name, intervals) VALUES ('always', 'Always', '[]');
     INSERT INTO controllers (id, name, last_event_index) VALUES ('${CONTROLLER_ID}', 'Controller', 41);
     INSERT INTO access_points (id, type, name, site_id, controller_id, is_removed)
     VALUES ('front', 'door', 'Front', 'office', '${CONTROLLER_ID}', false),
       ('vault', 'door', 'Old vault', 'office', '${CONTROLLER_ID}', true);
     INSERT INTO access_levels (id, name, normalized_name) VALUES ('${LEVEL_ID}', 'Staff', 'staff');
     INSERT INTO access_level_entries VALUES ('${LEVEL_ID}', 'front', 'always'), ('${LEVEL_ID}', 'vault', 'always')`,
  );
  const siteFile = siteFileSchema.parse(
    createSiteFileInput({serialNumber: 1, address: '127.0.0.1', port: 1}),
  );
  return startTestServer({
    databaseUrl,
    installation: createInstallation(siteFile),
    hardware: createHardware(siteFile),
  });
}

describe('a database of release 1.0', () => {
  it("keeps each controller's log position", async () => {
    const {context} = await startUpgradedServer();

    expect(await context.events.getLastEventIndex(CONTROLLER_ID)).toBe(41);
  });

  it('has only the entries of its removed doors disabled', async () => {
    const {api} = await signInOperator(await startUpgradedServer());

    const {body: level} = await api.get(`/access-levels/${LEVEL_ID}`);

    expect(level).toMatchObject({
      entries: [{targetId: 'front'}],
      disabledEntries: [{targetName: 'Old vault'}],
    });
  });
});
