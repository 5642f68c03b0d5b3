import {EquipmentError} from '../adapters/equipmentError.js';
import type {LiveFileRequest, VideoAdapter} from '../adapters/video.js';
import type {AppContext} from '../context.js';
import {ProblemError} from '../http/problem.js';

export async function readClip(
  context: AppContext,
  cameraId: string,
  start: Date,
): Promise<Buffer> {
  const clip = await callRecorder(context, recorder =>
    context.clipCache.getClip({recorder, cameraId, start}),
  );
  if (!clip) {
    throw new ProblemError(
      'NO_RECORDING',
      `Camera "${cameraId}" has no recording at ${start.toISOString()}`,
    );
  }
  return clip;
}

export async function readLiveFile(
  context: AppContext,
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
  context: AppContext,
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
