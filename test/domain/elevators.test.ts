import {getSuggestedFloorAction} from '../../src/domain/elevators';
import {buildFloor} from '../support/equipmentBuilders';

describe('getSuggestedFloorAction', () => {
  it.each([
    ['setFree', {}],
    ['setSecured', {isFree: true}],
    ['setSecured', {isLockedDown: true}],
    ['returnToSchedule', {isFree: true, isOverridden: true}],
  ])('is %s for %j', (expectedAction, changes) => {
    expect(getSuggestedFloorAction(buildFloor(changes))).toBe(expectedAction);
  });
});
