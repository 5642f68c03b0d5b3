import {DateTime} from 'luxon';
import {EquipmentError} from '../equipmentError.js';
import {MAX_DRIFT_MS} from './clock.js';
import {createGetStatusRequest} from './controllerRequests.js';
import {MAGIC_WORD, writeBcd} from './packet.js';
import {createWriteRequest, type Request, type SendRequest} from './request.js';

/** The window's last minute, and the margin for a clock that is ahead. */
export const MAX_RELOCK_DELAY_MS = 60_000 + MAX_DRIFT_MS;

/** `start` and `end` are HH:mm on the controller's clock. `weekdayIndex` 0 is Monday. */
type RelockWindow = {weekdayIndex: number; start: string; end: string};

/**
 * Sets the door's first-card window with the controlled mode (code 0) at both ends, so that
 * the controller secures the door once the minute `end` has passed. A null `window` has no weekday.
 * It takes effect with the next refresh of the tasks.
 */
export function createSetRelockWindowRequest(
  relayNumber: number,
  window: RelockWindow | null,
): Request<boolean> {
  return createWriteRequest(0xaa, packet => {
    packet.writeUInt8(relayNumber, 8);
    if (window) {
      writeBcd(packet, 9, window.start);
      writeBcd(packet, 12, window.end);
      packet.writeUInt8(1, 15 + window.weekdayIndex);
    }
  });
}

export function createRefreshTasksRequest(): Request<boolean> {
  return createWriteRequest(0xac, packet =>
    packet.writeUInt32LE(MAGIC_WORD, 8),
  );
}

/**
 * A window lies within one day, so it ends at midnight at the latest. The end uses the
 * current UTC offset, because a controller without the server misses a daylight-saving change.
 * The start is MAX_DRIFT_MS early: a clock that is behind would reach it after the opening, and secure the door.
 */
export function planRelockWindow(
  now: Date,
  relockAt: Date,
  timeZone: string,
): RelockWindow {
  const localNow = DateTime.fromJSDate(now, {zone: timeZone})
    .setLocale('en-US')
    .setZone('utc', {keepLocalTime: true});
  const remainingMs = Math.max(0, relockAt.getTime() - now.getTime());
  const start = DateTime.max(
    localNow.minus(MAX_DRIFT_MS),
    localNow.startOf('day'),
  );
  const end = DateTime.min(
    localNow.plus(remainingMs + MAX_DRIFT_MS),
    localNow.endOf('day'),
  );
  return {
    weekdayIndex: start.weekday - 1,
    start: start.toFormat('HH:mm'),
    end: end.toFormat('HH:mm'),
  };
}

/** Resolves with whether the controller accepted the window. Rejects as offline when it answers nothing at all. */
export async function writeRelockWindow(
  sendRequest: SendRequest,
  relayNumber: number,
  window: RelockWindow | null,
): Promise<boolean> {
  try {
    return (
      (await sendRequest(createSetRelockWindowRequest(relayNumber, window))) &&
      (await sendRequest(createRefreshTasksRequest()))
    );
  } catch {
    // Firmware ignores a function that it lacks, so only a status request tells that from an outage.
    await sendRequest(createGetStatusRequest()).catch(() => {
      throw new EquipmentError(
        'offline',
        `The controller of relay ${relayNumber} stopped answering`,
      );
    });
    return false;
  }
}
