import {createUhppoteAdapter} from './adapters/uhppote/adapter.js';
import {createCardDigestRepository} from './adapters/uhppote/repository.js';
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
import {
  createSiteDefinition,
  createUhppoteSettings,
} from './siteFile/conversion.js';
import {loadSiteFile} from './siteFile/load.js';
import {createOptionalAdapters} from './siteFile/optionalAdapters.js';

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
    adapters: {
      accessControl: createUhppoteAdapter(
        createUhppoteSettings(siteFile),
        createCardDigestRepository(adapterDatabase),
        logger,
      ),
      ...createOptionalAdapters(siteFile, process.env, logger),
    },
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
