import type {FloorPlanPin} from '../../api/floorPlans';
import {useDoors} from '../../queries/equipment';
import {useCameras} from '../../queries/video';

export const ICON_BY_TARGET_TYPE = {door: 'door', camera: 'video'} as const;

export type PinTarget = {
  id: string;
  name: string;
  type: FloorPlanPin['targetType'];
};

/** The doors and cameras of a site that the operator may view. */
export function usePinTargets(siteId: string) {
  const listTargets = (
    type: PinTarget['type'],
    items: {id: string; name: string; siteId: string}[] = [],
  ) =>
    items
      .filter(item => item.siteId === siteId)
      .map(({id, name}): PinTarget => ({id, name, type}));
  const targets = [
    ...listTargets('door', useDoors().data),
    ...listTargets('camera', useCameras().data),
  ];
  const namesById = new Map(targets.map(({id, name}) => [id, name]));

  return {
    targets,
    /** Returns the id itself for a target that the operator may not view, or that has left the site. */
    getTargetName: (targetId: string) => namesById.get(targetId) ?? targetId,
  };
}
