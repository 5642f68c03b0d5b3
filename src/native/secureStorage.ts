import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from '../services/storage';

const SESSION_SERVICE = 'app.lintel.console.session';
const DEVICE_TOKENS_SERVICE = 'app.lintel.console.deviceTokens';

async function readEntry(service: string): Promise<string | null> {
  const entry = await getGenericPassword({service});
  return entry ? entry.password : null;
}

async function writeEntry(service: string, account: string, value: string) {
  const result = await setGenericPassword(account, value, {
    service,
    // A session can end, and its entry change, while the phone is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword returned false for ${service}`);
  }
}

export const secureStorage: SecureStorage = {
  readSession: () => readEntry(SESSION_SERVICE),
  writeSession: value => writeEntry(SESSION_SERVICE, 'session', value),
  async deleteSession() {
    await resetGenericPassword({service: SESSION_SERVICE});
  },
  readDeviceTokens: () => readEntry(DEVICE_TOKENS_SERVICE),
  writeDeviceTokens: value =>
    writeEntry(DEVICE_TOKENS_SERVICE, 'device', value),
};
