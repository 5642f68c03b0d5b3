import {
  listAccessPoints,
  type Installation,
} from '../installation/definition.js';
import type {SourceType} from './schemas.js';

export type EventSource = {
  id: string;
  type: SourceType;
  name: string;
  cameraId?: string;
};

/** Lists everything in `installation` that can be the source of an event. */
export function listEventSources(installation: Installation): EventSource[] {
  const createSources = (
    type: SourceType,
    definitions: Omit<EventSource, 'type'>[],
  ) => definitions.map(({id, name, cameraId}) => ({id, type, name, cameraId}));

  return [
    ...listAccessPoints(installation).map(({id, type, name, cameraId}) => ({
      id,
      type,
      name,
      cameraId,
    })),
    ...createSources('partition', installation.partitions),
    ...createSources('panel', installation.controllers),
    ...createSources('site', installation.sites),
  ];
}
