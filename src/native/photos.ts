import {
  CachesDirectoryPath,
  exists,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type {PhotoService, PickResult} from '../services/photos';
import {runSystemActivity} from './systemActivity';

/** Scaling bounds the memory of the crop view. The re-encoding also drops the GPS position, which the Android cropper would copy. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

const ANDROID_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** The Android cropper subsamples and then rounds both the offset and the size up, which fails for a region that touches the far edge. */
const CROP_INSET_PX = 2;

/**
 * Both libraries measure the upright picture. The iOS cropper draws it upright; the Android
 * one keeps the EXIF orientation, which Image applies and the server bakes into the pixels.
 */
export const photos: PhotoService = {
  async pickPhoto(source) {
    const result =
      source === 'camera' ? await takePhoto() : await choosePhoto();
    if (result.status === 'picked') {
      await deleteOtherPickerFiles(result.photo.uri);
    }
    return result;
  },

  async cropPhoto(photo, {x, y, side}, {sidePx, quality}) {
    const insetSide = side - 2 * CROP_INSET_PX;
    const {path, base64} = await ImageEditor.cropImage(photo.uri, {
      offset: {x: x + CROP_INSET_PX, y: y + CROP_INSET_PX},
      size: {width: insetSide, height: insetSide},
      displaySize: {width: sidePx, height: sidePx},
      format: 'jpeg',
      quality,
      includeBase64: true,
    });
    await unlink(path);
    return base64;
  },

  async deletePhoto({uri}) {
    if (await exists(uri)) {
      await unlink(uri);
    }
  },

  openPermissionSettings: () => openSettings(),
};

async function takePhoto(): Promise<PickResult> {
  const permissionStatus = await runSystemActivity(() =>
    request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    ),
  );
  if (permissionStatus === RESULTS.UNAVAILABLE) {
    return {status: 'unavailable'};
  }
  if (permissionStatus !== RESULTS.GRANTED) {
    return {status: 'denied'};
  }
  return convertResponse(
    await runSystemActivity(() => launchCamera(PICKER_OPTIONS)),
  );
}

/** The system pickers hand over only the chosen picture, so the app asks for no access to the library. */
async function choosePhoto(): Promise<PickResult> {
  return convertResponse(
    await runSystemActivity(() => launchImageLibrary(PICKER_OPTIONS)),
  );
}

function convertResponse(response: ImagePickerResponse): PickResult {
  const {uri, width, height} = response.assets?.[0] ?? {};
  if (response.didCancel) {
    return {status: 'canceled'};
  }
  // Android reports a size of -1 for a file that it cannot decode.
  if (uri && width && height && width > 0) {
    return {status: 'picked', photo: {uri, width, height}};
  }
  return {
    status: response.errorCode === 'permission' ? 'denied' : 'unavailable',
  };
}

/** On Android the picker leaves a second, full-size copy of each gallery picture, and does not report its path. */
async function deleteOtherPickerFiles(pickedUri: string): Promise<void> {
  const files = await readDir(CachesDirectoryPath);
  await Promise.all(
    files
      .filter(
        ({name}) =>
          name.startsWith(ANDROID_PICKER_FILE_PREFIX) &&
          !pickedUri.endsWith(name),
      )
      .map(({path}) => unlink(path)),
  );
}
