import {requirePermission, type Actor} from '../auth/actor.js';
import type {BaseContext} from '../context.js';
import {getTimeSortKey} from '../db/timeOrderedPage.js';
import {createKeysetPage, type Page} from '../http/pagination.js';
import {findAuditEntries} from './repository.js';
import type {AuditEntry, AuditQuery} from './schemas.js';

export async function listAuditEntries(
  actor: Actor,
  context: BaseContext,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  // An operator who may view a card may also view that card's changes.
  const isCardHistory = query.area === 'cards' && query.targetId !== undefined;
  if (!isCardHistory) {
    requirePermission(actor, 'audit.view');
  }
  const entries = await findAuditEntries(context.database, query);
  return createKeysetPage(entries, query.limit, getTimeSortKey);
}
