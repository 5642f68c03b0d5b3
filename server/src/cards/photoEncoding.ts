import sharp from 'sharp';
import {ProblemError} from '../common/problem.js';

export const MAX_PHOTO_BYTE_COUNT = 200 * 1024;

/** A small JPEG can declare dimensions that take gigabytes to decode. */
const MAX_UPLOAD_SIDE_PX = 2048;
const PHOTO_SIDE_PX = 600;
const THUMBNAIL_SIDE_PX = 160;

export type EncodedPhoto = {image: Buffer; thumbnail: Buffer};

/** Re-encodes `upload` upright and without its metadata, GPS position included. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  try {
    const {format, width, height} = await sharp(upload, {
      limitInputPixels: false,
    }).metadata();
    if (format !== 'jpeg') {
      throw new ProblemError(
        'INVALID_PHOTO',
        `Expected a JPEG image, received ${format}`,
      );
    }
    if (Math.max(width, height) > MAX_UPLOAD_SIDE_PX) {
      throw new ProblemError(
        'PHOTO_DIMENSIONS_TOO_LARGE',
        `The photo is ${width} x ${height} px; the limit is ${MAX_UPLOAD_SIDE_PX} px a side`,
      );
    }
    const [image, thumbnail] = await Promise.all([
      resizeToJpeg(upload, PHOTO_SIDE_PX),
      resizeToJpeg(upload, THUMBNAIL_SIDE_PX),
    ]);
    return {image, thumbnail};
  } catch (error) {
    throw error instanceof ProblemError
      ? error
      : new ProblemError('INVALID_PHOTO', 'The body is not a readable JPEG');
  }
}

function resizeToJpeg(upload: Buffer, sidePx: number): Promise<Buffer> {
  return sharp(upload)
    .autoOrient()
    .resize(sidePx, sidePx, {fit: 'inside', withoutEnlargement: true})
    .jpeg()
    .toBuffer();
}
