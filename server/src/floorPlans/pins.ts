import {ProblemError} from '../common/problem.js';
import type {Installation} from '../installation/definition.js';
import type {FloorPlan, FloorPlanPin} from './schemas.js';

type PinTarget = {name: string; siteId: string};
type TargetIndex = Record<FloorPlanPin['targetType'], Map<string, PinTarget>>;

const indexesByInstallation = new WeakMap<Installation, TargetIndex>();

function findTarget(
  installation: Installation,
  {targetType, targetId}: FloorPlanPin,
): PinTarget | undefined {
  let index = indexesByInstallation.get(installation);
  if (!index) {
    index = {
      door: new Map(installation.doors.map(door => [door.id, door])),
      camera: new Map(installation.cameras.map(camera => [camera.id, camera])),
    };
    indexesByInstallation.set(installation, index);
  }
  return index[targetType].get(targetId);
}

/** Omits the pins whose target the site file has removed, or moved to another site. */
export function omitObsoletePins(
  installation: Installation,
  floorPlan: FloorPlan,
): FloorPlan {
  return {
    ...floorPlan,
    pins: floorPlan.pins.filter(
      pin => findTarget(installation, pin)?.siteId === floorPlan.siteId,
    ),
  };
}

export function requireKnownTargets(
  installation: Installation,
  siteId: string,
  pins: FloorPlanPin[],
): void {
  const unknownPin = pins.find(
    pin => findTarget(installation, pin)?.siteId !== siteId,
  );
  if (unknownPin) {
    throw new ProblemError(
      'UNKNOWN_PIN_TARGET',
      `Site "${siteId}" has no ${unknownPin.targetType} with id "${unknownPin.targetId}"`,
    );
  }
}

export function listTargetNames(
  installation: Installation,
  pins: FloorPlanPin[],
): string[] {
  return pins.flatMap(pin => findTarget(installation, pin)?.name ?? []).sort();
}

/** Lists the pins of `after` that `before` has at another position. */
export function listMovedPins(
  before: FloorPlanPin[],
  after: FloorPlanPin[],
): FloorPlanPin[] {
  const previousPinsById = new Map(before.map(pin => [pin.targetId, pin]));
  return after.filter(({targetId, x, y}) => {
    const previousPin = previousPinsById.get(targetId);
    return previousPin && (previousPin.x !== x || previousPin.y !== y);
  });
}
