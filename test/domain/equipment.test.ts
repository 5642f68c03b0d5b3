import {applyDoorMessages, sortByName} from '../../src/domain/equipment';
import {buildDoor, buildDoorMessage} from '../support/equipmentBuilders';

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
