import {LRUCache} from 'lru-cache';
import type {Pool} from 'pg';
import type {Actor} from '../../authorization/actor.js';
import {hasSiteAccess} from '../../authorization/siteAccess.js';
import {createNotFoundProblem} from '../../common/problem.js';
import {runInLockedTransaction} from '../../db/advisoryLocks.js';
import type {FloorPlanImage} from '../schemas.js';
import {encodeUpload} from './encodeUpload.js';
import {
  deleteUnusedImages,
  findImageFile,
  findImageOwner,
  insertImage,
  type ImageFile,
} from './repository.js';

const MAX_UNUSED_UPLOAD_COUNT = 5;
const CACHE_BYTE_COUNT = 16 * 2 ** 20;

type ImageContext = {database: Pool};

/** All consoles download a new image, and their responses then share one buffer. */
const filesByImageId = new LRUCache<string, ImageFile>({
  maxSize: CACHE_BYTE_COUNT,
  sizeCalculation: file => file.content.length,
});

/** Changes no floor plan. The write that uses the image is audited. */
export async function uploadFloorPlanImage(
  {operatorId}: Actor,
  {database}: ImageContext,
  upload: Buffer,
): Promise<FloorPlanImage> {
  const encodedImage = await encodeUpload(upload);
  return runInLockedTransaction(
    database,
    'floorPlanWriter',
    async transaction => {
      const image = await insertImage(transaction, operatorId, encodedImage);
      await deleteUnusedImages(
        transaction,
        operatorId,
        MAX_UNUSED_UPLOAD_COUNT,
      );
      return image;
    },
  );
}

export async function getFloorPlanImageFile(
  actor: Actor,
  {database}: ImageContext,
  imageId: string,
): Promise<ImageFile> {
  const owner = await findImageOwner(database, imageId);
  const isVisible = owner?.siteId
    ? hasSiteAccess(actor, owner.siteId)
    : owner?.uploaderId === actor.operatorId;
  const file =
    isVisible &&
    (filesByImageId.get(imageId) ?? (await findImageFile(database, imageId)));
  if (!file) {
    throw createNotFoundProblem('floor plan image', imageId);
  }
  filesByImageId.set(imageId, file);
  return file;
}
