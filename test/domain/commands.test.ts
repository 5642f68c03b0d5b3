import {ApiError} from '../../src/api/apiError';
import {
  getRequestErrorResult,
  parseUnlockMinutes,
} from '../../src/domain/commands';

describe('parseUnlockMinutes', () => {
  it.each([
    ['1', 1],
    ['120', 120],
    ['05', 5],
  ])('accepts "%s"', (text, expectedMinutes) => {
    expect(parseUnlockMinutes(text)).toBe(expectedMinutes);
  });

  it.each(['', '0', '121', '1.5', '-5', '1e1'])('refuses "%s"', text => {
    expect(parseUnlockMinutes(text)).toBeUndefined();
  });
});

describe('getRequestErrorResult', () => {
  it.each(['NETWORK_ERROR', 'TIMEOUT', 'UNEXPECTED_RESPONSE'] as const)(
    'is unconfirmed for %s',
    code => {
      expect(getRequestErrorResult(new ApiError(code))).toEqual({
        status: 'unconfirmed',
      });
    },
  );
});
