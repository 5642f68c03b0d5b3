import {convertPeriodToRange} from '../../src/components/home/activityModel';
import {getColumnCount} from '../../src/components/home/taskColumns';
import {splitRailAreas} from '../../src/components/layout/railModel';
import type {Area} from '../../src/navigation/areas';
import type {AreaName} from '../../src/navigation/routes';

function listRailNames(names: AreaName[], entryCount: number) {
  const areas = names.map((name): Area => ({name, icon: 'home'}));
  const {shownAreas, overflowAreas} = splitRailAreas(areas, entryCount);
  return [shownAreas, overflowAreas].map(group => group.map(({name}) => name));
}

describe('getColumnCount', () => {
  it.each([
    ['the smallest phone', 8, 296, 2],
    ['a phone at 200% font size', 8, 183, 1],
    ['a tablet', 8, 720, 4],
    ['a tablet with six tiles', 6, 720, 3],
    ['a single tile', 1, 720, 1],
  ])('fits %s', (_, tileCount, gridWidth, expectedCount) => {
    expect(getColumnCount(tileCount, gridWidth)).toBe(expectedCount);
  });
});

describe('splitRailAreas', () => {
  const AREA_NAMES: AreaName[] = [
    'Home',
    'Doors',
    'Elevators',
    'Events',
    'Audit',
    'Settings',
  ];

  it('needs no More when all areas fit', () => {
    expect(listRailNames(AREA_NAMES, 6)).toEqual([
      ['Home', 'Doors', 'Events', 'Elevators', 'Audit'],
      [],
    ]);
  });

  it('keeps Events, and leaves room for More and Settings', () => {
    expect(listRailNames(AREA_NAMES, 5)).toEqual([
      ['Home', 'Doors', 'Events'],
      ['Elevators', 'Audit'],
    ]);
  });
});

describe('convertPeriodToRange', () => {
  it("ends a day's last hour on that day, on the installation's clock", () => {
    const period = {
      startMs: Date.parse('2027-01-11T04:00:00Z'),
      endMs: Date.parse('2027-01-11T05:00:00Z'),
    };

    expect(convertPeriodToRange(period, 'America/New_York')).toEqual({
      fromDate: '2027-01-10',
      fromTime: '23:00',
      toDate: '2027-01-10',
      toTime: '23:59',
    });
  });
});
