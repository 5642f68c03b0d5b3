import type {KeyValueStorage, SecureStorage} from '../../src/services/storage';

export function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${prefix}.${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${prefix}.${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}.${key}`),
  };
}

/** A browser has no keychain, so the preview stores its token unprotected. */
export function createSecureStorage(): SecureStorage {
  const storage = createBrowserStorage('secure');
  return {
    readSession: () => storage.getItem('session'),
    writeSession: serializedSession =>
      storage.setItem('session', serializedSession),
    deleteSession: () => storage.removeItem('session'),
    readDeviceTokens: () => storage.getItem('deviceTokens'),
    writeDeviceTokens: serializedTokens =>
      storage.setItem('deviceTokens', serializedTokens),
  };
}
