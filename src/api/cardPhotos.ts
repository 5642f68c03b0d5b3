import {fromByteArray} from 'base64-js';
import type {ApiClient} from './client';
import type {QueryOf} from './types';

export type PhotoSize = QueryOf<'getCardPhoto'>['size'];

/** Returns a data URI, so that no Image needs the token in a header or a URL and no disk cache keeps the photo. */
export async function getCardPhotoUri(
  api: ApiClient,
  cardId: string,
  size: PhotoSize,
): Promise<string> {
  const {data} = await api.get<ArrayBuffer>(`/cards/${cardId}/photo`, {
    params: {size},
    responseType: 'arraybuffer',
  });
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(data))}`;
}
