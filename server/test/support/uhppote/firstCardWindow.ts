const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
/** Function 0xAA numbers the modes controlled, open and closed from 0. */
const DOOR_MODE_CODES = [3, 1, 2];

type ModeChange = {clockMs: number; modeCode: number};

/** One door's first-card window. Times are readings of the controller's clock, and `payload` is that of function 0xAA. */
export function createFirstCardWindow() {
  let pendingPayload: Buffer | undefined;
  let payload: Buffer | undefined;
  let lastClockMs = 0;

  function listChangesOfDay(dayStartMs: number): ModeChange[] {
    const fields = payload;
    if (!fields?.[7 + ((new Date(dayStartMs).getUTCDay() + 6) % 7)]) {
      return [];
    }
    const readChange = (offset: number, delayMs: number) => {
      const time = Number(fields.toString('hex', offset, offset + 2));
      const minuteCount = Math.floor(time / 100) * 60 + (time % 100);
      return {
        clockMs: dayStartMs + minuteCount * MINUTE_MS + delayMs,
        modeCode: DOOR_MODE_CODES[fields.readUInt8(offset + 2)] ?? 3,
      };
    };
    // The end mode applies once the end minute has passed.
    return [readChange(1, 0), readChange(4, MINUTE_MS)];
  }

  return {
    setPayload(newPayload: Buffer) {
      pendingPayload = Buffer.from(newPayload);
    },
    /** Activates the pending window. As some firmware does, it applies the start mode during the start minute. */
    activate(clockMs: number) {
      if (pendingPayload) {
        payload = pendingPayload;
        pendingPayload = undefined;
        lastClockMs = clockMs - (clockMs % MINUTE_MS) - 1;
      }
    },
    /** Returns the mode code of the last start or end since the previous call. */
    takeModeChange(clockMs: number): number | undefined {
      if (!payload) {
        return undefined;
      }
      const todayStartMs = clockMs - (clockMs % DAY_MS);
      const change = [7, 6, 5, 4, 3, 2, 1, 0]
        .flatMap(dayCount => listChangesOfDay(todayStartMs - dayCount * DAY_MS))
        .findLast(
          item => item.clockMs > lastClockMs && item.clockMs <= clockMs,
        );
      lastClockMs = clockMs;
      return change?.modeCode;
    },
  };
}
