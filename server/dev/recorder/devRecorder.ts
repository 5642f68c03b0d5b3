import {Readable} from 'node:stream';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import {
  LIVE_PLAYLIST_FILE_NAME,
  type VideoAdapter,
} from '../../src/adapters/video.js';
import {DAY_MS} from '../../src/common/durations.js';
import {readSampleClip, SEGMENT_DURATION_SECONDS} from './sampleClip.js';

const RETENTION_MS = 7 * DAY_MS;
const PLAYLIST_SEGMENT_COUNT = 5;
const INITIALIZATION_FILE_NAME = 'init.mp4';

/** Plays one sample for every camera: as any clip of the last 7 days, and in a loop as the live view. */
export function createDevRecorder(
  isOnline: () => boolean,
  isCameraOnline: (cameraId: string) => boolean,
): VideoAdapter {
  const {file, initializationSegment, mediaSegments} = readSampleClip();

  function requireOnline() {
    if (!isOnline()) {
      throw new EquipmentError('offline', 'isRecorderOnline is false');
    }
  }

  return {
    async fetchClip(_cameraId, start) {
      requireOnline();
      return Date.now() - start.getTime() > RETENTION_MS
        ? null
        : Readable.from([file]);
    },

    async isCameraRecording(cameraId) {
      requireOnline();
      return isCameraOnline(cameraId);
    },

    async fetchLiveFile(cameraId, {fileName}) {
      requireOnline();
      if (!isCameraOnline(cameraId)) {
        return null;
      }
      if (fileName === LIVE_PLAYLIST_FILE_NAME) {
        return Buffer.from(createLivePlaylist(mediaSegments.length));
      }
      if (fileName === INITIALIZATION_FILE_NAME) {
        return initializationSegment;
      }
      const sequenceNumber = Number(fileName.match(/^(\d+)\.mp4$/)?.[1]);
      return mediaSegments[sequenceNumber % mediaSegments.length] ?? null;
    },
  };
}

/** A sliding window over the looped sample. Timestamps restart with each loop, which HLS calls a discontinuity. */
function createLivePlaylist(segmentsPerLoop: number): string {
  const endNumber = Math.floor(Date.now() / 1000 / SEGMENT_DURATION_SECONDS);
  const firstNumber = endNumber - PLAYLIST_SEGMENT_COUNT;
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstNumber}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstNumber / segmentsPerLoop)}`,
    `#EXT-X-MAP:URI="${INITIALIZATION_FILE_NAME}"`,
  ];
  for (let number = firstNumber; number < endNumber; number++) {
    if (number > firstNumber && number % segmentsPerLoop === 0) {
      lines.push('#EXT-X-DISCONTINUITY');
    }
    lines.push(`#EXTINF:${SEGMENT_DURATION_SECONDS},`, `${number}.mp4`);
  }
  return `${lines.join('\n')}\n`;
}
