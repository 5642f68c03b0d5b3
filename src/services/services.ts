import {createRequiredContext} from '../utils/requiredContext';
import type {BiometricStorage} from './biometrics';
import type {CrashReporter} from './crashReporter';
import type {
  Connectivity,
  DatePicker,
  DeviceInfo,
  SystemActivity,
} from './device';
import type {DocumentPicker} from './documentPicker';
import type {FileExporter} from './fileExporter';
import type {Haptics} from './haptics';
import type {LocalNotifications} from './notifications';
import type {PhotoService} from './photos';
import type {PushService} from './push';
import type {KeyValueStorage, SecureStorage} from './storage';
import type {VideoWebView} from './videoWebView';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export type Services = {
  settingsStorage: KeyValueStorage;
  /** Holds the offline cache. Excluded from device backups. */
  cacheStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  biometricStorage: BiometricStorage;
  localNotifications: LocalNotifications;
  push: PushService;
  crashReporter: CrashReporter;
  /** True on a rooted or jailbroken device. */
  isDeviceCompromised: () => boolean;
  /** Called on a move to the background. True if a camera, picker or dialog that the app opened caused it. */
  consumeSystemActivityLaunch: () => boolean;
  systemActivity: SystemActivity;
  /** Suspends the screen's automatic lock. Returns a function that resumes it. */
  keepScreenAwake: () => () => void;
  haptics: Haptics;
  connectivity: Connectivity;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  photos: PhotoService;
  fileExporter: FileExporter;
  DatePicker: DatePicker;
  VideoWebView: VideoWebView;
};

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
