import {onTestFinished, vi} from 'vitest';

const readMonotonicClock = performance.now.bind(performance);
let monotonicOffsetMs = 0;

/** Steps the wall clock (`Date`) to `time` for the current test. It keeps running, and timers stay real. */
export function setClock(time: Date | string | number): void {
  vi.useFakeTimers({
    toFake: ['Date'],
    shouldAdvanceTime: true,
    now: new Date(time),
  });
  onTestFinished(() => void vi.useRealTimers());
}

/** Lets time pass on the wall clock and the monotonic clock. The latter is not restored, because it never goes back. */
export function advanceClock(durationMs: number): void {
  setClock(Date.now() + durationMs);
  monotonicOffsetMs += durationMs;
  performance.now = () => readMonotonicClock() + monotonicOffsetMs;
}

export function advanceClockByMinutes(minuteCount: number): void {
  advanceClock(minuteCount * 60_000);
}

export function stepClockByMinutes(minuteCount: number): void {
  setClock(Date.now() + minuteCount * 60_000);
}
