import {createSiteCondition} from '../../db/siteCondition.js';
import {
  buildAccessRanges,
  buildLastEntryQuery,
} from '../../history/accessRepository.js';
import type {ScheduleInterval} from '../../schedules/schedule.js';
import type {ReportContent} from './content.js';
import {HELD_COLUMNS, HELD_SELECT_LIST, type HeldRow} from './heldRange.js';
import {describeHours} from './scheduleHours.js';
import {buildLocalTimeExpression} from './timeColumn.js';

type AccessRow = HeldRow & {
  accessPointName: string;
  firstName: string;
  lastName: string;
  number: string;
  department: string | null;
  accessLevelName: string;
  scheduleName: string;
  intervals: ScheduleInterval[] | null;
  lastEntryAt: string | null;
};

/** One row for each range in which a valid card opened a door or floor through one level. */
export const doorAccess: ReportContent<AccessRow> = {
  selectList: `access_point_name AS "accessPointName", first_name AS "firstName", last_name AS "lastName", number,
    department, level.name AS "accessLevelName", schedule_name AS "scheduleName", intervals, ${HELD_SELECT_LIST}, (
      SELECT ${buildLocalTimeExpression('time')}
      FROM ${buildLastEntryQuery('card.card_id', 'access_point_id')} AS last_entry (time)
    ) AS "lastEntryAt"`,
  // A scope's condition names the door source_id.
  source: `(SELECT id AS source_id, name AS access_point_name, site_id FROM access_points) AS point,
    list_level_names($2) AS level, ${buildAccessRanges()}
    AND access_point_id = source_id AND level.access_level_id = entry.access_level_id`,
  createSiteCondition: parameter => createSiteCondition('site_id', parameter),
  order:
    'access_point_name, source_id, search_name, card_id, lower(level.name), held.started_at',
  columns: [
    {name: 'door', getValue: row => row.accessPointName},
    {name: 'firstName', getValue: row => row.firstName},
    {name: 'lastName', getValue: row => row.lastName},
    {name: 'cardNumber', getValue: row => row.number},
    {name: 'department', getValue: row => row.department},
    {name: 'accessLevel', getValue: row => row.accessLevelName},
    {
      name: 'schedule',
      isOmittedFromPdf: true,
      getValue: row => row.scheduleName,
    },
    {
      name: 'hours',
      getValue: ({intervals, scheduleName}, {text}) =>
        intervals ? describeHours(intervals, text.hours) : scheduleName,
    },
    ...HELD_COLUMNS,
    {
      name: 'lastEntryAt',
      valueType: 'dateTime',
      getValue: row => row.lastEntryAt,
    },
  ],
};
