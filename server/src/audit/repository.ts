import type {Actor} from '../auth/actor.js';
import type {Queryable} from '../db/pool.js';
import {AREA_BY_AUDIT_ACTION, type AuditAction} from './actions.js';

/** Field values as a person reads them: names rather than ids, and never a secret. */
export type AuditSnapshot = Record<
  string,
  string | number | boolean | string[] | null
>;

export type NewAuditEntry = {
  action: AuditAction;
  targetId?: string;
  targetName?: string;
  before?: AuditSnapshot;
  after?: AuditSnapshot;
};

/** Null for an action taken with the command-line tool. */
type AuditActor = Pick<Actor, 'operatorId' | 'displayName'> | null;

export function insertAuditEntry(
  transaction: Queryable,
  actor: AuditActor,
  entry: NewAuditEntry,
): Promise<void> {
  return insertAuditEntries(transaction, actor, [entry]);
}

export async function insertAuditEntries(
  transaction: Queryable,
  actor: AuditActor,
  entries: NewAuditEntry[],
): Promise<void> {
  const rows = entries.map(entry => ({
    ...entry,
    area: AREA_BY_AUDIT_ACTION[entry.action],
  }));
  await transaction.query(
    `INSERT INTO audit_entries (time, operator_id, operator_name, area, action, target_id, target_name, before, after)
     SELECT $1, $2, $3, area, action, "targetId", "targetName", before, after
     FROM jsonb_to_recordset($4)
       AS entry (area text, action text, "targetId" text, "targetName" text, before jsonb, after jsonb)`,
    [new Date(), actor?.operatorId, actor?.displayName, JSON.stringify(rows)],
  );
}
