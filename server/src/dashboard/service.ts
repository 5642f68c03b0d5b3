import {DateTime} from 'luxon';
import type {Pool} from 'pg';
import type {Adapters} from '../adapters/types.js';
import {hasPermission, type Actor} from '../authorization/actor.js';
import {convertToLocalTime} from '../common/localTime.js';
import {getFault} from '../equipment/accessPointRecord.js';
import {
  getDoorState,
  isOverridden,
  isSecured,
} from '../equipment/accessPointRules.js';
import type {DoorState} from '../equipment/schemas.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import {summarizeUnacknowledgedAlarms} from '../events/repository.js';
import type {Installation} from '../installation/definition.js';
import {findStoredCounts} from './repository.js';
import type {DashboardCounts} from './schemas.js';

const ATTENTION_STATES: DoorState[] = ['forced', 'heldOpen', 'offline'];

type DashboardContext = {
  adapters: Adapters;
  database: Pool;
  equipment: EquipmentSupervisor;
  installation: Installation;
};

export async function getDashboardCounts(
  actor: Actor,
  context: DashboardContext,
): Promise<DashboardCounts> {
  const {adapters, database, installation} = context;
  const storedCounts = await getStoredCounts(actor, context);
  const counts: DashboardCounts = {};
  if (hasPermission(actor, 'doors.view')) {
    counts.doors = getDoorCounts(context);
  }
  if (hasPermission(actor, 'elevators.view')) {
    counts.elevators = getElevatorCounts(context);
  }
  if (hasPermission(actor, 'cards.view')) {
    counts.cards = {activeCount: storedCounts.activeCardCount};
  }
  if (hasPermission(actor, 'levels.view')) {
    counts.levels = {totalCount: storedCounts.levelCount};
  }
  if (hasPermission(actor, 'events.view')) {
    const alarms = await summarizeUnacknowledgedAlarms(database);
    counts.events = {
      todayCount: storedCounts.todayEventCount,
      unacknowledgedAlarmCount: alarms.count,
      latestUnacknowledgedAlarm: alarms.latest,
    };
  }
  if (hasPermission(actor, 'reports.request')) {
    counts.reports = {
      unfinishedCount: storedCounts.unfinishedReportCount,
      failedTodayCount: storedCounts.failedTodayReportCount,
    };
  }
  if (hasPermission(actor, 'video.view') && adapters.video) {
    counts.video = {cameraCount: installation.cameras.length};
  }
  if (hasPermission(actor, 'intrusion.view') && adapters.intrusion) {
    counts.intrusion = getPartitionCounts(context);
  }
  return counts;
}

function getStoredCounts(
  actor: Actor,
  {database, installation}: DashboardContext,
) {
  const now = new Date();
  const localNow = DateTime.fromJSDate(now, {zone: installation.timeZone});
  return findStoredCounts(database, {
    localDate: convertToLocalTime(now, installation.timeZone).date,
    dayStart: localNow.startOf('day').toJSDate(),
    dayEnd: localNow.endOf('day').toJSDate(),
    reportOperatorId: hasPermission(actor, 'reports.administer')
      ? null
      : actor.operatorId,
  });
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
