import type {Pool} from 'pg';
import {requirePermission, type Actor} from '../authorization/actor.js';
import {
  createKeysetPage,
  createSinglePage,
  type Page,
} from '../common/pagination.js';
import type {DeferredWrites} from '../db/deferredWrites.js';
import {getTimeSortKey} from '../db/timeOrderedPage.js';
import {
  findAuditEntries,
  findAuditOperators,
  insertAuditEntries,
  type NewAuditEntry,
} from './repository.js';
import type {AuditEntry, AuditQuery} from './schemas.js';

type AuditContext = {database: Pool};

export async function listAuditEntries(
  actor: Actor,
  context: AuditContext,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  // An operator who may view a card may also view that card's changes.
  const isCardHistory = query.area === 'cards' && query.targetId !== undefined;
  if (!isCardHistory) {
    requirePermission(actor, 'audit.view');
  }
  const entries = await findAuditEntries(context.database, query, actor);
  return createKeysetPage(entries, query.limit, getTimeSortKey);
}

export async function listAuditOperators(
  actor: Actor,
  {database}: AuditContext,
) {
  return createSinglePage(await findAuditOperators(database, actor));
}

/** Records that `actor` read data. Reading continues while the database cannot write, and the entry follows later. */
export async function auditReading(
  actor: Actor,
  {database, deferredWrites}: AuditContext & {deferredWrites: DeferredWrites},
  entry: NewAuditEntry,
): Promise<void> {
  const time = new Date();
  await deferredWrites.writeOrDefer(
    `${entry.action} of ${entry.targetId} by ${actor.username}`,
    () => insertAuditEntries(database, actor, [entry], time),
  );
}
