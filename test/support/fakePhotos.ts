import {fromByteArray} from 'base64-js';
import type {
  CropRegion,
  PhotoService,
  PhotoSource,
  PickResult,
} from '../../src/services/photos';

export const FAKE_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Each pick creates a picture of 1200 x 1600 px, unless `refusals` has a result for its source. */
export function createFakePhotos() {
  const temporaryUris = new Set<string>();
  const refusals: Partial<Record<PhotoSource, PickResult>> = {};
  const pickedSources: PhotoSource[] = [];
  const croppedRegions: CropRegion[] = [];

  const service: PhotoService = {
    async pickPhoto(source) {
      const refusal = refusals[source];
      if (refusal) {
        return refusal;
      }
      const uri = `file:///photo-${pickedSources.push(source)}.jpg`;
      temporaryUris.add(uri);
      return {status: 'picked', photo: {uri, width: 1200, height: 1600}};
    },
    async cropPhoto(_photo, region) {
      croppedRegions.push(region);
      return fromByteArray(FAKE_JPEG_BYTES);
    },
    async deletePhoto({uri}) {
      temporaryUris.delete(uri);
    },
    openPermissionSettings: jest.fn(),
  };
  return {...service, temporaryUris, refusals, pickedSources, croppedRegions};
}
