import {DateTime} from 'luxon';
import type {Pool} from 'pg';
import type {Adapters} from '../adapters/types.js';
import {hasPermission, type Actor} from '../authorization/actor.js';
import type {Permission} from '../authorization/permissions.js';
import {convertToLocalTime} from '../common/localTime.js';
import {getFault} from '../equipment/accessPointRecord.js';
import {
  getDoorState,
  isOverridden,
  isSecured,
} from '../equipment/accessPointRules.js';
import type {DoorState} from '../equipment/schemas.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import type {Installation} from '../installation/definition.js';
import type {AlarmSummaryCache} from './alarmSummaryCache.js';
import {findStoredCounts, type ReportCounts} from './repository.js';
import type {DashboardCounts} from './schemas.js';

const ATTENTION_STATES: DoorState[] = ['forced', 'heldOpen', 'offline'];

const NO_REPORTS: ReportCounts = {unfinishedCount: 0, failedTodayCount: 0};

export type DashboardContext = {
  adapters: Adapters;
  alarmSummaryCache: AlarmSummaryCache;
  database: Pool;
  equipment: EquipmentSupervisor;
  installation: Installation;
};

type Snapshot = Awaited<ReturnType<typeof loadSnapshot>>;

export async function getDashboardCounts(
  actor: Actor,
  context: DashboardContext,
): Promise<DashboardCounts> {
  return selectCounts(actor, await loadSnapshot(context));
}

/** Computes what any operator may need, so that one snapshot serves every console. */
export async function loadSnapshot(context: DashboardContext) {
  const {adapters, alarmSummaryCache, database, installation} = context;
  const storedCounts = await getStoredCounts(context);
  const alarms = await alarmSummaryCache.getSummary(database);
  const {reportCountsByOperatorId} = storedCounts;
  return {
    doors: getDoorCounts(context),
    elevators: getElevatorCounts(context),
    cards: {activeCount: storedCounts.activeCardCount},
    levels: {totalCount: storedCounts.levelCount},
    events: {
      todayCount: storedCounts.todayEventCount,
      unacknowledgedAlarmCount: alarms.count,
      latestUnacknowledgedAlarm: alarms.latest,
    },
    reports: sumReportCounts(Object.values(reportCountsByOperatorId)),
    reportCountsByOperatorId,
    video: adapters.video && {cameraCount: installation.cameras.length},
    intrusion: adapters.intrusion && getPartitionCounts(context),
  };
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
  const reports = hasPermission(actor, 'reports.administer')
    ? snapshot.reports
    : (snapshot.reportCountsByOperatorId[actor.operatorId] ?? NO_REPORTS);
  return {
    doors: selectIfPermitted('doors.view', snapshot.doors),
    elevators: selectIfPermitted('elevators.view', snapshot.elevators),
    cards: selectIfPermitted('cards.view', snapshot.cards),
    levels: selectIfPermitted('levels.view', snapshot.levels),
    events: selectIfPermitted('events.view', snapshot.events),
    reports: selectIfPermitted('reports.request', reports),
    video: selectIfPermitted('video.view', snapshot.video),
    intrusion: selectIfPermitted('intrusion.view', snapshot.intrusion),
  };
}

function getStoredCounts({database, installation}: DashboardContext) {
  const now = new Date();
  const localNow = DateTime.fromJSDate(now, {zone: installation.timeZone});
  return findStoredCounts(database, {
    localDate: convertToLocalTime(now, installation.timeZone).date,
    dayStart: localNow.startOf('day').toJSDate(),
    dayEnd: localNow.endOf('day').toJSDate(),
  });
}

function sumReportCounts(operatorCounts: ReportCounts[]): ReportCounts {
  return operatorCounts.reduce(
    (sum, counts) => ({
      unfinishedCount: sum.unfinishedCount + counts.unfinishedCount,
      failedTodayCount: sum.failedTodayCount + counts.failedTodayCount,
    }),
    NO_REPORTS,
  );
}

function getDoorCounts({equipment}: DashboardContext) {
  const doors = equipment
    .listAccessPoints()
    .filter(record => record.definition.type === 'door');
  const states = doors.map(getDoorState);
  return {
    totalCount: states.length,
    lockedCount: doors.filter(isSecured).length,
    attentionCount: doors.filter(
      door => getFault(door) || ATTENTION_STATES.includes(getDoorState(door)),
    ).length,
    forcedCount: countMatches(states, ['forced']),
    heldOpenCount: countMatches(states, ['heldOpen']),
    offlineCount: countMatches(states, ['offline']),
    overriddenCount: doors.filter(door => isOverridden(door.override)).length,
  };
}

function getElevatorCounts({equipment}: DashboardContext) {
  const cabs = equipment.listElevatorCabs();
  const floors = cabs.flatMap(cab => cab.floors);
  return {
    cabCount: cabs.length,
    freeFloorCount: floors.filter(floor => floor.isFree).length,
    offlineFloorCount: floors.filter(floor => floor.isOffline).length,
    overriddenFloorCount: floors.filter(floor => floor.isOverridden).length,
  };
}

function getPartitionCounts({equipment}: DashboardContext) {
  const states = equipment.listPartitions().map(partition => partition.state);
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
