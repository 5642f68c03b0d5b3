import {formatCountdown} from '../../src/domain/doors';

describe('formatCountdown', () => {
  it.each([
    [1, '0:01'],
    [724_000, '12:04'],
    [3_600_000, '1:00:00'],
    [7_170_000, '1:59:30'],
  ])('formats %d ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});
