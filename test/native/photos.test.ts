import {exists, readDir, unlink} from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {photos} from '../../src/native/photos';
import {consumeSystemActivityLaunch} from '../../src/native/systemActivity';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PICKED_FILE_NAME = 'rn_image_picker_lib_temp_1.jpg';
const PHOTO = {
  uri: `file:///cache/${PICKED_FILE_NAME}`,
  width: 1536,
  height: 2048,
};

function setCacheFiles(...names: string[]) {
  jest.mocked(readDir).mockResolvedValue(
    names.map(name => ({
      name,
      path: `/cache/${name}`,
      size: 1,
      ctime: null,
      mtime: new Date(),
      isFile: () => true,
      isDirectory: () => false,
    })),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({assets: [PHOTO]});
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [PHOTO]});
  setCacheFiles(PICKED_FILE_NAME);
});

describe('pickPhoto', () => {
  it.each([
    ['camera', launchCamera],
    ['gallery', launchImageLibrary],
  ] as const)(
    'opens the %s as a system activity on Android',
    async (source, launchPicker) => {
      const platformReplacement = jest.replaceProperty(
        Platform,
        'OS',
        'android',
      );
      let isLaunchReported = false;
      jest.mocked(launchPicker).mockImplementationOnce(async () => {
        isLaunchReported = consumeSystemActivityLaunch();
        return {didCancel: true};
      });

      await photos.pickPhoto(source);
      platformReplacement.restore();

      expect(isLaunchReported).toBe(true);
    },
  );

  it.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
  ] as const)('asks on %s for %s', async (platform, permission) => {
    const platformReplacement = jest.replaceProperty(Platform, 'OS', platform);

    const result = await photos.pickPhoto('camera');

    platformReplacement.restore();
    expect(request).toHaveBeenCalledWith(permission);
    expect(result).toEqual({status: 'picked', photo: PHOTO});
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'keeps the camera closed when the permission is %s',
    async (permissionStatus, status) => {
      jest.mocked(request).mockResolvedValue(permissionStatus);

      expect(await photos.pickPhoto('camera')).toEqual({status});
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  it('opens the gallery without asking for a permission', async () => {
    const result = await photos.pickPhoto('gallery');

    expect(result).toEqual({status: 'picked', photo: PHOTO});
    expect(request).not.toHaveBeenCalled();
  });

  it.each([
    [{didCancel: true}, 'canceled'],
    [{errorCode: 'permission' as const}, 'denied'],
    [{errorCode: 'others' as const}, 'unavailable'],
    [{assets: [{...PHOTO, width: -1, height: -1}]}, 'unavailable'],
  ])('reports the response %j as %s', async (response, status) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);

    expect(await photos.pickPhoto('gallery')).toEqual({status});
  });

  it("deletes the picker's other copies and no other file", async () => {
    setCacheFiles(PICKED_FILE_NAME, 'rn_image_picker_lib_temp_2.jpg', 'a.pdf');

    await photos.pickPhoto('gallery');

    expect(jest.mocked(unlink).mock.calls).toEqual([
      ['/cache/rn_image_picker_lib_temp_2.jpg'],
    ]);
  });
});

describe('cropPhoto', () => {
  function cropFullWidth() {
    jest.mocked(ImageEditor.cropImage).mockResolvedValue({
      uri: 'file:///cache/cropped.jpg',
      path: '/cache/cropped.jpg',
      name: 'cropped.jpg',
      type: 'image/jpeg',
      width: 600,
      height: 600,
      size: 4,
      base64: '/9j/2Q==',
    });
    return photos.cropPhoto(
      PHOTO,
      {x: 0, y: 256, side: 1536},
      {sidePx: 600, quality: 0.85},
    );
  }

  it("encodes a scaled JPEG of a region that avoids the picture's edges", async () => {
    await cropFullWidth();

    expect(ImageEditor.cropImage).toHaveBeenCalledWith(PHOTO.uri, {
      offset: {x: 2, y: 258},
      size: {width: 1532, height: 1532},
      displaySize: {width: 600, height: 600},
      format: 'jpeg',
      quality: 0.85,
      includeBase64: true,
    });
  });

  it('returns the bytes and deletes the cropped file', async () => {
    expect(await cropFullWidth()).toBe('/9j/2Q==');
    expect(unlink).toHaveBeenCalledWith('/cache/cropped.jpg');
  });
});

describe('deletePhoto', () => {
  it.each([
    [true, [[PHOTO.uri]]],
    [false, []],
  ])('unlinks the file only if it exists (%s)', async (isPresent, calls) => {
    jest.mocked(exists).mockResolvedValue(isPresent);

    await photos.deletePhoto(PHOTO);

    expect(jest.mocked(unlink).mock.calls).toEqual(calls);
  });
});
