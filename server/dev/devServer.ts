import {createServer} from 'node:http';
import {parseConfig} from '../src/runtime/config.js';
import {closeHttpServer, listenOnPort} from '../src/http/listener.js';
import {createLogger} from '../src/runtime/logger.js';
import {exitOnInstanceLockLost} from '../src/runtime/processLifecycle.js';
import {startServer} from '../src/server.js';
import {
  createTemporaryDatabase,
  dropDatabase,
} from './databaseAdministration.js';
import {demoInstallation} from './demoInstallation.js';
import {readDevEnvironment} from './environment.js';
import {startMailSink} from './mail/mailSink.js';
import {createMailRouter} from './mail/routes.js';
import {startWebhookSink} from './mail/webhookSink.js';
import {seedDemoData} from './seed/demoData.js';
import {markSeedFinished, prepareDevDatabase} from './seed/devDatabase.js';
import {seedOperators} from './seed/operators.js';
import {parseDevSettings} from './settings.js';
import {createActivityGenerator} from './simulator/activityGenerator.js';
import {createControlApi} from './simulator/controlApi.js';
import {createEquipmentSimulator} from './simulator/equipmentSimulator.js';

export type DevServerUrls = {apiUrl: string; simulatorUrl: string};
export type DevServer = {urls: DevServerUrls; stop: () => Promise<void>};

/** Starts the server with the simulator and the mail and webhook sinks. `overrides` take precedence over the environment. */
export async function startDevServer(
  overrides?: NodeJS.ProcessEnv,
): Promise<DevServer> {
  const cleanupSteps: (() => unknown)[] = [];

  async function stopDevServer() {
    for (const cleanupStep of cleanupSteps.splice(0).reverse()) {
      await cleanupStep();
    }
  }

  try {
    return {
      urls: await startComponents(cleanupSteps, overrides),
      stop: stopDevServer,
    };
  } catch (error) {
    await stopDevServer();
    throw error;
  }
}

async function startComponents(
  cleanupSteps: (() => unknown)[],
  overrides?: NodeJS.ProcessEnv,
): Promise<DevServerUrls> {
  const mailSink = await startMailSink();
  cleanupSteps.push(mailSink.stop);

  const webhookSink = await startWebhookSink();
  cleanupSteps.push(webhookSink.stop);

  const environment = {
    LOG_LEVEL: 'warn',
    MAIL_FROM: 'reports@lintel.example',
    ...readDevEnvironment(),
    ...overrides,
    // The browser tests send reports, and .env may name a real mail server.
    SMTP_URL: mailSink.smtpUrl,
  };
  const settings = parseDevSettings(environment);
  const config = parseConfig(environment);

  if (settings.isDatabaseTemporary) {
    config.databaseUrl = await createTemporaryDatabase();
    cleanupSteps.push(() => dropDatabase(config.databaseUrl));
  }
  const {isSeeded} = await prepareDevDatabase(config.databaseUrl);

  const simulator = createEquipmentSimulator(demoInstallation);
  const server = await startServer({
    config,
    logger: createLogger(config.logLevel),
    installation: demoInstallation,
    webhooks: [
      webhookSink.createWebhook('guards-chat', 'Guards’ chat'),
      webhookSink.createWebhook('failing-pager', 'Pager (always fails)'),
    ],
    adapters: simulator.adapters,
    onInstanceLockLost: exitOnInstanceLockLost,
    browserOrigins: settings.browserOrigins,
    getApiVersion: simulator.getApiVersion,
  });
  cleanupSteps.push(server.stop);

  if (!isSeeded) {
    await seedOperators(server.context.database);
    if (settings.hasDemoData) {
      await seedDemoData(server.context, simulator);
    }
    await markSeedFinished(server.context.database);
  }

  const generator = createActivityGenerator(demoInstallation, simulator);
  generator.setEnabled(settings.hasDemoData);
  cleanupSteps.push(() => generator.setEnabled(false));

  const controlServer = createServer(
    createControlApi(simulator, generator, server.context.logger).use(
      createMailRouter(mailSink, webhookSink),
    ),
  );
  const simulatorPort = await listenOnPort(
    controlServer,
    config.host,
    settings.simulatorPort,
  );
  cleanupSteps.push(() => closeHttpServer(controlServer));

  return {
    apiUrl: formatUrl(config.host, server.port),
    simulatorUrl: formatUrl(config.host, simulatorPort),
  };
}

function formatUrl(host: string, port: number): string {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
