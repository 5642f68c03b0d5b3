import {runCheck, type CheckResult} from '../checkResult.js';
import {LIVE_PLAYLIST_FILE_NAME, type VideoAdapter} from '../video.js';

export function checkCameras(
  adapter: VideoAdapter,
  cameras: {id: string}[],
): Promise<CheckResult[]> {
  return Promise.all(
    cameras.map(({id}) =>
      runCheck(id, async () => {
        const playlistRequest = {fileName: LIVE_PLAYLIST_FILE_NAME, query: {}};
        if (!(await adapter.fetchLiveFile(id, playlistRequest))) {
          throw new Error('No live stream');
        }
        if (!(await adapter.isCameraRecording(id))) {
          throw new Error('No recording of the last seconds');
        }
        return 'live and recording';
      }),
    ),
  );
}
