import type {BiometricStorage} from '../../src/services/biometrics';
import {createBrowserStorage} from './storage';

const PROMPT_DURATION_MS = 1000;
const SIMULATED_FAILURES = ['canceled', 'lockedOut', 'notEnrolled'] as const;

/** Each prompt passes after a second, unless `mode`, the address parameter `biometrics`, names a failure. */
export function createBiometricStorage(mode: string | null): BiometricStorage {
  const storage = createBrowserStorage('biometric');
  const isEnrolled = mode !== 'notEnrolled';

  return {
    getBiometryType: async () => (isEnrolled ? 'faceId' : null),
    async writeToken(token) {
      if (isEnrolled) {
        await storage.setItem('token', token);
      }
      return isEnrolled;
    },
    async readToken() {
      await new Promise(resolve => setTimeout(resolve, PROMPT_DURATION_MS));
      const failure = SIMULATED_FAILURES.find(name => name === mode);
      const token = await storage.getItem('token');
      return failure || token === null
        ? {failure: failure ?? 'invalidated'}
        : {token};
    },
    deleteToken: () => storage.removeItem('token'),
  };
}
