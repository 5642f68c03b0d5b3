import {hasPermission, type Actor} from '../authorization/actor.js';
import {convertToLocalTime} from '../common/localTime.js';
import type {Queryable} from '../db/pool.js';
import {
  listAccessPoints,
  type AccessPoint,
  type Installation,
} from '../installation/definition.js';
import {resolveSchedules} from '../schedules/catalog.js';
import {getScheduleState} from '../schedules/closures.js';
import {isExemptFromClosures} from '../schedules/schedule.js';
import type {Calendar} from './calendar.js';
import {
  filterAccessPoints,
  getEditableEntry,
  requireValidEntry,
} from './entryAccess.js';
import {getEntryRange, type TimeRange} from './entryRange.js';
import {
  createPlan,
  findNextChange,
  getPlanKey,
  getPlannedState,
  type Plan,
} from './plan.js';
import {countCardsByOutcome, findLevelSchedules} from './previewRepository.js';
import type {CalendarPreview, PreviewRequest} from './previewSchemas.js';
import type {CalendarEntry} from './schemas.js';

const RANK_BY_KIND = {closed: 0, unlocked: 1, cardsOnly: 2};

type PreviewContext = {
  calendar: Calendar;
  database: Queryable;
  installation: Installation;
};

type Draft = {
  entry: CalendarEntry;
  range: TimeRange;
  accessPoints: AccessPoint[];
};

/** Compares the calendar with `request.entry` and without it, from now on. */
export async function previewCalendarEntry(
  actor: Actor,
  context: PreviewContext,
  request: PreviewRequest,
): Promise<CalendarPreview> {
  const {calendar, installation} = context;
  const previous = request.entryId
    ? getEditableEntry(
        actor,
        installation,
        calendar.listEntries(),
        request.entryId,
      )
    : undefined;
  requireValidEntry(actor, installation, request.entry, previous);
  const otherEntries = calendar
    .listEntries()
    .filter(({id}) => id !== previous?.id);
  const {start, end} = getEntryRange(request.entry, installation.timeZone);
  const draft: Draft = {
    entry: {...request.entry, id: 'draft', revision: 0},
    range: {start: new Date(Math.max(start.getTime(), Date.now())), end},
    accessPoints: filterAccessPoints(
      listAccessPoints(installation),
      request.entry,
    ),
  };
  const overlappingEntries = listOverlappingEntries(
    installation,
    otherEntries,
    draft,
  );

  return {
    accessPointIds: listChangedAccessPointIds(
      installation,
      overlappingEntries,
      draft,
    ),
    ...(await countCards(actor, context, draft)),
    overlaps: overlappingEntries.map(({id, kind}) => {
      const difference = RANK_BY_KIND[kind] - RANK_BY_KIND[draft.entry.kind];
      return {
        entryId: id,
        precedence:
          difference === 0 ? 'equal' : difference > 0 ? 'higher' : 'lower',
      };
    }),
  };
}

function listOverlappingEntries(
  {timeZone}: Installation,
  entries: CalendarEntry[],
  {range, accessPoints}: Draft,
): CalendarEntry[] {
  return entries.filter(entry => {
    const {start, end} = getEntryRange(entry, timeZone);
    return (
      start < range.end &&
      range.start < end &&
      filterAccessPoints(accessPoints, entry).length > 0
    );
  });
}

function listChangedAccessPointIds(
  installation: Installation,
  otherEntries: CalendarEntry[],
  {entry, range, accessPoints}: Draft,
): string[] {
  const resultsByKey = new Map<string, boolean>();
  return accessPoints
    .filter(accessPoint => {
      const oldPlan = createPlan(installation, otherEntries, accessPoint);
      const newPlan = createPlan(
        installation,
        [...otherEntries, entry],
        accessPoint,
      );
      const key = getPlanKey(newPlan);
      const isChanged =
        resultsByKey.get(key) ??
        (key !== getPlanKey(oldPlan) &&
          hasDifferentMode([oldPlan, newPlan], range));
      resultsByKey.set(key, isChanged);
      return isChanged;
    })
    .map(({id}) => id);
}

function hasDifferentMode(plans: Plan[], {start, end}: TimeRange): boolean {
  let time = start;
  while (time < end) {
    if (new Set(plans.map(plan => getPlannedState(plan, time).mode)).size > 1) {
      return true;
    }
    const changeTimesMs = plans
      .flatMap(plan => findNextChange(plan, time) ?? [])
      .map(change => Date.parse(change.time));
    time = new Date(Math.min(end.getTime(), ...changeTimesMs));
  }
  return false;
}

async function countCards(
  actor: Actor,
  {calendar, database, installation}: PreviewContext,
  {entry, range, accessPoints}: Draft,
): Promise<Pick<CalendarPreview, 'workingCards' | 'refusedCards'>> {
  if (entry.kind === 'unlocked') {
    return {workingCards: null, refusedCards: null};
  }
  const localTime = convertToLocalTime(range.start, installation.timeZone);
  const grants = resolveSchedules(
    installation,
    await findLevelSchedules(
      database,
      accessPoints.map(({id}) => id),
    ),
  );
  const workingLevelIds = new Set(
    grants
      .filter(({schedule, siteId}) =>
        entry.kind === 'closed'
          ? isExemptFromClosures(schedule)
          : getScheduleState(
              schedule,
              calendar.listClosures(),
              siteId,
              localTime,
            ).isActive,
      )
      .map(({levelId}) => levelId),
  );
  const namesByLevelId = new Map(
    grants.map(({levelId, levelName}) => [levelId, levelName]),
  );
  const {workingCount, refusedCount} = await countCardsByOutcome(database, {
    levelIds: [...namesByLevelId.keys()],
    workingLevelIds: [...workingLevelIds],
    date: localTime.date,
  });
  const listLevelNames = (isWorking: boolean) =>
    hasPermission(actor, 'levels.view', 'cards.view')
      ? [...namesByLevelId]
          .filter(([levelId]) => workingLevelIds.has(levelId) === isWorking)
          .map(([, levelName]) => levelName)
      : [];
  return {
    workingCards: {cardCount: workingCount, levelNames: listLevelNames(true)},
    refusedCards: {cardCount: refusedCount, levelNames: listLevelNames(false)},
  };
}
