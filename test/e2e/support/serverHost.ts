import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/** `minimal` has the equipment and the operators; `full` adds cards, levels and events. */
export type Seed = 'minimal' | 'full';

export type TestServer = {
  apiUrl: string;
  simulatorUrl: string;
  stop: () => Promise<void>;
};

export type ServerHost = ReturnType<typeof forkServerHost>;

/** Forks the process that runs this worker's dev servers, one at a time. */
export function forkServerHost() {
  const child = fork('test/support/devServerHost.ts', {
    cwd: path.join(__dirname, '../../../server'),
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      SIMULATOR_PORT: '0',
      PREVIEW_ORIGIN: process.env.PREVIEW_URL,
    },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');

  async function sendRequest(request: {seed?: Seed}) {
    child.send(request);
    const [response] = await Promise.race([
      once(child, 'message'),
      exit.then(([exitCode]) =>
        Promise.reject(
          new Error(`The server host exited with code ${exitCode}`),
        ),
      ),
    ]);
    return response;
  }

  return {
    async startServer(seed: Seed): Promise<TestServer> {
      return {...(await sendRequest({seed})), stop: () => sendRequest({})};
    },
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exit;
    },
  };
}
