import type {AccessLevelMessage} from '../accessLevels/schemas.js';
import {createCardMessages} from '../cardSync/cardMessages.js';
import type {CardMessage} from '../cardSync/schemas.js';
import type {CardWriteContext} from './context.js';

/** Notifies consoles and the sync workers of a committed change. `changedLevelIds` gained or lost cards. */
export function publishCardChange(
  context: CardWriteContext,
  change: CardMessage['change'],
  cardIds: string[],
  changedLevelIds: string[],
): void {
  context.realtime.publish([
    ...createCardMessages(change, cardIds),
    ...changedLevelIds.map((id): AccessLevelMessage => ({
      kind: 'accessLevel',
      id,
      change: 'updated',
    })),
  ]);
  context.cardSync.processQueue();
}
