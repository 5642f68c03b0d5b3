import {fromByteArray, toByteArray} from 'base64-js';
import type {Card} from './cards';
import type {ApiClient} from './client';
import type {QueryOf, ResultOf} from './types';
import type {WriteClient} from './writeClient';

/** Returns a data URI, so that no Image needs the token in a header or a URL and no disk cache keeps the photo. */
export async function getCardPhotoUri(
  api: ApiClient,
  cardId: string,
  signal: AbortSignal,
): Promise<string> {
  const {data} = await api.get<ArrayBuffer>(`/cards/${cardId}/photo`, {
    responseType: 'arraybuffer',
    signal,
  });
  return createJpegUri(fromByteArray(new Uint8Array(data)));
}

export async function listCardThumbnails(api: ApiClient, cardIds: string[]) {
  const {data} = await api.get<ResultOf<'listCardThumbnails'>>(
    '/card-thumbnails',
    {params: {cardId: cardIds}},
  );
  return data.items;
}

export function createJpegUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

/** Refused with REVISION_CONFLICT unless the stored photo is still that of `card`. */
export async function setCardPhoto(
  api: WriteClient,
  card: Card,
  jpegBase64: string,
): Promise<Card> {
  const {data} = await api.put<Card>(
    `/cards/${card.id}/photo`,
    toByteArray(jpegBase64).buffer,
    {
      params: createPhotoPrecondition(card),
      headers: {'Content-Type': 'image/jpeg'},
    },
  );
  return data;
}

export async function removeCardPhoto(
  api: WriteClient,
  card: Card,
): Promise<void> {
  await api.delete(`/cards/${card.id}/photo`, {
    params: createPhotoPrecondition(card),
  });
}

function createPhotoPrecondition(card: Card): QueryOf<'setCardPhoto'> {
  return {expectedPhotoId: card.photoId ?? 'none'};
}
