import {createPool} from './db/pool.js';
import {loadTransportSecurity} from './http/transportSecurity.js';
import {parseConfig} from './runtime/config.js';
import {loadEnvironmentFile} from './runtime/environmentFile.js';
import {createLogger} from './runtime/logger.js';
import {
  exitOnInstanceLockLost,
  exitWithError,
  stopOnSignal,
} from './runtime/processLifecycle.js';
import {startServer} from './server.js';
import {createAdapters} from './siteFile/adapters.js';
import {createSiteDefinition} from './siteFile/conversion.js';
import {loadSiteFile} from './siteFile/load.js';

const ADAPTER_CONNECTION_COUNT = 2;

async function startProductionServer() {
  loadEnvironmentFile();
  const config = parseConfig(process.env);
  const transportSecurity = loadTransportSecurity(process.env);
  const siteFile = loadSiteFile(process.env);
  const logger = createLogger(config.logLevel);

  // A pool of its own, so that a large card upload cannot take the API's connections.
  const adapterDatabase = createPool(
    config.databaseUrl,
    logger,
    ADAPTER_CONNECTION_COUNT,
  );
  const server = await startServer({
    config,
    logger,
    installation: createSiteDefinition(siteFile),
    adapters: createAdapters(siteFile, process.env, {
      database: adapterDatabase,
      logger,
    }),
    onInstanceLockLost: exitOnInstanceLockLost,
    ...transportSecurity,
  });
  const protocol = transportSecurity.tls ? 'https' : 'http';
  logger.info({protocol, host: config.host, port: server.port}, 'Listening');

  return {
    async stop() {
      logger.info('Stopping');
      await server.stop();
      await adapterDatabase.end();
    },
  };
}

const startup = startProductionServer().catch(exitWithError);
stopOnSignal(async () => (await startup).stop());
