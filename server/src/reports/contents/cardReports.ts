import type {CardValidity} from '../../access/decideAccess.js';
import type {LocalTime} from '../../common/localTime.js';
import {getDisplayState} from '../../sharedRules/validityPeriod.js';
import type {ColumnDefinition, ReportContent} from './content.js';
import {HELD_COLUMNS, HELD_SELECT_LIST, type HeldRow} from './heldRange.js';

type CardRow = CardValidity &
  HeldRow & {
    number: string;
    firstName: string;
    lastName: string;
    department: string | null;
    /** The last minute of the row within the period, as `YYYY-MM-DD HH:mm`. */
    lastMinute: string;
  };

const CARD_SELECT_LIST = `number, first_name AS "firstName", last_name AS "lastName", department, state,
  valid_from AS "validFrom", valid_from_time AS "validFromTime", expires_on AS "expiresOn", expiry_time AS "expiryTime",
  to_char((least(held.ended_at, $2) - interval '1 ms') AT TIME ZONE $3, 'YYYY-MM-DD HH24:MI') AS "lastMinute",
  ${HELD_SELECT_LIST}`;

/** The version `card` is valid on a day of the period, and the range `held` overlaps the period. */
const PERIOD_CONDITION = `card.started_at < $2 AND card.ended_at > $1
  AND (expires_on IS NULL OR expires_on >= ($1 AT TIME ZONE $3)::date)
  AND (valid_from IS NULL OR valid_from < ($2 AT TIME ZONE $3)::date)
  AND held.started_at < held.ended_at AND held.started_at < $2 AND held.ended_at > $1`;

const CARD_COLUMNS: ColumnDefinition<CardRow>[] = [
  {name: 'firstName', getValue: row => row.firstName},
  {name: 'lastName', getValue: row => row.lastName},
  {name: 'cardNumber', getValue: row => row.number},
  {
    name: 'state',
    getValue: (row, {text, localTime}) =>
      text.cardStates[getLastState(row, localTime)],
  },
  {
    name: 'validFrom',
    valueType: 'date',
    getValue: row => appendTime(row.validFrom, row.validFromTime),
  },
  {
    name: 'expiresOn',
    valueType: 'date',
    getValue: row => appendTime(row.expiresOn, row.expiryTime),
  },
];

function appendTime(date: string | null, time?: string | null): string | null {
  return date && time ? `${date} ${time}` : date;
}

/** The state at `lastMinute`, or at `localTime` if that is earlier. */
function getLastState(row: CardRow, localTime: LocalTime) {
  // "Expired" would hide a suspension or a loss, and unblock a lost card when imported.
  if (row.state !== 'active') {
    return row.state;
  }
  const [date = '', timeOfDay = ''] = row.lastMinute.split(' ');
  const isPast = row.lastMinute < `${localTime.date} ${localTime.timeOfDay}`;
  return getDisplayState(row, isPast ? {date, timeOfDay} : localTime);
}

const DEPARTMENT_COLUMN: ColumnDefinition<CardRow> = {
  name: 'department',
  getValue: row => row.department,
};

/** One row for each range in which a card's fields and levels stayed the same. */
export const cardList: ReportContent<
  CardRow & Record<'accessLevelNames' | 'email' | 'notes', string | null>
> = {
  selectList: `${CARD_SELECT_LIST}, email, notes, (
    SELECT string_agg(name, ', ' ORDER BY lower(name))
    FROM assignment_history AS assignment, jsonb_extract_path_text(
      (SELECT jsonb_object_agg(access_level_id, name) FROM list_level_names($2)), assignment.access_level_id::text
    ) AS name
    WHERE card_id = card.card_id AND started_at <= held.started_at AND ended_at > held.started_at
  ) AS "accessLevelNames"`,
  source: `card_history AS card CROSS JOIN LATERAL (
      SELECT boundary AS started_at, lead(boundary, 1, card.ended_at) OVER (ORDER BY boundary) AS ended_at
      FROM (
        SELECT card.started_at
        UNION ALL
        SELECT boundary FROM assignment_history, LATERAL (VALUES (started_at), (ended_at)) AS bounds (boundary)
        WHERE card_id = card.card_id AND boundary > card.started_at AND boundary < card.ended_at
      ) AS boundaries (boundary)
    ) AS held
    WHERE ${PERIOD_CONDITION}`,
  createSiteCondition: null,
  order: 'search_name, card_id, held.started_at',
  columns: [
    ...CARD_COLUMNS,
    {name: 'accessLevels', getValue: row => row.accessLevelNames},
    DEPARTMENT_COLUMN,
    {name: 'email', isOmittedFromPdf: true, getValue: row => row.email},
    {name: 'notes', isOmittedFromPdf: true, getValue: row => row.notes},
    ...HELD_COLUMNS,
  ],
};

/** One row for each range in which a card had a level and its fields stayed the same. */
export const accessLevelMembers: ReportContent<
  CardRow & {accessLevelName: string}
> = {
  selectList: `${CARD_SELECT_LIST}, level.name AS "accessLevelName"`,
  source: `assignment_history AS assignment
    JOIN card_history AS card USING (card_id)
    JOIN list_level_names($2) AS level USING (access_level_id)
    CROSS JOIN LATERAL (
      SELECT greatest(assignment.started_at, card.started_at) AS started_at,
        least(assignment.ended_at, card.ended_at) AS ended_at
    ) AS held
    WHERE ${PERIOD_CONDITION}`,
  createSiteCondition: null,
  order:
    'lower(level.name), access_level_id, search_name, card_id, held.started_at',
  columns: [
    {name: 'accessLevel', getValue: row => row.accessLevelName},
    ...CARD_COLUMNS,
    DEPARTMENT_COLUMN,
    ...HELD_COLUMNS,
  ],
};
