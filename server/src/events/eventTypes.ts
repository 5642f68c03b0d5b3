import {z} from 'zod';

/** 0 is low and 3 is critical. */
export const PRIORITY_BY_EVENT_TYPE = {
  AccessGranted: 0,
  AccessDenied: 1,
  LostCardUsed: 3,
  SuspendedCardUsed: 2,
  RepeatedDenials: 2,
  RepeatedUnknownCards: 2,
  ExitRequested: 0,
  ExitRefused: 2,
  Duress: 3,
  DoorForced: 3,
  DoorHeldOpen: 2,
  UnexpectedRemoteOpen: 3,
  DoorOpenedByPasscode: 2,
  DoorOpened: 0,
  DoorClosed: 0,
  DoorLocked: 0,
  DoorUnlocked: 0,
  DoorUnlockedTimed: 0,
  DoorUnlockedMomentary: 0,
  DoorReturnedToSchedule: 0,
  UnlockReverted: 1,
  UnlockDropped: 1,
  RelockOverdue: 3,
  FloorFreed: 0,
  FloorSecured: 0,
  FloorReturnedToSchedule: 0,
  ControllerOffline: 2,
  ControllerOnline: 0,
  ControllerRemoved: 2,
  LevelEntriesDisabled: 2,
  ControllerRestarted: 1,
  EventsOverwritten: 2,
  EventLogReset: 1,
  UnknownControllerEvent: 1,
  CardSyncStalled: 2,
  PanelTamper: 2,
  FireAlarm: 3,
  EmergencyAlarm: 3,
  ForcedLockInput: 2,
  PartitionArmed: 0,
  PartitionDisarmed: 0,
  PartitionTrouble: 2,
  IntrusionAlarm: 3,
  ZoneAlarm: 3,
  LockdownStarted: 3,
  LockdownTightened: 3,
  LockdownEnded: 1,
} as const;

/** Events of this priority or higher are alarms, which operators acknowledge. */
export const MIN_ALARM_PRIORITY = 2;

/** The priority of an alarm that was stored during its mute. */
export const MUTED_PRIORITY = 1;

/** The SQL list of the types that start or end a controller's outage. */
export const CONNECTION_EVENT_TYPES =
  "('ControllerOffline', 'ControllerOnline', 'ControllerRemoved')";

export type EventType = keyof typeof PRIORITY_BY_EVENT_TYPE;

export const eventTypeSchema = z
  .enum(Object.keys(PRIORITY_BY_EVENT_TYPE) as EventType[])
  .meta({id: 'EventType'});

export function isAlarmType(type: EventType): boolean {
  return PRIORITY_BY_EVENT_TYPE[type] >= MIN_ALARM_PRIORITY;
}
