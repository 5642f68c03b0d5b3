import type {Area} from '../../navigation/areas';
import type {AreaName} from '../../navigation/routes';

/** More entries would repeat Home's tiles. */
export const MAX_RAIL_ENTRY_COUNT = 10;

/** The areas that keep their entry longest. The others follow in their own order. */
const PRIORITY_NAMES: AreaName[] = [
  'Home',
  'Doors',
  'Events',
  'Cards',
  'Video',
  'Calendar',
  'Reports',
];

function getRank({name}: Area): number {
  return PRIORITY_NAMES.includes(name)
    ? PRIORITY_NAMES.indexOf(name)
    : PRIORITY_NAMES.length;
}

/** Divides `areas` between the rail and More. `entryCount` includes the entries of More and Settings, which is always last. */
export function splitRailAreas(areas: Area[], entryCount: number) {
  const rankedAreas = areas
    .filter(area => area.name !== 'Settings')
    .sort((first, second) => getRank(first) - getRank(second));
  const shownCount =
    areas.length <= entryCount
      ? rankedAreas.length
      : Math.max(1, entryCount - 2);
  return {
    shownAreas: rankedAreas.slice(0, shownCount),
    overflowAreas: rankedAreas.slice(shownCount),
    settingsArea: areas.find(area => area.name === 'Settings'),
  };
}
