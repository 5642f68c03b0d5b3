import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import pg from 'pg';
import supertest from 'supertest';
import {describe, expect, it, onTestFinished} from 'vitest';
import {dropDatabase} from '../../dev/databaseAdministration.js';
import {startMailSink} from '../../dev/mail/mailSink.js';
import {readDevLogins} from '../../dev/seed/operators.js';
import {closeHttpServer, listenOnPort} from '../../src/http/listener.js';
import {createMailEnvironment, runReport} from '../reports/support.js';
import {createEmptyDatabase} from '../support/emptyDatabase.js';

const TEST_TIMEOUT_MS = 120_000;

function forkDevEntry(environment: NodeJS.ProcessEnv) {
  const child = fork('dev/main.ts', {
    execArgv: ['--import', 'tsx'],
    silent: true,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      SIMULATOR_PORT: '0',
      DEV_SEED: 'minimal',
      ...environment,
    },
  });
  const exit = Promise.all([
    once(child, 'exit'),
    child.stderr && text(child.stderr),
  ]).then(([[exitCode], errorOutput]) => ({exitCode, errorOutput}));
  const stop = () => {
    child.kill();
    return exit;
  };
  onTestFinished(async () => void (await stop()));
  return {child, exit, stop};
}

async function startDevEntry(environment: NodeJS.ProcessEnv) {
  const entry = forkDevEntry(environment);
  const [{apiUrl}] = await Promise.race([
    once(entry.child, 'message'),
    entry.exit.then(({errorOutput}) =>
      Promise.reject(new Error(`The dev entry exited: ${errorOutput}`)),
    ),
  ]);
  return {...entry, apiUrl, api: supertest(apiUrl)};
}

async function createDatabase() {
  const url = await createEmptyDatabase();
  async function runSql(statement: string) {
    const client = new pg.Client(url);
    await client.connect();
    return client.query(statement).finally(() => client.end());
  }
  return {url, runSql};
}

describe('the dev entry', {timeout: TEST_TIMEOUT_MS}, () => {
  it('creates a missing database in which every login of operators.json works', async () => {
    const {url} = await createDatabase();
    await dropDatabase(url);

    const {api} = await startDevEntry({DATABASE_URL: url});

    for (const {username, password} of readDevLogins()) {
      await api.post('/sign-in').send({username, password}).expect(200);
    }
  });

  it('allows only the origins of the preview', async () => {
    const {api} = await startDevEntry({
      DEV_DATABASE: 'temporary',
      PREVIEW_ORIGIN: 'http://localhost:9001',
    });
    const origins = [
      'http://localhost:9001',
      'http://127.0.0.1:9001',
      'http://localhost:9002',
    ];

    const responses = await Promise.all(
      origins.map(origin => api.get('/server-info').set('Origin', origin)),
    );

    expect(
      responses.map(response => response.get('Access-Control-Allow-Origin')),
    ).toEqual([origins[0], origins[1], undefined]);
  });

  it('mails a report to its own sink although SMTP_URL is set', async () => {
    const otherSink = await startMailSink();
    onTestFinished(otherSink.stop);
    const {apiUrl, api} = await startDevEntry({
      DEV_DATABASE: 'temporary',
      ...createMailEnvironment(otherSink.smtpUrl),
    });
    const login = readDevLogins().find(({role}) => role === 'administrator');
    const {body: session} = await api.post('/sign-in').send(login);

    const job = await runReport(
      supertest.agent(apiUrl).auth(session.token, {type: 'bearer'}),
    );

    expect(job.status).toBe('sent');
    expect(otherSink.messages).toEqual([]);
  });

  it('exits when its parent disconnects', async () => {
    const {child, exit} = await startDevEntry({DEV_DATABASE: 'temporary'});

    child.disconnect();

    expect(await exit).toEqual({exitCode: 0, errorOutput: ''});
  });

  it('keeps the data of an earlier run', async () => {
    const {url, runSql} = await createDatabase();
    await (await startDevEntry({DATABASE_URL: url})).stop();
    await runSql("DELETE FROM operators WHERE username <> 'admin'");

    await startDevEntry({DATABASE_URL: url});

    expect((await runSql('SELECT FROM operators')).rowCount).toBe(1);
  });

  it('seeds again after an interrupted seed', async () => {
    const {url, runSql} = await createDatabase();
    await (await startDevEntry({DATABASE_URL: url})).stop();
    await runSql('DELETE FROM dev_seed');

    await startDevEntry({DATABASE_URL: url});

    expect((await runSql('SELECT FROM operators')).rowCount).toBe(
      readDevLogins().length,
    );
  });

  it('refuses a database that it did not seed, and changes nothing in it', async () => {
    const {url, runSql} = await createDatabase();
    await runSql('CREATE TABLE payroll ()');

    const result = await forkDevEntry({DATABASE_URL: url}).exit;

    expect(result).toEqual({
      exitCode: 1,
      errorOutput: expect.stringContaining('did not create'),
    });
    expect(
      (await runSql('SELECT relname FROM pg_stat_user_tables')).rows,
    ).toEqual([{relname: 'payroll'}]);
  });

  it('explains a failed PostgreSQL connection in one line, without the password', async () => {
    const brokenServer = createServer().on('connection', socket =>
      socket.destroy(),
    );
    const port = await listenOnPort(brokenServer, '127.0.0.1', 0);
    onTestFinished(() => closeHttpServer(brokenServer));

    const result = await forkDevEntry({
      DATABASE_URL: `postgres://lintel:secret@127.0.0.1:${port}/lintel_dev`,
    }).exit;

    expect(result).toEqual({
      exitCode: 1,
      errorOutput: expect.stringMatching(
        /^Cannot use PostgreSQL: .+ \(DATABASE_URL=postgres:\/\/lintel:\*\*\*@.+\)\n$/,
      ),
    });
  });
});
