import {listAccessPoints, type SiteDefinition} from '../site/definition.js';
import type {SourceType} from './schemas.js';

export type EventSource = {
  id: string;
  type: SourceType;
  name: string;
  cameraId?: string;
};

/** Lists everything in `site` that can be the source of an event. */
export function listEventSources(site: SiteDefinition): EventSource[] {
  const createSources = (
    type: SourceType,
    definitions: Omit<EventSource, 'type'>[],
  ) => definitions.map(({id, name, cameraId}) => ({id, type, name, cameraId}));

  return [
    ...listAccessPoints(site).map(({id, type, name, cameraId}) => ({
      id,
      type,
      name,
      cameraId,
    })),
    ...createSources('partition', site.partitions),
    ...createSources('panel', site.controllers),
    ...createSources('site', site.sites),
  ];
}
