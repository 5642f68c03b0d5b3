import type {Schemas} from '../api/types';

export type ElevatorCab = Schemas['ElevatorCab'];
export type Floor = Schemas['Floor'];

export const FLOOR_ACTIONS = [
  'setFree',
  'setSecured',
  'returnToSchedule',
] as const;

export type FloorAction = (typeof FLOOR_ACTIONS)[number];

/** The action that a floor's confirmation preselects: `returnToSchedule` for an overridden floor, otherwise the opposite state. */
export function getSuggestedFloorAction(floor: Floor): FloorAction {
  if (floor.isOverridden) {
    return 'returnToSchedule';
  }
  return floor.isFree || floor.isLockedDown ? 'setSecured' : 'setFree';
}

export function listOverriddenFloors(cabs: ElevatorCab[]) {
  return cabs.flatMap(cab =>
    cab.floors
      .filter(floor => floor.isOverridden)
      .map(floor => ({floor, cabName: cab.name})),
  );
}
