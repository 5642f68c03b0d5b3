import type {DenialReason} from '../access/decideAccess.js';
import type {Queryable} from '../db/pool.js';
import type {EquipmentEvent} from './equipmentEvent.js';
import type {EventType} from './eventTypes.js';
import type {FloorRecord} from './floorSwipes.js';
import type {EventDetails} from './schemas.js';

export type PendingDenial = FloorRecord & {
  id: string;
  details?: EventDetails;
  ageMs: number;
};

type PendingDenialRow = Omit<PendingDenial, 'denialReason' | 'details'> & {
  denialReason: DenialReason | null;
  details: EventDetails | null;
};

export async function insertPendingDenials(
  transaction: Queryable,
  denials: EquipmentEvent[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO pending_floor_denials (time, source_id, card_number, denial_reason, details)
     SELECT * FROM jsonb_to_recordset($1)
       AS denial (time timestamptz, "sourceId" text, "cardNumber" text, "denialReason" text, details jsonb)`,
    [JSON.stringify(denials)],
  );
}

/** In order of arrival. */
export async function findPendingDenials(
  database: Queryable,
): Promise<PendingDenial[]> {
  const {rows} = await database.query<PendingDenialRow>(
    `SELECT id, time, source_id AS "sourceId", card_number AS "cardNumber",
       denial_reason AS "denialReason", details,
       abs(extract(epoch FROM clock_timestamp() - received_at))::float8 * 1000 AS "ageMs"
     FROM pending_floor_denials ORDER BY id`,
  );
  return rows.map(row => ({
    ...row,
    denialReason: row.denialReason ?? undefined,
    details: row.details ?? undefined,
  }));
}

export async function deletePendingDenials(
  transaction: Queryable,
  ids: string[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM pending_floor_denials WHERE id = ANY($1)',
    [ids],
  );
}

/** Returns the events of `types` at `sourceIds` that lie within `windowMs` of `time`. */
export async function findEventsNear(
  database: Queryable,
  {
    sourceIds,
    types,
    time,
    windowMs,
  }: {sourceIds: string[]; types: EventType[]; time: Date; windowMs: number},
): Promise<FloorRecord[]> {
  const {rows} = await database.query<FloorRecord>(
    `SELECT time, source_id AS "sourceId", coalesce(card_number, '') AS "cardNumber" FROM events
     WHERE source_id = ANY($1) AND type = ANY($2) AND time BETWEEN $3 AND $4`,
    [
      sourceIds,
      types,
      new Date(time.getTime() - windowMs),
      new Date(time.getTime() + windowMs),
    ],
  );
  return rows;
}
