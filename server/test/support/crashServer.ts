import {fork} from 'node:child_process';
import {once} from 'node:events';
import pg from 'pg';
import {onTestFinished} from 'vitest';
import {createTestEnvironment} from '../../dev/environment.js';
import {ADVISORY_LOCK_KEYS} from '../../src/db/advisoryLocks.js';
import type {TestServer} from './testServer.js';

type CrashOptions = {
  environment?: NodeJS.ProcessEnv;
  reachCrashPoint: () => Promise<unknown>;
  afterCrash?: () => unknown;
};

/** Replaces the server by a child process, kills that once `reachCrashPoint` resolves, and starts the server again. */
export function crashServer(
  server: TestServer,
  {environment, reachCrashPoint, afterCrash}: CrashOptions,
): Promise<void> {
  const {databaseUrl} = server.context.config;
  return server.restart(async () => {
    const child = fork(new URL('serverProcess.ts', import.meta.url), {
      execArgv: ['--import', 'tsx'],
      env: createTestEnvironment(databaseUrl, {
        ...environment,
        PORT: new URL(server.url).port,
      }),
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    await once(child, 'message');
    await reachCrashPoint();
    child.kill('SIGKILL');
    await once(child, 'exit');
    await waitForInstanceLockRelease(databaseUrl);
    await afterCrash?.();
  });
}

async function waitForInstanceLockRelease(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('SELECT pg_advisory_xact_lock($1)', [
    ADVISORY_LOCK_KEYS.instance,
  ]);
  await client.end();
}
