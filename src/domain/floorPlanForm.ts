import * as yup from 'yup';
import type {FloorPlan, FloorPlanImage, FloorPlanPin} from '../api/floorPlans';
import {MAX_FLOOR_PLAN_NAME_LENGTH} from '../generated/floorPlanLimits';
import {mergeFields} from './formValues';

/** A position has four decimals, which is finer than a pixel of the largest image. */
const POSITION_PRECISION = 10_000;
const MAX_PLACEMENT_STEP_COUNT = 4;

export type Position = Pick<FloorPlanPin, 'x' | 'y'>;

export type FloorPlanFormValues = {
  name: string;
  siteId: string;
  image: FloorPlanImage | null;
  pins: FloorPlanPin[];
};

/** Messages are translation keys. */
export const floorPlanFormSchema = yup.object({
  name: yup
    .string()
    .trim()
    .required('floorPlans.errors.nameRequired')
    .max(MAX_FLOOR_PLAN_NAME_LENGTH),
  siteId: yup.string().required(),
  image: yup
    .mixed<FloorPlanImage>()
    .nullable()
    .defined()
    .test('required', 'floorPlans.errors.imageRequired', Boolean),
  pins: yup.array<FloorPlanPin>().required(),
});

export function getFloorPlanFormValues(
  floorPlan: FloorPlan | undefined,
  defaultSiteId: string,
): FloorPlanFormValues {
  return {
    name: floorPlan?.name ?? '',
    siteId: floorPlan?.siteId ?? defaultSiteId,
    image: floorPlan?.image ?? null,
    pins: floorPlan?.pins ?? [],
  };
}

function clampPosition({x, y}: Position): Position {
  const clampFraction = (fraction: number) =>
    Math.round(Math.min(Math.max(fraction, 0), 1) * POSITION_PRECISION) /
    POSITION_PRECISION;
  return {x: clampFraction(x), y: clampFraction(y)};
}

export function movePin(
  pins: FloorPlanPin[],
  targetId: string,
  offset: Position,
): FloorPlanPin[] {
  return pins.map(pin =>
    pin.targetId === targetId
      ? {...pin, ...clampPosition({x: pin.x + offset.x, y: pin.y + offset.y})}
      : pin,
  );
}

/** Returns `center`, or the nearest multiple of `step` from it where the new pin covers no other. */
export function findFreePosition(
  pins: FloorPlanPin[],
  center: Position,
  step: Position,
): Position {
  const isOccupied = ({x, y}: Position) =>
    pins.some(
      pin =>
        Math.abs(pin.x - x) < step.x * 0.9 &&
        Math.abs(pin.y - y) < step.y * 0.9,
    );
  for (let index = 0; index <= MAX_PLACEMENT_STEP_COUNT; index++) {
    const freePosition = [
      {x: center.x + index * step.x, y: center.y},
      {x: center.x - index * step.x, y: center.y},
      {x: center.x, y: center.y + index * step.y},
      {x: center.x, y: center.y - index * step.y},
    ]
      .map(clampPosition)
      .find(position => !isOccupied(position));
    if (freePosition) {
      return freePosition;
    }
  }
  return clampPosition(center);
}

/** Lists the target ids of the pins that `after` adds, moves and removes. */
export function comparePins(before: FloorPlanPin[], after: FloorPlanPin[]) {
  const previousPinsById = new Map(before.map(pin => [pin.targetId, pin]));
  const currentIds = new Set(after.map(pin => pin.targetId));
  const listIds = (pins: FloorPlanPin[]) => pins.map(pin => pin.targetId);
  return {
    added: listIds(after.filter(pin => !previousPinsById.has(pin.targetId))),
    moved: listIds(
      after.filter(({targetId, x, y}) => {
        const previousPin = previousPinsById.get(targetId);
        return previousPin && (previousPin.x !== x || previousPin.y !== y);
      }),
    ),
    removed: listIds(before.filter(pin => !currentIds.has(pin.targetId))),
  };
}

/** Applies the operator's changes to `latest`, pin by pin. */
export function mergeFloorPlanValues(
  base: FloorPlanFormValues,
  edited: FloorPlanFormValues,
  latest: FloorPlanFormValues,
): FloorPlanFormValues {
  const editedIds = new Set(
    Object.values(comparePins(base.pins, edited.pins)).flat(),
  );
  return {
    ...mergeFields(base, edited, latest),
    pins: [
      ...latest.pins.filter(pin => !editedIds.has(pin.targetId)),
      ...edited.pins.filter(pin => editedIds.has(pin.targetId)),
    ],
  };
}
