import {hashPassword} from '../../src/auth/passwords.js';
import {createToken} from '../../src/auth/tokens.js';
import {startTwoStepSetup} from '../../src/auth/twoStep.js';
import type {AppContext} from '../../src/api/context.js';
import {insertOperator} from '../../src/operators/repository.js';

/** Adds operators in other states to the list. Nobody knows their password until an administrator resets it. */
export async function seedColleagues(context: AppContext): Promise<void> {
  const {database} = context;
  const passwordHash = await hashPassword(createToken());
  const insertGuard = (username: string, displayName: string, siteId: string) =>
    insertOperator(database, {
      username,
      displayName,
      passwordHash,
      roles: ['guard'],
      siteIds: [siteId],
    });

  const enrolledGuard = await insertGuard('smarino', 'Sam Marino', 'warehouse');
  await startTwoStepSetup(context, database, enrolledGuard);
  await insertGuard('kosei', 'Kwame Osei', 'office');
  await insertGuard('lbrandt', 'Lena Brandt', 'warehouse');
  await database.query(`
    UPDATE two_step_keys SET confirmed_at = now() - interval '6 days';
    UPDATE operators SET last_sign_in_at = now() - interval '3 hours' WHERE username = 'smarino';
    UPDATE operators SET last_sign_in_at = now() - interval '1 day', locked_until = now() + interval '15 minutes'
      WHERE username = 'kosei';
    UPDATE operators SET last_sign_in_at = now() - interval '40 days', is_disabled = true WHERE username = 'lbrandt'`);
}
