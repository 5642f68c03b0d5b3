import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {sentryDsn} from '../../app.json';
import type {Services} from '../services/services';
import {createStreamPushService} from './streamPushService';
import {biometricStorage} from './biometricStorage';
import {createChunkedStorage} from './chunkedStorage';
import {createConnectivity} from './connectivity';
import {startCrashReporter} from './crashReporter';
import {AndroidDatePicker, IosDatePicker} from './DatePicker';
import {isDeviceCompromised, readDeviceInfo} from './deviceInfo';
import {documentPicker} from './documentPicker';
import {createFileExporter} from './fileExporter';
import {haptics} from './haptics';
import {createLocalNotifications} from './localNotifications';
import {photos} from './photos';
import {keepScreenAwake} from './screenWakeLock';
import {secureStorage} from './secureStorage';
import {consumeSystemActivityLaunch, systemActivity} from './systemActivity';
import {VideoWebView} from './VideoWebView';

export function createNativeServices(): Services {
  const crashReporter = startCrashReporter(sentryDsn);
  const settingsStorage = createAsyncStorage('settings');
  const localNotifications = createLocalNotifications(settingsStorage);

  return {
    // AppDelegate.swift and data_extraction_rules.xml exclude both databases from backups.
    settingsStorage,
    cacheStorage: createChunkedStorage(createAsyncStorage('cache')),
    secureStorage,
    biometricStorage,
    localNotifications,
    push: createStreamPushService(localNotifications, crashReporter),
    crashReporter,
    isDeviceCompromised,
    consumeSystemActivityLaunch,
    systemActivity,
    keepScreenAwake,
    haptics,
    connectivity: createConnectivity(),
    deviceInfo: readDeviceInfo(),
    photos,
    fileExporter: createFileExporter(crashReporter),
    documentPicker,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    VideoWebView,
  };
}
