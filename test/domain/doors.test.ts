import {formatCountdown, getSuggestedDoorAction} from '../../src/domain/doors';
import {buildDoor} from '../support/equipmentBuilders';

describe('getSuggestedDoorAction', () => {
  it.each([
    ['unlockMomentary', {}],
    ['returnToSchedule', {isOverridden: true}],
    [undefined, {state: 'forced', isOverridden: true}],
    [undefined, {state: 'heldOpen'}],
  ] as const)('is %s for %j', (expectedAction, changes) => {
    expect(getSuggestedDoorAction(buildDoor(changes))).toBe(expectedAction);
  });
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
