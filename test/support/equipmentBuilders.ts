import type {Schemas, SocketMessage} from '../../src/api/types';

const OFFICE = {siteId: 'office', siteName: 'Head office'};
const LIVE_STATE = {updatedAt: '2027-01-11T08:30:00.000Z', revision: 1};
const ON_SCHEDULE = {
  unlockScheduleName: null,
  controllerName: 'Controller 3',
  unlockScheduleId: null,
  plan: {mode: 'controlled', cause: null, nextChange: null},
  isUnlockPlanned: false,
  isOverridden: false,
  overrideMode: null,
  reportedMode: 'controlled',
  isLockedDown: false,
  fault: null,
  cardRestrictionState: null,
} as const;

export function buildDoor(
  overrides: Partial<Schemas['Door']> = {},
): Schemas['Door'] {
  return {
    id: 'd12',
    name: 'Server room',
    state: 'locked',
    isContactOpen: false,
    isSecured:
      (overrides.state ?? 'locked') === 'locked' && !overrides.isContactOpen,
    unlockUntil: null,
    cameraId: null,
    ...OFFICE,
    ...ON_SCHEDULE,
    ...LIVE_STATE,
    ...overrides,
  };
}

export function buildFloor(
  overrides: Partial<Schemas['Floor']> = {},
): Schemas['Floor'] {
  return {
    id: 'north-1',
    cabId: 'north',
    siteId: OFFICE.siteId,
    label: '1',
    name: 'Sales',
    state: 'schedule',
    isFree: false,
    isOffline: false,
    isSecured: !overrides.isFree && !overrides.isOffline,
    ...ON_SCHEDULE,
    ...LIVE_STATE,
    ...overrides,
  };
}

export function buildCab(floors: Schemas['Floor'][]): Schemas['ElevatorCab'] {
  return {id: 'north', name: 'North elevator', ...OFFICE, floors};
}

export function buildPartition(
  overrides: Partial<Schemas['Partition']> = {},
): Schemas['Partition'] {
  return {
    id: 'p1',
    name: 'Offices',
    state: 'disarmed',
    cameraId: null,
    ...OFFICE,
    ...LIVE_STATE,
    ...overrides,
  };
}

export function buildLockdown(
  overrides: Partial<Schemas['Lockdown']> = {},
): Schemas['Lockdown'] {
  return {
    id: 'lockdown-1',
    startedAt: '2027-01-11T09:30:00.000Z',
    isRecorded: true,
    cardPolicy: 'allValid',
    startedBy: 'Night desk',
    ...OFFICE,
    ...overrides,
  };
}

/** A newer revision of the door, unless `overrides` sets one. */
export function buildDoorMessage({
  commandId,
  ...overrides
}: Partial<Schemas['Door']> & {commandId?: string}): SocketMessage {
  return {kind: 'door', ...buildDoor({revision: 2, ...overrides}), commandId};
}
