import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text as readText} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';
import supertest from 'supertest';
import {expect, onTestFinished} from 'vitest';
import {NEW_PASSWORD, runCommandLine} from '../cli/support.js';
import {createEmptyDatabase} from '../support/emptyDatabase.js';
import {writeTemporaryFile} from '../support/files.js';
import {startFakeController} from '../support/uhppote/fakeController.js';
import {createSiteFileInput} from '../support/uhppote/testSiteFile.js';
import {createCertificate} from './certificate.js';

/** Each start of a process takes many seconds on a loaded machine. */
export const PROCESS_TEST_OPTIONS = {timeout: 180_000};

/** Runs the production entry with no variables but `environment`, until the current test ends. */
export function spawnServer(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['build/main.js'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: environment,
  });
  const logLines: string[] = [];
  const port = new Promise<number>(resolve =>
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('"msg":"Listening"')) {
        resolve(JSON.parse(line).port);
      }
    }),
  );
  const exit = Promise.all([once(child, 'exit'), readText(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({exitCode, errorOutput}),
  );

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }
  onTestFinished(async () => void (await sendSignal('SIGKILL')));

  return {
    exit,
    logLines,
    sendSignal,
    waitForPort: () =>
      Promise.race([
        port,
        exit.then(({errorOutput}) =>
          Promise.reject(new Error(`The server exited: ${errorOutput}`)),
        ),
      ]),
  };
}

/** Does what an administrator does before the first start, for a site with one fake controller. */
export async function createInstallation(databaseUrl?: string) {
  const controller = await startFakeController();
  const {certificate, environment: tlsEnvironment} = await createCertificate();
  const siteFile = {...createSiteFileInput(controller.connection), uhppote: {}};
  const environment = {
    DATABASE_URL: databaseUrl ?? (await createEmptyDatabase()),
    PIN_ENCRYPTION_KEY: randomBytes(32).toString('hex'),
    SITE_CONFIG_PATH: writeTemporaryFile(JSON.stringify(siteFile)),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...tlsEnvironment,
  };
  await runCommandLine('migrate', environment);
  await runCommandLine(
    'operator create dana --name Dana --role administrator',
    environment,
  );

  /** Resolves once the controller is online, with an HTTPS client that is signed in. */
  async function startServer(overrides?: NodeJS.ProcessEnv) {
    const server = spawnServer({...environment, ...overrides});
    const url = `https://127.0.0.1:${await server.waitForPort()}`;
    const api = supertest.agent(url).ca(certificate);
    const {body: session} = await api
      .post('/sign-in')
      .send({username: 'dana', password: NEW_PASSWORD})
      .expect(200);
    api.auth(session.token, {type: 'bearer'});
    await expect
      .poll(async () => (await api.get('/doors')).body.items[0].state)
      .not.toBe('offline');
    return {...server, api};
  }

  return {controller, environment, startServer};
}
