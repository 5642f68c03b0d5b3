import type {AppContext} from '../../src/api/context.js';
import {
  insertSchedule,
  updateScheduleState,
} from '../../src/reports/schedules/repository.js';
import {getCurrentPeriod} from '../../src/reports/schedules/timing.js';
import {getSeedOperator} from './operators.js';

const SCHEDULES = [
  {
    type: 'alarmHistory',
    frequency: 'daily',
    format: 'csv',
    recipient: 'night-desk@example.com',
    isPaused: true,
  },
  {
    type: 'unusedCards',
    frequency: 'monthly',
    format: 'xlsx',
    recipient: 'hr@example.com',
    isPaused: false,
  },
  {
    type: 'summary',
    frequency: 'weekly',
    format: 'pdf',
    recipient: 'facilities@example.com',
    isPaused: false,
  },
] as const;

export async function seedReportSchedules({
  database,
  installation,
}: AppContext): Promise<void> {
  const {operatorId} = await getSeedOperator(database, 'admin');
  for (const {recipient, isPaused, ...fields} of SCHEDULES) {
    const {from} = getCurrentPeriod(fields.frequency, installation.timeZone);
    const id = await insertSchedule(database, operatorId, {
      ...fields,
      scope: {},
      scopePermissions: [],
      language: 'en',
      recipients: [recipient],
      nextPeriodStart: from,
    });
    await updateScheduleState(database, id, isPaused, from);
  }
}
