import type {FloorPlan} from '../api/floorPlans';
import type {Schemas, SocketMessage} from '../api/types';
import {listAttentionDoors, type Door} from './doors';
import {sortByName} from './equipment';

type FloorPlanChange = Pick<Schemas['FloorPlanMessage'], 'id' | 'floorPlan'>;

/** Groups by site, then sorts by name. */
export function sortFloorPlans(floorPlans: FloorPlan[]): FloorPlan[] {
  const sortedPlans = sortByName(floorPlans);
  const siteIds = [...new Set(floorPlans.map(({siteId}) => siteId))].sort();
  return siteIds.flatMap(siteId =>
    sortedPlans.filter(floorPlan => floorPlan.siteId === siteId),
  );
}

/** Without `floorPlan`, removes the plan `id`. Ignores a revision older than the listed one. */
export function applyFloorPlanChange(
  floorPlans: FloorPlan[],
  {id, floorPlan}: FloorPlanChange,
): FloorPlan[] {
  const otherPlans = floorPlans.filter(listedPlan => listedPlan.id !== id);
  if (!floorPlan) {
    return otherPlans;
  }
  const listedRevision =
    floorPlans.find(listedPlan => listedPlan.id === id)?.revision ?? 0;
  return listedRevision > floorPlan.revision
    ? floorPlans
    : sortFloorPlans([...otherPlans, floorPlan]);
}

export function applyFloorPlanMessages(
  floorPlans: FloorPlan[],
  messages: SocketMessage[],
): FloorPlan[] {
  return messages
    .filter(message => message.kind === 'floorPlan')
    .reduce(applyFloorPlanChange, floorPlans);
}

export function findFloorPlanOf(floorPlans: FloorPlan[], targetId: string) {
  return floorPlans.find(({pins}) =>
    pins.some(pin => pin.targetId === targetId),
  );
}

/** Keeps the order of `doors`. */
export function filterPinnedDoors(doors: Door[], floorPlans: FloorPlan[]) {
  const targetIds = new Set(
    floorPlans.flatMap(({pins}) => pins.map(pin => pin.targetId)),
  );
  return doors.filter(door => targetIds.has(door.id));
}

/** Returns the plan with the most urgent door, or else the first. */
export function findMostUrgentFloorPlan(
  floorPlans: FloorPlan[],
  doors: Door[],
) {
  const [urgentDoor] = filterPinnedDoors(listAttentionDoors(doors), floorPlans);
  return urgentDoor
    ? findFloorPlanOf(floorPlans, urgentDoor.id)
    : floorPlans[0];
}
