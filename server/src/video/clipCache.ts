import {LRUCache} from 'lru-cache';
import pLimit from 'p-limit';
import type {VideoAdapter} from '../adapters/video.js';
import type {ByteSource} from './byteRange.js';
import {CLIP_DURATION_SECONDS} from './clipRange.js';
import {PLAYBACK_LIFETIME_MS} from './playbackGrants.js';
import {writeTemporaryFile, type TemporaryFile} from './temporaryFile.js';

const MAX_BYTE_COUNT = 2 * 1024 ** 3;
/** Each cached clip holds a file descriptor. */
const MAX_CLIP_COUNT = 500;
/** Every download takes a share of each event loop iteration, which door commands wait for. */
const MAX_DOWNLOAD_COUNT = 2;

type ClipSource = {recorder: VideoAdapter; cameraId: string; start: Date};

type Entry = {
  file: Promise<TemporaryFile | undefined>;
  /** One for the download and then the cache, and one for each reader. At 0 the file is closed. */
  referenceCount: number;
};

export type ClipCache = ReturnType<typeof createClipCache>;

/** Keeps clips on disk, because a player reads one in many ranges and a recorder can only send it whole. */
export function createClipCache(maxByteCount = MAX_BYTE_COUNT) {
  const limitDownloads = pLimit(MAX_DOWNLOAD_COUNT);
  const downloadingEntries = new Map<string, Entry>();
  const storedEntries = new LRUCache<string, Entry>({
    max: MAX_CLIP_COUNT,
    maxSize: maxByteCount,
    ttl: PLAYBACK_LIFETIME_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    dispose: releaseEntry,
  });

  function startDownload(key: string, source: ClipSource): Entry {
    const entry = {
      file: limitDownloads(downloadClip, source),
      referenceCount: 1,
    };
    downloadingEntries.set(key, entry);
    entry.file.then(
      file => {
        downloadingEntries.delete(key);
        if (file) {
          storedEntries.set(key, entry, {size: file.byteCount});
        }
      },
      () => downloadingEntries.delete(key),
    );
    return entry;
  }

  return {
    /**
     * Passes the clip to `readFile`, or undefined when nothing was recorded. Concurrent
     * calls share a download, and an evicted clip stays readable until `readFile` ends.
     */
    async useClip<Result>(
      source: ClipSource,
      readFile: (file: ByteSource | undefined) => Promise<Result>,
    ): Promise<Result> {
      const key = `${source.cameraId} ${source.start.toISOString()}`;
      const entry =
        storedEntries.get(key) ??
        downloadingEntries.get(key) ??
        startDownload(key, source);
      entry.referenceCount++;
      try {
        return await readFile(await entry.file);
      } finally {
        releaseEntry(entry);
      }
    },
    clear: () => storedEntries.clear(),
  };
}

async function downloadClip({recorder, cameraId, start}: ClipSource) {
  const chunks = await recorder.fetchClip(
    cameraId,
    start,
    CLIP_DURATION_SECONDS,
  );
  const file = chunks && (await writeTemporaryFile(chunks));
  if (file?.byteCount) {
    return file;
  }
  await file?.close();
  return undefined;
}

function releaseEntry(entry: Entry): void {
  if (--entry.referenceCount === 0) {
    // The file is unlinked and has no reader, so a failure to close it loses nothing.
    entry.file.then(file => file?.close()).catch(() => {});
  }
}
