import type {AuditAction} from '../audit/actions.js';
import {insertAuditEntries} from '../audit/repository.js';
import {requirePermission, type Actor} from '../authorization/actor.js';
import type {SyncCause} from '../cardSync/priorities.js';
import type {Queryable} from '../db/pool.js';
import {encryptPin} from '../secrets/pinEncryption.js';
import {getDisplayState} from '../sharedRules/validityPeriod.js';
import {createCardEditEntry} from './audit.js';
import {
  isCredentialChanged,
  listChangedLevelIds,
  listLevelIds,
  mergeCardFields,
  requireValidPeriod,
  type CardFieldChanges,
  type CardFields,
} from './cardFields.js';
import {isRenumbered} from './cardNumber.js';
import {getLevelNames, requireSupportedPin} from './checks.js';
import type {CardWriteContext} from './context.js';
import {releaseSpares} from './loanRelease.js';
import {getLocalTime} from './readService.js';
import type {Card} from './schemas.js';
import {requireCardChangeSites} from './siteRules.js';
import {replaceLevelAssignments, updateCards} from './writeRepository.js';

export type PreparedEdit = {
  before: Card;
  after: CardFields;
  pin?: string | null;
  changedLevelIds: string[];
  /** Null when the controllers hold nothing that changes. */
  syncCause: SyncCause | null;
  /** True when `before.number` opened doors and must not any more. */
  isRevocation: boolean;
  /** Revoking a card revokes its spare. */
  isLoanEnded: boolean;
};

/** Checks what needs no query. Single edits and bulk changes share it. */
export function prepareEdit(
  actor: Actor,
  context: CardWriteContext,
  before: Card,
  changes: CardFieldChanges,
  localTime = getLocalTime(context),
): PreparedEdit {
  const {pin} = changes;
  const after = mergeCardFields(before, changes);
  const changedLevelIds = listChangedLevelIds(before, after);
  if (changedLevelIds.length > 0) {
    requirePermission(actor, 'levels.assign');
  }
  requireSupportedPin(context.adapters, pin);
  requireValidPeriod(after);

  const isNumberBlocked =
    isRenumbered(before, after) ||
    !canOpenDoors({displayState: getDisplayState(after, localTime)});
  const isSyncRequired =
    before.syncStatus === 'failed' ||
    pin !== undefined ||
    isCredentialChanged(before, after);
  const syncCause = isNumberBlocked ? 'revocation' : 'cardEdit';
  return {
    before,
    after,
    pin,
    changedLevelIds,
    syncCause: isSyncRequired ? syncCause : null,
    isRevocation: isNumberBlocked && canOpenDoors(before),
    isLoanEnded: isNumberBlocked && before.loan !== undefined,
  };
}

/** Writes and audits the edits. The caller queues them for the controllers. */
export async function storeEdits(
  actor: Actor,
  context: CardWriteContext,
  transaction: Queryable,
  edits: PreparedEdit[],
  action: AuditAction,
): Promise<void> {
  await requireCardChangeSites(actor, transaction, edits);
  const levelNames = await getLevelNames(
    transaction,
    listLevelIds(edits.flatMap(({before, after}) => [before, after])),
  );
  await releaseSpares(
    transaction,
    edits.filter(edit => edit.isLoanEnded).map(edit => edit.before),
  );
  const {pinEncryptionKey} = context.config;
  await updateCards(
    transaction,
    edits.map(({after, pin}) => ({
      ...after,
      encryptedPin:
        typeof pin === 'string'
          ? encryptPin(pinEncryptionKey, after.id, pin)
          : pin,
    })),
    getLocalTime(context),
  );
  await replaceLevelAssignments(
    transaction,
    edits
      .filter(edit => edit.changedLevelIds.length > 0)
      .map(edit => edit.after),
  );
  await insertAuditEntries(
    transaction,
    actor,
    edits.map(edit => ({action, ...createCardEditEntry(edit, levelNames)})),
  );
}

/** A controller that holds a card which is not yet valid admits it once it is. */
export function canOpenDoors({
  displayState,
}: Pick<Card, 'displayState'>): boolean {
  return displayState === 'active' || displayState === 'notYetValid';
}
