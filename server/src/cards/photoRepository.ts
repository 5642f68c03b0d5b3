import type {Queryable} from '../db/pool.js';
import type {EncodedPhoto} from './photoEncoding.js';
import type {PhotoSize} from './photoSchemas.js';

export async function findPhoto(
  database: Queryable,
  cardId: string,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const columnName = size === 'thumbnail' ? 'thumbnail' : 'image';
  const {rows} = await database.query<{bytes: Buffer}>(
    `SELECT ${columnName} AS bytes FROM card_photos WHERE card_id = $1`,
    [cardId],
  );
  return rows[0]?.bytes;
}

export async function findThumbnails(database: Queryable, cardIds: string[]) {
  const {rows} = await database.query<{cardId: string; bytes: Buffer}>(
    'SELECT card_id AS "cardId", thumbnail AS bytes FROM card_photos WHERE card_id = ANY($1)',
    [cardIds],
  );
  return rows;
}

export async function upsertPhoto(
  transaction: Queryable,
  cardId: string,
  {image, thumbnail}: EncodedPhoto,
): Promise<void> {
  await transaction.query(
    `INSERT INTO card_photos (card_id, image, thumbnail) VALUES ($1, $2, $3)
     ON CONFLICT (card_id) DO UPDATE SET image = excluded.image, thumbnail = excluded.thumbnail`,
    [cardId, image, thumbnail],
  );
  await transaction.query(
    'UPDATE cards SET photo_id = gen_random_uuid(), updated_at = $2 WHERE id = $1',
    [cardId, new Date()],
  );
}

export async function deletePhoto(
  transaction: Queryable,
  cardId: string,
): Promise<void> {
  await transaction.query('DELETE FROM card_photos WHERE card_id = $1', [
    cardId,
  ]);
  await transaction.query(
    'UPDATE cards SET photo_id = NULL, updated_at = $2 WHERE id = $1',
    [cardId, new Date()],
  );
}
