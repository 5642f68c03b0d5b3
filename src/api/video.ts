import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';

/** Longer than the 20 s that the server waits for the recorder. */
const PLAYBACK_TIMEOUT_MS = 25_000;

export type Camera = Schemas['Camera'];

/** Without `eventId`, the live view. */
export type PlaybackSource = {cameraId: string; eventId?: string};

export async function listCameras(api: ApiClient): Promise<Camera[]> {
  const {data} = await api.get<ResultOf<'listCameras'>>('/cameras');
  return data.items;
}

export async function createPlayback(
  api: ApiClient,
  {cameraId, eventId}: PlaybackSource,
) {
  const {data} = await api.post<Schemas['Playback']>(
    `/cameras/${cameraId}/playback`,
    {eventId},
    {timeout: PLAYBACK_TIMEOUT_MS},
  );
  return {...data, url: api.getUri({url: data.url})};
}
