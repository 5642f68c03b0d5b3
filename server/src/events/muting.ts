import type {Queryable} from '../db/pool.js';
import {isMutableEventType} from '../sharedRules/alarmMutes.js';
import {MUTED_PRIORITY} from './eventTypes.js';
import {findActiveMutes} from './muteRepository.js';
import type {NewEventRow} from './writeRepository.js';

/** Covers a controller's clock drift, and its log's whole seconds. */
const CLOCK_TOLERANCE_MS = 5000;

/**
 * Lowers each muted alarm among `rows` to an ordinary event. The mute must cover both the alarm's
 * own time and its arrival, so a controller's backlog from before or past a mute is never hidden.
 */
export async function applyMutes(
  database: Queryable,
  rows: NewEventRow[],
): Promise<NewEventRow[]> {
  if (!rows.some(row => isMutableEventType(row.type))) {
    return rows;
  }
  const mutes = await findActiveMutes(database, new Date());
  return rows.map(row => {
    const mute = mutes.find(
      ({sourceId, type, siteIds, startedAt}) =>
        sourceId === row.sourceId &&
        type === row.type &&
        // A site that the source joined during the mute does not see the mute.
        (row.siteId === null || siteIds?.includes(row.siteId)) &&
        row.time.getTime() >= Date.parse(startedAt) - CLOCK_TOLERANCE_MS,
    );
    return mute
      ? {
          ...row,
          priority: MUTED_PRIORITY,
          details: {...row.details, muteReason: mute.reason},
        }
      : row;
  });
}
