import {DateTime} from 'luxon';
import {convertToSiteTime} from '../access/schedule.js';
import {hasPermission, type Actor} from '../auth/actor.js';
import type {AppContext} from '../context.js';
import type {Door, ElevatorCab, Partition} from '../equipment/schemas.js';
import {summarizeUnacknowledgedAlarms} from '../events/repository.js';
import {
  countAccessLevels,
  countActiveCards,
  countEvents,
  countUnfinishedReportJobs,
} from './repository.js';
import type {DashboardCounts} from './schemas.js';

export async function getDashboardCounts(
  actor: Actor,
  context: AppContext,
): Promise<DashboardCounts> {
  const {adapters, database, equipment, site} = context;
  const counts: DashboardCounts = {};
  if (hasPermission(actor, 'doors.view')) {
    counts.doors = getDoorCounts(equipment.listDoors());
  }
  if (hasPermission(actor, 'elevators.view')) {
    counts.elevators = getElevatorCounts(equipment.listElevatorCabs());
  }
  if (hasPermission(actor, 'cards.view')) {
    counts.cards = await getCardCounts(context);
  }
  if (hasPermission(actor, 'levels.view')) {
    counts.levels = {totalCount: await countAccessLevels(database)};
  }
  if (hasPermission(actor, 'events.view')) {
    counts.events = await getEventCounts(context);
  }
  if (hasPermission(actor, 'reports.request')) {
    counts.reports = await getReportCounts(actor, context);
  }
  if (hasPermission(actor, 'video.view') && adapters.video) {
    counts.video = {cameraCount: site.cameras.length};
  }
  if (hasPermission(actor, 'intrusion.view') && adapters.intrusion) {
    counts.intrusion = getPartitionCounts(equipment.listPartitions());
  }
  return counts;
}

function getDoorCounts(doors: Door[]) {
  return {
    totalCount: doors.length,
    lockedCount: countInStates(doors, ['locked']),
    attentionCount: countInStates(doors, ['forced', 'heldOpen', 'offline']),
  };
}

function getElevatorCounts(cabs: ElevatorCab[]) {
  const floors = cabs.flatMap(cab => cab.floors);
  return {
    cabCount: cabs.length,
    freeFloorCount: floors.filter(floor => floor.isFree).length,
  };
}

function getPartitionCounts(partitions: Partition[]) {
  return {
    totalCount: partitions.length,
    armedCount: countInStates(partitions, ['armed']),
    alarmCount: countInStates(partitions, ['alarm']),
  };
}

function countInStates<Item extends {state: string}>(
  items: Item[],
  states: Item['state'][],
): number {
  return items.filter(item => states.includes(item.state)).length;
}

async function getCardCounts({countCache, database, site}: AppContext) {
  const activeCount = await countCache.getCount('activeCards', () =>
    countActiveCards(
      database,
      convertToSiteTime(new Date(), site.timeZone).date,
    ),
  );
  return {activeCount};
}

async function getEventCounts({countCache, database, site}: AppContext) {
  const todayCount = await countCache.getCount('todayEvents', () => {
    const now = DateTime.fromJSDate(new Date(), {zone: site.timeZone});
    return countEvents(
      database,
      now.startOf('day').toJSDate(),
      now.endOf('day').toJSDate(),
    );
  });
  const alarms = await summarizeUnacknowledgedAlarms(database);
  return {
    todayCount,
    unacknowledgedAlarmCount: alarms.count,
    latestUnacknowledgedAlarm: alarms.latest,
  };
}

async function getReportCounts(actor: Actor, {database}: AppContext) {
  const operatorId = hasPermission(actor, 'reports.administer')
    ? null
    : actor.operatorId;
  return {
    unfinishedCount: await countUnfinishedReportJobs(database, operatorId),
  };
}
