import assert from 'node:assert';
import {fork} from 'node:child_process';
import {Readable} from 'node:stream';
import {resolveChildModule} from '../../concurrency/childTask.js';
import {
  OUTPUT_FILE_DESCRIPTOR,
  type DocumentTask,
  type RenderResult,
  type RenderTask,
} from './reportDocument.js';

const RENDER_TIMEOUT_MS = 10 * 60_000;
/** Far above what a report needs. With its default limit, V8 lets the heap grow to four times the live data. */
const RENDER_HEAP_LIMIT_MB = 768;

const RENDER_PROCESS_URL = resolveChildModule('renderProcess', import.meta.url);

/**
 * Renders in a child process. The API's event loop stays free, and the renderer's memory returns
 * to the system when it exits. Resolves with the row count and the result of `readOutput`.
 */
export async function runRenderProcess<Output>(
  task: RenderTask | DocumentTask,
  readOutput: (output: Readable) => Promise<Output>,
  signal?: AbortSignal,
): Promise<[rowCount: number, output: Output]> {
  const child = fork(RENDER_PROCESS_URL, {
    stdio: ['ignore', 'inherit', 'inherit', 'pipe', 'ipc'],
    execArgv: [
      ...process.execArgv,
      `--max-old-space-size=${RENDER_HEAP_LIMIT_MB}`,
    ],
    timeout: RENDER_TIMEOUT_MS,
    signal,
  });
  const rowCountPromise = new Promise<number>((resolve, reject) => {
    child.on('message', (result: RenderResult) =>
      'rowCount' in result
        ? resolve(result.rowCount)
        : reject(new Error(`Render process failed: ${result.errorText}`)),
    );
    child.on('error', reject);
    child.on('close', (exitCode, signalName) =>
      reject(new Error(`Render process ended with ${signalName ?? exitCode}`)),
    );
  });
  try {
    const output = child.stdio[OUTPUT_FILE_DESCRIPTOR];
    assert(output instanceof Readable, 'The render process has no output pipe');
    child.send(task);
    return await Promise.all([rowCountPromise, readOutput(output)]);
  } finally {
    child.kill();
  }
}
