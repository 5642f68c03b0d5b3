import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import type {Operator} from '../../src/auth/operatorRepository.js';
import {hashPassword} from '../../src/auth/passwords.js';
import {
  PERMISSIONS_BY_ROLE,
  type Permission,
} from '../../src/authorization/permissions.js';
import {createSession} from '../../src/auth/sessionService.js';
import {insertOperator} from '../../src/operators/repository.js';
import type {TestServer} from './testServer.js';

export const TEST_PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(TEST_PASSWORD);

export type SignedInOperator = Operator & {token: string; api: supertest.Agent};

export function createOperator(
  server: TestServer,
  permissions: Permission[] = PERMISSIONS_BY_ROLE.administrator,
  displayName = 'Test operator',
  siteIds: string[] | null = null,
): Promise<Operator> {
  return insertOperator(server.context.database, {
    username: randomUUID(),
    displayName,
    passwordHash,
    permissions,
    siteIds,
  });
}

/** Creates an operator with a session. `api` sends requests with its token. */
export async function signInOperator(
  server: TestServer,
  permissions?: Permission[],
  displayName?: string,
  siteIds?: string[] | null,
): Promise<SignedInOperator> {
  const operator = await createOperator(
    server,
    permissions,
    displayName,
    siteIds,
  );
  const {database, config} = server.context;
  const {token} = await createSession(
    database,
    operator,
    config.sessionLifetimeMs,
  );
  return {
    ...operator,
    token,
    api: supertest.agent(server.url).auth(token, {type: 'bearer'}),
  };
}

/** Like `signInOperator`, for an operator who has only `siteIds`. */
export function signInSiteOperator(
  server: TestServer,
  siteIds: string[],
  permissions?: Permission[],
): Promise<SignedInOperator> {
  return signInOperator(server, permissions, undefined, siteIds);
}
