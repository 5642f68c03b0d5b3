import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from '../services/storage';

const SERVICE = 'app.lintel.console.session';

export const secureStorage: SecureStorage = {
  async readSession() {
    const entry = await getGenericPassword({service: SERVICE});
    return entry ? entry.password : null;
  },

  async writeSession(serializedSession) {
    const result = await setGenericPassword('session', serializedSession, {
      service: SERVICE,
      // A session can end, and its entry change, while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for ${SERVICE}`);
    }
  },

  async deleteSession() {
    await resetGenericPassword({service: SERVICE});
  },
};
