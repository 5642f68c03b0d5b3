import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {keepScreenAwake} from '../../src/native/screenWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen awake until the last holder releases it', () => {
  const releaseFirst = keepScreenAwake();
  const releaseSecond = keepScreenAwake();

  releaseFirst();
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
