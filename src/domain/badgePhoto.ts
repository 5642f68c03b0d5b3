import {byteLength} from 'base64-js';
import type {CropRegion, PhotoService, PickedPhoto} from '../services/photos';

const PHOTO_SIDE_PX = 600;
export const MAX_PHOTO_BYTE_COUNT = 200_000;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3];

type PhotoSize = Pick<PickedPhoto, 'width' | 'height'>;

/** The crop square's center in the picture's pixels. At zoom 1 the square spans the shorter side. */
export type Framing = {centerX: number; centerY: number; zoom: number};

export function createInitialFraming({width, height}: PhotoSize): Framing {
  return {centerX: width / 2, centerY: height / 2, zoom: MIN_ZOOM};
}

export function getCropSide({width, height}: PhotoSize, zoom: number): number {
  'worklet';
  return Math.min(width, height) / zoom;
}

/** Keeps the zoom within its limits and the square inside the picture. */
export function clampFraming(size: PhotoSize, framing: Framing): Framing {
  'worklet';
  const zoom = Math.min(Math.max(framing.zoom, MIN_ZOOM), MAX_ZOOM);
  const margin = getCropSide(size, zoom) / 2;
  return {
    centerX: Math.min(Math.max(framing.centerX, margin), size.width - margin),
    centerY: Math.min(Math.max(framing.centerY, margin), size.height - margin),
    zoom,
  };
}

export function getCropRegion(size: PhotoSize, framing: Framing): CropRegion {
  const side = getCropSide(size, framing.zoom);
  return {
    x: Math.floor(framing.centerX - side / 2),
    y: Math.floor(framing.centerY - side / 2),
    side: Math.floor(side),
  };
}

/** Returns the JPEG in base64, at the highest quality that fits the size limit. */
export async function encodeBadgePhoto(
  photoService: PhotoService,
  photo: PickedPhoto,
  framing: Framing,
): Promise<string> {
  const region = getCropRegion(photo, framing);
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
