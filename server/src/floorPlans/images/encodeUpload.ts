import assert from 'node:assert';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {extname} from 'node:path';
import pLimit from 'p-limit';
import {ProblemError} from '../../common/problem.js';
import {MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS} from '../../sharedRules/floorPlanLimits.js';
import type {EncodingResult} from './encodeImage.js';
import type {EncodedImage} from './repository.js';

const SIGNATURES = ['89504e47', 'ffd8ff'];
const TIMEOUT_MS = 60_000;
/** Each waiting upload holds its body in memory. */
const MAX_WAITING_UPLOAD_COUNT = 3;
const RETRY_AFTER_SECONDS = 5;

const PROBLEMS_BY_REFUSAL = {
  unreadable: ['INVALID_IMAGE', 'The body is not a readable PNG or JPEG'],
  tooLarge: [
    'IMAGE_DIMENSIONS_TOO_LARGE',
    `The image exceeds ${MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS} megapixels, or took over ${TIMEOUT_MS} ms to encode`,
  ],
} as const;

// The extension is .ts under tsx, whose loader the child inherits, and .js in the build.
const PROCESS_URL = new URL(
  `./encodingProcess${extname(import.meta.url)}`,
  import.meta.url,
);

const limitProcesses = pLimit(1);

/** Encodes in a child process, one at a time, so that the decoded pixels never enter the server's memory. */
export async function encodeUpload(upload: Buffer): Promise<EncodedImage> {
  const header = upload.toString('hex', 0, 4);
  if (!SIGNATURES.some(signature => header.startsWith(signature))) {
    throw createRefusalProblem('unreadable');
  }
  if (limitProcesses.pendingCount >= MAX_WAITING_UPLOAD_COUNT) {
    throw new ProblemError(
      'TOO_MANY_REQUESTS',
      `${MAX_WAITING_UPLOAD_COUNT} other images are waiting to be encoded`,
      {retryAfterSeconds: RETRY_AFTER_SECONDS},
    );
  }
  const result = await limitProcesses(runProcess, upload);
  if ('refusal' in result) {
    throw createRefusalProblem(result.refusal);
  }
  return result;
}

async function runProcess(upload: Buffer): Promise<EncodingResult> {
  const child = fork(PROCESS_URL, {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
  });
  const results: EncodingResult[] = [];
  child.on('message', (message: EncodingResult) => results.push(message));
  child.send(upload);
  await once(child, 'close');
  // A signal ends a process that exceeds TIMEOUT_MS or the host's memory.
  const result = child.signalCode ? {refusal: 'tooLarge' as const} : results[0];
  assert(result, `The encoding process exited with ${child.exitCode}`);
  return result;
}

function createRefusalProblem(refusal: keyof typeof PROBLEMS_BY_REFUSAL) {
  const [code, detail] = PROBLEMS_BY_REFUSAL[refusal];
  return new ProblemError(code, detail);
}
