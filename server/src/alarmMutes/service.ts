import type {Pool} from 'pg';
import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {hasSiteAccess, requireSiteAccess} from '../authorization/siteAccess.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import type {Publisher} from '../common/publisher.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import {
  deleteMutes,
  findActiveMutes,
  upsertMute,
} from '../events/muteRepository.js';
import type {
  AlarmMute,
  AlarmMuteMessage,
  MuteRequest,
} from '../events/muteSchemas.js';
import type {EventPipeline} from '../events/pipeline.js';
import {listEventSources} from '../events/sources.js';
import type {Installation} from '../installation/definition.js';
import {isMutableEventType} from '../sharedRules/alarmMutes.js';
import {createRemainingAlarms} from './remainingAlarms.js';

export type MuteContext = {
  database: Pool;
  equipment: EquipmentSupervisor;
  events: EventPipeline;
  installation: Installation;
  realtime: Publisher<AlarmMuteMessage>;
};

export async function listMutes(
  actor: Actor,
  {database}: MuteContext,
): Promise<AlarmMute[]> {
  const mutes = await findActiveMutes(database, new Date());
  return mutes.filter(mute => hasSiteAccess(actor, mute.siteIds, 'some'));
}

export async function muteAlarms(
  actor: Actor,
  {events, installation, realtime}: MuteContext,
  {sourceId, type, durationMinutes, reason}: MuteRequest,
): Promise<AlarmMute> {
  const source = requireChangeable(
    actor,
    listEventSources(installation).find(({id}) => id === sourceId),
    'event source',
    sourceId,
  );
  if (!isMutableEventType(type)) {
    throw new ProblemError(
      'ALARM_NOT_MUTABLE',
      `Events of type ${type} cannot be muted`,
    );
  }
  // The event writer lock orders the mute with the events that it concerns.
  const mute = await events.runInTransaction(async transaction => {
    const startedAt = new Date();
    const previousMute = (await findActiveMutes(transaction, startedAt)).find(
      other => other.sourceId === sourceId && other.type === type,
    );
    const storedMute = await upsertMute(transaction, {
      sourceId,
      sourceName: source.name,
      siteIds: source.siteIds,
      type,
      reason,
      operatorName: actor.displayName,
      startedAt,
      endsAt: new Date(startedAt.getTime() + durationMinutes * 60_000),
    });
    await insertAuditEntry(transaction, actor, {
      action: 'muteAlarm',
      targetName: source.name,
      siteIds: source.siteIds,
      before: previousMute && createMuteSnapshot(previousMute),
      after: createMuteSnapshot(storedMute),
    });
    return storeWriteResult(transaction, actor, storedMute);
  });
  realtime.publish([
    {kind: 'alarmMute', id: mute.id, siteIds: mute.siteIds, mute},
  ]);
  return mute;
}

export async function unmuteAlarms(
  actor: Actor,
  context: MuteContext,
  id: string,
): Promise<void> {
  const endedMute = await context.events.runInTransaction(
    async (transaction, writeEvents) => {
      // A refusal rolls the deletion back.
      const [deletedMute] = await deleteMutes(transaction, [id]);
      const mute = requireChangeable(actor, deletedMute, 'alarm mute', id);
      await insertAuditEntry(transaction, actor, {
        action: 'unmuteAlarm',
        targetName: mute.sourceName,
        siteIds: mute.siteIds,
        before: createMuteSnapshot(mute),
      });
      await writeEvents(
        await createRemainingAlarms(transaction, context.equipment, [mute]),
      );
      await storeWriteResult(transaction, actor, null);
      return mute;
    },
  );
  publishEndedMutes(context, [endedMute]);
}

export function publishEndedMutes(
  {realtime}: MuteContext,
  mutes: AlarmMute[],
): void {
  realtime.publish(
    mutes.map(({id, siteIds}) => ({
      kind: 'alarmMute',
      id,
      siteIds,
      mute: null,
    })),
  );
}

/** A mute of a shared controller hides its alarms at every site, so changing it takes all of them. */
function requireChangeable<Resource extends {siteIds: string[] | null}>(
  actor: Actor,
  resource: Resource | undefined,
  resourceName: string,
  id: string,
): Resource {
  if (!resource || !hasSiteAccess(actor, resource.siteIds, 'some')) {
    throw createNotFoundProblem(resourceName, id);
  }
  requireSiteAccess(actor, resource.siteIds);
  return resource;
}

export function createMuteSnapshot({type, reason, endsAt}: AlarmMute) {
  return {eventType: type, muteReason: reason, endsAt};
}
