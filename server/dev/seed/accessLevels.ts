import type {AccessGrant} from '../../src/access/decideAccess.js';
import {refreshLevelGrants} from '../../src/accessLevels/grantRefresh.js';
import {insertAccessLevel} from '../../src/accessLevels/repository.js';
import type {AccessLevelEntry} from '../../src/accessLevels/schemas.js';
import type {Queryable} from '../../src/db/pool.js';
import {listAccessPoints} from '../../src/installation/definition.js';
import {demoInstallation} from '../demoInstallation.js';

const accessPoints = listAccessPoints(demoInstallation);

/** For each level, the ids of its doors and floors by schedule id. */
const TARGET_IDS_BY_LEVEL = {
  'All staff': {
    always: 'd1 d2 d3 d7 d8 north-g south-g',
    weekdays: 'd5 d16 d19 north-p1 north-1 south-1',
  },
  Engineering: {always: 'd9 north-3 north-4 south-3 south-4'},
  Sales: {weekdays: 'd6 north-2 south-2', 'office-hours': 'd15 north-6'},
  Finance: {weekdays: 'd13 north-5', 'office-hours': 'd10'},
  Executive: {always: 'd13 d14 d15 north-5 north-6'},
  'IT operations': {always: 'd9 d11 d12 north-3 south-3'},
  Facilities: {daytime: 'd4 d11 d17 d18 d20 d23 freight-g freight-m'},
  Security: {always: accessPoints.map(({id}) => id).join(' ')},
  'Warehouse day shift': {
    daytime: 'd18 d19 d20 d21 d22 d23 d24 freight-b freight-g freight-m',
  },
  'Warehouse night shift': {
    'night-shift': 'd18 d19 d20 d22 d24 freight-b freight-g',
  },
  'Cleaning crew': {cleaning: 'd2 d3 d5 d6 d7 d13 north-1 north-2 north-5'},
  Contractors: {'office-hours': 'd1 d3 d5 north-g north-1'},
} satisfies Record<string, Record<string, string>>;

export type LevelName = keyof typeof TARGET_IDS_BY_LEVEL;

const RESPONDER_LEVEL_NAME: LevelName = 'Security';

export function listLevelGrants(levelName: LevelName): AccessGrant[] {
  const targetIdsBySchedule: Record<string, string> =
    TARGET_IDS_BY_LEVEL[levelName];
  return demoInstallation.schedules.flatMap(
    schedule =>
      targetIdsBySchedule[schedule.id]
        ?.split(' ')
        .map(accessPointId => ({accessPointId, schedule})) ?? [],
  );
}

/** Returns the name of each level by its id. */
export async function seedAccessLevels(
  transaction: Queryable,
): Promise<Map<string, LevelName>> {
  const namesById = new Map<string, LevelName>();
  for (const name of Object.keys(TARGET_IDS_BY_LEVEL) as LevelName[]) {
    const entries = listLevelGrants(name).map(createEntry);
    const id = await insertAccessLevel(transaction, {
      name,
      entries,
      isResponder: name === RESPONDER_LEVEL_NAME,
    });
    await refreshLevelGrants(transaction, id);
    namesById.set(id, name);
  }
  return namesById;
}

function createEntry({accessPointId, schedule}: AccessGrant): AccessLevelEntry {
  const isDoor = demoInstallation.doors.some(({id}) => id === accessPointId);
  return {
    targetType: isDoor ? 'door' : 'floor',
    targetId: accessPointId,
    scheduleId: schedule.id,
  };
}
