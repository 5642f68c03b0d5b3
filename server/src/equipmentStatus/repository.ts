import type {Queryable} from '../db/pool.js';
import type {ControllerDetails, EquipmentState} from './schemas.js';

export type StoredState = {id: string; state: EquipmentState; changedAt: Date};

export type CardQueueStatus = {controllerId: string} & Pick<
  ControllerDetails,
  'pendingChangeCount' | 'isReloadingCards' | 'failures'
>;

export async function findStoredStates(
  database: Queryable,
): Promise<StoredState[]> {
  const {rows} = await database.query<StoredState>(
    'SELECT id, state, changed_at AS "changedAt" FROM equipment_states',
  );
  return rows;
}

export async function upsertStoredStates(
  database: Queryable,
  states: StoredState[],
): Promise<void> {
  await database.query(
    `INSERT INTO equipment_states
     SELECT * FROM jsonb_to_recordset($1) AS observed (id text, state text, "changedAt" timestamptz)
     ON CONFLICT (id) DO UPDATE SET state = excluded.state, changed_at = excluded.changed_at`,
    [JSON.stringify(states)],
  );
}

export async function findCardQueueStatuses(
  database: Queryable,
): Promise<CardQueueStatus[]> {
  // The running count reads each batch once, where a count per task would read it once per controller.
  const {rows} = await database.query<CardQueueStatus>(
    `WITH positions AS (
       SELECT controller_id, count(*) FILTER (WHERE controller_id IS NULL) OVER (
         PARTITION BY batch_id ORDER BY number_value DESC, controller_id NULLS LAST
       ) AS later_item_count
       FROM (
         SELECT batch_id, last_number_value AS number_value, controller_id FROM card_sync_tasks
         UNION ALL SELECT batch_id, number_value, NULL FROM card_sync_items
       ) AS tasks_and_items
     ), pending AS (
       SELECT controller_id AS id, sum(later_item_count)::integer AS change_count
       FROM positions WHERE controller_id IS NOT NULL GROUP BY 1
     ), failed AS (
       SELECT controller_id AS id,
         json_agg(json_build_object('reason', reason, 'cardCount', card_count) ORDER BY reason) AS failures
       FROM (SELECT controller_id, reason, count(*) AS card_count FROM card_sync_failures GROUP BY 1, 2) AS reasons
       GROUP BY 1
     )
     SELECT id AS "controllerId", coalesce(change_count, 0) AS "pendingChangeCount",
       id IN (SELECT controller_id FROM card_reconciliations WHERE has_differences) AS "isReloadingCards",
       coalesce(failures, '[]') AS failures
     FROM controllers LEFT JOIN pending USING (id) LEFT JOIN failed USING (id)
     WHERE NOT is_removed`,
  );
  return rows;
}
