import {getPlannedState} from '../calendar/plan.js';
import type {AccessPointView} from '../equipment/accessPointRecord.js';
import {NO_OVERRIDE} from '../equipment/accessPointRules.js';
import type {AccessCheck} from './schemas.js';

type UnlockState = Pick<AccessPointView, 'override' | 'lockdown' | 'getPlan'>;

/** Why an access point needs no card at `time`. The current override and lockdown apply only from `now` on. */
export function findUnlockCause(
  state: UnlockState,
  {time, now}: {time: Date; now: Date},
): AccessCheck['unlockCause'] {
  const {override, lockdown} =
    time < now ? {override: NO_OVERRIDE, lockdown: null} : state;
  if (
    override.mode === 'open' ||
    (override.unlockDeadline && time < override.unlockDeadline.time)
  ) {
    return 'override';
  }
  const {mode, cause} = getPlannedState(state.getPlan(), time);
  if (mode !== 'open' || override.mode || lockdown) {
    return undefined;
  }
  return cause?.kind === 'unlocked' ? 'calendar' : 'schedule';
}
