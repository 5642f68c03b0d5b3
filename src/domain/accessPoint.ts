import type {AccessPoint} from '../api/accessPoints';
import {formatFloorName} from '../generated/floorName';
import {groupIntoSections} from '../utils/sections';
import {joinDetails, matchesSearch} from '../utils/text';
import {sortByName} from './equipment';

/** "Front lobby" for a door, "3 Engineering" for a floor. */
export function getAccessPointName({label, name}: AccessPoint): string {
  return label === null ? name : formatFloorName({label, name});
}

/** A floor's cab or a door's site. */
export function getAccessPointLocation({
  cabName,
  siteName,
}: AccessPoint): string {
  return cabName ?? siteName;
}

export function matchesAccessPoint(
  point: AccessPoint,
  search: string,
): boolean {
  return matchesSearch(
    joinDetails(point.label, point.name, point.cabName, point.siteName),
    search,
  );
}

/** Groups doors by site and floors by cab. */
export function groupAccessPoints(points: AccessPoint[]) {
  return groupIntoSections(
    points,
    point => `${point.type} ${point.cabId ?? point.siteId}`,
    point => joinDetails(point.cabName, point.siteName),
  );
}

/** Sorts each site's doors by name. Floors keep the order of their cab. */
export function sortAccessPoints(points: AccessPoint[]): AccessPoint[] {
  return groupAccessPoints(points).flatMap(({items}) =>
    items[0]?.type === 'door' ? sortByName(items) : items,
  );
}
