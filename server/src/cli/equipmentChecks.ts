import type {IntrusionAdapter} from '../adapters/intrusion.js';
import {probeController} from '../adapters/uhppote/probe.js';
import type {UhppoteSettings} from '../adapters/uhppote/settings.js';
import {LIVE_PLAYLIST_FILE_NAME, type VideoAdapter} from '../adapters/video.js';

/** Old enough for the recorder to have written it. */
const SAMPLE_CLIP_AGE_MS = 15_000;

type CheckResult = {id: string; isPassed: boolean; detail: string};

export function checkControllers(
  settings: UhppoteSettings,
): Promise<CheckResult[]> {
  return Promise.all(
    settings.controllers.map(controller =>
      runCheck(controller.id, () =>
        probeController(controller, settings.requestTimeoutMs),
      ),
    ),
  );
}

export async function checkPartitions(
  adapter: IntrusionAdapter,
): Promise<CheckResult[]> {
  const resultsById = new Map<string, CheckResult>();
  await adapter.start({
    onStatus: ({partitionId: id, state}) =>
      resultsById.set(id, {
        id,
        isPassed: state !== 'trouble',
        detail:
          state === 'trouble'
            ? 'No state: the broker or the panel is offline, or a topic is wrong'
            : state,
      }),
  });
  await adapter.stop();
  return [...resultsById.values()];
}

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
        if (!(await adapter.fetchClip(id, start, 1))) {
          throw new Error(`No recording at ${start.toISOString()}`);
        }
        return 'live and recording';
      }),
    ),
  );
}

function runCheck(
  id: string,
  describeEquipment: () => Promise<string>,
): Promise<CheckResult> {
  return describeEquipment().then(
    detail => ({id, isPassed: true, detail}),
    (error: Error) => ({id, isPassed: false, detail: error.message}),
  );
}
