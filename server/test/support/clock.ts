import {onTestFinished, vi} from 'vitest';

/** Moves `Date` to `time` for the current test. The clock keeps running, and timers stay real. */
export function setClock(time: Date | string | number): void {
  vi.useFakeTimers({
    toFake: ['Date'],
    shouldAdvanceTime: true,
    now: new Date(time),
  });
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceClockByMinutes(minuteCount: number): void {
  setClock(Date.now() + minuteCount * 60_000);
}
