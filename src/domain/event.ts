import type {EventType, SecurityEvent} from '../api/events';
import type {QueryOf} from '../api/types';
import {
  createFullSearchName,
  matchesSearchName,
  parseSearch,
} from '../generated/searchText';

const MIN_ALARM_PRIORITY = 2;
const PRIORITY_NAMES = ['low', 'medium', 'high', 'critical'] as const;
const SEVERITY_BY_TYPE: Partial<Record<EventType, number>> = {
  FireAlarm: 5,
  Duress: 4,
  EmergencyAlarm: 4,
};

export const MAX_COMMENT_LENGTH = 500;

export type PriorityName = (typeof PRIORITY_NAMES)[number];

/** `receivedAt` is when the socket delivered this revision, in epoch milliseconds on the device's clock. */
export type ReceivedEvent = SecurityEvent & {receivedAt?: number};

/** `from` and `to` are inclusive, in the form of Date.toISOString. */
export type EventFilter = Omit<
  QueryOf<'listEvents'>,
  'cursor' | 'limit' | 'order'
>;

/** Limits a list to one source or one card. */
export type EventScope = Pick<EventFilter, 'sourceId' | 'cardId'>;

export type EventSortKey = Pick<SecurityEvent, 'id' | 'time'>;

export function getPriorityName(priority: number): PriorityName {
  return PRIORITY_NAMES[priority] ?? 'critical';
}

/** Orders alarms as the server's `AlarmGroup.severity` does: danger to life ranks above the other critical ones. */
export function getSeverity({type, priority}: SecurityEvent): number {
  return SEVERITY_BY_TYPE[type] ?? priority;
}

export function isAlarm(event: SecurityEvent): boolean {
  return event.priority >= MIN_ALARM_PRIORITY;
}

/** An event of an alarm type that a mute kept from being an alarm. */
export function isMuted(event: SecurityEvent): boolean {
  return event.details?.muteReason !== undefined;
}

export function isUnacknowledgedAlarm(event: SecurityEvent): boolean {
  return isAlarm(event) && !event.acknowledged;
}

/** The alarms that offer a roll call. */
export function isEvacuationAlarm({type}: SecurityEvent): boolean {
  return type === 'FireAlarm' || type === 'EmergencyAlarm';
}

/** Applies the server's filter rules, for live arrivals and for the offline cache. */
export function matchesEventFilter(
  event: SecurityEvent,
  filter: EventFilter,
): boolean {
  const {type, sourceType, sourceId, cardId, siteId, search, from, to} = filter;
  return (
    (!type || type.includes(event.type)) &&
    (!sourceType ||
      (sourceType === 'card'
        ? event.cardNumber !== null
        : event.sourceType === sourceType)) &&
    (!sourceId || event.sourceId === sourceId) &&
    (!cardId || event.cardId === cardId) &&
    (!siteId || event.siteId === siteId) &&
    (!search || matchesCardholder(event, search)) &&
    (!from || event.time >= from) &&
    (!to || event.time <= to) &&
    (filter.isAlarm !== 'true' || isAlarm(event)) &&
    (filter.isUnacknowledged !== 'true' || isUnacknowledgedAlarm(event))
  );
}

function matchesCardholder(
  {cardholderName}: SecurityEvent,
  search: string,
): boolean {
  return matchesSearchName(
    createFullSearchName(cardholderName ?? ''),
    parseSearch(search),
  );
}

/** The server's order: by time, then by numeric id. Negative when `first` is newer. */
export function compareNewestFirst(
  first: EventSortKey,
  second: EventSortKey,
): number {
  if (first.time === second.time) {
    return Number(second.id) - Number(first.id);
  }
  return first.time > second.time ? -1 : 1;
}

/** Returns the highest revision of `event` among itself and `changes`. */
export function selectLatestRevision(
  event: SecurityEvent,
  changes: SecurityEvent[],
): SecurityEvent {
  return changes.reduce(
    (latest, change) =>
      change.id === latest.id && change.changeSequence > latest.changeSequence
        ? change
        : latest,
    event,
  );
}
