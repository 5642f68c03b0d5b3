import {getOnlyRow, type Queryable} from '../../db/pool.js';
import type {FloorPlanImage} from '../schemas.js';

export type ImageFile = {
  contentType: 'image/png' | 'image/jpeg';
  content: Buffer;
};

export type EncodedImage = ImageFile & {width: number; height: number};

/** `siteId` is null while no floor plan uses the image. */
type ImageOwner = {uploaderId: string; siteId: string | null};

export async function insertImage(
  transaction: Queryable,
  uploaderId: string,
  {contentType, width, height, content}: EncodedImage,
): Promise<FloorPlanImage> {
  return getOnlyRow(
    await transaction.query<FloorPlanImage>(
      `INSERT INTO floor_plan_images (uploader_id, content_type, width, height, content)
       VALUES ($1, $2, $3, $4, $5) RETURNING id, width, height`,
      [uploaderId, contentType, width, height, content],
    ),
  );
}

export async function findImageOwner(
  database: Queryable,
  imageId: string,
): Promise<ImageOwner | undefined> {
  const {rows} = await database.query<ImageOwner>(
    `SELECT uploader_id AS "uploaderId", (SELECT site_id FROM floor_plans WHERE image_id = $1) AS "siteId"
     FROM floor_plan_images WHERE id = $1`,
    [imageId],
  );
  return rows[0];
}

export async function findImageFile(
  database: Queryable,
  imageId: string,
): Promise<ImageFile | undefined> {
  const {rows} = await database.query<ImageFile>(
    'SELECT content_type AS "contentType", content FROM floor_plan_images WHERE id = $1',
    [imageId],
  );
  return rows[0];
}

export async function deleteImage(
  transaction: Queryable,
  imageId: string,
): Promise<void> {
  await transaction.query('DELETE FROM floor_plan_images WHERE id = $1', [
    imageId,
  ]);
}

/** Deletes the uploader's images that no floor plan uses, except the newest `retainedCount`. */
export async function deleteUnusedImages(
  transaction: Queryable,
  uploaderId: string,
  retainedCount: number,
): Promise<void> {
  await transaction.query(
    `DELETE FROM floor_plan_images WHERE id IN (
       SELECT id FROM floor_plan_images
       WHERE uploader_id = $1 AND id NOT IN (SELECT image_id FROM floor_plans)
       ORDER BY upload_sequence DESC OFFSET $2)`,
    [uploaderId, retainedCount],
  );
}
