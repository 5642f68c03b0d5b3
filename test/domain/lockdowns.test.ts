import {applyLockdownMessages} from '../../src/domain/lockdowns';
import {buildLockdown} from '../support/equipmentBuilders';

describe('applyLockdownMessages', () => {
  it("keeps a site's lockdown when an earlier one ends", () => {
    const lockdowns = [buildLockdown({id: 'later'})];

    const activeLockdowns = applyLockdownMessages(lockdowns, [
      {kind: 'lockdown', ...buildLockdown({id: 'earlier'}), isActive: false},
    ]);

    expect(activeLockdowns).toEqual(lockdowns);
  });
});
