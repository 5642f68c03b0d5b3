import type {Schedule} from './schedule.js';

/** The site file's schedules. Other areas store only a schedule's id and resolve it here. */
type ScheduleCatalog = {schedules: Schedule[]};

export function findSchedule(
  catalog: ScheduleCatalog,
  scheduleId: string | undefined,
): Schedule | undefined {
  return catalog.schedules.find(({id}) => id === scheduleId);
}

/** Adds the schedule of each row's `scheduleId`. A row with an unknown one grants nothing, so it is omitted. */
export function resolveSchedules<Row extends {scheduleId: string}>(
  catalog: ScheduleCatalog,
  rows: Row[],
): (Omit<Row, 'scheduleId'> & {schedule: Schedule})[] {
  return rows.flatMap(({scheduleId, ...fields}) => {
    const schedule = findSchedule(catalog, scheduleId);
    return schedule ? [{...fields, schedule}] : [];
  });
}
