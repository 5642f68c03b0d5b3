import {
  authenticateWithOptions,
  BiometricStrength,
} from '@sbaiahmed1/react-native-biometrics';
import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';
import {biometricStorage} from '../../src/native/biometricStorage';
import {secureStorage} from '../../src/native/secureStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

jest.mock('@sbaiahmed1/react-native-biometrics', () => ({
  BiometricStrength: {Strong: 'strong', Weak: 'weak'},
  authenticateWithOptions: jest.fn(),
}));

const {ACCESS_CONTROL, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE} = Keychain;
const keychain = jest.mocked(Keychain);
const PROMPT = {title: 'Unlock Lintel', cancelLabel: 'Cancel'};

let entries: Map<string, Keychain.UserCredentials>;

function storeWithCipher(storage: Keychain.Result['storage']) {
  keychain.setGenericPassword.mockImplementation(
    async (username, password, {service = ''} = {}) => {
      entries.set(service, {username, password, service, storage});
      return {service, storage};
    },
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  entries = new Map();
  storeWithCipher('keychain');
  keychain.getSupportedBiometryType.mockResolvedValue(BIOMETRY_TYPE.FACE_ID);
  keychain.getGenericPassword.mockImplementation(
    async ({service = ''} = {}) => entries.get(service) ?? false,
  );
  keychain.resetGenericPassword.mockImplementation(
    async ({service = ''} = {}) => entries.delete(service),
  );
});

it('keeps the session and the biometric token in separate entries', async () => {
  await secureStorage.writeSession('session');
  await biometricStorage.writeToken('token');

  expect(await secureStorage.readSession()).toBe('session');
  expect(await biometricStorage.readToken(PROMPT)).toEqual({token: 'token'});
});

it('restricts both entries to this device', async () => {
  await secureStorage.writeSession('session');
  await biometricStorage.writeToken('token');

  const accessibilities = keychain.setGenericPassword.mock.calls.map(
    ([, , options]) => options?.accessible,
  );
  expect(accessibilities).toEqual([
    expect.stringMatching(/ThisDeviceOnly$/),
    expect.stringMatching(/ThisDeviceOnly$/),
  ]);
});

describe('secureStorage', () => {
  it('reads null after the session is deleted', async () => {
    await secureStorage.writeSession('session');

    await secureStorage.deleteSession();

    expect(await secureStorage.readSession()).toBeNull();
  });

  it('rejects when the keychain refuses the write', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(secureStorage.writeSession('session')).rejects.toThrow(
      'returned false',
    );
  });
});

describe('biometricStorage', () => {
  it('binds the token to the enrolled biometrics, with a cipher that does not prompt on write', async () => {
    storeWithCipher(STORAGE_TYPE.RSA);

    const isStored = await biometricStorage.writeToken('token');

    expect(isStored).toBe(true);
    expect(keychain.setGenericPassword.mock.lastCall?.[2]).toMatchObject({
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      storage: STORAGE_TYPE.RSA,
    });
  });

  it('stores nothing when no strong biometric is enrolled', async () => {
    keychain.getSupportedBiometryType.mockResolvedValue(null);

    const isStored = await biometricStorage.writeToken('token');

    expect(isStored).toBe(false);
    expect(keychain.setGenericPassword).not.toHaveBeenCalled();
  });

  it('deletes a token that was stored without authentication', async () => {
    storeWithCipher(STORAGE_TYPE.AES_GCM_NO_AUTH);

    const isStored = await biometricStorage.writeToken('token');

    expect(isStored).toBe(false);
    expect(entries.size).toBe(0);
  });

  it('passes the translated prompt to the keychain', async () => {
    await biometricStorage.readToken(PROMPT);

    expect(keychain.getGenericPassword.mock.lastCall?.[0]).toMatchObject({
      authenticationPrompt: {title: 'Unlock Lintel', cancel: 'Cancel'},
    });
  });

  it('leaves the prompt to the keychain on iOS', async () => {
    await biometricStorage.readToken(PROMPT);

    expect(authenticateWithOptions).not.toHaveBeenCalled();
  });

  it('reports a missing entry as invalidated', async () => {
    expect(await biometricStorage.readToken(PROMPT)).toEqual({
      failure: 'invalidated',
    });
  });

  it.each([
    [ERROR_CODE.AUTH_CANCELED, 'canceled'],
    [ERROR_CODE.BIOMETRIC_LOCKOUT, 'lockedOut'],
    [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT, 'lockedOut'],
    [ERROR_CODE.BIOMETRIC_NOT_ENROLLED, 'notEnrolled'],
    [ERROR_CODE.AUTH_INVALIDATED, 'invalidated'],
    [ERROR_CODE.INTERNAL_ERROR, 'failed'],
  ])('reports %s as %s', async (code, failure) => {
    keychain.getGenericPassword.mockRejectedValue(
      Object.assign(new Error(code), {code}),
    );

    expect(await biometricStorage.readToken(PROMPT)).toEqual({failure});
  });

  it.each([
    [BIOMETRY_TYPE.FACE_ID, 'faceId'],
    [BIOMETRY_TYPE.TOUCH_ID, 'touchId'],
    [BIOMETRY_TYPE.FINGERPRINT, 'generic'],
    [null, null],
  ])('maps the biometry type %s to %s', async (supportedType, expected) => {
    keychain.getSupportedBiometryType.mockResolvedValue(supportedType);

    expect(await biometricStorage.getBiometryType()).toBe(expected);
  });
});

describe('biometricStorage on Android, while the key needs no prompt', () => {
  const authenticate = jest.mocked(authenticateWithOptions);

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await biometricStorage.writeToken('token');
  });
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('returns the token after a prompt that accepts no PIN', async () => {
    authenticate.mockResolvedValue({
      success: true,
      biometricStrength: BiometricStrength.Strong,
    });

    expect(await biometricStorage.readToken(PROMPT)).toEqual({token: 'token'});
    expect(authenticate.mock.lastCall?.[0]).toMatchObject({
      ...PROMPT,
      allowDeviceCredentials: false,
    });
  });

  it('withholds the token after a weak biometric', async () => {
    authenticate.mockResolvedValue({
      success: true,
      biometricStrength: BiometricStrength.Weak,
    });

    expect(await biometricStorage.readToken(PROMPT)).toEqual({
      failure: 'failed',
    });
  });

  it.each([
    ['USER_CANCELED', 'canceled'],
    ['BIOMETRIC_LOCKOUT', 'lockedOut'],
    ['NO_BIOMETRICS_ENROLLED', 'notEnrolled'],
    ['NO_ACTIVITY', 'failed'],
  ])('withholds the token after %s', async (code, failure) => {
    authenticate.mockRejectedValue(Object.assign(new Error(code), {code}));

    expect(await biometricStorage.readToken(PROMPT)).toEqual({failure});
  });
});
