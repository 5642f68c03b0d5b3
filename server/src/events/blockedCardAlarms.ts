import type {CardState} from '../access/decideAccess.js';
import type {Queryable} from '../db/pool.js';
import {isLiveEvent} from './borrowers.js';
import {findBlockStates} from './cardAlarmRepository.js';
import {PRIORITY_BY_EVENT_TYPE, type EventType} from './eventTypes.js';
import {isPartOfSwipe, SAME_SWIPE_WINDOW_MS} from './floorSwipes.js';
import {findEventsNear} from './logRecordRepository.js';
import type {NewEventRow} from './writeRepository.js';

/** An AccessGranted or AccessDenied row. */
export type Swipe = {
  row: NewEventRow;
  /** The access points behind the same reader: the door, or every floor of the cab. */
  readerSourceIds: string[];
  /** The current state of the number's card. Undefined for an unknown number and for a spare after its loan. */
  cardState?: CardState;
};

const ALARM_TYPE_BY_STATE: Partial<Record<CardState, EventType>> = {
  lost: 'LostCardUsed',
  suspended: 'SuspendedCardUsed',
};

/** The alarm has the swipe's time, source, card and camera, so its clip shows the swipe. */
export function createCardAlarmRow(
  swipeRow: NewEventRow,
  type: EventType,
): NewEventRow {
  return {
    ...swipeRow,
    type,
    priority: PRIORITY_BY_EVENT_TYPE[type],
    denialReason: undefined,
    details: swipeRow.type === 'AccessGranted' ? {wasGranted: true} : undefined,
  };
}

/** Returns an alarm for each swipe of a card that was lost or suspended at the swipe's time. `swipes` have valid numbers. */
export async function createBlockedCardAlarms(
  database: Queryable,
  swipes: Swipe[],
): Promise<NewEventRow[]> {
  const datedSwipes = swipes.filter(needsBlockPeriods);
  const statesByIndex =
    datedSwipes.length > 0
      ? await findBlockStates(
          database,
          datedSwipes.map(swipe => swipe.row),
        )
      : undefined;
  const pastStates = new Map(
    datedSwipes.map((swipe, index) => [swipe, statesByIndex?.get(index)]),
  );

  const alarms: NewEventRow[] = [];
  for (const swipe of swipes) {
    const state = pastStates.has(swipe)
      ? pastStates.get(swipe)
      : swipe.cardState;
    const type = state && ALARM_TYPE_BY_STATE[state];
    if (type && !(await hasAlarmAtOtherFloor(database, swipe, type, alarms))) {
      alarms.push(createCardAlarmRow(swipe.row, type));
    }
  }
  return alarms;
}

/** The current state decides a live denial, and a live grant to an active card, so those cost no query. */
function needsBlockPeriods({row, cardState}: Swipe): boolean {
  return (
    !isLiveEvent(row) ||
    (row.type === 'AccessGranted' &&
      row.cardId !== undefined &&
      cardState !== 'active')
  );
}

/** A cab logs one grant for each floor that a swipe releases. */
async function hasAlarmAtOtherFloor(
  database: Queryable,
  {row, readerSourceIds: floorIds}: Swipe,
  type: EventType,
  newAlarms: NewEventRow[],
): Promise<boolean> {
  if (floorIds.length === 1) {
    return false;
  }
  const storedAlarms = await findEventsNear(database, {
    sourceIds: floorIds,
    types: [type],
    time: row.time,
    windowMs: SAME_SWIPE_WINDOW_MS,
  });
  const convertToRecord = ({
    time,
    sourceId,
    cardNumber = '',
  }: Pick<NewEventRow, 'time' | 'sourceId' | 'cardNumber'>) => ({
    time,
    sourceId,
    cardNumber,
  });
  return [...storedAlarms, ...newAlarms].some(alarm =>
    isPartOfSwipe(
      {floorIds, denials: [convertToRecord(row)]},
      convertToRecord(alarm),
    ),
  );
}
