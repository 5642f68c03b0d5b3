import type {Logger} from 'pino';
import {EquipmentError} from '../adapters/equipmentError.js';
import type {Adapters} from '../adapters/types.js';
import type {LiveFileRequest, VideoAdapter} from '../adapters/video.js';
import {ProblemError} from '../common/problem.js';
import type {ByteSource} from './byteRange.js';
import type {ClipCache} from './clipCache.js';

export type RecorderContext = {
  adapters: Adapters;
  clipCache: ClipCache;
  logger: Logger;
};

/** Downloads the clip unless it is cached, and keeps its file open until `readFile` ends. */
export function readClip(
  context: RecorderContext,
  cameraId: string,
  start: Date,
  readFile?: (file: ByteSource) => Promise<void>,
): Promise<void> {
  return callRecorder(context, recorder =>
    context.clipCache.useClip({recorder, cameraId, start}, async file => {
      if (!file) {
        throw new ProblemError(
          'NO_RECORDING',
          `Camera "${cameraId}" has no recording at ${start.toISOString()}`,
        );
      }
      await readFile?.(file);
    }),
  );
}

export async function readLiveFile(
  context: RecorderContext,
  cameraId: string,
  request: LiveFileRequest,
): Promise<Buffer> {
  const file = await callRecorder(context, recorder =>
    recorder.fetchLiveFile(cameraId, request),
  );
  if (!file) {
    throw new ProblemError(
      'NO_LIVE_STREAM',
      `The live stream of camera "${cameraId}" has no file "${request.fileName}"`,
    );
  }
  return file;
}

async function callRecorder<Result>(
  context: RecorderContext,
  operation: (recorder: VideoAdapter) => Promise<Result>,
): Promise<Result> {
  const recorder = context.adapters.video;
  if (!recorder) {
    throw new ProblemError('NOT_FOUND', 'This server has no video module');
  }
  try {
    return await operation(recorder);
  } catch (error) {
    if (!(error instanceof EquipmentError)) {
      throw error;
    }
    // The cause names the recorder's address, so only the log receives it.
    context.logger.warn({cause: error.message}, 'Recorder request failed');
    throw new ProblemError(
      'RECORDER_UNREACHABLE',
      'The request to the video recorder failed',
    );
  }
}
