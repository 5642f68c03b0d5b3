import {byteLength} from 'base64-js';
import type {
  CropRegion,
  PhotoService,
  PickedPhoto,
} from '../../services/photos';

const PHOTO_SIDE_PX = 600;
export const MAX_PHOTO_BYTE_COUNT = 200_000;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3];

type PhotoSize = Pick<PickedPhoto, 'width' | 'height'>;

/** The crop square's center in the picture's pixels. At zoom 1 the square spans the shorter side. */
export type CropTransform = {centerX: number; centerY: number; zoom: number};

export function createInitialCropTransform({
  width,
  height,
}: PhotoSize): CropTransform {
  return {centerX: width / 2, centerY: height / 2, zoom: MIN_ZOOM};
}

export function getCropSide({width, height}: PhotoSize, zoom: number): number {
  'worklet';
  return Math.min(width, height) / zoom;
}

/** Keeps the zoom within its limits and the square inside the picture. */
export function clampCropTransform(
  size: PhotoSize,
  cropTransform: CropTransform,
): CropTransform {
  'worklet';
  const zoom = Math.min(Math.max(cropTransform.zoom, MIN_ZOOM), MAX_ZOOM);
  const margin = getCropSide(size, zoom) / 2;
  return {
    centerX: Math.min(
      Math.max(cropTransform.centerX, margin),
      size.width - margin,
    ),
    centerY: Math.min(
      Math.max(cropTransform.centerY, margin),
      size.height - margin,
    ),
    zoom,
  };
}

export function getCropRegion(
  size: PhotoSize,
  cropTransform: CropTransform,
): CropRegion {
  const side = getCropSide(size, cropTransform.zoom);
  return {
    x: Math.floor(cropTransform.centerX - side / 2),
    y: Math.floor(cropTransform.centerY - side / 2),
    side: Math.floor(side),
  };
}

/** Returns the JPEG in base64, at the highest quality that fits the size limit. */
export async function encodeBadgePhoto(
  photoService: PhotoService,
  photo: PickedPhoto,
  cropTransform: CropTransform,
): Promise<string> {
  const region = getCropRegion(photo, cropTransform);
  for (const quality of JPEG_QUALITIES) {
    const jpegBase64 = await photoService.cropPhoto(photo, region, {
      sidePx: PHOTO_SIDE_PX,
      quality,
    });
    if (byteLength(jpegBase64) < MAX_PHOTO_BYTE_COUNT) {
      return jpegBase64;
    }
  }
  throw new Error(
    `The JPEG exceeds ${MAX_PHOTO_BYTE_COUNT} bytes at every quality`,
  );
}
