import assert from 'node:assert';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {extname} from 'node:path';
import {text} from 'node:stream/consumers';

/** The extension is .ts under tsx, whose loader a child inherits, and .js in the build. */
export function resolveChildModule(name: string, parentUrl: string): URL {
  return new URL(`./${name}${extname(parentUrl)}`, parentUrl);
}

/**
 * Sends `task` to a new process, and resolves with its one message and its stdout. Resolves
 * with null when a signal ends it, because it exceeded `timeoutMs` or ran out of memory.
 */
export async function runChildTask<Result>(
  moduleUrl: URL,
  task: object,
  {timeoutMs, execArgv = []}: {timeoutMs: number; execArgv?: string[]},
): Promise<{result: Result; output: string} | null> {
  const child = fork(moduleUrl, {
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    execArgv: [...process.execArgv, ...execArgv],
    serialization: 'advanced',
    timeout: timeoutMs,
  });
  assert(child.stdout, `${moduleUrl} has no output pipe`);
  const results: Result[] = [];
  child.on('message', (message: Result) => results.push(message));
  child.send(task);
  const [output] = await Promise.all([
    text(child.stdout),
    once(child, 'close'),
  ]);
  if (child.signalCode) {
    return null;
  }
  const [result] = results;
  assert(result, `${moduleUrl} exited with ${child.exitCode} and no result`);
  return {result, output};
}
