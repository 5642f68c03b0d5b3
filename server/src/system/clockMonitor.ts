import type {Logger} from 'pino';

const CHECK_INTERVAL_MS = 250;
/** Well below the 10 s by which a command's `sentAt` may differ from the server's clock. */
const MIN_STEP_MS = 2000;

export type ClockMonitor = ReturnType<typeof startClockMonitor>;

/** Detects steps of the wall clock by comparing it with the monotonic clock, `performance.now()`. */
export function startClockMonitor(logger: Logger) {
  const readOffset = () => Date.now() - Math.round(performance.now());
  const listeners: (() => void)[] = [];
  let offsetMs = readOffset();

  /** Constant between two steps, so that a time converts back to the same millisecond. */
  function getOffset(): number {
    const stepMs = readOffset() - offsetMs;
    if (Math.abs(stepMs) >= MIN_STEP_MS) {
      offsetMs += stepMs;
      logger.warn({stepMs}, 'The system clock stepped');
      listeners.forEach(listener => listener());
    }
    return offsetMs;
  }

  const timer = setInterval(getOffset, CHECK_INTERVAL_MS);
  return {
    convertToMonotonicTime: (date: Date) => date.getTime() - getOffset(),
    convertToDate: (monotonicTime: number) =>
      new Date(monotonicTime + getOffset()),
    onStep: (listener: () => void) => void listeners.push(listener),
    stop: async () => clearInterval(timer),
  };
}
