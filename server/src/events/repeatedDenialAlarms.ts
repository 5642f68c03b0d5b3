import type {Queryable} from '../db/pool.js';
import {createCardAlarmRow, type Swipe} from './blockedCardAlarms.js';
import {findNearbyDenialTimes} from './cardAlarmRepository.js';
import type {NewEventRow} from './writeRepository.js';

const ALARM_DENIAL_COUNT = 5;
const WINDOW_MS = 2 * 60_000;

/**
 * Returns an alarm for each denial that completes ALARM_DENIAL_COUNT within WINDOW_MS: of one card
 * anywhere, or of unknown cards at one reader. It counts by the denials' own times, so they may
 * arrive in any order. Continued denials raise one alarm per WINDOW_MS. `swipes` are not stored yet.
 */
export async function createRepeatedDenialAlarms(
  database: Queryable,
  swipes: Swipe[],
): Promise<NewEventRow[]> {
  const denials = swipes
    .filter(({row}) => row.type === 'AccessDenied')
    .map(({row, readerSourceIds}) => ({
      row,
      readerSourceIds,
      time: row.time,
      keys: row.cardId ? [row.cardId] : readerSourceIds,
    }))
    .sort((first, second) => first.time.getTime() - second.time.getTime());
  if (denials.length === 0) {
    return [];
  }
  const storedTimesByIndex = await findNearbyDenialTimes(
    database,
    denials,
    WINDOW_MS,
  );

  const alarms: NewEventRow[] = [];
  const batchesByKey = new Map<string, {times: Date[]; alarmTime?: Date}>();
  for (const [index, {row, time, keys}] of denials.entries()) {
    const batch = batchesByKey.get(keys.join()) ?? {times: []};
    batchesByKey.set(keys.join(), batch);
    batch.times = [...batch.times, time].slice(-ALARM_DENIAL_COUNT);
    const storedTimes = storedTimesByIndex.get(index);
    const isAlarmRecent =
      batch.alarmTime &&
      time.getTime() - batch.alarmTime.getTime() <= WINDOW_MS;
    if (
      storedTimes &&
      !isAlarmRecent &&
      completesSeries(time, [...storedTimes, ...batch.times])
    ) {
      batch.alarmTime = time;
      alarms.push(
        createCardAlarmRow(
          row,
          row.cardId ? 'RepeatedDenials' : 'RepeatedUnknownCards',
        ),
      );
    }
  }
  return alarms;
}

/** Whether ALARM_DENIAL_COUNT of `times` lie within a WINDOW_MS that includes `time`. */
function completesSeries(time: Date, times: Date[]): boolean {
  const timeMs = time.getTime();
  const sortedTimesMs = times
    .map(denialTime => denialTime.getTime())
    .sort((first, second) => first - second);
  return sortedTimesMs.some((startMs, index) => {
    const endMs = sortedTimesMs[index + ALARM_DENIAL_COUNT - 1] ?? Infinity;
    return startMs <= timeMs && timeMs <= endMs && endMs - startMs <= WINDOW_MS;
  });
}
