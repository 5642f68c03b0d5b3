import {buffer} from 'node:stream/consumers';
import type {EndpointCredentials} from '../endpoint.js';
import {LIVE_PLAYLIST_FILE_NAME, type VideoAdapter} from '../video.js';
import {openDownload} from './download.js';
import type {MediaMtxCamera, MediaMtxSettings} from './settings.js';

/**
 * The delivery directives of Low-Latency HLS, and the viewer's session id, which
 * MediaMTX 1.18 appends to playlist entries. Other parameters can carry
 * credentials or reach the camera's source URL, so they are dropped.
 */
const FORWARDED_PARAMETER_NAMES = [
  '_HLS_msn',
  '_HLS_part',
  '_HLS_skip',
  'session',
];

/** Old enough for the recorder to have written it. */
const SAMPLE_CLIP_AGE_MS = 15_000;

type MediaMtxAdapterOptions = {
  settings: MediaMtxSettings;
  cameras: MediaMtxCamera[];
  credentials?: EndpointCredentials;
};

export function createMediaMtxAdapter({
  settings,
  cameras,
  credentials,
}: MediaMtxAdapterOptions): VideoAdapter {
  function getCameraPath(cameraId: string): string {
    const camera = cameras.find(({id}) => id === cameraId);
    if (!camera) {
      throw new Error(`Camera "${cameraId}" has no MediaMTX path`);
    }
    return camera.path;
  }

  const fetchClip: VideoAdapter['fetchClip'] = async (
    cameraId,
    start,
    durationSeconds,
  ) => {
    const url = appendPath(settings.playbackUrl, 'get');
    url.search = new URLSearchParams({
      path: getCameraPath(cameraId),
      start: start.toISOString(),
      duration: String(durationSeconds),
      format: 'mp4',
    }).toString();
    return openDownload(url, credentials);
  };

  return {
    fetchClip,

    // A request for the live playlist would start an HLS muxer for every camera.
    async isCameraRecording(cameraId) {
      const start = new Date(Date.now() - SAMPLE_CLIP_AGE_MS);
      for await (const chunk of (await fetchClip(cameraId, start, 1)) ?? []) {
        // Leaving the loop cancels the download.
        return chunk.byteLength > 0;
      }
      return false;
    },

    async fetchLiveFile(cameraId, {fileName, query}) {
      const url = appendPath(
        settings.hlsUrl,
        `${getCameraPath(cameraId)}/${encodeURIComponent(fileName)}`,
      );
      for (const [name, value] of Object.entries(query)) {
        if (FORWARDED_PARAMETER_NAMES.includes(name)) {
          url.searchParams.set(name, value);
        }
      }
      if (fileName === LIVE_PLAYLIST_FILE_NAME) {
        // MediaMTX 1.18 redirects to this query to test for cookie support. With
        // no cookie it puts the session id in the playlist. 1.17 ignores it.
        url.searchParams.set('cookieCheck', '1');
      }
      const chunks = await openDownload(url, credentials);
      return chunks && buffer(chunks);
    },
  };
}

/** Keeps a path prefix of `baseUrl`, which a reverse proxy may need. */
function appendPath(baseUrl: string, path: string): URL {
  return new URL(path, baseUrl.endsWith('/') ? baseUrl : `${baseUrl}/`);
}
