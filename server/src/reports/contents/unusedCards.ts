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
 * The active cards that were valid during the period and opened nothing in it. A use at any site counts,
 * or an operator of one site would revoke a card that is in use at another.
 * card_usage spares most cards the lookup in events, but cannot replace it: it has only the latest use, a minute late.
 */
export const unusedCards: ReportContent<UnusedCardRow> = {
  selectList: `first_name AS "firstName", last_name AS "lastName", number, department,
    (SELECT string_agg(name, ', ' ORDER BY normalized_name)
     FROM card_access_levels JOIN access_levels ON access_levels.id = access_level_id
     WHERE card_id = cards.id) AS "accessLevelNames",
    (created_at AT TIME ZONE $3)::date AS "enrolledOn", expires_on AS "expiresOn",
    ${buildLocalTimeExpression('last_used_at')} AS "lastUsedAt"`,
  source: `cards JOIN card_usage ON card_usage.card_id = cards.id
    WHERE state = 'active' AND created_at < $2
      AND (expires_on IS NULL OR expires_on >= ($1::timestamptz AT TIME ZONE $3)::date)
      AND (valid_from IS NULL OR valid_from < ($2::timestamptz AT TIME ZONE $3)::date)
      AND (last_used_at IS NULL OR last_used_at < $1 OR last_used_at >= $2)
      AND NOT EXISTS (
        SELECT FROM events
        WHERE events.card_id = cards.id AND type = 'AccessGranted' AND time >= $1 AND time < $2
      )`,
  createSiteCondition: null,
  order: 'cards.search_name, cards.id',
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
