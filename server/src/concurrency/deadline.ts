export type Deadline = {hasPassed: () => boolean};

export type ClockDeadline = Deadline & {
  time: Date;
  /** How far the wall clock has stepped since the deadline was created. Negative for a step back. */
  getClockStepMs: () => number;
};

/** Passes when the wall clock or the monotonic clock reaches `time`, so a step of the wall clock cannot postpone it. */
export function createDeadline(time: Date): ClockDeadline {
  const clockOffsetMs = Date.now() - performance.now();
  return {
    time,
    hasPassed: () =>
      Math.max(Date.now(), performance.now() + clockOffsetMs) >= time.getTime(),
    getClockStepMs: () => Date.now() - performance.now() - clockOffsetMs,
  };
}
