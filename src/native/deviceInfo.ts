import JailMonkey from 'jail-monkey';
import {Platform} from 'react-native';
import {getModel, getVersion} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import type {DeviceInfo} from '../services/device';

/** The server refuses a sign-in with an empty or longer device name. */
const MAX_MODEL_NAME_LENGTH = 64;

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    modelName: getModel().trim().slice(0, MAX_MODEL_NAME_LENGTH) || Platform.OS,
    languageTags: getLocales().map(locale => locale.languageTag),
    isCleartextAllowed: __DEV__,
  };
}

export function isDeviceCompromised(): boolean {
  return JailMonkey.isJailBroken();
}
