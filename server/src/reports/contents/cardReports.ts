import type {CardValidity} from '../../access/decideAccess.js';
import {getDisplayState} from '../../sharedRules/validityPeriod.js';
import type {ColumnDefinition, ReportContent} from './content.js';

type CardRow = CardValidity & {
  number: string;
  firstName: string;
  lastName: string;
};

const CARD_SELECT_LIST = `number, first_name AS "firstName", last_name AS "lastName", state,
  valid_from AS "validFrom", valid_from_time AS "validFromTime", expires_on AS "expiresOn", expiry_time AS "expiryTime"`;
const VALIDITY_CONDITION =
  '(expires_on IS NULL OR expires_on >= $1) AND (valid_from IS NULL OR valid_from <= $2)';

const CARD_COLUMNS: ColumnDefinition<CardRow>[] = [
  {name: 'firstName', getValue: row => row.firstName},
  {name: 'lastName', getValue: row => row.lastName},
  {name: 'cardNumber', getValue: row => row.number},
  {
    name: 'state',
    // An export that showed a lost card as expired would unblock it when imported.
    getValue: (row, {text, localTime}) =>
      text.cardStates[
        row.state === 'lost' ? 'lost' : getDisplayState(row, localTime)
      ],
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

export const cardList: ReportContent<
  CardRow & {accessLevelNames: string | null}
> = {
  selectList: `${CARD_SELECT_LIST},
    (SELECT string_agg(name, ', ' ORDER BY normalized_name)
     FROM card_access_levels JOIN access_levels ON access_levels.id = access_level_id
     WHERE card_id = cards.id) AS "accessLevelNames"`,
  source: `cards WHERE ${VALIDITY_CONDITION}`,
  createSiteCondition: null,
  order: 'cards.search_name, id',
  columns: [
    ...CARD_COLUMNS,
    {name: 'accessLevels', getValue: row => row.accessLevelNames},
  ],
};

export const accessLevelMembers: ReportContent<
  CardRow & {accessLevelName: string}
> = {
  selectList: `${CARD_SELECT_LIST}, access_levels.name AS "accessLevelName"`,
  source: `card_access_levels
    JOIN cards ON cards.id = card_id
    JOIN access_levels ON access_levels.id = access_level_id
    WHERE ${VALIDITY_CONDITION}`,
  createSiteCondition: null,
  order: 'normalized_name, cards.search_name, cards.id',
  columns: [
    {name: 'accessLevel', getValue: row => row.accessLevelName},
    ...CARD_COLUMNS,
  ],
};
