import type {Pool} from 'pg';
import {insertAuditEntry, type AuditSnapshot} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import type {CardSync} from '../cardSync/cardSync.js';
import type {CardListMessage} from '../cardSync/schemas.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {createSinglePage, type Page} from '../common/pagination.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import type {Publisher} from '../common/publisher.js';
import {requireCurrentRevision} from '../common/revision.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {
  listAccessPoints,
  type Installation,
} from '../installation/definition.js';
import {findSchedule} from '../schedules/catalog.js';
import {refreshLevelGrants} from './grantRefresh.js';
import {
  deleteAccessLevelRow,
  findAccessLevel,
  findAccessLevels,
  findLevelIdByName,
  insertAccessLevel,
  updateAccessLevelRow,
} from './repository.js';
import type {
  AccessLevelMessage,
  AccessLevel,
  AccessLevelEntry,
  AccessLevelSummary,
  AccessLevelUpdate,
  NewAccessLevel,
} from './schemas.js';

type AccessLevelContext = {
  database: Pool;
  installation: Installation;
  cardSync: CardSync;
  realtime: Publisher<AccessLevelMessage | CardListMessage>;
};

export async function listAccessLevels(
  database: Queryable,
): Promise<Page<AccessLevelSummary>> {
  return createSinglePage(await findAccessLevels(database));
}

export async function getAccessLevel(
  database: Queryable,
  accessLevelId: string,
): Promise<AccessLevel> {
  const level = await findAccessLevel(database, accessLevelId);
  if (!level) {
    throw createNotFoundProblem('access level', accessLevelId);
  }
  return level;
}

export async function createAccessLevel(
  actor: Actor,
  {database, realtime, installation}: AccessLevelContext,
  input: NewAccessLevel,
): Promise<AccessLevel> {
  requireKnownEntries(installation, input.entries);
  const level = await runCardTransaction(database, async transaction => {
    await requireAvailableName(transaction, input.name);
    const id = await insertAccessLevel(transaction, input);
    await refreshLevelGrants(transaction, id);
    await insertAuditEntry(transaction, actor, {
      action: 'createAccessLevel',
      targetId: id,
      targetName: input.name,
      after: createLevelSnapshot(installation, input),
    });
    return storeWriteResult(
      transaction,
      actor,
      await getAccessLevel(transaction, id),
    );
  });
  realtime.publish([{kind: 'accessLevel', id: level.id, change: 'created'}]);
  return level;
}

export async function updateAccessLevel(
  actor: Actor,
  {database, realtime, installation, cardSync}: AccessLevelContext,
  accessLevelId: string,
  update: AccessLevelUpdate,
): Promise<AccessLevel> {
  requireKnownEntries(installation, update.entries);
  const level = await runCardTransaction(database, async transaction => {
    const before = await getAccessLevel(transaction, accessLevelId);
    requireCurrentRevision(before.revision, update.revision);
    await requireAvailableName(transaction, update.name, before.id);
    await updateAccessLevelRow(transaction, before.id, update);
    await refreshLevelGrants(transaction, before.id);
    await insertAuditEntry(transaction, actor, {
      action: 'updateAccessLevel',
      targetId: before.id,
      targetName: update.name,
      before: createLevelSnapshot(installation, before),
      after: createLevelSnapshot(installation, update),
    });
    return storeWriteResult(
      transaction,
      actor,
      await getAccessLevel(transaction, before.id),
    );
  });
  realtime.publish([
    {kind: 'accessLevel', id: level.id, change: 'updated'},
    // The sync status of the level's cards may now be pending.
    {kind: 'cardList'},
  ]);
  cardSync.processQueue();
  return level;
}

export async function deleteAccessLevel(
  actor: Actor,
  {database, realtime, installation}: AccessLevelContext,
  accessLevelId: string,
): Promise<void> {
  const {id} = await runCardTransaction(database, async transaction => {
    const level = await getAccessLevel(transaction, accessLevelId);
    if (level.cardCount > 0) {
      throw new ProblemError(
        'ACCESS_LEVEL_IN_USE',
        `Access level "${level.name}" is assigned to ${level.cardCount} card(s)`,
        {cardCount: level.cardCount},
      );
    }
    await deleteAccessLevelRow(transaction, level.id);
    await insertAuditEntry(transaction, actor, {
      action: 'deleteAccessLevel',
      targetId: level.id,
      targetName: level.name,
      before: createLevelSnapshot(installation, level),
    });
    await storeWriteResult(transaction, actor, null);
    return level;
  });
  realtime.publish([{kind: 'accessLevel', id, change: 'deleted'}]);
}

async function requireAvailableName(
  transaction: Queryable,
  name: string,
  accessLevelId?: string,
): Promise<void> {
  const ownerId = await findLevelIdByName(transaction, name);
  if (ownerId && ownerId !== accessLevelId) {
    throw new ProblemError(
      'ACCESS_LEVEL_NAME_IN_USE',
      `Another access level has name "${name}"`,
    );
  }
}

function requireKnownEntries(
  installation: Installation,
  entries: AccessLevelEntry[],
): void {
  const typeById = new Map(
    listAccessPoints(installation).map(({id, type}) => [id, type]),
  );
  for (const {targetType, targetId, scheduleId} of entries) {
    if (typeById.get(targetId) !== targetType) {
      throw new ProblemError(
        'UNKNOWN_LEVEL_ENTRY',
        `No ${targetType} has id "${targetId}"`,
      );
    }
    if (!findSchedule(installation, scheduleId)) {
      throw new ProblemError(
        'UNKNOWN_LEVEL_ENTRY',
        `No schedule has id "${scheduleId}"`,
      );
    }
  }
}

function createLevelSnapshot(
  installation: Installation,
  {name, entries}: NewAccessLevel,
): AuditSnapshot {
  const nameById = new Map(listAccessPoints(installation).map(getIdAndName));
  return {
    name,
    entries: entries
      .map(
        ({targetId, scheduleId}) =>
          `${nameById.get(targetId)} (${findSchedule(installation, scheduleId)?.name})`,
      )
      .sort(),
  };
}

function getIdAndName(item: {id: string; name: string}): [string, string] {
  return [item.id, item.name];
}
