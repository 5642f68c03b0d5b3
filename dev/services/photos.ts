import {fromByteArray} from 'base64-js';
import type {PhotoService} from '../../src/services/photos';
import {drawPortrait, PORTRAIT_SIZE} from './portrait';

/** The preview has no camera, so each pick supplies a drawn portrait. */
export function createPhotoService(deniedSourceNames: string[]): PhotoService {
  const deniedSources = new Set(deniedSourceNames);
  let pickCount = 0;

  return {
    async pickPhoto(source) {
      if (deniedSources.has(source)) {
        return {status: 'denied'};
      }
      const canvas = new OffscreenCanvas(
        PORTRAIT_SIZE.width,
        PORTRAIT_SIZE.height,
      );
      drawPortrait(getDrawingContext(canvas), pickCount++);
      const uri = URL.createObjectURL(await canvas.convertToBlob());
      return {status: 'picked', photo: {uri, ...PORTRAIT_SIZE}};
    },

    async cropPhoto({uri}, {x, y, side}, {sidePx, quality}) {
      const image = await createImageBitmap(await (await fetch(uri)).blob());
      const canvas = new OffscreenCanvas(sidePx, sidePx);
      const context = getDrawingContext(canvas);
      context.drawImage(image, x, y, side, side, 0, 0, sidePx, sidePx);
      const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality});
      return fromByteArray(new Uint8Array(await jpeg.arrayBuffer()));
    },

    deletePhoto: async ({uri}) => URL.revokeObjectURL(uri),

    /** Simulates the operator granting the permissions in the system's settings. */
    async openPermissionSettings() {
      deniedSources.clear();
    },
  };
}

function getDrawingContext(canvas: OffscreenCanvas) {
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  return context;
}
