import type {Pool} from 'pg';
import {insertAuditEntry, type NewAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {
  hasSiteAccess,
  narrowScope,
  requireVisibleResource,
  type SiteScope,
} from '../authorization/siteAccess.js';
import {createKeysetPage} from '../common/pagination.js';
import {ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {getTimeSortKey} from '../db/timeOrderedPage.js';
import type {Installation} from '../installation/definition.js';
import {MIN_ALARM_PRIORITY} from './eventTypes.js';
import {searchEvents} from './nameSearch.js';
import type {EventPipeline} from './pipeline.js';
import {
  findChangedEvents,
  findEvent,
  findLatestChangeSequence,
  updateAcknowledgement,
} from './repository.js';
import type {
  EventChanges,
  EventChangesQuery,
  EventPage,
  EventQuery,
  SecurityEvent,
} from './schemas.js';
import {listEventSources} from './sources.js';

type EventContext = {database: Pool; events: EventPipeline};

export async function listEvents(
  scope: SiteScope,
  {database}: EventContext,
  query: EventQuery,
): Promise<EventPage> {
  // Read first: a change that commits between the two queries is then repeated by catch-up, not missed.
  const changeSequence = await findLatestChangeSequence(database);
  const events = await searchEvents(
    database,
    query,
    narrowScope(scope, query.siteId),
  );
  return {
    ...createKeysetPage(events, query.limit, getTimeSortKey),
    changeSequence,
  };
}

export async function listEventChanges(
  actor: Actor,
  {database}: EventContext,
  {afterSequence, limit}: EventChangesQuery,
): Promise<EventChanges> {
  const latestSequence = await findLatestChangeSequence(database);
  const events = await findChangedEvents(
    database,
    afterSequence,
    limit + 1,
    actor,
  );
  const items = events.slice(0, limit);
  const hasMore = events.length > limit;
  // The last page also passes the events of other sites, so that the next catch-up does not read them again.
  const changeSequence = Math.max(
    items.at(-1)?.changeSequence ?? 0,
    hasMore ? 0 : latestSequence,
  );
  return {
    items,
    nextCursor: hasMore ? String(changeSequence) : null,
    changeSequence,
  };
}

export async function getEvent(
  actor: Actor,
  database: Queryable,
  id: string,
): Promise<SecurityEvent> {
  return requireVisibleResource(
    actor,
    await findEvent(database, id),
    'event',
    id,
  );
}

export function listVisibleEventSources(
  actor: Actor,
  installation: Installation,
) {
  return listEventSources(installation)
    .filter(({siteIds}) => hasSiteAccess(actor, siteIds, 'some'))
    .map(({id, type, name}) => ({id, type, name}));
}

export function acknowledgeAlarm(
  actor: Actor,
  context: EventContext,
  input: {id: string; comment?: string},
): Promise<SecurityEvent> {
  // The event writer lock serializes acknowledgements, so the first one wins.
  return context.events.runInTransaction(async transaction => {
    const event = await getEvent(actor, transaction, input.id);
    requireUnacknowledgedAlarm(event);

    const comment = input.comment || null;
    await insertAuditEntry(
      transaction,
      actor,
      createAcknowledgementAuditEntry(event, comment),
    );
    const acknowledgedEvent = await updateAcknowledgement(
      transaction,
      event.id,
      {
        time: new Date(),
        operatorName: actor.displayName,
        comment,
      },
    );
    return storeWriteResult(transaction, actor, acknowledgedEvent);
  });
}

export function createAcknowledgementAuditEntry(
  event: SecurityEvent,
  comment: string | null,
): NewAuditEntry {
  return {
    action: 'acknowledgeAlarm',
    targetId: event.id,
    targetName: event.message,
    siteIds: event.siteId,
    before: {eventType: event.type, acknowledged: false},
    after: {eventType: event.type, acknowledged: true, comment},
  };
}

export function requireUnacknowledgedAlarm(event: SecurityEvent): void {
  const {id, priority, ackAt, ackBy, ackComment} = event;
  if (priority < MIN_ALARM_PRIORITY) {
    throw new ProblemError(
      'EVENT_NOT_ALARM',
      `Event ${id} has priority ${priority}; an alarm has ${MIN_ALARM_PRIORITY} or higher`,
    );
  }
  if (ackAt !== null && ackBy !== null) {
    throw new ProblemError(
      'ALREADY_ACKNOWLEDGED',
      `Event ${id} was acknowledged by "${ackBy}" at ${ackAt}`,
      {ackAt, ackBy, ackComment},
    );
  }
}
