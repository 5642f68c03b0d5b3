import {isDeepStrictEqual} from 'node:util';
import type {Calendar} from '../calendar/calendar.js';
import {
  createPlan,
  findNextChange,
  getPlanKey,
  getPlannedState,
  isOccupied,
  type Plan,
} from '../calendar/plan.js';
import type {PlanStatus} from '../calendar/planSchemas.js';
import type {AccessPoint, Installation} from '../installation/definition.js';

/** Allows for a controller's clock that is ahead. */
const MAX_GRANT_LEAD_MS = 60_000;

type PlanTracker = {plan: Plan; getStatus: (now: Date) => PlanStatus};

/** Compares the state once a minute, which also follows daylight saving, and searches for the next change only after a change. */
function createPlanTracker(plan: Plan): PlanTracker {
  let cache: {status: PlanStatus; time: Date; expiryMs: number} | undefined;

  function getStatus(now: Date): PlanStatus {
    const previous = cache && cache.time <= now ? cache : undefined;
    if (previous && now.getTime() < previous.expiryMs) {
      return previous.status;
    }
    const state = getPlannedState(plan, now);
    const isUnchanged =
      previous &&
      previous.status.mode === state.mode &&
      isDeepStrictEqual(previous.status.cause, state.cause) &&
      now.getTime() < getChangeTimeMs(previous.status);
    const status = isUnchanged
      ? previous.status
      : {...state, nextChange: findNextChange(plan, now)};
    const nextMinuteMs = (Math.floor(now.getTime() / 60_000) + 1) * 60_000;
    cache = {
      status,
      time: now,
      expiryMs: Math.min(nextMinuteMs, getChangeTimeMs(status)),
    };
    return status;
  }

  return {plan, getStatus};
}

function getChangeTimeMs({nextChange}: PlanStatus): number {
  return nextChange ? Date.parse(nextChange.time) : Infinity;
}

/** Follows the plan of every access point. `grantTimesById` has the last granted card of each first-person-in door. */
export function createUnlockPlanner(
  installation: Installation,
  calendar: Pick<Calendar, 'listEntries'>,
  grantTimesById: Map<string, Date>,
) {
  const trackersById = new Map<string, PlanTracker>();
  const trackersByKey = new Map<string, PlanTracker>();
  let entries = calendar.listEntries();

  function getTracker(accessPoint: AccessPoint): PlanTracker {
    if (entries !== calendar.listEntries()) {
      entries = calendar.listEntries();
      trackersById.clear();
      trackersByKey.clear();
    }
    let tracker = trackersById.get(accessPoint.id);
    if (!tracker) {
      const plan = createPlan(
        installation,
        entries,
        accessPoint,
        grantTimesById.get(accessPoint.id),
      );
      const key = getPlanKey(plan);
      tracker = trackersByKey.get(key) ?? createPlanTracker(plan);
      trackersById.set(accessPoint.id, tracker);
      if (!plan.occupancy) {
        trackersByKey.set(key, tracker);
      }
    }
    return tracker;
  }

  return {
    getPlan: (accessPoint: AccessPoint) => getTracker(accessPoint).plan,
    getStatus: (accessPoint: AccessPoint) =>
      getTracker(accessPoint).getStatus(new Date()),
    recordGrant(accessPoint: AccessPoint, eventTime: Date) {
      const {id, isFirstPersonInRequired} = accessPoint;
      if (
        !isFirstPersonInRequired ||
        eventTime.getTime() > Date.now() + MAX_GRANT_LEAD_MS
      ) {
        return;
      }
      const time = new Date(Math.min(eventTime.getTime(), Date.now()));
      const {plan} = getTracker(accessPoint);
      // A controller uploads old events after an outage, which must not replace the current occupancy.
      if (!isOccupied(plan, new Date())) {
        grantTimesById.set(id, time);
        trackersById.delete(id);
      }
    },
  };
}
