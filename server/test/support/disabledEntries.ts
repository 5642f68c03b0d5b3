import type {TestServer} from './testServer.js';

/** Gives the level an entry for the door "vault", which has left the site "office". */
export async function insertDisabledEntry(
  server: TestServer,
  accessLevelId: string,
): Promise<void> {
  await server.context.database.query(
    `INSERT INTO disabled_level_entries (access_level_id, target_id, target_type, target_name, site_id,
       controller_id, schedule_id, schedule_name, is_target_missing)
     VALUES ($1, 'vault', 'door', 'Vault', 'office', 'c3', 'always', 'Always', true)`,
    [accessLevelId],
  );
}
