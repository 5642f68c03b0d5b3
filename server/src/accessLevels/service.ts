import {insertAuditEntry, type AuditSnapshot} from '../audit/repository.js';
import type {Actor} from '../auth/actor.js';
import {
  requireCurrentRevision,
  runCardTransaction,
} from '../cards/transaction.js';
import type {AppContext} from '../context.js';
import type {Queryable} from '../db/pool.js';
import {createNotFoundProblem, ProblemError} from '../http/problem.js';
import {listAccessPoints, type SiteDefinition} from '../site/definition.js';
import {refreshLevelGrants} from './grantRefresh.js';
import {
  deleteAccessLevelRow,
  findAccessLevel,
  findLevelIdByName,
  insertAccessLevel,
  updateAccessLevelRow,
} from './repository.js';
import type {
  AccessLevel,
  AccessLevelEntry,
  AccessLevelUpdate,
  NewAccessLevel,
} from './schemas.js';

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
  {database, realtime, site}: AppContext,
  input: NewAccessLevel,
): Promise<AccessLevel> {
  requireKnownEntries(site, input.entries);
  const level = await runCardTransaction(database, async transaction => {
    await requireAvailableName(transaction, input.name);
    const id = await insertAccessLevel(transaction, input);
    await refreshLevelGrants(transaction, id);
    await insertAuditEntry(transaction, actor, {
      action: 'createAccessLevel',
      targetId: id,
      targetName: input.name,
      after: createLevelSnapshot(site, input),
    });
    return getAccessLevel(transaction, id);
  });
  realtime.publish([{kind: 'accessLevel', id: level.id, change: 'created'}]);
  return level;
}

export async function updateAccessLevel(
  actor: Actor,
  {database, realtime, site, cardSync}: AppContext,
  accessLevelId: string,
  update: AccessLevelUpdate,
): Promise<AccessLevel> {
  requireKnownEntries(site, update.entries);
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
      before: createLevelSnapshot(site, before),
      after: createLevelSnapshot(site, update),
    });
    return getAccessLevel(transaction, before.id);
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
  {database, realtime, site}: AppContext,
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
      before: createLevelSnapshot(site, level),
    });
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
  site: SiteDefinition,
  entries: AccessLevelEntry[],
): void {
  const typeById = new Map(
    listAccessPoints(site).map(({id, type}) => [id, type]),
  );
  for (const {targetType, targetId, scheduleId} of entries) {
    if (typeById.get(targetId) !== targetType) {
      throw new ProblemError(
        'UNKNOWN_LEVEL_ENTRY',
        `No ${targetType} has id "${targetId}"`,
      );
    }
    if (!site.schedules.some(schedule => schedule.id === scheduleId)) {
      throw new ProblemError(
        'UNKNOWN_LEVEL_ENTRY',
        `No schedule has id "${scheduleId}"`,
      );
    }
  }
}

function createLevelSnapshot(
  site: SiteDefinition,
  {name, entries}: NewAccessLevel,
): AuditSnapshot {
  const nameById = new Map(listAccessPoints(site).map(getIdAndName));
  const scheduleNameById = new Map(site.schedules.map(getIdAndName));
  return {
    name,
    entries: entries
      .map(
        ({targetId, scheduleId}) =>
          `${nameById.get(targetId)} (${scheduleNameById.get(scheduleId)})`,
      )
      .sort(),
  };
}

function getIdAndName(item: {id: string; name: string}): [string, string] {
  return [item.id, item.name];
}
