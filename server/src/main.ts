import type {Logger} from 'pino';
import {waitForInstanceLock, type InstanceLock} from './db/instanceLock.js';
import {createPool} from './db/pool.js';
import {loadTransportSecurity} from './http/transportSecurity.js';
import {parseConfig, type Config} from './runtime/config.js';
import {loadEnvironmentFile} from './runtime/environmentFile.js';
import {createLogger} from './runtime/logger.js';
import {
  exitOnInstanceLockLost,
  exitWithError,
  stopOnSignal,
} from './runtime/processLifecycle.js';
import {startServer} from './server.js';
import {createAdapters} from './siteFile/adapters.js';
import {createHardware, createInstallation} from './siteFile/conversion.js';
import {loadSiteFile} from './siteFile/load.js';
import type {SiteFile} from './siteFile/schema.js';
import {readWebhooks} from './siteFile/webhooks.js';

const ADAPTER_CONNECTION_COUNT = 2;

/** An invalid variable does not stop the start, because the doors and the other recipients need the server. */
function loadWebhooks(siteFile: SiteFile, logger: Logger) {
  const {webhooks, errors} = readWebhooks(siteFile.webhooks, process.env);
  for (const {id, detail} of errors) {
    logger.error({webhookId: id, detail}, 'Webhook disabled');
  }
  return webhooks;
}

async function startProductionServer(
  config: Config,
  logger: Logger,
  instanceLock?: InstanceLock,
) {
  const transportSecurity = loadTransportSecurity(process.env);
  const siteFile = loadSiteFile(process.env);

  // A pool of its own, so that a large card upload cannot take the API's connections.
  const adapterDatabase = createPool(
    config.databaseUrl,
    logger,
    ADAPTER_CONNECTION_COUNT,
  );
  const server = await startServer({
    config,
    logger,
    installation: createInstallation(siteFile),
    hardware: createHardware(siteFile),
    webhooks: loadWebhooks(siteFile, logger),
    adapters: createAdapters(siteFile, process.env, {
      database: adapterDatabase,
      logger,
    }),
    instanceLock,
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

/** Validates the files now, so that a mistake shows before a failover. The start reads them again, as they may be months newer. */
function waitAsStandby(config: Config, logger: Logger) {
  loadTransportSecurity(process.env);
  loadWebhooks(loadSiteFile(process.env), logger);
  logger.info('Waiting for the instance lock');
  return waitForInstanceLock(config.databaseUrl, logger);
}

async function main() {
  loadEnvironmentFile();
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  // A standby that still waits has nothing to stop.
  let stopServer = async () => {};
  stopOnSignal(() => stopServer());

  const instanceLock = config.isStandby
    ? await waitAsStandby(config, logger)
    : undefined;
  const startup = startProductionServer(config, logger, instanceLock);
  stopServer = async () => (await startup).stop();
  await startup;
}

main().catch(exitWithError);
