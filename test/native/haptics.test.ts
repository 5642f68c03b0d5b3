import {trigger} from 'react-native-haptic-feedback';
import {haptics} from '../../src/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
] as const)("plays the system's pattern for %s", (result, expectedType) => {
  haptics.playResult(result);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
