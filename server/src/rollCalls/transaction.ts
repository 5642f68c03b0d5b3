import type {Pool} from 'pg';
import type {Publisher} from '../common/publisher.js';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import type {Queryable} from '../db/pool.js';
import {
  createDraft,
  type AccessPointSource,
  type RollCallDraft,
} from './draft.js';
import type {RollCall, RollCallChange, RollCallMessage} from './schemas.js';

export type RollCallWriteContext = {
  database: Pool;
  equipment: AccessPointSource;
  realtime: Publisher<RollCallMessage>;
};

type ChangeRollCall = (
  rollCall: RollCall,
  edit?: (draft: RollCallDraft) => Promise<void>,
) => Promise<RollCallChange>;

/**
 * Runs roll call writes one at a time, and publishes their changes after the commit.
 * `changeRollCall` applies the pending swipes before `edit`, so a mark or the end follows every stored swipe.
 */
export async function runRollCallTransaction<Result>(
  {database, equipment, realtime}: RollCallWriteContext,
  operation: (
    transaction: Queryable,
    changeRollCall: ChangeRollCall,
  ) => Promise<Result>,
): Promise<Result> {
  const messages: RollCallMessage[] = [];
  const result = await runInLockedTransaction(
    database,
    'rollCallWriter',
    transaction =>
      operation(transaction, async (rollCall, edit) => {
        const draft = createDraft(transaction, equipment, rollCall);
        await draft.catchUp();
        await edit?.(draft);
        const change = await draft.save();
        if (change.rollCall.revision > rollCall.revision) {
          messages.push({kind: 'rollCall', ...change});
        }
        return change;
      }),
  );
  realtime.publish(messages);
  return result;
}
