import {groupHomeDoors} from '../../src/components/home/homeDoors';
import {buildDoor} from '../support/equipmentBuilders';

describe('groupHomeDoors', () => {
  it.each([
    ['attention', {state: 'forced'}],
    ['overridden', {isOverridden: true}],
    ['favorites', {}],
  ] as const)('lists a favorite only in %s for %j', (groupName, changes) => {
    const door = buildDoor(changes);

    const groups = groupHomeDoors([door], [door.id]);

    expect(groups).toEqual({
      attention: [],
      overridden: [],
      favorites: [],
      [groupName]: [door],
    });
  });

  it('repeats a door that needs attention when no other is overridden', () => {
    const door = buildDoor({state: 'forced', isOverridden: true});

    expect(groupHomeDoors([door], []).overridden).toEqual([door]);
  });

  it('lists a door that needs attention once when another is overridden', () => {
    const forcedDoor = buildDoor({
      id: '1',
      state: 'forced',
      isOverridden: true,
    });
    const lockedDoor = buildDoor({id: '2', isOverridden: true});

    expect(groupHomeDoors([forcedDoor, lockedDoor], []).overridden).toEqual([
      lockedDoor,
    ]);
  });

  it('keeps a favorite for which an earlier section has no row left', () => {
    const doors = ['1', '2', '3', '4', '5'].map(id =>
      buildDoor({id, state: 'offline'}),
    );

    const {favorites} = groupHomeDoors(doors, ['5']);

    expect(favorites).toMatchObject([{id: '5'}]);
  });
});
