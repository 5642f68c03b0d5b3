// Generated from server/src/sharedRules/alarmMutes.ts by "npm run generate". Do not edit.

export const MAX_MUTE_DURATION_MINUTES = 7 * 24 * 60;
export const MAX_MUTE_REASON_LENGTH = 200;

/**
 * The alarms that faulty equipment or planned work can repeat. A type that is not listed cannot be
 * muted: danger to life, a lost card, a lockdown, and faults that leave a door open or a revocation undelivered.
 */
export const MUTABLE_EVENT_TYPES = [
  'DoorHeldOpen',
  'DoorForced',
  'ExitRefused',
  'DoorOpenedByPasscode',
  'UnexpectedRemoteOpen',
  'SuspendedCardUsed',
  'RepeatedDenials',
  'RepeatedUnknownCards',
  'ControllerOffline',
  'EventsOverwritten',
  'PanelTamper',
  'ForcedLockInput',
  'PartitionTrouble',
  'IntrusionAlarm',
  'ZoneAlarm',
] as const;

export function isMutableEventType(type: string): boolean {
  return MUTABLE_EVENT_TYPES.some(mutableType => mutableType === type);
}
