import {performance} from 'node:perf_hooks';
import {setImmediate, setTimeout} from 'node:timers/promises';
import {createSerialQueue} from './serialQueue.js';

const WINDOW_ACTIVE_MS = 2;
const MAX_PAUSE_MS = 20;

/**
 * Returns a function to await before each small unit of background work. It releases one caller
 * per event loop iteration, and pauses so that the loop is idle for about half of the time.
 */
export function createBackgroundThrottle(): () => Promise<void> {
  const queue = createSerialQueue();
  let windowStart = performance.eventLoopUtilization();

  async function waitForIdleTime() {
    const {active, idle} = performance.eventLoopUtilization(windowStart);
    if (active < WINDOW_ACTIVE_MS) {
      return setImmediate();
    }
    await (active > idle
      ? setTimeout(Math.min(active - idle, MAX_PAUSE_MS))
      : setImmediate());
    windowStart = performance.eventLoopUtilization();
  }

  return () => queue.runTask(waitForIdleTime);
}
