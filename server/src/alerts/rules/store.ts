import type {Pool} from 'pg';
import {runInLockedTransaction} from '../../db/advisoryLocks.js';
import type {Queryable} from '../../db/pool.js';
import type {StoredRule} from '../schemas.js';
import {findRules} from './repository.js';

export type RuleStore = Awaited<ReturnType<typeof loadRuleStore>>;

/** Holds the committed rules in memory, so that an event that matches none costs no query. */
export async function loadRuleStore(database: Pool) {
  let rules: readonly StoredRule[] = await findRules(database);

  return {
    listRules: () => rules,
    findRule: (ruleId: string) => rules.find(({id}) => id === ruleId),
    /** Runs `operation` under the alert writer lock, and applies its changes to the rules once they have committed. */
    async runTransaction<Result>(
      operation: (transaction: Queryable) => Promise<Result>,
    ): Promise<Result> {
      const committed = await runInLockedTransaction(
        database,
        'alertWriter',
        async transaction => ({
          result: await operation(transaction),
          rules: await findRules(transaction),
        }),
      );
      rules = committed.rules;
      return committed.result;
    },
  };
}
