import {
  authenticateWithOptions,
  BiometricStrength,
} from '@sbaiahmed1/react-native-biometrics';
import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type Result,
} from 'react-native-keychain';
import type {
  BiometricFailure,
  BiometricPrompt,
  BiometricStorage,
  BiometryType,
} from '../services/biometrics';

const ENTRY_OPTIONS = {
  service: 'app.lintel.console.biometric-token',
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
};

// RSA encrypts with the public key, so a write needs no prompt; AES_GCM prompts on write too.
// RSA holds at most 245 bytes, which is why this entry contains only the token.
const ANDROID_STORAGE = STORAGE_TYPE.RSA;

const FAILURES_BY_ERROR_CODE = new Map<unknown, BiometricFailure>([
  [ERROR_CODE.AUTH_CANCELED, 'canceled'],
  [ERROR_CODE.BIOMETRIC_TIMEOUT, 'canceled'],
  [ERROR_CODE.BIOMETRIC_LOCKOUT, 'lockedOut'],
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT, 'lockedOut'],
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED, 'notEnrolled'],
  [ERROR_CODE.BIOMETRIC_UNAVAILABLE, 'notEnrolled'],
  [ERROR_CODE.PASSCODE_NOT_SET, 'notEnrolled'],
  [ERROR_CODE.AUTH_INVALIDATED, 'invalidated'],
  // The codes of authenticateWithOptions.
  ['USER_CANCELED', 'canceled'],
  ['SYSTEM_CANCELED', 'canceled'],
  ['BIOMETRIC_TIMEOUT', 'canceled'],
  ['BIOMETRIC_LOCKOUT', 'lockedOut'],
  ['BIOMETRIC_LOCKOUT_PERMANENT', 'lockedOut'],
  ['NO_BIOMETRICS_ENROLLED', 'notEnrolled'],
  ['NO_BIOMETRIC_HARDWARE', 'notEnrolled'],
]);

function getFailure(error: unknown): BiometricFailure {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  return FAILURES_BY_ERROR_CODE.get(code) ?? 'failed';
}

/** On Android the library can select a cipher without authentication and still report success. */
function isProtected({storage}: Result): boolean {
  return storage === ANDROID_STORAGE || storage === 'keychain';
}

async function getBiometryType(): Promise<BiometryType | null> {
  switch (await getSupportedBiometryType()) {
    case null:
      return null;
    case BIOMETRY_TYPE.FACE_ID:
      return 'faceId';
    case BIOMETRY_TYPE.TOUCH_ID:
      return 'touchId';
    default:
      return 'generic';
  }
}

/**
 * The keychain's Android key decrypts without a prompt for 5 s after any authentication, the phone's
 * PIN included (react-native-keychain issue 518). This prompt always shows, and starts those 5 s.
 */
async function verifyAndroidBiometrics({
  title,
  cancelLabel,
}: BiometricPrompt): Promise<boolean> {
  const {success, biometricStrength} = await authenticateWithOptions({
    title,
    // The default subtitle is in English.
    subtitle: '',
    cancelLabel,
    allowDeviceCredentials: false,
    biometricStrength: BiometricStrength.Strong,
  });
  // The library falls back to a weak biometric when no strong one is available.
  return success && biometricStrength === BiometricStrength.Strong;
}

async function deleteToken() {
  await resetGenericPassword({service: ENTRY_OPTIONS.service});
}

export const biometricStorage: BiometricStorage = {
  getBiometryType,
  deleteToken,

  async writeToken(token) {
    // Also deletes the Android key pair, which an enrollment change may have invalidated.
    await deleteToken();
    if ((await getBiometryType()) === null) {
      return false;
    }
    const result = await setGenericPassword('token', token, {
      ...ENTRY_OPTIONS,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: ANDROID_STORAGE,
    });
    if (result && isProtected(result)) {
      return true;
    }
    await deleteToken();
    return false;
  },

  async readToken(prompt) {
    try {
      if (
        Platform.OS === 'android' &&
        !(await verifyAndroidBiometrics(prompt))
      ) {
        return {failure: 'failed'};
      }
      const entry = await getGenericPassword({
        ...ENTRY_OPTIONS,
        authenticationPrompt: {title: prompt.title, cancel: prompt.cancelLabel},
      });
      return entry ? {token: entry.password} : {failure: 'invalidated'};
    } catch (error) {
      return {failure: getFailure(error)};
    }
  },
};
