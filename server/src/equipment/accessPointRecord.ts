import type {ControllerFault} from '../adapters/accessControl.js';
import type {Plan} from '../calendar/plan.js';
import type {Deadline} from '../concurrency/deadline.js';
import type {SerialQueue} from '../concurrency/serialQueue.js';
import type {AccessPoint} from '../installation/definition.js';
import type {Schedule} from '../schedules/schedule.js';
import {
  findUnlockEnd,
  getDoorState,
  getFloorState,
  isOverridden,
  isSecured,
  type ObservedState,
  type RequestedState,
} from './accessPointRules.js';
import type {
  AccessPointFault,
  AccessPointMessage,
  AccessPointSummary,
  CardRestrictionState,
  Door,
  Floor,
} from './schemas.js';

/** The live state of one door or floor. Only the store changes it. */
export type AccessPointView = Readonly<
  RequestedState &
    ObservedState & {
      definition: AccessPoint;
      summary: AccessPointSummary;
      controllerName: string;
      unlockSchedule: Schedule | null;
      getPlan: () => Plan;
      /** Set when the controller refuses its relock, and cleared when this passes. */
      relockFaultDeadline: Deadline | null;
      controllerFault: ControllerFault | null;
      cardRestrictionState: CardRestrictionState | null;
      updatedAt: Date;
      revision: number;
    }
>;

export type AccessPointRecord = AccessPointView & {
  /** Orders the requests to this relay, without delaying those to any other. */
  readonly requestQueue: SerialQueue;
};

export function getFault(record: AccessPointView): AccessPointFault | null {
  return (
    record.controllerFault ??
    (record.relockFaultDeadline ? 'relockUnavailable' : null)
  );
}

function describeAccessPoint(record: AccessPointView) {
  return {
    id: record.summary.id,
    name: record.summary.name,
    controllerName: record.controllerName,
    unlockScheduleName: record.unlockSchedule?.name ?? null,
    unlockScheduleId: record.unlockSchedule?.id ?? null,
    plan: record.planStatus,
    isUnlockPlanned: record.planStatus.mode === 'open',
    isOverridden: isOverridden(record.override),
    overrideMode: record.override.mode,
    reportedMode: record.status?.mode ?? null,
    isLockedDown: record.lockdown !== null,
    isSecured:
      isSecured(record) &&
      (record.lockdown?.cardPolicy !== 'respondersOnly' ||
        record.cardRestrictionState === 'restricted'),
    cardRestrictionState: record.cardRestrictionState,
    fault: getFault(record),
    updatedAt: record.updatedAt.toISOString(),
    revision: record.revision,
  };
}

export function describeDoor(record: AccessPointView): Door {
  // In Node 20 a leading spread makes a list of 1,000 doors about five times slower.
  return Object.assign(describeAccessPoint(record), {
    siteId: record.summary.siteId,
    siteName: record.summary.siteName,
    state: getDoorState(record),
    isContactOpen: record.status?.isContactOpen ?? null,
    unlockUntil: findUnlockEnd(record.override)?.toISOString() ?? null,
    cameraId: record.definition.cameraId ?? null,
  });
}

export function describeFloor(record: AccessPointView): Floor {
  const {id, cabId, siteId, label} = record.summary;
  if (cabId === null || label === null) {
    throw new TypeError(`Access point "${id}" is not a floor`);
  }
  return {
    ...describeAccessPoint(record),
    cabId,
    siteId,
    label,
    state: getFloorState(record),
    isFree: record.status?.isRelayActive ?? false,
    isOffline: !record.isOnline,
  };
}

export function createStateMessage(
  record: AccessPointView,
  commandId?: string,
): AccessPointMessage {
  return record.definition.type === 'door'
    ? {kind: 'door', ...describeDoor(record), commandId}
    : {kind: 'floor', ...describeFloor(record), commandId};
}
