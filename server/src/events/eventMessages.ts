import type {BulkAcknowledgementMessage} from './groupSchemas.js';
import type {EventMessage, SecurityEvent} from './schemas.js';

/** Above this, a message for each alarm would send every console megabytes for one tap. */
const MAX_SEPARATE_ACKNOWLEDGEMENT_COUNT = 100;

type EventRun = [SecurityEvent, ...SecurityEvent[]];

/** Keeps the order of `events`, and replaces each long run of one acknowledgement by one message. */
export function createEventMessages(
  events: SecurityEvent[],
): (EventMessage | BulkAcknowledgementMessage)[] {
  const runs: EventRun[] = [];
  for (const event of events) {
    const run = runs.at(-1);
    if (run && isSameAcknowledgement(run[0], event)) {
      run.push(event);
    } else {
      runs.push([event]);
    }
  }
  return runs.flatMap<EventMessage | BulkAcknowledgementMessage>(run =>
    run.length > MAX_SEPARATE_ACKNOWLEDGEMENT_COUNT
      ? createBulkMessage(run)
      : run.map(event => ({kind: 'event', ...event})),
  );
}

function isSameAcknowledgement(first: SecurityEvent, second: SecurityEvent) {
  return (
    first.acknowledged &&
    first.ackAt === second.ackAt &&
    first.ackBy === second.ackBy &&
    first.ackComment === second.ackComment &&
    first.siteId === second.siteId &&
    !first.comments &&
    !second.comments
  );
}

function createBulkMessage(run: EventRun): BulkAcknowledgementMessage {
  const {siteId, ackAt, ackBy, ackComment} = run[0];
  return {
    kind: 'bulkAcknowledgement',
    eventIds: run.map(event => event.id),
    changeSequence: Math.max(...run.map(event => event.changeSequence)),
    siteId,
    ackAt,
    ackBy,
    ackComment,
  };
}
