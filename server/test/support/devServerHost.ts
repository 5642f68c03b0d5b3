/**
 * Runs the dev servers of one Playwright worker, one at a time, so that the modules load and the
 * migrations run once. A message `{seed}` starts a server on a new database, and `{}` stops it.
 */
import {on} from 'node:events';
import PgBoss from 'pg-boss';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/databaseAdministration.js';
import {startDevServer, type DevServer} from '../../dev/devServer.js';
import {
  markSeedFinished,
  prepareDevDatabase,
} from '../../dev/seed/devDatabase.js';
import {seedOperators} from '../../dev/seed/operators.js';
import {createPool} from '../../src/db/pool.js';
import {createLogger} from '../../src/runtime/logger.js';

type HostRequest = {seed?: 'minimal' | 'full'};

async function seedTemplateDatabase(databaseUrl: string): Promise<void> {
  await prepareDevDatabase(databaseUrl);
  const pool = createPool(databaseUrl, createLogger('silent'));
  await pool.query(PgBoss.getConstructionPlans('pgboss'));
  await seedOperators(pool);
  await markSeedFinished(pool);
  await pool.end();
}

async function startFromTemplate(templateUrl: string): Promise<DevServer> {
  const databaseUrl = await createTemporaryDatabase(
    new URL(templateUrl).pathname.slice(1),
  );
  const server = await startDevServer({
    DATABASE_URL: databaseUrl,
    DEV_DATABASE: 'persistent',
    DEV_SEED: 'minimal',
  });
  return {
    urls: server.urls,
    stop: () => server.stop().then(() => dropDatabase(databaseUrl)),
  };
}

const requests = on(process, 'message', {close: ['disconnect']});
// Ctrl+C reaches the whole process group. The worker's exit then closes the channel, after which the databases are dropped.
process.on('SIGINT', () => {});

const templateUrl = await createTemporaryDatabase();
let server: DevServer | undefined;
try {
  await seedTemplateDatabase(templateUrl);
  for await (const [{seed}] of requests as AsyncIterable<[HostRequest]>) {
    await server?.stop();
    server = undefined;
    if (seed === 'minimal') {
      server = await startFromTemplate(templateUrl);
    } else if (seed === 'full') {
      // The demo data is not copied, because seeding also sets the simulator's state.
      server = await startDevServer({
        DEV_DATABASE: 'temporary',
        DEV_SEED: 'full',
      });
    }
    process.send?.(server?.urls ?? {});
  }
} finally {
  await server?.stop();
  await dropDatabase(templateUrl);
}
process.exit();
