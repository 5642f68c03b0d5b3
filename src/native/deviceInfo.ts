import JailMonkey from 'jail-monkey';
import {getVersion} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import type {DeviceInfo} from '../services/device';

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    languageTags: getLocales().map(locale => locale.languageTag),
    isCleartextAllowed: __DEV__,
  };
}

export function isDeviceCompromised(): boolean {
  return JailMonkey.isJailBroken();
}
