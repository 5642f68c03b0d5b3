import type {Queryable} from '../../db/pool.js';

type ControllerIdentity = {id: string; serialNumber: number};

/** Records, by serial number, which devices this database may write to. */
export type ManagedControllerRepository = {
  isManaged: (controller: ControllerIdentity) => Promise<boolean>;
  markManaged: (controller: ControllerIdentity) => Promise<void>;
};

export function createManagedControllerRepository(
  database: Queryable,
): ManagedControllerRepository {
  return {
    async isManaged({id, serialNumber}) {
      const managedRows = await database.query(
        'SELECT FROM uhppote_managed_controllers WHERE serial_number = $1',
        [serialNumber],
      );
      if (managedRows.rowCount !== 0) {
        return true;
      }
      const upgradedRows = await database.query(
        'UPDATE uhppote_managed_controllers SET serial_number = $2 WHERE controller_id = $1 AND serial_number IS NULL',
        [id, serialNumber],
      );
      return upgradedRows.rowCount !== 0;
    },
    async markManaged({id, serialNumber}) {
      await database.query(
        'INSERT INTO uhppote_managed_controllers (controller_id, serial_number) VALUES ($1, $2) ON CONFLICT DO NOTHING',
        [id, serialNumber],
      );
    },
  };
}

export async function deleteManagedController(
  database: Queryable,
  {serialNumber}: ControllerIdentity,
): Promise<void> {
  await database.query(
    'DELETE FROM uhppote_managed_controllers WHERE serial_number = $1',
    [serialNumber],
  );
}
