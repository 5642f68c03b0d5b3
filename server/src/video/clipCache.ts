import {LRUCache} from 'lru-cache';
import {
  MAX_VIDEO_FILE_BYTE_COUNT,
  type VideoAdapter,
} from '../adapters/video.js';
import {CLIP_DURATION_SECONDS} from './clipRange.js';
import {PLAYBACK_LIFETIME_MS} from './playbackGrants.js';

type ClipSource = {recorder: VideoAdapter; cameraId: string; start: Date};

export type ClipCache = ReturnType<typeof createClipCache>;

/** A player reads one clip in many ranges, and a recorder can only send it whole. */
export function createClipCache(maxByteCount = 2 * MAX_VIDEO_FILE_BYTE_COUNT) {
  const clips = new LRUCache<string, Buffer, ClipSource>({
    maxSize: maxByteCount,
    sizeCalculation: clip => clip.length,
    ttl: PLAYBACK_LIFETIME_MS,
    ttlAutopurge: true,
    // By default, evicting an entry fails the requests that wait for its download.
    ignoreFetchAbort: true,
    async fetchMethod(
      _key,
      _staleClip,
      {context: {recorder, cameraId, start}},
    ) {
      const clip = await recorder.fetchClip(
        cameraId,
        start,
        CLIP_DURATION_SECONDS,
      );
      return clip?.length ? clip : undefined;
    },
  });

  return {
    /** Resolves with undefined when nothing was recorded. Concurrent calls for one clip share a download. */
    getClip(source: ClipSource): Promise<Buffer | undefined> {
      const key = `${source.cameraId} ${source.start.toISOString()}`;
      return clips.fetch(key, {context: source});
    },
  };
}
