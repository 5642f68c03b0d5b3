import {
  listAccessPoints,
  mapControllerSiteIds,
  type Installation,
} from '../installation/definition.js';
import type {SourceType} from './schemas.js';

export type EventSource = {
  id: string;
  type: SourceType;
  name: string;
  cameraId?: string;
  /** Several only for a controller that serves several sites, and null for one that serves none. */
  siteIds: string[] | null;
};

/** Lists everything in `installation` that can be the source of an event. */
export function listEventSources(installation: Installation): EventSource[] {
  const controllerSiteIds = mapControllerSiteIds(installation);
  const createSource = (
    type: SourceType,
    {id, name, cameraId}: Pick<EventSource, 'id' | 'name' | 'cameraId'>,
    siteIds: string[] | null,
  ): EventSource => ({id, type, name, cameraId, siteIds});

  return [
    ...listAccessPoints(installation).map(point =>
      createSource(point.type, point, [point.siteId]),
    ),
    ...installation.partitions.map(partition =>
      createSource('partition', partition, [partition.siteId]),
    ),
    ...installation.controllers.map(controller =>
      createSource(
        'panel',
        controller,
        controllerSiteIds.get(controller.id) ?? null,
      ),
    ),
    ...installation.sites.map(site => createSource('site', site, [site.id])),
  ];
}
