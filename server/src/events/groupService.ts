import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {
  requireVisibleResource,
  type SiteScope,
} from '../authorization/siteAccess.js';
import {createKeysetPage, type Page} from '../common/pagination.js';
import {ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import type {AlarmGroupCache} from './groupCache.js';
import {
  findAlarmGroupState,
  getGroupSortKey,
  updateGroupAcknowledgement,
} from './groupRepository.js';
import type {
  AlarmGroup,
  AlarmGroupQuery,
  GroupAcknowledgement,
  GroupAcknowledgementRequest,
} from './groupSchemas.js';
import type {EventPipeline} from './pipeline.js';
import {findEvent} from './repository.js';
import {
  createAcknowledgementAuditEntry,
  requireUnacknowledgedAlarm,
} from './service.js';

/** Bounds how long one transaction holds the event writer lock, which new events and commands wait for. */
export const ALARMS_PER_TRANSACTION = 500;

export async function listAlarmGroups(
  scope: SiteScope,
  {alarmGroupCache}: {alarmGroupCache: AlarmGroupCache},
  query: AlarmGroupQuery,
): Promise<Page<AlarmGroup>> {
  const groups = await alarmGroupCache.findGroups(query, scope);
  return createKeysetPage(groups, query.limit, getGroupSortKey);
}

/**
 * Acknowledges the group's alarms up to `lastAlarmId`, oldest first. Each transaction has its own
 * audit entry, so the trail is exact when a failure leaves the newer alarms open for a retry.
 */
export async function acknowledgeAlarmGroup(
  actor: Actor,
  {events}: {events: EventPipeline},
  input: GroupAcknowledgementRequest & {id: string},
): Promise<GroupAcknowledgement> {
  const acknowledgement = {
    time: new Date(),
    operatorName: actor.displayName,
    comment: input.comment || null,
  };
  let acknowledgedCount = 0;

  async function acknowledgeNextAlarms(transaction: Queryable) {
    const {group} = await getGroupState(actor, transaction, input.id);
    const alarmIds = group
      ? await updateGroupAcknowledgement(
          transaction,
          {...group, lastAlarmId: input.lastAlarmId},
          acknowledgement,
          ALARMS_PER_TRANSACTION,
        )
      : [];
    const lastId = alarmIds.at(-1);
    if (group && lastId) {
      const entry = createAcknowledgementAuditEntry(
        {...group.latestAlarm, id: lastId},
        acknowledgement.comment,
      );
      await insertAuditEntry(transaction, actor, {
        ...entry,
        after: {...entry.after, alarmCount: alarmIds.length},
      });
    }
    return alarmIds.length;
  }

  let result: GroupAcknowledgement | undefined;
  while (!result) {
    result = await events.runInTransaction(async transaction => {
      const alarmCount = await acknowledgeNextAlarms(transaction);
      acknowledgedCount += alarmCount;
      if (alarmCount === ALARMS_PER_TRANSACTION) {
        return undefined;
      }
      const state = await getGroupState(actor, transaction, input.id);
      if (acknowledgedCount === 0) {
        await refuseAcknowledgement(transaction, state.siteId, input);
      }
      return storeWriteResult(transaction, actor, {
        ...state,
        acknowledgedCount,
      });
    });
  }
  return result;
}

async function getGroupState(actor: Actor, database: Queryable, id: string) {
  return requireVisibleResource(
    actor,
    await findAlarmGroupState(database, id),
    'alarm group',
    id,
  );
}

/** Throws ALREADY_ACKNOWLEDGED, with `ackBy` when `lastAlarmId` is an alarm of the group's site. */
async function refuseAcknowledgement(
  database: Queryable,
  siteId: string | null,
  {id, lastAlarmId}: {id: string; lastAlarmId: string},
): Promise<never> {
  const lastAlarm = await findEvent(database, lastAlarmId);
  if (lastAlarm?.siteId === siteId) {
    requireUnacknowledgedAlarm(lastAlarm);
  }
  throw new ProblemError(
    'ALREADY_ACKNOWLEDGED',
    `Alarm group ${id} has no unacknowledged alarm up to lastAlarmId ${lastAlarmId}`,
  );
}
