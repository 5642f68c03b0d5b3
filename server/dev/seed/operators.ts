import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {findOperatorForUpdate} from '../../src/auth/operatorRepository.js';
import {hashPassword} from '../../src/auth/passwords.js';
import {roleSchema} from '../../src/authorization/permissions.js';
import type {Queryable} from '../../src/db/pool.js';
import {insertOperator} from '../../src/operators/repository.js';

const loginSchema = z.object({
  username: z.string(),
  password: z.string(),
  displayName: z.string(),
  role: roleSchema,
  siteIds: z.array(z.string()).optional(),
});

export type SeedOperator = {operatorId: string; displayName: string};

export function readDevLogins() {
  const fileUrl = new URL('../operators.json', import.meta.url);
  return z.array(loginSchema).parse(JSON.parse(readFileSync(fileUrl, 'utf8')));
}

export async function seedOperators(database: Queryable): Promise<void> {
  await Promise.all(
    readDevLogins().map(
      async ({username, password, displayName, role, siteIds}) =>
        insertOperator(database, {
          username,
          displayName,
          passwordHash: await hashPassword(password),
          roles: [role],
          siteIds,
        }),
    ),
  );
}

export async function getSeedOperator(
  database: Queryable,
  username: string,
): Promise<SeedOperator> {
  const operator = await findOperatorForUpdate(database, username);
  if (!operator) {
    throw new Error(`operators.json has no username "${username}"`);
  }
  return {operatorId: operator.id, displayName: operator.displayName};
}
