import type {BulkAcknowledgementMessage} from '../events/groupSchemas.js';
import type {EventMessage} from '../events/schemas.js';
import type {SocketMessage} from './messages.js';

/** Above this, a message for each alarm would send every console megabytes for one tap. */
const MAX_SEPARATE_MESSAGE_COUNT = 100;

type EventRun = [EventMessage, ...EventMessage[]];

/** Keeps the order of `messages`, and replaces each long run of one acknowledgement by one message. */
export function mergeAcknowledgements(
  messages: SocketMessage[],
): SocketMessage[] {
  if (messages.length <= MAX_SEPARATE_MESSAGE_COUNT) {
    return messages;
  }
  const runs: (EventRun | SocketMessage)[] = [];
  for (const message of messages) {
    const run = runs.at(-1);
    if (message.kind !== 'event' || !message.acknowledged || message.comments) {
      runs.push(message);
    } else if (Array.isArray(run) && isSameAcknowledgement(run[0], message)) {
      run.push(message);
    } else {
      runs.push([message]);
    }
  }
  return runs.flatMap<SocketMessage>(run =>
    Array.isArray(run) && run.length > MAX_SEPARATE_MESSAGE_COUNT
      ? createBulkMessage(run)
      : run,
  );
}

function isSameAcknowledgement(first: EventMessage, second: EventMessage) {
  return (
    first.ackAt === second.ackAt &&
    first.ackBy === second.ackBy &&
    first.ackComment === second.ackComment &&
    first.siteId === second.siteId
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
