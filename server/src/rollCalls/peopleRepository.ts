import {acquireLock} from '../db/advisoryLocks.js';
import {buildInstantExpression} from '../db/instantExpression.js';
import type {Queryable} from '../db/pool.js';
import type {PersonState} from './personRules.js';
import type {RollCallPerson} from './schemas.js';

/** Without null fields, which halves the size of a console's offline copy. */
const PERSON_COLUMN = `json_strip_nulls(json_build_object(
    'id', id, 'revision', revision, 'status', status, 'name', name, 'cardId', card_id, 'cardNumber', card_number,
    'photoId', (SELECT photo_id FROM cards WHERE cards.id = card_id), 'addedBy', added_by,
    'lastDoorName', last_door_name, 'lastEntryAt', ${buildInstantExpression('last_entry_at')},
    'safeAt', ${buildInstantExpression('safe_at')}, 'markedBy', marked_by, 'assemblyPointName', assembly_point_name
  )) AS person`;

/** In ascending revision order. A null `limit` returns all. */
export async function findChangedPeople(
  database: Queryable,
  rollCallId: string,
  afterRevision: number,
  limit: number | null,
): Promise<RollCallPerson[]> {
  // The subquery limits the rows before their JSON is built, also while the statistics lack a new roll call.
  const {rows} = await database.query<{person: RollCallPerson}>({
    name: 'findChangedPeople',
    text: `SELECT ${PERSON_COLUMN} FROM (
         SELECT * FROM roll_call_people WHERE roll_call_id = $1 AND revision > $2 ORDER BY revision LIMIT $3
       ) AS page ORDER BY revision`,
    values: [rollCallId, afterRevision, limit],
  });
  return rows.map(row => row.person);
}

export async function findPeople(
  database: Queryable,
  rollCallId: string,
  personIds: string[],
): Promise<RollCallPerson[]> {
  const {rows} = await database.query<{person: RollCallPerson}>(
    `SELECT ${PERSON_COLUMN} FROM roll_call_people WHERE roll_call_id = $1 AND id = ANY($2)`,
    [rollCallId, personIds],
  );
  return rows.map(row => row.person);
}

export async function upsertPeople(
  transaction: Queryable,
  rollCallId: string,
  people: (PersonState & {revision: number})[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO roll_call_people (roll_call_id, id, revision, status, name, card_id, card_number, added_by,
       last_door_name, last_entry_at, safe_at, marked_by, assembly_point_name)
     SELECT $1, person.* FROM json_to_recordset($2) AS person (id text, revision integer, status text, name text,
       "cardId" uuid, "cardNumber" text, "addedBy" text, "lastDoorName" text, "lastEntryAt" timestamptz,
       "safeAt" timestamptz, "markedBy" text, "assemblyPointName" text)
     ON CONFLICT (roll_call_id, id) DO UPDATE SET revision = excluded.revision, status = excluded.status,
       last_door_name = excluded.last_door_name, last_entry_at = excluded.last_entry_at, safe_at = excluded.safe_at,
       marked_by = excluded.marked_by, assembly_point_name = excluded.assembly_point_name`,
    [rollCallId, JSON.stringify(people)],
  );
}

/** Replaces the name of `cardId` in every roll call. The new revisions reach a console at its next catch-up. */
export async function eraseRollCallPerson(
  transaction: Queryable,
  cardId: string,
  name: string,
): Promise<void> {
  await acquireLock(transaction, 'rollCallWriter');
  await transaction.query(
    `WITH changed AS (
       UPDATE roll_calls SET revision = revision + 1
       WHERE id IN (SELECT roll_call_id FROM roll_call_people WHERE card_id = $1) RETURNING id, revision
     )
     UPDATE roll_call_people SET name = $2, card_number = NULL, revision = changed.revision
     FROM changed WHERE roll_call_id = changed.id AND card_id = $1`,
    [cardId, name],
  );
}
