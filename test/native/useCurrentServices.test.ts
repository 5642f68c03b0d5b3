import {renderHook} from '@testing-library/react-native';
import {useCurrentServices} from '../../src/native/useCurrentServices';
import {setAppState} from '../support/appState';
import {createFakeServices} from '../support/fakeServices';

let mockLanguageTag: string;
jest.mock('../../src/native/deviceInfo', () => ({
  readDeviceInfo: () => ({languageTags: [mockLanguageTag]}),
}));

function renderServices() {
  mockLanguageTag = 'en-US';
  const services = createFakeServices();
  return renderHook(() => useCurrentServices(services)).result;
}

it('follows a language that changed while the app was in the background', async () => {
  const result = renderServices();
  await setAppState('background');

  mockLanguageTag = 'fr-CA';
  await setAppState('active');

  expect(result.current.deviceInfo.languageTags).toEqual(['fr-CA']);
});

it('returns the same services while the language is unchanged', async () => {
  const result = renderServices();
  const initialServices = result.current;

  await setAppState('background');

  expect(result.current).toBe(initialServices);
});
