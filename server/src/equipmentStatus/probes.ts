import {EquipmentError} from '../adapters/equipmentError.js';
import type {VideoAdapter} from '../adapters/video.js';
import {verifyMailServer} from '../mail/transport.js';
import type {Observation} from './schemas.js';

const CONCURRENT_CAMERA_COUNT = 8;

export const ONLINE: Observation = {state: 'online', cause: null};
export const OFFLINE: Observation = {state: 'offline', cause: null};

/** Resolves with the cameras that are recording, or null when the recorder fails all of the first requests. */
export async function findRecordingCameraIds(
  recorder: VideoAdapter,
  cameraIds: string[],
): Promise<Set<string> | null> {
  const recordingIds = new Set<string>();
  let hasAnswered = false;

  async function probeCamera(cameraId: string) {
    try {
      if (await recorder.isCameraRecording(cameraId)) {
        recordingIds.add(cameraId);
      }
      hasAnswered = true;
    } catch (error) {
      if (!(error instanceof EquipmentError)) {
        throw error;
      }
    }
  }

  const remainingIds = [...cameraIds];
  do {
    await Promise.all(
      remainingIds.splice(0, CONCURRENT_CAMERA_COUNT).map(probeCamera),
    );
  } while (hasAnswered && remainingIds.length > 0);
  return hasAnswered ? recordingIds : null;
}

export async function probeMailServer(smtpUrl: string): Promise<Observation> {
  const failure = await verifyMailServer(smtpUrl);
  switch (failure?.cause) {
    case undefined:
      return ONLINE;
    case 'mailServerUnreachable':
      return {state: 'offline', cause: failure.cause};
    case 'mailEncryptionUnavailable':
    case 'mailCertificateInvalid':
    case 'mailLoginRefused':
      return {state: 'fault', cause: failure.cause};
    default:
      return {state: 'fault', cause: 'mailConnectionRefused'};
  }
}
