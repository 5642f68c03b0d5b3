import type {SerialQueue} from '../concurrency/serialQueue.js';
import type {AccessPoint} from '../installation/definition.js';
import {
  getDoorState,
  getFloorState,
  isOverridden,
  type ObservedState,
  type RequestedState,
} from './accessPointRules.js';
import type {
  AccessPointMessage,
  AccessPointSummary,
  Door,
  Floor,
} from './schemas.js';

/** The live state of one door or floor. */
export type AccessPointRecord = RequestedState &
  ObservedState & {
    definition: AccessPoint;
    summary: AccessPointSummary;
    updatedAt: Date;
    revision: number;
    /** Orders the requests to this relay, without delaying those to any other. */
    requestQueue: SerialQueue;
  };

function describeAccessPoint(record: AccessPointRecord, now: Date) {
  return {
    id: record.summary.id,
    name: record.summary.name,
    unlockScheduleName: record.unlockSchedule?.name ?? null,
    isOverridden: isOverridden(record.override, now),
    isLockedDown: record.lockdown !== null,
    updatedAt: record.updatedAt.toISOString(),
    revision: record.revision,
  };
}

export function describeDoor(record: AccessPointRecord): Door {
  const now = new Date();
  const {unlockUntil} = record.override;
  return {
    ...describeAccessPoint(record, now),
    siteId: record.summary.siteId,
    siteName: record.summary.siteName,
    state: getDoorState(record, now),
    unlockUntil:
      unlockUntil && unlockUntil > now ? unlockUntil.toISOString() : null,
    cameraId: record.definition.cameraId ?? null,
  };
}

export function describeFloor(record: AccessPointRecord): Floor {
  const {id, cabId, label} = record.summary;
  if (cabId === null || label === null) {
    throw new TypeError(`Access point "${id}" is not a floor`);
  }
  return {
    ...describeAccessPoint(record, new Date()),
    cabId,
    label,
    state: getFloorState(record),
    isFree: record.status?.mode === 'open',
    isOffline: !record.isOnline,
  };
}

export function createStateMessage(
  record: AccessPointRecord,
  commandId?: string,
): AccessPointMessage {
  return record.definition.type === 'door'
    ? {kind: 'door', ...describeDoor(record), commandId}
    : {kind: 'floor', ...describeFloor(record), commandId};
}
