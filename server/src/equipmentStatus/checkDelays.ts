/** The milliseconds between the end of a check and the start of the next. */
import {MINUTE_MS} from '../common/durations.js';
import type {Observation} from './schemas.js';

/** The snapshot that follows each check also picks up the controllers' connections. */
export const PANEL_DELAY_MS = 500;
export const DATABASE_DELAY_MS = 2000;
export const HEALTH_DELAY_MS = 5000;

/** The query reads every queued card, so a long queue is counted less often: it gets 2% of one connection's time. */
export function getCardQueueDelayMs(queryDurationMs: number): number {
  return Math.min(Math.max(DATABASE_DELAY_MS, queryDurationMs * 50), MINUTE_MS);
}

/** Limits the recorder to one request per second on average. */
export function getVideoDelayMs(cameraCount: number): number {
  return Math.max(5000, cameraCount * 1000);
}

/** Each check is a login. Providers limit those, and repeated refusals lock the account or ban the address. */
export function getMailDelayMs({state}: Observation): number {
  switch (state) {
    case 'offline':
      return 2 * MINUTE_MS;
    case 'online':
      return 15 * MINUTE_MS;
    default:
      return 60 * MINUTE_MS;
  }
}
