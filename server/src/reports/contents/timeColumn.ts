import type {ColumnDefinition} from './content.js';

export type TimedRow = {localTime: string};

/** Returns SQL for `YYYY-MM-DD HH:mm:ss` in the installation's time zone. */
export function buildLocalTimeExpression(columnName: string): string {
  return `to_char(${columnName} AT TIME ZONE $3, 'YYYY-MM-DD HH24:MI:SS')`;
}

export const TIME_SELECT_ITEM = `${buildLocalTimeExpression('time')} AS "localTime"`;
export const TIME_CONDITION = 'time >= $1 AND time < $2';

export const TIME_COLUMN: ColumnDefinition<TimedRow> = {
  name: 'time',
  valueType: 'dateTime',
  getValue: row => row.localTime,
};
