import {execFile, spawn, spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {chown, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished} from 'vitest';
import {findFreePort} from '../support/tcpProxy.js';

/** `immediate` writes no checkpoint, so the next start goes through crash recovery. */
type ShutdownMode = 'fast' | 'immediate';

const PROGRAM_TIMEOUT_MS = 60_000;
/** The id of `nobody`, which replaces root because PostgreSQL refuses to run as root. */
const UNPRIVILEGED_ID = 65534;

const execFileAsync = promisify(execFile);

/** Debian keeps the server's programs off PATH, and names their directory through pg_config. */
const programDirectory = [
  ...(process.env.PATH ?? '').split(delimiter),
  spawnSync('pg_config', ['--bindir'], {encoding: 'utf8'}).stdout?.trim(),
].find(directory => directory && existsSync(join(directory, 'initdb')));

export const hasServerPrograms = programDirectory !== undefined;

/** Creates and starts a PostgreSQL cluster that only the current test uses, and deletes it when the test ends. */
export async function startDatabaseCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'lintel-cluster-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const port = await findFreePort();
  const password = randomBytes(16).toString('hex');
  await writeFile(join(directory, 'password'), password);
  const owner =
    process.getuid?.() === 0
      ? {uid: UNPRIVILEGED_ID, gid: UNPRIVILEGED_ID}
      : undefined;
  if (owner) {
    await chown(directory, owner.uid, owner.gid);
  }
  const options = {
    ...owner,
    cwd: directory,
    env: {
      PATH: [programDirectory, process.env.PATH].join(delimiter),
      LC_ALL: 'C',
      PGDATA: join(directory, 'data'),
      PGHOST: '127.0.0.1',
      PGPORT: String(port),
    },
  };
  let exit: Promise<unknown> | undefined;

  const runProgram = (name: string, args: string[]) =>
    execFileAsync(name, args, {...options, timeout: PROGRAM_TIMEOUT_MS});

  // Unlike the daemon that `pg_ctl start` leaves, a child process also stops on Ctrl-C.
  async function startCluster() {
    const child = spawn(
      'postgres',
      [
        '--listen_addresses=127.0.0.1',
        '--unix_socket_directories=',
        // The operating system's cache outlives a crash of PostgreSQL alone.
        '--fsync=off',
      ],
      {...options, stdio: 'ignore'},
    );
    exit = once(child, 'exit');
    onTestFinished(async () => {
      child.kill('SIGQUIT');
      await exit;
    });
    await expect
      .poll(() => runProgram('pg_isready', []), {timeout: PROGRAM_TIMEOUT_MS})
      .toBeDefined();
  }

  await runProgram('initdb', [
    '--username=postgres',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--no-sync',
  ]);
  await startCluster();
  return {
    databaseUrl: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start: startCluster,
    async startAsReplica() {
      await writeFile(join(options.env.PGDATA, 'standby.signal'), '');
      await startCluster();
    },
    async stop(mode: ShutdownMode) {
      await runProgram('pg_ctl', ['stop', `--mode=${mode}`]);
      await exit;
    },
  };
}
