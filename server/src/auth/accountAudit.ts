import type {AuditAction} from '../audit/actions.js';
import {insertAuditEntry} from '../audit/repository.js';
import type {Queryable} from '../db/pool.js';
import type {Operator} from './operatorRepository.js';

/** Records an action of an operator on their own account. */
export function insertAccountAuditEntry(
  transaction: Queryable,
  {id, displayName, siteIds}: Pick<Operator, 'id' | 'displayName' | 'siteIds'>,
  action: AuditAction,
): Promise<void> {
  return insertAuditEntry(
    transaction,
    {operatorId: id, displayName, siteIds},
    {action, targetId: id, targetName: displayName},
  );
}
