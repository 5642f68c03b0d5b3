import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {EventPipeline} from './pipeline.js';
import {appendComment} from './repository.js';
import {MAX_COMMENT_COUNT, type SecurityEvent} from './schemas.js';
import {getEvent} from './service.js';

export function commentOnAlarm(
  actor: Actor,
  {events}: {events: EventPipeline},
  {id, comment}: {id: string; comment: string},
): Promise<SecurityEvent> {
  return events.runInTransaction(async transaction => {
    const event = await getEvent(actor, transaction, id);
    requireCommentableAlarm(event);
    await insertAuditEntry(transaction, actor, {
      action: 'commentOnAlarm',
      targetId: event.id,
      targetName: event.message,
      siteIds: event.siteId,
      after: {eventType: event.type, comment},
    });
    const commentedEvent = await appendComment(transaction, event.id, {
      time: new Date().toISOString(),
      operatorName: actor.displayName,
      comment,
    });
    return storeWriteResult(transaction, actor, commentedEvent);
  });
}

function requireCommentableAlarm({
  id,
  acknowledged,
  comments = [],
}: SecurityEvent): void {
  if (!acknowledged) {
    throw new ProblemError(
      'ALARM_NOT_ACKNOWLEDGED',
      `Event ${id} is not an acknowledged alarm`,
    );
  }
  if (comments.length >= MAX_COMMENT_COUNT) {
    throw new ProblemError(
      'TOO_MANY_COMMENTS',
      `Event ${id} already has the maximum of ${MAX_COMMENT_COUNT} comments`,
    );
  }
}
