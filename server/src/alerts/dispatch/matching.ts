import {hasSiteAccess} from '../../authorization/siteAccess.js';
import {convertToLocalTime} from '../../common/localTime.js';
import {MIN_ALARM_PRIORITY} from '../../events/eventTypes.js';
import type {ClosureSource} from '../../events/writer.js';
import type {WrittenEvent} from '../../events/writeRepository.js';
import type {Installation} from '../../installation/definition.js';
import {findSchedule} from '../../schedules/catalog.js';
import {getScheduleState} from '../../schedules/closures.js';
import type {StoredRule} from '../schemas.js';
import type {QueueEntry} from './repository.js';

/** Longer than a controller's polling and clock drift, so only a backlog exceeds it. */
const MAX_LIVE_EVENT_AGE_MS = 2 * 60_000;

type MatchContext = {installation: Installation; calendar: ClosureSource};

/** Returns one entry per step for each of `events` that `rule` matches. */
export function listQueueEntries(
  rule: StoredRule,
  events: WrittenEvent[],
  context: MatchContext,
  now: Date,
): QueueEntry[] {
  const candidates = events.filter(
    event =>
      event.priority >= rule.minPriority &&
      (rule.eventTypes?.includes(event.type) ?? true) &&
      hasSiteAccess(rule, event.siteId),
  );
  if (candidates.length === 0) {
    return [];
  }
  const sourceIds = rule.doorIds && listSourceIds(rule.doorIds, context);
  return candidates
    .filter(event => sourceIds?.has(event.sourceId) ?? true)
    .filter(event =>
      // A backlog also matches by its arrival, because nobody could see it before then.
      [event.time, now].some(time =>
        isWithinSchedule(rule, event.siteId, time, context),
      ),
    )
    .filter((event, index, matches) => !isSiteCopy(event, matches[index - 1]))
    .flatMap(event => createEntries(rule, event, now));
}

/** A door's controller reports that the door is unmonitored, so it counts as a source too. */
function listSourceIds(doorIds: string[], {installation}: MatchContext) {
  const doorIdSet = new Set(doorIds);
  return new Set(
    installation.doors
      .filter(({id}) => doorIdSet.has(id))
      .flatMap(({id, controllerId}) => [id, controllerId]),
  );
}

/** A rule whose schedule has left the site file applies at all times, so that no alarm is lost. */
function isWithinSchedule(
  rule: StoredRule,
  siteId: string | null,
  time: Date,
  {installation, calendar}: MatchContext,
): boolean {
  const schedule = findSchedule(installation, rule.schedule?.scheduleId);
  if (!schedule) {
    return true;
  }
  const {isActive} = getScheduleState(
    schedule,
    calendar.listClosures(),
    siteId ?? '',
    convertToLocalTime(time, installation.timeZone),
  );
  return isActive === (rule.schedule?.mode === 'inside');
}

/** The event of a controller that serves several sites is stored once per site, in consecutive rows. */
function isSiteCopy(event: WrittenEvent, previous?: WrittenEvent): boolean {
  return (
    previous?.sourceId === event.sourceId &&
    previous.type === event.type &&
    previous.time.getTime() === event.time.getTime() &&
    previous.siteId !== event.siteId
  );
}

function createEntries(
  {id: ruleId, escalation}: StoredRule,
  event: WrittenEvent,
  now: Date,
): QueueEntry[] {
  const entry: QueueEntry = {
    ruleId,
    step: 'initial',
    eventId: event.id,
    isLate: now.getTime() - event.time.getTime() > MAX_LIVE_EVENT_AGE_MS,
    isDeferred: false,
    // Not `now`: a clock that steps back must not delay the first step.
    dueAt: new Date(0),
  };
  if (!escalation || event.priority < MIN_ALARM_PRIORITY) {
    return [entry];
  }
  const dueAt = new Date(now.getTime() + escalation.delayMinutes * 60_000);
  return [entry, {...entry, step: 'escalation', dueAt}];
}
