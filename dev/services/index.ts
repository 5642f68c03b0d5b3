import {version} from '../../package.json';
import type {Services} from '../../src/services/services';
import {connectivity} from './connectivity';
import {DatePicker} from './DatePicker';
import {createBrowserStorage, createSecureStorage} from './storage';
import {VideoWebView} from './VideoWebView';

export function createPreviewServices(): Services {
  return {
    settingsStorage: createBrowserStorage('settings'),
    cacheStorage: createBrowserStorage('cache'),
    secureStorage: createSecureStorage(),
    connectivity,
    deviceInfo: {
      appVersion: version,
      languageTags: [...navigator.languages],
      isCleartextAllowed: true,
    },
    DatePicker,
    VideoWebView,
  };
}
