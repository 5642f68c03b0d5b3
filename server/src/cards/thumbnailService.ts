import type {Queryable} from '../db/pool.js';
import {findThumbnails} from './photoRepository.js';
import type {Thumbnail} from './thumbnailSchemas.js';

/** Leaves out the cards that do not exist or have no photo. */
export async function listThumbnails(
  {database}: {database: Queryable},
  cardIds: string[],
): Promise<Thumbnail[]> {
  const thumbnails = await findThumbnails(database, cardIds);
  return thumbnails.map(({cardId, bytes}) => ({
    cardId,
    jpegBase64: bytes.toString('base64'),
  }));
}
