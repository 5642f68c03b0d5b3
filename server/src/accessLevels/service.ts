import type {Pool} from 'pg';
import {insertAuditEntry, type AuditSnapshot} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {requireSiteAccess} from '../authorization/siteAccess.js';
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
  type StoredLevel,
} from './repository.js';
import type {
  AccessLevelMessage,
  AccessLevel,
  AccessLevelEntry,
  AccessLevelSummary,
  AccessLevelUpdate,
  NewAccessLevel,
} from './schemas.js';
import {describeLevel, describeLevelSummary} from './siteView.js';

type AccessLevelContext = {
  database: Pool;
  installation: Installation;
  cardSync: CardSync;
  realtime: Publisher<AccessLevelMessage | CardListMessage>;
};

export async function listAccessLevels(
  actor: Actor,
  database: Queryable,
): Promise<Page<AccessLevelSummary>> {
  const levels = await findAccessLevels(database);
  return createSinglePage(
    levels.map(level => describeLevelSummary(actor, level)),
  );
}

export async function getAccessLevel(
  actor: Actor,
  database: Queryable,
  accessLevelId: string,
): Promise<AccessLevel> {
  return describeLevel(actor, await getStoredLevel(database, accessLevelId));
}

/** Refuses a level that reaches beyond the actor's sites. */
export async function getEditableLevel(
  actor: Actor,
  database: Queryable,
  accessLevelId: string,
): Promise<{level: AccessLevel; siteIds: string[]}> {
  const level = await getStoredLevel(database, accessLevelId);
  requireSiteAccess(actor, level.siteIds);
  return {level: describeLevel(actor, level), siteIds: level.siteIds};
}

async function getStoredLevel(
  database: Queryable,
  accessLevelId: string,
): Promise<StoredLevel> {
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
  const siteIds = getEntrySiteIds(actor, installation, input.entries);
  const level = await runCardTransaction(database, async transaction => {
    await requireAvailableName(transaction, input.name);
    const id = await insertAccessLevel(transaction, input);
    await refreshLevelGrants(transaction, id);
    await insertAuditEntry(transaction, actor, {
      action: 'createAccessLevel',
      targetId: id,
      targetName: input.name,
      siteIds,
      after: createLevelSnapshot(installation, input),
    });
    return storeWriteResult(
      transaction,
      actor,
      await getAccessLevel(actor, transaction, id),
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
  const level = await runCardTransaction(database, async transaction => {
    const {level: before, siteIds: oldSiteIds} = await getEditableLevel(
      actor,
      transaction,
      accessLevelId,
    );
    const siteIds = getEntrySiteIds(actor, installation, update.entries);
    requireCurrentRevision(before.revision, update.revision);
    await requireAvailableName(transaction, update.name, before.id);
    await updateAccessLevelRow(transaction, before.id, update);
    await refreshLevelGrants(transaction, before.id);
    await insertAuditEntry(transaction, actor, {
      action: 'updateAccessLevel',
      targetId: before.id,
      targetName: update.name,
      siteIds: [...oldSiteIds, ...siteIds],
      before: createLevelSnapshot(installation, before),
      after: createLevelSnapshot(installation, {
        ...update,
        isResponder: update.isResponder ?? before.isResponder,
      }),
    });
    return storeWriteResult(
      transaction,
      actor,
      await getAccessLevel(actor, transaction, before.id),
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
    const {level, siteIds} = await getEditableLevel(
      actor,
      transaction,
      accessLevelId,
    );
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
      siteIds,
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

/** Refuses an entry whose target or schedule is unknown, or whose target is at another site. */
function getEntrySiteIds(
  actor: Actor,
  installation: Installation,
  entries: AccessLevelEntry[],
): string[] {
  const accessPointsById = new Map(
    listAccessPoints(installation).map(point => [point.id, point]),
  );
  return entries.map(({targetType, targetId, scheduleId}) => {
    const accessPoint = accessPointsById.get(targetId);
    if (accessPoint?.type !== targetType) {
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
    requireSiteAccess(actor, accessPoint.siteId);
    return accessPoint.siteId;
  });
}

function createLevelSnapshot(
  installation: Installation,
  {name, isResponder = false, entries}: NewAccessLevel,
): AuditSnapshot {
  const nameById = new Map(listAccessPoints(installation).map(getIdAndName));
  return {
    name,
    isResponder,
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
