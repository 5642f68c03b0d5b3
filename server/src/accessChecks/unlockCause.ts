import {convertToLocalTime} from '../common/localTime.js';
import {
  NO_OVERRIDE,
  type RequestedState,
} from '../equipment/accessPointRules.js';
import {isScheduleActive, type Schedule} from '../schedules/schedule.js';
import type {AccessCheck} from './schemas.js';

type UnlockState = Pick<RequestedState, 'override' | 'lockdown'> & {
  unlockSchedule: Schedule | null;
};

/** Why an access point needs no card at `time`. The current override and lockdown apply only from `now` on. */
export function findUnlockCause(
  state: UnlockState,
  {time, now, timeZone}: {time: Date; now: Date; timeZone: string},
): AccessCheck['unlockCause'] {
  const {override, lockdown} =
    time < now ? {override: NO_OVERRIDE, lockdown: null} : state;
  if (
    override.mode === 'open' ||
    (override.unlockDeadline && time < override.unlockDeadline.time)
  ) {
    return 'override';
  }
  const isScheduled =
    state.unlockSchedule &&
    isScheduleActive(state.unlockSchedule, convertToLocalTime(time, timeZone));
  return isScheduled && !override.mode && !lockdown ? 'schedule' : undefined;
}
