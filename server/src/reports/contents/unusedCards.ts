import type {ReportContent} from './content.js';
import {buildLocalTimeExpression} from './timeColumn.js';

type UnusedCardRow = {
  firstName: string;
  lastName: string;
  number: string;
  department: string | null;
  accessLevelNames: string | null;
  enrolledOn: string;
  expiresOn: string | null;
  lastUsedAt: string | null;
};

/**
 * The cards that were active at the end of the period, as they were then, and opened nothing in it. A use at any
 * site counts, or an operator of one site would revoke a card that is in use at another. card_usage spares most cards
 * the lookup in events, but cannot replace it: it has only the latest use, and is up to a minute late.
 */
export const unusedCards: ReportContent<UnusedCardRow> = {
  selectList: `first_name AS "firstName", last_name AS "lastName", number, department, (
      SELECT string_agg(name, ', ' ORDER BY lower(name))
      FROM assignment_history AS assignment, jsonb_extract_path_text(
        (SELECT jsonb_object_agg(access_level_id, name) FROM list_level_names($2)), assignment.access_level_id::text
      ) AS name
      WHERE card_id = card.card_id AND started_at < $2 AND ended_at >= $2
    ) AS "accessLevelNames",
    (least(started_at, (SELECT min(started_at) FROM ended_card_versions WHERE card_id = card.card_id))
      AT TIME ZONE $3)::date AS "enrolledOn",
    expires_on AS "expiresOn", ${buildLocalTimeExpression('last_use.time')} AS "lastUsedAt"`,
  // OFFSET 0 keeps the planner from repeating the subquery of last_use wherever its time is used.
  source: `card_history AS card LEFT JOIN card_usage USING (card_id)
    CROSS JOIN LATERAL (
      SELECT CASE WHEN last_used_at < $1 THEN last_used_at ELSE (
        SELECT max(time) FROM events WHERE card_id = card.card_id AND type = 'AccessGranted' AND time < $1
      ) END AS time OFFSET 0
    ) AS last_use
    WHERE started_at < $2 AND ended_at >= $2 AND state = 'active'
      AND (expires_on IS NULL OR expires_on >= ($2 AT TIME ZONE $3)::date - 1)
      AND (valid_from IS NULL OR valid_from < ($2 AT TIME ZONE $3)::date)
      AND (last_used_at IS NULL OR last_used_at < $1 OR last_used_at >= $2)
      AND NOT EXISTS (
        SELECT FROM events WHERE card_id = card.card_id AND type = 'AccessGranted' AND time >= $1 AND time < $2
      )`,
  createSiteCondition: null,
  order: 'search_name, card_id',
  columns: [
    {name: 'firstName', getValue: row => row.firstName},
    {name: 'lastName', getValue: row => row.lastName},
    {name: 'cardNumber', getValue: row => row.number},
    {name: 'department', getValue: row => row.department},
    {name: 'accessLevels', getValue: row => row.accessLevelNames},
    {name: 'enrolledOn', valueType: 'date', getValue: row => row.enrolledOn},
    {name: 'expiresOn', valueType: 'date', getValue: row => row.expiresOn},
    {
      name: 'lastUsedAt',
      valueType: 'dateTime',
      getValue: row => row.lastUsedAt,
    },
  ],
};
