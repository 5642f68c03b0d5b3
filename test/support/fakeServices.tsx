import {parseISO} from 'date-fns/parseISO';
import {TextInput} from 'react-native';
import {createStore} from 'zustand';
import type {DatePickerProps, DeviceInfo} from '../../src/services/device';
import type {DocumentPicker} from '../../src/services/documentPicker';
import type {Services} from '../../src/services/services';
import {createFakePhotos} from './fakePhotos';
import {createFakeVideoWebView} from './fakeVideoWebView';
import {
  createFakeBiometricStorage,
  createFakeLocalNotifications,
  createFakePushService,
} from './fakeDeviceServices';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const deviceInfo: DeviceInfo = {
    appVersion: '1.0.0',
    modelName: 'Pixel 9',
    languageTags: ['en-GB'],
    isCleartextAllowed: true,
  };
  return {
    settingsStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    secureStorage: createFakeSecureStorage(),
    biometricStorage: createFakeBiometricStorage(),
    localNotifications: createFakeLocalNotifications(),
    push: createFakePushService(),
    crashReporter: {reportError: jest.fn()},
    isDeviceCompromised: jest.fn(() => false),
    consumeSystemActivityLaunch: jest.fn(() => false),
    ...createFakeWakeLock(),
    systemActivity: createFakeSystemActivity(),
    haptics: {playResult: jest.fn()},
    connectivity: createFakeConnectivity(),
    deviceInfo,
    photos: createFakePhotos(),
    fileExporter: {
      saveFile: jest.fn(async () => true),
      shareFile: jest.fn(async () => true),
    },
    documentPicker: {
      pickImage: jest.fn<
        ReturnType<DocumentPicker['pickImage']>,
        [maxByteCount: number]
      >(async () => null),
      pickSpreadsheet: jest.fn<
        ReturnType<DocumentPicker['pickSpreadsheet']>,
        [maxByteCount: number]
      >(async () => null),
    },
    DatePicker: FakeDatePicker,
    VideoWebView: createFakeVideoWebView(),
  } satisfies Services;
}

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      items.set(key, value);
    },
    async removeItem(key: string) {
      items.delete(key);
    },
  };
}

function createFakeSecureStorage() {
  const storage = createMemoryStorage();
  return {
    readSession: () => storage.getItem('session'),
    writeSession: (serializedSession: string) =>
      storage.setItem('session', serializedSession),
    deleteSession: () => storage.removeItem('session'),
    readDeviceTokens: () => storage.getItem('deviceTokens'),
    writeDeviceTokens: (serializedTokens: string) =>
      storage.setItem('deviceTokens', serializedTokens),
  };
}

function createFakeWakeLock() {
  let holderCount = 0;
  return {
    keepScreenAwake() {
      holderCount++;
      return () => holderCount--;
    },
    isScreenKeptAwake: () => holderCount > 0,
  };
}

function createFakeSystemActivity() {
  const store = createStore(() => false);
  return {
    isOpen: store.getState,
    subscribe: store.subscribe,
    setIsOpen: store.setState,
  };
}

function createFakeConnectivity() {
  const listeners = new Set<(hasNetwork: boolean) => void>();
  return {
    subscribe(listener: (hasNetwork: boolean) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    waitForAccessPrompt: jest.fn(async () => false),
    setHasNetwork: (hasNetwork: boolean) =>
      listeners.forEach(listener => listener(hasNetwork)),
  };
}

/** Confirms the YYYY-MM-DD or HH:mm text that a test passes to fireEvent.changeText. */
function FakeDatePicker({mode, onConfirm}: DatePickerProps) {
  return (
    <TextInput
      aria-label="Date picker"
      onChangeText={text =>
        onConfirm(parseISO(mode === 'date' ? text : `2000-01-01T${text}`))
      }
    />
  );
}
