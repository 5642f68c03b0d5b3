import {groupHomeDoors} from '../../src/components/home/homeDoors';
import {buildDoor} from '../support/equipmentBuilders';

describe('groupHomeDoors', () => {
  it.each([
    ['attention', {state: 'forced', isOverridden: true}],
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

  it('keeps a favorite for which an earlier section has no row left', () => {
    const doors = ['1', '2', '3', '4', '5'].map(id =>
      buildDoor({id, state: 'offline'}),
    );

    const {favorites} = groupHomeDoors(doors, ['5']);

    expect(favorites).toMatchObject([{id: '5'}]);
  });
});
