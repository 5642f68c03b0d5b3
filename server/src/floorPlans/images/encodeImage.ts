import sharp, {type Sharp} from 'sharp';
import {MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS} from '../../sharedRules/floorPlanLimits.js';
import type {EncodedImage} from './repository.js';

/** A phone decodes 2560 x 2560 px into 26 MB. */
const MAX_SIDE_PX = 2560;
/** Every console stores every image of its sites. */
const MAX_STORED_BYTE_COUNT = 2 ** 20;
const JPEG_QUALITIES = [80, 60, 40, 20, 5];
const LIGHT_BACKGROUND = '#ffffff';
/** The color of the app's panels. */
const DARK_BACKGROUND = '#12151d';

export type EncodingResult =
  EncodedImage | {failure: 'unreadable' | 'tooLarge'};

/** Re-encodes `upload` upright, opaque and without its metadata, GPS position included. */
export async function encodeImage(upload: Uint8Array): Promise<EncodingResult> {
  try {
    const {format, width, height, hasAlpha} = await sharp(upload, {
      limitInputPixels: false,
    }).metadata();
    if (format !== 'png' && format !== 'jpeg') {
      return {failure: 'unreadable'};
    }
    if (width * height > MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS * 1e6) {
      return {failure: 'tooLarge'};
    }
    const {data, info} = await sharp(upload, {failOn: 'error'})
      .autoOrient()
      .resize(MAX_SIDE_PX, MAX_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .toColorspace('srgb')
      .raw()
      .toBuffer({resolveWithObject: true});
    const size = {width: info.width, height: info.height};
    const image = sharp(data, {raw: {...size, channels: info.channels}});
    if (hasAlpha) {
      image.flatten({background: await chooseBackground(image)});
    }
    return {...size, ...(await compressImage(image, format))};
  } catch {
    return {failure: 'unreadable'};
  }
}

/** Returns the background with more contrast, so that neither black nor white lines on transparency disappear. */
async function chooseBackground(image: Sharp): Promise<string> {
  const lightContrast = await measureContrast(image, LIGHT_BACKGROUND);
  const darkContrast = await measureContrast(image, DARK_BACKGROUND);
  return darkContrast > lightContrast ? DARK_BACKGROUND : LIGHT_BACKGROUND;
}

/** Returns the standard deviation of the luminance on `background`. */
async function measureContrast(image: Sharp, background: string) {
  const {data, info} = await image
    .clone()
    .flatten({background})
    .grayscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  const stats = await sharp(data, {raw: {width, height, channels}}).stats();
  return stats.channels[0]?.stdev ?? 0;
}

/** A PNG stays one if it fits MAX_STORED_BYTE_COUNT, because JPEG blurs thin lines. */
async function compressImage(image: Sharp, format: 'png' | 'jpeg') {
  if (format === 'png') {
    const content = await image
      .clone()
      .png({palette: true, effort: 1, dither: 0})
      .toBuffer();
    if (content.length <= MAX_STORED_BYTE_COUNT) {
      return {contentType: 'image/png' as const, content};
    }
  }
  let content: Buffer = Buffer.alloc(0);
  for (const quality of JPEG_QUALITIES) {
    content = await image.clone().jpeg({quality}).toBuffer();
    if (content.length <= MAX_STORED_BYTE_COUNT) {
      break;
    }
  }
  return {contentType: 'image/jpeg' as const, content};
}
