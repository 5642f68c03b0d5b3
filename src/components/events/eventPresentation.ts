import type {TFunction} from 'i18next';
import type {EventType, SecurityEvent} from '../../api/events';
import {
  getPriorityName,
  isAlarm,
  isMuted,
  type EventFilter,
  type PriorityName,
} from '../../domain/event';
import type {Formatter} from '../../i18n/formatter';
import type {Tone} from '../../theme';
import {joinDetails} from '../../utils/text';
import type {IconName} from '../icons';
import {getDenialReason} from './swipePresentation';

export const EVENT_CATEGORIES = [
  'access',
  'doors',
  'elevators',
  'intrusion',
  'system',
] as const;

export const PRESENTATION_BY_EVENT_TYPE: Record<
  EventType,
  {icon: IconName; category: (typeof EVENT_CATEGORIES)[number]}
> = {
  AccessGranted: {icon: 'card', category: 'access'},
  AccessDenied: {icon: 'denied', category: 'access'},
  LostCardUsed: {icon: 'card', category: 'access'},
  SuspendedCardUsed: {icon: 'card', category: 'access'},
  RepeatedDenials: {icon: 'denied', category: 'access'},
  RepeatedUnknownCards: {icon: 'denied', category: 'access'},
  ExitRequested: {icon: 'exit', category: 'access'},
  ExitRefused: {icon: 'exit', category: 'access'},
  Duress: {icon: 'alarm', category: 'access'},
  DoorForced: {icon: 'alarm', category: 'doors'},
  DoorHeldOpen: {icon: 'doorOpen', category: 'doors'},
  UnlockReverted: {icon: 'lock', category: 'doors'},
  UnlockDropped: {icon: 'lock', category: 'doors'},
  UnexpectedRemoteOpen: {icon: 'momentary', category: 'doors'},
  DoorOpenedByPasscode: {icon: 'key', category: 'doors'},
  DoorOpened: {icon: 'doorOpen', category: 'doors'},
  RelockOverdue: {icon: 'warning', category: 'doors'},
  DoorClosed: {icon: 'door', category: 'doors'},
  DoorLocked: {icon: 'lock', category: 'doors'},
  DoorUnlocked: {icon: 'unlock', category: 'doors'},
  DoorUnlockedTimed: {icon: 'timer', category: 'doors'},
  DoorUnlockedMomentary: {icon: 'momentary', category: 'doors'},
  DoorReturnedToSchedule: {icon: 'schedule', category: 'doors'},
  FloorFreed: {icon: 'elevator', category: 'elevators'},
  FloorSecured: {icon: 'elevator', category: 'elevators'},
  FloorReturnedToSchedule: {icon: 'schedule', category: 'elevators'},
  IntrusionAlarm: {icon: 'alarm', category: 'intrusion'},
  ZoneAlarm: {icon: 'alarm', category: 'intrusion'},
  PartitionTrouble: {icon: 'warning', category: 'intrusion'},
  PartitionArmed: {icon: 'shieldCheck', category: 'intrusion'},
  PartitionDisarmed: {icon: 'shieldOff', category: 'intrusion'},
  FireAlarm: {icon: 'fire', category: 'system'},
  EmergencyAlarm: {icon: 'alarm', category: 'system'},
  ForcedLockInput: {icon: 'lock', category: 'system'},
  LockdownStarted: {icon: 'shieldAlert', category: 'system'},
  LockdownTightened: {icon: 'shieldAlert', category: 'system'},
  LockdownEnded: {icon: 'shield', category: 'system'},
  CardSyncStalled: {icon: 'panel', category: 'system'},
  PanelTamper: {icon: 'panel', category: 'system'},
  ControllerOffline: {icon: 'wifiOff', category: 'system'},
  ControllerOnline: {icon: 'panel', category: 'system'},
  ControllerRemoved: {icon: 'panel', category: 'system'},
  LevelEntriesDisabled: {icon: 'key', category: 'system'},
  ControllerRestarted: {icon: 'refresh', category: 'system'},
  EventsOverwritten: {icon: 'history', category: 'system'},
  EventLogReset: {icon: 'history', category: 'system'},
  UnknownControllerEvent: {icon: 'info', category: 'system'},
};

const TONE_BY_PRIORITY_NAME: Record<PriorityName, Tone> = {
  low: 'neutral',
  medium: 'open',
  high: 'warning',
  critical: 'critical',
};

export function getPriorityTone(priority: number): Tone {
  return TONE_BY_PRIORITY_NAME[getPriorityName(priority)];
}

export function getPriorityLabel(t: TFunction, priority: number): string {
  return t(`events.priorities.${getPriorityName(priority)}`);
}

/** A server that is newer than the app can send a type that the app does not know. */
function isKnownEventType(type: string): boolean {
  return type in PRESENTATION_BY_EVENT_TYPE;
}

export function getEventIcon({type}: SecurityEvent): IconName {
  return isKnownEventType(type)
    ? PRESENTATION_BY_EVENT_TYPE[type].icon
    : 'activity';
}

export function getEventTypeLabel(t: TFunction, type: EventType): string {
  return isKnownEventType(type) ? t(`events.types.${type}`) : type;
}

/** "Door forced open" or "Access denied: card expired" */
export function getEventTitle(
  t: TFunction,
  event: SecurityEvent,
  denialKey: 'events.denial' | 'events.detail.denial' = 'events.denial',
): string {
  const {type} = event;
  const reason = getDenialReason(t, event);
  if (reason) {
    return t(denialKey, {reason});
  }
  return getEventTypeLabel(t, type);
}

/** The cardholder, the number of a card that has none, or the operator who caused the event. */
export function getEventActor(
  t: TFunction,
  event: SecurityEvent,
): string | null {
  const {cardholderName, cardNumber, operatorName} = event;
  return (
    cardholderName ??
    (cardNumber === null ? operatorName : t('events.cardNumber', {cardNumber}))
  );
}

/** The detail that all rows of a list share, and so leave out. */
export type OmittedDetail = 'source' | 'actor' | undefined;

export function getOmittedDetail({
  sourceId,
  cardId,
}: EventFilter): OmittedDetail {
  if (cardId) {
    return 'actor';
  }
  return sourceId ? 'source' : undefined;
}

/** "Front lobby · Amara Okafor" */
export function getEventSubtitle(
  t: TFunction,
  event: SecurityEvent,
  omittedDetail?: OmittedDetail,
): string {
  return joinDetails(
    omittedDetail !== 'source' && event.message,
    omittedDetail !== 'actor' && getEventActor(t, event),
    isAlarm(event) && getPriorityLabel(t, event.priority),
    isMuted(event) && t('alarms.mutedEvent'),
  );
}

/** "Yesterday, 02:14", or undefined when `time` falls on `impliedDate` in local time. */
export function describeOtherDayTime(
  {formatDay, formatTime, getLocalDate}: Formatter,
  time: string,
  impliedDate: string,
): string | undefined {
  const date = getLocalDate(time);
  return date === impliedDate
    ? undefined
    : `${formatDay(date)}, ${formatTime(time)}`;
}

export type Acknowledgement = Partial<
  Pick<SecurityEvent, 'ackBy' | 'ackAt' | 'ackComment'>
>;

/** The time of an acknowledgement, and its comment in quotation marks. */
export function describeAcknowledgement(
  t: TFunction,
  {formatTimeAndDate}: Formatter,
  {ackAt, ackComment}: Acknowledgement,
): string {
  return joinDetails(
    ackAt && formatTimeAndDate(ackAt),
    ackComment && t('events.quotedComment', {comment: ackComment}),
  );
}
