import {ApiError} from '../../src/api/apiError';
import {
  getRequestErrorResult,
  parseUnlockMinutes,
} from '../../src/domain/commands';
import {formatCountdown} from '../../src/domain/doors';
import {applyDoorMessages, sortByName} from '../../src/domain/equipment';
import {applyLockdownMessages} from '../../src/domain/lockdowns';
import {buildDoor, buildDoorMessage, buildLockdown} from '../support/equipment';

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

describe('sortByName', () => {
  it('compares numbers by value', () => {
    const rows = [{name: 'Door 10'}, {name: 'Door 2'}];

    expect(sortByName(rows)).toEqual([{name: 'Door 2'}, {name: 'Door 10'}]);
  });
});

describe('applyDoorMessages', () => {
  it('ignores an older revision', () => {
    const doors = [buildDoor({revision: 5})];

    const [door] = applyDoorMessages(doors, [
      buildDoorMessage({state: 'forced', revision: 4}),
    ]);

    expect(door?.state).toBe('locked');
  });

  it('takes the highest revision of a batch', () => {
    const messages = [
      buildDoorMessage({state: 'forced', revision: 3}),
      buildDoorMessage({state: 'unlocked', revision: 2}),
    ];

    const [door] = applyDoorMessages([buildDoor()], messages);

    expect(door?.state).toBe('forced');
  });
});

describe('applyLockdownMessages', () => {
  it("keeps a site's lockdown when an earlier one ends", () => {
    const lockdowns = [buildLockdown({id: 'later'})];

    const activeLockdowns = applyLockdownMessages(lockdowns, [
      {kind: 'lockdown', ...buildLockdown({id: 'earlier'}), isActive: false},
    ]);

    expect(activeLockdowns).toEqual(lockdowns);
  });
});
