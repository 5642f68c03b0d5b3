import {buffer} from 'node:stream/consumers';
import {runCheck, type CheckResult} from '../checkResult.js';
import {LIVE_PLAYLIST_FILE_NAME, type VideoAdapter} from '../video.js';

/** Old enough for the recorder to have written it. */
const SAMPLE_CLIP_AGE_MS = 15_000;

export function checkCameras(
  adapter: VideoAdapter,
  cameras: {id: string}[],
): Promise<CheckResult[]> {
  const start = new Date(Date.now() - SAMPLE_CLIP_AGE_MS);
  return Promise.all(
    cameras.map(({id}) =>
      runCheck(id, async () => {
        const playlistRequest = {fileName: LIVE_PLAYLIST_FILE_NAME, query: {}};
        if (!(await adapter.fetchLiveFile(id, playlistRequest))) {
          throw new Error('No live stream');
        }
        const clipChunks = await adapter.fetchClip(id, start, 1);
        if (!clipChunks || (await buffer(clipChunks)).length === 0) {
          throw new Error(`No recording at ${start.toISOString()}`);
        }
        return 'live and recording';
      }),
    ),
  );
}
