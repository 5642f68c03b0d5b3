import {DateTime} from 'luxon';
import type {Pool} from 'pg';
import type {Adapters} from '../adapters/types.js';
import {hasPermission, type Actor} from '../authorization/actor.js';
import type {Permission} from '../authorization/permissions.js';
import {
  filterBySite,
  getScopeKey,
  hasSiteAccess,
  type SiteScope,
} from '../authorization/siteAccess.js';
import {convertToLocalTime} from '../common/localTime.js';
import {getFault} from '../equipment/accessPointRecord.js';
import {
  getDoorState,
  isOverridden,
  isSecured,
} from '../equipment/accessPointRules.js';
import type {DoorState} from '../equipment/schemas.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import type {EquipmentMonitor} from '../equipmentStatus/monitor.js';
import type {Installation} from '../installation/definition.js';
import type {AdministrationCache} from './administrationCache.js';
import {selectWorstAlarm, type AlarmSummaryCache} from './alarmSummaryCache.js';
import {memoizeByKey} from './memoizeByKey.js';
import {findStoredCounts} from './repository.js';
import type {DashboardCounts} from './schemas.js';

const ATTENTION_STATES: DoorState[] = ['forced', 'heldOpen', 'offline'];

export type DashboardContext = {
  adapters: Adapters;
  administrationCache: AdministrationCache;
  alarmSummaryCache: AlarmSummaryCache;
  database: Pool;
  equipment: EquipmentSupervisor;
  equipmentStatus: EquipmentMonitor;
  installation: Installation;
};

export type Snapshot = Awaited<ReturnType<typeof loadSnapshot>>;

export async function getDashboardCounts(
  actor: Actor,
  context: DashboardContext,
): Promise<DashboardCounts> {
  return selectCounts(actor, await loadSnapshot(context));
}

/** Queries what any operator may need, so that one snapshot serves every console. */
export async function loadSnapshot(context: DashboardContext) {
  const {adapters, alarmSummaryCache, database, equipmentStatus} = context;
  const storedCounts = await getStoredCounts(context);
  const alarmSummaries = await alarmSummaryCache.getSummaries(database);

  function computeSections(scope: SiteScope) {
    const filterBySites = <Row extends {siteIds: string[] | null}>(
      rows: Row[],
    ) => rows.filter(({siteIds}) => hasSiteAccess(scope, siteIds));
    const alarms = filterBySite(scope, alarmSummaries);
    const eventCounts = filterBySite(scope, storedCounts.todayEventCounts);
    const levelCounts = storedCounts.levelCounts.filter(({siteIds}) =>
      hasSiteAccess(scope, siteIds, 'some'),
    );
    const statusCounts = equipmentStatus.getCounts(scope);
    return {
      doors: getDoorCounts(scope, context),
      elevators: getElevatorCounts(scope, context),
      cards: {
        activeCount: storedCounts.activeCardCount,
        expiringCount: storedCounts.expiringCardCount,
      },
      levels: {totalCount: sumField(levelCounts, 'count')},
      events: {
        todayCount: sumField(eventCounts, 'count'),
        unacknowledgedAlarmCount: sumField(alarms, 'count'),
        latestUnacknowledgedAlarm: alarms[0]?.latest ?? null,
        worstAlarm: selectWorstAlarm(alarms),
      },
      reportCounts: filterBySites(storedCounts.reportCounts),
      operators: {
        activeCount: sumField(
          filterBySites(storedCounts.operatorCounts),
          'count',
        ),
      },
      audit: {
        todayCount: sumField(filterBySites(storedCounts.auditCounts), 'count'),
      },
      video: adapters.video && statusCounts.video,
      equipment: statusCounts.equipment,
      intrusion: adapters.intrusion && getPartitionCounts(scope, context),
    };
  }

  // Computes once for all operators with the same sites.
  return {getSections: memoizeByKey(getScopeKey, computeSections)};
}

/** Runs for every connected console each second, so it must not query. */
export function selectCounts(
  actor: Actor,
  snapshot: Snapshot,
): DashboardCounts {
  const selectIfPermitted = <Section>(
    permission: Permission,
    section: Section,
  ) => (hasPermission(actor, permission) ? section : undefined);
  const sections = snapshot.getSections(actor);
  const reportCounts = hasPermission(actor, 'reports.administer')
    ? sections.reportCounts
    : sections.reportCounts.filter(
        ({operatorId}) => operatorId === actor.operatorId,
      );
  return {
    doors: selectIfPermitted('doors.view', sections.doors),
    elevators: selectIfPermitted('elevators.view', sections.elevators),
    cards: selectIfPermitted('cards.view', sections.cards),
    levels: selectIfPermitted('levels.view', sections.levels),
    events: selectIfPermitted('events.view', sections.events),
    reports: selectIfPermitted('reports.request', {
      unfinishedCount: sumField(reportCounts, 'unfinishedCount'),
      failedTodayCount: sumField(reportCounts, 'failedTodayCount'),
      failedScheduleCount:
        sumField(reportCounts, 'failedScheduleCount') || undefined,
      nextRunDate: reportCounts
        .flatMap(({nextRunDate}) => nextRunDate ?? [])
        .sort()[0],
    }),
    video: selectIfPermitted('video.view', sections.video),
    equipment: selectIfPermitted('equipment.view', sections.equipment),
    intrusion: selectIfPermitted('intrusion.view', sections.intrusion),
    operators: selectIfPermitted('operators.edit', sections.operators),
    audit: selectIfPermitted('audit.view', sections.audit),
  };
}

async function getStoredCounts({
  administrationCache,
  database,
  installation,
}: DashboardContext) {
  const now = new Date();
  const localNow = DateTime.fromJSDate(now, {zone: installation.timeZone});
  const dayStart = localNow.startOf('day').toJSDate();
  return {
    ...(await administrationCache.getCounts(dayStart)),
    ...(await findStoredCounts(database, {
      localDate: convertToLocalTime(now, installation.timeZone).date,
      dayStart,
      dayEnd: localNow.endOf('day').toJSDate(),
    })),
  };
}

function sumField<Field extends string>(
  rows: Record<Field, number>[],
  field: Field,
): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

/** One pass, because it runs over every door for each site and each second. */
function getDoorCounts(scope: SiteScope, {equipment}: DashboardContext) {
  const counts = {
    totalCount: 0,
    lockedCount: 0,
    attentionCount: 0,
    forcedCount: 0,
    heldOpenCount: 0,
    offlineCount: 0,
    overriddenCount: 0,
  };
  for (const door of equipment.listAccessPoints()) {
    const {type, siteId} = door.definition;
    if (type === 'door' && hasSiteAccess(scope, siteId)) {
      const state = getDoorState(door);
      counts.totalCount += 1;
      counts.lockedCount += isSecured(door) ? 1 : 0;
      counts.attentionCount +=
        getFault(door) || ATTENTION_STATES.includes(state) ? 1 : 0;
      counts.forcedCount += state === 'forced' ? 1 : 0;
      counts.heldOpenCount += state === 'heldOpen' ? 1 : 0;
      counts.offlineCount += state === 'offline' ? 1 : 0;
      counts.overriddenCount += isOverridden(door.override) ? 1 : 0;
    }
  }
  return counts;
}

function getElevatorCounts(scope: SiteScope, {equipment}: DashboardContext) {
  const cabs = filterBySite(scope, equipment.listElevatorCabs());
  const floors = cabs.flatMap(cab => cab.floors);
  return {
    cabCount: cabs.length,
    freeFloorCount: floors.filter(floor => floor.isFree).length,
    offlineFloorCount: floors.filter(floor => floor.isOffline).length,
    overriddenFloorCount: floors.filter(floor => floor.isOverridden).length,
  };
}

function getPartitionCounts(scope: SiteScope, {equipment}: DashboardContext) {
  const states = filterBySite(scope, equipment.listPartitions()).map(
    partition => partition.state,
  );
  return {
    totalCount: states.length,
    armedCount: countMatches(states, ['armed']),
    alarmCount: countMatches(states, ['alarm']),
    troubleCount: countMatches(states, ['trouble']),
  };
}

function countMatches<State>(
  states: State[],
  matchingStates: NoInfer<State>[],
): number {
  return states.filter(state => matchingStates.includes(state)).length;
}
