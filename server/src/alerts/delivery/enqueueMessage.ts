import type {Queryable} from '../../db/pool.js';
import type {AlertGroup, AlertMessage, StoredRule} from '../schemas.js';
import {insertMessage} from './messageRepository.js';

const MAX_GROUP_COUNT = 20;

type NewMessage = {
  rule: StoredRule;
  kind: AlertMessage['kind'];
  groups: AlertGroup[];
  recipients: string[];
};

/** `transaction` must hold the alert writer lock. */
export async function enqueueMessage(
  transaction: Queryable,
  {rule, kind, groups, recipients}: NewMessage,
): Promise<AlertMessage> {
  const content = {
    kind,
    createdAt: new Date().toISOString(),
    groups: [...groups].sort(compareGroups).slice(0, MAX_GROUP_COUNT),
    eventCount: groups.reduce((sum, group) => sum + group.eventCount, 0),
  };
  return {
    id: await insertMessage(transaction, rule, content, recipients),
    ...content,
    deliveries: recipients.map(recipient => ({
      recipient,
      status: 'pending',
      attemptCount: 0,
      lastAttemptAt: null,
      cause: null,
      httpStatus: null,
    })),
  };
}

/** Worst first, and then newest first. */
function compareGroups(left: AlertGroup, right: AlertGroup): number {
  return (
    right.priority - left.priority ||
    right.lastTime.localeCompare(left.lastTime)
  );
}
