import {requirePermission, type Actor} from '../authorization/actor.js';
import {hasSiteAccess, requireSiteAccess} from '../authorization/siteAccess.js';
import {convertToLocalTime} from '../common/localTime.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import {
  listAccessPoints,
  type AccessPoint,
  type Installation,
} from '../installation/definition.js';
import {
  findRangeProblem,
  MAX_DAY_COUNT_BY_KIND,
  type RangeProblem,
} from '../sharedRules/calendarRange.js';
import type {CalendarEntry, NewCalendarEntry} from './schemas.js';

function listTargetIds(entry: NewCalendarEntry): string[] {
  return entry.kind === 'closed' ? entry.siteIds : entry.accessPointIds;
}

/** The doors and floors that `entry` names, or those of its sites. */
export function filterAccessPoints(
  accessPoints: AccessPoint[],
  entry: NewCalendarEntry,
): AccessPoint[] {
  const targetIds = new Set(listTargetIds(entry));
  return accessPoints.filter(({id, siteId}) =>
    targetIds.has(entry.kind === 'closed' ? siteId : id),
  );
}

/** Returns a test for the ids of sites, doors and floors. An id that has left the site file needs all sites. */
function createTargetTest(actor: Actor, installation: Installation) {
  const siteIdsByTargetId = getSiteIdsByTargetId(installation);
  return (targetId: string) =>
    hasSiteAccess(actor, siteIdsByTargetId.get(targetId) ?? null);
}

/** Every console requests the calendar when it connects, so the map is built once. */
const siteIdMapsByInstallation = new WeakMap<
  Installation,
  Map<string, string>
>();

function getSiteIdsByTargetId(installation: Installation): Map<string, string> {
  const siteIdsByTargetId =
    siteIdMapsByInstallation.get(installation) ??
    new Map([
      ...installation.sites.map(({id}) => [id, id] as const),
      ...listAccessPoints(installation).map(
        ({id, siteId}) => [id, siteId] as const,
      ),
    ]);
  siteIdMapsByInstallation.set(installation, siteIdsByTargetId);
  return siteIdsByTargetId;
}

/** Null, which needs all sites, when a target has left the site file. */
export function listEntrySiteIds(
  installation: Installation,
  entries: NewCalendarEntry[],
): string[] | null {
  const siteIdsByTargetId = getSiteIdsByTargetId(installation);
  const siteIds = entries
    .flatMap(listTargetIds)
    .map(id => siteIdsByTargetId.get(id));
  return siteIds.every(siteId => siteId !== undefined) ? siteIds : null;
}

/** Omits the entries of other sites, and the other sites' targets of a shared entry. */
export function listVisibleEntries(
  actor: Actor,
  installation: Installation,
  entries: readonly CalendarEntry[],
): CalendarEntry[] {
  const isVisible = createTargetTest(actor, installation);
  return entries.flatMap((entry): CalendarEntry[] => {
    const targetIds = listTargetIds(entry).filter(isVisible);
    if (targetIds.length === listTargetIds(entry).length) {
      return [entry];
    }
    if (targetIds.length === 0) {
      return [];
    }
    return [
      entry.kind === 'closed'
        ? {...entry, siteIds: targetIds, hasOtherSites: true}
        : {...entry, accessPointIds: targetIds, hasOtherSites: true},
    ];
  });
}

export function getEditableEntry(
  actor: Actor,
  installation: Installation,
  entries: readonly CalendarEntry[],
  entryId: string,
): CalendarEntry {
  const [entry] = listVisibleEntries(
    actor,
    installation,
    entries.filter(({id}) => id === entryId.toLowerCase()),
  );
  if (!entry) {
    throw createNotFoundProblem('calendar entry', entryId);
  }
  if (entry.hasOtherSites) {
    requireSiteAccess(actor, null);
  }
  return entry;
}

/** `entry` may keep the target ids of `previous` that have left the site file, so that it applies again when they return. */
export function requireValidEntry(
  actor: Actor,
  installation: Installation,
  entry: NewCalendarEntry,
  previous?: CalendarEntry,
): void {
  requireValidRange(entry, installation.timeZone);
  const accessPoints = listAccessPoints(installation);
  const targets = entry.kind === 'closed' ? installation.sites : accessPoints;
  const allowedIds = new Set([
    ...targets.map(({id}) => id).filter(createTargetTest(actor, installation)),
    ...(previous?.kind === entry.kind ? listTargetIds(previous) : []),
  ]);
  const unknownId = listTargetIds(entry).find(id => !allowedIds.has(id));
  if (unknownId) {
    throw new ProblemError(
      'UNKNOWN_CALENDAR_TARGET',
      `No ${entry.kind === 'closed' ? 'site' : 'door or floor'} has id "${unknownId}"`,
    );
  }
  if (entry.kind === 'unlocked') {
    for (const {type} of filterAccessPoints(accessPoints, entry)) {
      requirePermission(
        actor,
        type === 'door' ? 'doors.control' : 'elevators.control',
      );
    }
  }
}

function requireValidRange(entry: NewCalendarEntry, timeZone: string): void {
  const now = new Date();
  const problem = findRangeProblem(
    entry.kind,
    entry.kind === 'closed'
      ? {
          start: entry.firstDate,
          end: entry.lastDate,
          now: convertToLocalTime(now, timeZone).date,
        }
      : {start: entry.startsAt, end: entry.endsAt, now: now.toISOString()},
  );
  if (!problem) {
    return;
  }
  const messages: Record<RangeProblem, string> = {
    endBeforeStart:
      entry.kind === 'closed'
        ? 'Must not be before firstDate'
        : 'Must be after startsAt',
    endInPast: 'Must not be in the past',
    tooLong: `An entry of kind ${entry.kind} lasts at most ${MAX_DAY_COUNT_BY_KIND[entry.kind]} days`,
  };
  const path = entry.kind === 'closed' ? 'lastDate' : 'endsAt';
  throw new ProblemError('INVALID_REQUEST', `${path}: ${messages[problem]}`, {
    invalidFields: [{path, message: messages[problem]}],
  });
}
