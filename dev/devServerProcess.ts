import {fork, type ChildProcess} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

export type DevServerProcess = {
  apiUrl: string;
  simulatorUrl: string;
  child: ChildProcess;
};

/** Starts the server's dev entry, which stops by itself when this process exits. */
export function startDevServerProcess(
  environment: NodeJS.ProcessEnv,
  stdout: 'inherit' | 'ignore',
): Promise<DevServerProcess> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
  }
  const child = fork('dev/main.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: {...process.env, ...environment},
    stdio: ['ignore', stdout, 'inherit', 'ipc'],
  });
  return new Promise((resolve, reject) => {
    child.once('message', (urls: Omit<DevServerProcess, 'child'>) =>
      resolve({...urls, child}),
    );
    child.once('exit', exitCode =>
      reject(
        new DevServerExitError(`The dev server exited with code ${exitCode}`),
      ),
    );
  });
}

/** The dev server has already printed the cause. */
export class DevServerExitError extends Error {}
