import type {Queryable} from '../db/pool.js';
import {listAccessPoints, type Installation} from './definition.js';
import {getDeviceKey, type Device, type Hardware} from './hardware.js';

type Row = {id: string} & Record<string, unknown>;

/** Makes the equipment tables match `installation`. Rows that it no longer lists are marked removed, not deleted. */
export async function saveInstallation(
  transaction: Queryable,
  installation: Installation,
  hardware: Hardware,
): Promise<void> {
  await replaceRows(transaction, 'sites', ['name'], installation.sites);
  await replaceRows(
    transaction,
    'schedules',
    ['name', 'intervals'],
    installation.schedules,
  );
  await replaceControllers(transaction, installation, hardware);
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
    [
      'type',
      'name',
      'site_id',
      'controller_id',
      'cab_id',
      'is_pin_required',
      'relay_number',
    ],
    listAccessPoints(installation).map(
      ({id, type, name, siteId, controllerId, cabId, isPinRequired}) => ({
        id,
        type,
        name,
        site_id: siteId,
        controller_id: controllerId,
        cab_id: cabId,
        is_pin_required: isPinRequired ?? false,
        relay_number: hardware.relayNumbersByAccessPointId.get(id),
      }),
    ),
  );
}

/** A log position follows its device, so a replacement starts without one and a renamed controller keeps its own. */
async function replaceControllers(
  transaction: Queryable,
  {controllers}: Installation,
  {devicesByControllerId}: Hardware,
) {
  const {rows: storedControllers} = await transaction.query<{
    id: string;
    device: Device | null;
    eventIndex: string | null;
  }>(
    'SELECT id, device, last_event_index AS "eventIndex" FROM controllers WHERE NOT is_removed',
  );
  const positions = storedControllers.flatMap(({id, device, eventIndex}) => {
    // Release 1.0 stored no device, so its position belongs to the one that the site file names.
    const logDevice = device ?? devicesByControllerId.get(id);
    return logDevice && eventIndex !== null
      ? {deviceKey: getDeviceKey(logDevice), eventIndex}
      : [];
  });
  await transaction.query(
    `INSERT INTO device_log_positions (device_key, last_event_index)
     SELECT * FROM jsonb_to_recordset($1) AS position ("deviceKey" text, "eventIndex" bigint)
     ON CONFLICT (device_key) DO UPDATE SET last_event_index = excluded.last_event_index`,
    [JSON.stringify(positions)],
  );

  await replaceRows(
    transaction,
    'controllers',
    ['name', 'device'],
    controllers.map(({id, name}) => ({
      id,
      name,
      device: devicesByControllerId.get(id),
    })),
  );
  await transaction.query(
    `UPDATE controllers
     SET last_event_index = (SELECT last_event_index FROM device_log_positions WHERE device_key = listed.device_key)
     FROM unnest($1::text[], $2::text[]) AS listed (id, device_key) WHERE controllers.id = listed.id`,
    [
      [...devicesByControllerId.keys()],
      [...devicesByControllerId.values()].map(getDeviceKey),
    ],
  );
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
