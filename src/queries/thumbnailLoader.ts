import {createJpegUri, listCardThumbnails} from '../api/cardPhotos';
import type {ApiClient} from '../api/client';

const MIN_REQUEST_INTERVAL_MS = 1000;
/** The limit of GET /card-thumbnails. */
const MAX_CARD_COUNT = 50;

type PendingLoad = {
  cardId: string;
  signal: AbortSignal;
  resolve: (uri: string | null) => void;
  reject: (error: unknown) => void;
};

const loadersByApi = new WeakMap<ApiClient, ReturnType<typeof createLoader>>();

/**
 * Resolves with a data URI, or with null when the card has no photo. All rows share at most one
 * request a second, whatever the rate of events. A load whose `signal` aborts before then is left out.
 */
export function loadThumbnailUri(
  api: ApiClient,
  cardId: string,
  signal: AbortSignal,
): Promise<string | null> {
  const addLoad = loadersByApi.get(api) ?? createLoader(api);
  loadersByApi.set(api, addLoad);
  return new Promise((resolve, reject) =>
    addLoad({cardId, signal, resolve, reject}),
  );
}

function createLoader(api: ApiClient) {
  let pendingLoads: PendingLoad[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function sendBatch() {
    timer = undefined;
    pendingLoads = pendingLoads.filter(({signal}) => !signal.aborted);
    const loads = pendingLoads.splice(0, MAX_CARD_COUNT);
    if (loads.length === 0) {
      return;
    }
    timer = setTimeout(sendBatch, MIN_REQUEST_INTERVAL_MS);
    try {
      const thumbnails = await listCardThumbnails(
        api,
        loads.map(load => load.cardId),
      );
      for (const {cardId, resolve} of loads) {
        const thumbnail = thumbnails.find(item => item.cardId === cardId);
        resolve(thumbnail ? createJpegUri(thumbnail.jpegBase64) : null);
      }
    } catch (error) {
      loads.forEach(({reject}) => reject(error));
    }
  }

  return (load: PendingLoad) => {
    pendingLoads.push(load);
    // The rows of one render join the same batch.
    timer ??= setTimeout(sendBatch);
  };
}
