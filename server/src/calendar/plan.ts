import {
  convertToLocalTime,
  getDayEnd,
  getDayStart,
} from '../common/localTime.js';
import type {AccessPoint, Installation} from '../installation/definition.js';
import {findSchedule} from '../schedules/catalog.js';
import {type Closure, getScheduleState} from '../schedules/closures.js';
import {isExemptFromClosures, type Schedule} from '../schedules/schedule.js';
import {findScheduleChange} from '../schedules/scheduleChange.js';
import type {PlannedChange, PlannedState} from './planSchemas.js';
import type {CalendarEntry, TimedEntry} from './schemas.js';

/** Everything that decides whether one door or floor is open without an operator's command. */
export type Plan = {
  timeZone: string;
  siteId: string;
  schedule: Schedule | null;
  /** Only those that switch `schedule` off. */
  closures: Closure[];
  timedEntries: TimedEntry[];
  isFirstPersonInRequired: boolean;
  /** From a granted card to the end of its interval of `schedule`. A null `end` has no end. */
  occupancy: {start: Date; end: Date | null} | null;
};

export function createPlan(
  installation: Pick<Installation, 'timeZone' | 'schedules'>,
  entries: readonly CalendarEntry[],
  accessPoint: Pick<
    AccessPoint,
    'id' | 'siteId' | 'unlockScheduleId' | 'isFirstPersonInRequired'
  >,
  lastGrantTime?: Date,
): Plan {
  const {id, siteId, unlockScheduleId} = accessPoint;
  const schedule = findSchedule(installation, unlockScheduleId) ?? null;
  const plan: Plan = {
    timeZone: installation.timeZone,
    siteId,
    schedule,
    closures:
      schedule && !isExemptFromClosures(schedule)
        ? entries
            .filter(entry => entry.kind === 'closed')
            .filter(({siteIds}) => siteIds.includes(siteId))
        : [],
    timedEntries: entries
      .filter(entry => entry.kind !== 'closed')
      .filter(({accessPointIds}) => accessPointIds.includes(id)),
    isFirstPersonInRequired: accessPoint.isFirstPersonInRequired ?? false,
    occupancy: null,
  };
  return lastGrantTime
    ? {...plan, occupancy: findOccupancy(plan, lastGrantTime)}
    : plan;
}

/** Plans with equal keys give equal results, so access points can share one. */
export function getPlanKey(plan: Plan): string {
  return JSON.stringify([
    plan.schedule?.id,
    [...plan.closures, ...plan.timedEntries].map(({id}) => id),
    plan.isFirstPersonInRequired,
    plan.occupancy,
  ]);
}

function findOccupancy(plan: Plan, grantTime: Date): Plan['occupancy'] {
  const weeklyPlan = {
    ...plan,
    timedEntries: [],
    isFirstPersonInRequired: false,
  };
  if (getPlannedState(weeklyPlan, grantTime).mode !== 'open') {
    return null;
  }
  const change = findNextChange(weeklyPlan, grantTime);
  return {start: grantTime, end: change && new Date(change.time)};
}

export function isOccupied({occupancy}: Plan, time: Date): boolean {
  return (
    !!occupancy &&
    occupancy.start <= time &&
    (!occupancy.end || time < occupancy.end)
  );
}

function findTimedEntry(plan: Plan, time: Date): TimedEntry | undefined {
  const instant = time.toISOString();
  const activeEntries = plan.timedEntries.filter(
    ({startsAt, endsAt}) => startsAt <= instant && instant < endsAt,
  );
  return (
    activeEntries.find(({kind}) => kind === 'cardsOnly') ?? activeEntries[0]
  );
}

/** The precedence is cards only, unlocked, closed, the weekly schedule. */
export function getPlannedState(plan: Plan, time: Date): PlannedState {
  const entry = findTimedEntry(plan, time);
  if (entry) {
    const {kind, name} = entry;
    return {
      mode: kind === 'unlocked' ? 'open' : 'controlled',
      cause: {kind, name},
    };
  }
  const {schedule, closures, siteId, timeZone} = plan;
  if (!schedule) {
    return {mode: 'controlled', cause: null};
  }
  const state = getScheduleState(
    schedule,
    closures,
    siteId,
    convertToLocalTime(time, timeZone),
  );
  if (!state.isActive) {
    return {
      mode: 'controlled',
      cause: state.closure && {kind: 'closed', name: state.closure.name},
    };
  }
  return {
    mode:
      plan.isFirstPersonInRequired && !isOccupied(plan, time)
        ? 'awaitingCard'
        : 'open',
    cause: {kind: 'schedule', name: schedule.name},
  };
}

/** The next time at which the mode may change, and the closure that suppresses the schedule before it. */
function findNextBoundary(
  plan: Plan,
  time: Date,
): {time: Date | undefined; closure?: Closure} {
  const {schedule, closures, siteId, timeZone} = plan;
  const candidates: (Date | null)[] = plan.timedEntries.flatMap(
    ({startsAt, endsAt}) => [new Date(startsAt), new Date(endsAt)],
  );
  const findEarliest = () =>
    candidates
      .filter(candidate => candidate !== null)
      .filter(candidate => candidate > time)
      .sort((first, second) => first.getTime() - second.getTime())[0];
  if (!schedule || findTimedEntry(plan, time)) {
    return {time: findEarliest()};
  }

  const localTime = convertToLocalTime(time, timeZone);
  const state = getScheduleState(schedule, closures, siteId, localTime);
  if (!state.isActive && state.closure) {
    candidates.push(getDayEnd(state.closure.lastDate, timeZone));
    return {time: findEarliest(), closure: state.closure};
  }
  const [nextClosedDate] = closures
    .map(({firstDate}) => firstDate)
    .filter(firstDate => firstDate > localTime.date)
    .sort();
  candidates.push(
    findScheduleChange(schedule, time, timeZone),
    nextClosedDate ? getDayStart(nextClosedDate, timeZone) : null,
  );
  return {time: findEarliest()};
}

/** Returns the first change of the mode after `time`, or null when none is planned. */
export function findNextChange(plan: Plan, time: Date): PlannedChange | null {
  let previousState = getPlannedState(plan, time);
  let boundary = findNextBoundary(plan, time);
  let closure = boundary.closure;
  while (boundary.time) {
    const {mode, cause} = getPlannedState(plan, boundary.time);
    const changeCause = cause ?? previousState.cause;
    if (mode !== previousState.mode && changeCause) {
      return {
        time: boundary.time.toISOString(),
        mode,
        cause: changeCause,
        closure: closure
          ? {
              name: closure.name,
              firstDate: closure.firstDate,
              lastDate: closure.lastDate,
            }
          : null,
      };
    }
    previousState = {mode, cause};
    boundary = findNextBoundary(plan, boundary.time);
    closure ??= boundary.closure;
  }
  return null;
}
