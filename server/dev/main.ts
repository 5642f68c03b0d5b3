import {createServer} from 'node:http';
import {parseConfig} from '../src/runtime/config.js';
import {closeHttpServer, listenOnPort} from '../src/http/listener.js';
import {createLogger} from '../src/runtime/logger.js';
import {
  exitOnInstanceLockLost,
  exitWithError,
  stopOnSignal,
} from '../src/runtime/processLifecycle.js';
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
import {readDevLogins, seedOperators} from './seed/operators.js';
import {parseDevSettings} from './settings.js';
import {createActivityGenerator} from './simulator/activityGenerator.js';
import {createControlApi} from './simulator/controlApi.js';
import {createEquipmentSimulator} from './simulator/equipmentSimulator.js';

/** Sent to a parent process that forked this one, once both listeners are ready. */
type ReadyMessage = {apiUrl: string; simulatorUrl: string};

const cleanupSteps: (() => unknown)[] = [];

async function startDevServer(): Promise<ReadyMessage> {
  const mailSink = await startMailSink();
  cleanupSteps.push(mailSink.stop);

  const webhookSink = await startWebhookSink();
  cleanupSteps.push(webhookSink.stop);

  const environment = {
    LOG_LEVEL: 'warn',
    MAIL_FROM: 'reports@lintel.example',
    ...readDevEnvironment(),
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

async function stopDevServer(): Promise<void> {
  for (const cleanupStep of cleanupSteps.splice(0).reverse()) {
    await cleanupStep();
  }
}

function formatUrl(host: string, port: number): string {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

function printAddressesAndLogins({apiUrl, simulatorUrl}: ReadyMessage): void {
  console.log(`API        ${apiUrl}`);
  console.log(`Simulator  ${simulatorUrl}`);
  console.log(`Inbox      ${simulatorUrl}/inbox`);
  for (const {username, password} of readDevLogins()) {
    console.log(`Login      ${username} / ${password}`);
  }
}

const startup = startDevServer().catch(async (error: unknown) => {
  await stopDevServer();
  return exitWithError(error);
});
stopOnSignal(() => startup.then(stopDevServer));
// The IPC channel also closes when the parent crashes, so this process never outlives it.
process.on('disconnect', () => process.emit('SIGTERM'));

const readyMessage = await startup;
printAddressesAndLogins(readyMessage);
if (process.connected) {
  process.send?.(readyMessage);
}
