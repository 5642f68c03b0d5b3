import {version} from '../../package.json';
import type {Services} from '../../src/services/services';
import {createBiometricStorage} from './biometricStorage';
import {connectivity} from './connectivity';
import {DatePicker} from './DatePicker';
import {documentPicker} from './documentPicker';
import {fileExporter} from './fileExporter';
import {
  createConsoleNotifications,
  createFakePushService,
} from './notifications';
import {createPhotoService} from './photos';
import {createBrowserStorage, createSecureStorage} from './storage';
import {VideoWebView} from './VideoWebView';

export function createPreviewServices(): Services {
  const parameters = new URLSearchParams(location.search);
  const localNotifications = createConsoleNotifications(
    !parameters.has('denyNotifications'),
  );

  return {
    settingsStorage: createBrowserStorage('settings'),
    cacheStorage: createBrowserStorage('cache'),
    secureStorage: createSecureStorage(),
    biometricStorage: createBiometricStorage(parameters.get('biometrics')),
    localNotifications,
    push: createFakePushService(localNotifications),
    crashReporter: {reportError: console.error},
    isDeviceCompromised: () => parameters.has('rooted'),
    consumeSystemActivityLaunch: () => false,
    systemActivity: {isOpen: () => false, subscribe: () => () => {}},
    keepScreenAwake: () => () => {},
    haptics: {playResult: result => console.info(`Haptic feedback: ${result}`)},
    connectivity,
    deviceInfo: {
      appVersion: version,
      modelName: 'Browser preview',
      languageTags: [...navigator.languages],
      isCleartextAllowed: true,
    },
    photos: createPhotoService(parameters.getAll('denyPhotoSource')),
    fileExporter,
    documentPicker,
    DatePicker,
    VideoWebView,
  };
}
