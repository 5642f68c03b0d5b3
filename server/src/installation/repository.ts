import type {Pool} from 'pg';
import {runInTransaction, type Queryable} from '../db/pool.js';
import {listAccessPoints, type Installation} from './definition.js';

type Row = {id: string} & Record<string, unknown>;

/** Makes the equipment tables match `site`. Rows that it no longer lists are marked removed, not deleted. */
export function saveInstallation(
  database: Pool,
  installation: Installation,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    await replaceRows(transaction, 'sites', ['name'], installation.sites);
    await replaceRows(
      transaction,
      'schedules',
      ['name', 'intervals'],
      installation.schedules,
    );
    await replaceRows(
      transaction,
      'controllers',
      ['name'],
      installation.controllers,
    );
    await replaceRows(
      transaction,
      'elevator_cabs',
      ['name', 'site_id'],
      installation.elevatorCabs.map(({id, name, siteId}) => ({
        id,
        name,
        site_id: siteId,
      })),
    );
    await replaceRows(
      transaction,
      'partitions',
      ['name', 'site_id'],
      installation.partitions.map(({id, name, siteId}) => ({
        id,
        name,
        site_id: siteId,
      })),
    );
    await replaceRows(
      transaction,
      'access_points',
      ['type', 'name', 'site_id', 'controller_id', 'cab_id', 'is_pin_required'],
      listAccessPoints(installation).map(
        ({id, type, name, siteId, controllerId, cabId, isPinRequired}) => ({
          id,
          type,
          name,
          site_id: siteId,
          controller_id: controllerId,
          cab_id: cabId,
          is_pin_required: isPinRequired ?? false,
        }),
      ),
    );
  });
}

/** `tableName` and `columnNames` are interpolated into SQL, so they must be literals. */
async function replaceRows(
  transaction: Queryable,
  tableName: string,
  columnNames: string[],
  rows: Row[],
) {
  const columnList = columnNames.join(', ');
  const assignments = columnNames
    .map(name => `${name} = excluded.${name}`)
    .join(', ');
  await transaction.query(
    `INSERT INTO ${tableName} (id, ${columnList})
     SELECT id, ${columnList} FROM jsonb_populate_recordset(NULL::${tableName}, $1)
     ON CONFLICT (id) DO UPDATE SET ${assignments}, is_removed = false`,
    [JSON.stringify(rows)],
  );
  await transaction.query(
    `UPDATE ${tableName} SET is_removed = true WHERE id <> ALL($1)`,
    [rows.map(row => row.id)],
  );
}
