import type {Logger} from 'pino';
import {createLoggedJob} from '../concurrency/loggedJob.js';
import type {Queryable} from '../db/pool.js';
import {deleteMutes, findExpiredMuteIds} from '../events/muteRepository.js';
import {MAX_MUTE_DURATION_MINUTES} from '../sharedRules/alarmMutes.js';
import {createRemainingAlarms} from './remainingAlarms.js';
import {publishEndedMutes, type MuteContext} from './service.js';

const CHECK_INTERVAL_MS = 1000;
/** Equipment counts as offline until it has connected, which would look like a remaining condition. */
const STARTUP_GRACE_PERIOD_MS = 15_000;
/** The extra hour lets the longest mute survive a small correction of the clock. */
const MAX_REMAINING_MS = (MAX_MUTE_DURATION_MINUTES + 60) * 60_000;

/** The event writer stops muting at `endsAt` by itself. This tells the consoles, and raises the alarms that remain. */
export async function endExpiredMutes(context: MuteContext): Promise<void> {
  const findIds = (database: Queryable) =>
    findExpiredMuteIds(database, new Date(), MAX_REMAINING_MS);
  if ((await findIds(context.database)).length === 0) {
    return;
  }
  const endedMutes = await context.events.runInTransaction(
    async (transaction, writeEvents) => {
      // Read again under the lock, because an operator may have extended one.
      const mutes = await deleteMutes(transaction, await findIds(transaction));
      await writeEvents(
        await createRemainingAlarms(transaction, context.equipment, mutes),
      );
      return mutes;
    },
  );
  publishEndedMutes(context, endedMutes);
}

export function startMuteExpiry(context: MuteContext & {logger: Logger}) {
  const startTimeMs = performance.now();
  const job = createLoggedJob(
    () => endExpiredMutes(context),
    context.logger,
    'Ending expired mutes failed',
  );
  const timer = setInterval(() => {
    if (performance.now() - startTimeMs >= STARTUP_GRACE_PERIOD_MS) {
      job.requestRun();
    }
  }, CHECK_INTERVAL_MS);

  // A shutdown secures the doors next, so it does not wait for a query in progress.
  return {stop: async () => clearInterval(timer)};
}
