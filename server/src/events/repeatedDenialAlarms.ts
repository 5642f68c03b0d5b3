import type {Queryable} from '../db/pool.js';
import {createCardAlarmRow, type Swipe} from './blockedCardAlarms.js';
import {findNearbyDenialTimes} from './cardAlarmRepository.js';
import {MUTED_PRIORITY} from './eventTypes.js';
import {applyMutes} from './muting.js';
import type {NewEventRow} from './writeRepository.js';

const ALARM_DENIAL_COUNT = 5;
const WINDOW_MS = 2 * 60_000;

/**
 * Returns an alarm for each denial that completes ALARM_DENIAL_COUNT within WINDOW_MS: of one card
 * anywhere, or of unknown cards at one reader. It counts by the denials' own times, so they may
 * arrive in any order. Continued denials raise one alarm per WINDOW_MS, and a muted alarm counts
 * only at its own reader. `swipes` are not stored yet.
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
  const batchesByKey = new Map<
    string,
    {times: Date[]; recentAlarms: NewEventRow[]}
  >();
  for (const [index, {row, readerSourceIds, time, keys}] of denials.entries()) {
    const batch = batchesByKey.get(keys.join()) ?? {
      times: [],
      recentAlarms: [],
    };
    batchesByKey.set(keys.join(), batch);
    batch.times = [...batch.times, time].slice(-ALARM_DENIAL_COUNT);
    const storedTimes = storedTimesByIndex.get(index);
    batch.recentAlarms = batch.recentAlarms.filter(
      alarm => time.getTime() - alarm.time.getTime() <= WINDOW_MS,
    );
    const isAlarmRecent = batch.recentAlarms.some(
      ({priority, sourceId}) =>
        priority !== MUTED_PRIORITY || readerSourceIds.includes(sourceId),
    );
    if (
      storedTimes &&
      !isAlarmRecent &&
      completesSeries(time, [...storedTimes, ...batch.times])
    ) {
      const alarm = createCardAlarmRow(
        row,
        row.cardId ? 'RepeatedDenials' : 'RepeatedUnknownCards',
      );
      alarms.push(alarm);
      batch.recentAlarms.push(...(await applyMutes(database, [alarm])));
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
