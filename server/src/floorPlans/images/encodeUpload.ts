import pLimit from 'p-limit';
import {ProblemError} from '../../common/problem.js';
import {resolveChildModule, runChildTask} from '../../concurrency/childTask.js';
import {MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS} from '../../sharedRules/floorPlanLimits.js';
import type {EncodingResult} from './encodeImage.js';
import type {EncodedImage} from './repository.js';

const SIGNATURES = ['89504e47', 'ffd8ff'];
const TIMEOUT_MS = 60_000;
/** Each waiting upload holds its body in memory. */
const MAX_WAITING_UPLOAD_COUNT = 3;
const RETRY_AFTER_SECONDS = 5;

const PROBLEMS_BY_FAILURE = {
  unreadable: ['INVALID_IMAGE', 'The body is not a readable PNG or JPEG'],
  tooLarge: [
    'IMAGE_DIMENSIONS_TOO_LARGE',
    `The image exceeds ${MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS} megapixels, or took over ${TIMEOUT_MS} ms to encode`,
  ],
} as const;

const PROCESS_URL = resolveChildModule('encodingProcess', import.meta.url);

const limitProcesses = pLimit(1);

/** Encodes in a child process, one at a time, so that the decoded pixels never enter the server's memory. */
export async function encodeUpload(upload: Buffer): Promise<EncodedImage> {
  const header = upload.toString('hex', 0, 4);
  if (!SIGNATURES.some(signature => header.startsWith(signature))) {
    throw createEncodingProblem('unreadable');
  }
  if (limitProcesses.pendingCount >= MAX_WAITING_UPLOAD_COUNT) {
    throw new ProblemError(
      'TOO_MANY_REQUESTS',
      `${MAX_WAITING_UPLOAD_COUNT} other images are waiting to be encoded`,
      {retryAfterSeconds: RETRY_AFTER_SECONDS},
    );
  }
  const reply = await limitProcesses(() =>
    runChildTask<EncodingResult>(PROCESS_URL, upload, {timeoutMs: TIMEOUT_MS}),
  );
  const result = reply?.result ?? {failure: 'tooLarge' as const};
  if ('failure' in result) {
    throw createEncodingProblem(result.failure);
  }
  return result;
}

function createEncodingProblem(failure: keyof typeof PROBLEMS_BY_FAILURE) {
  const [code, detail] = PROBLEMS_BY_FAILURE[failure];
  return new ProblemError(code, detail);
}
