import JailMonkey from 'jail-monkey';
import {isDeviceCompromised, readDeviceInfo} from '../../src/native/deviceInfo';

jest.mock('jail-monkey', () => ({isJailBroken: jest.fn()}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  getModel: () => 'Pixel 9',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'fr-CA'}, {languageTag: 'en-US'}],
}));

afterEach(() => Object.assign(globalThis, {__DEV__: true}));

it('reads the app version, the model and the languages in order of preference', () => {
  expect(readDeviceInfo()).toMatchObject({
    appVersion: '1.2.3',
    modelName: 'Pixel 9',
    languageTags: ['fr-CA', 'en-US'],
  });
});

it.each([true, false])(
  'sets isCleartextAllowed to %s when __DEV__ has that value',
  isDebugBuild => {
    Object.assign(globalThis, {__DEV__: isDebugBuild});

    expect(readDeviceInfo().isCleartextAllowed).toBe(isDebugBuild);
  },
);

it.each([true, false])('returns the root check result %s', isJailBroken => {
  jest.mocked(JailMonkey.isJailBroken).mockReturnValue(isJailBroken);

  expect(isDeviceCompromised()).toBe(isJailBroken);
});
