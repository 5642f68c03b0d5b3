import type {ColumnDefinition} from './content.js';

export type TimedRow = {localTime: string};

/**
 * Returns SQL for `YYYY-MM-DD HH:mm:ss` in the installation's time zone. Within an hour of the clocks going back,
 * where a local time occurs twice, the UTC offset follows, as in `2026-10-25 01:30:00+01:00`.
 */
export function buildLocalTimeExpression(columnName: string): string {
  const localTime = `(${columnName} AT TIME ZONE $3)`;
  const utcTime = `(${columnName} AT TIME ZONE 'UTC')`;
  return `to_char(${localTime}, 'YYYY-MM-DD HH24:MI:SS') || CASE
    WHEN (${columnName} + interval '1 hour') AT TIME ZONE $3 - (${columnName} - interval '1 hour') AT TIME ZONE $3
      >= interval '2 hours' THEN ''
    WHEN ${localTime} < ${utcTime} THEN to_char(${utcTime} - ${localTime}, '-HH24:MI')
    ELSE to_char(${localTime} - ${utcTime}, '+HH24:MI')
  END`;
}

export const TIME_SELECT_ITEM = `${buildLocalTimeExpression('time')} AS "localTime"`;
export const TIME_CONDITION = 'time >= $1 AND time < $2';

export const TIME_COLUMN: ColumnDefinition<TimedRow> = {
  name: 'time',
  valueType: 'dateTime',
  getValue: row => row.localTime,
};
