import {fromByteArray} from 'base64-js';
import {
  clampCropTransform,
  createInitialCropTransform,
  encodeBadgePhoto,
  getCropRegion,
} from '../../src/components/photo/badgePhoto';
import {createFakePhotos} from '../support/fakePhotos';

describe('the badge photo', () => {
  const photo = {uri: 'file:///photo.jpg', width: 1600, height: 1200};

  function createCropperWithSizes(...byteCounts: number[]) {
    const cropPhoto = jest.fn(async () =>
      fromByteArray(new Uint8Array(byteCounts.shift() ?? 200_000)),
    );
    return {...createFakePhotos(), cropPhoto};
  }

  it.each([
    [
      {centerX: -50, centerY: -50, zoom: 0.5},
      {x: 0, y: 0, side: 1200},
    ],
    [
      {centerX: 9000, centerY: 9000, zoom: 9},
      {x: 1300, y: 900, side: 300},
    ],
  ])(
    'stays inside the picture for the cropTransform %j',
    (cropTransform, region) => {
      expect(
        getCropRegion(photo, clampCropTransform(photo, cropTransform)),
      ).toEqual(region);
    },
  );

  it('is encoded at 600 px with lower quality until it is under 200 KB', async () => {
    const photos = createCropperWithSizes(200_000, 199_999);

    await encodeBadgePhoto(photos, photo, createInitialCropTransform(photo));

    expect(photos.cropPhoto).toHaveBeenLastCalledWith(
      photo,
      {x: 200, y: 0, side: 1200},
      {sidePx: 600, quality: 0.7},
    );
  });

  it('is rejected when no quality fits', async () => {
    const photos = createCropperWithSizes();

    await expect(
      encodeBadgePhoto(photos, photo, createInitialCropTransform(photo)),
    ).rejects.toThrow('exceeds 200000 bytes');
  });
});
