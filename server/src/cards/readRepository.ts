import type {CardState} from '../access/decideAccess.js';
import type {LocalTime} from '../common/localTime.js';
import {buildCardSearchConditions} from '../db/cardSearchConditions.js';
import {buildInstantExpression} from '../db/instantExpression.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import type {Card} from './schemas.js';
import {
  resolveSyncStates,
  PROVISIONAL_SYNC_STATE_COLUMNS,
  SYNC_STATE_COLUMNS,
} from './syncStateRepository.js';

type OptionalTextField =
  | 'validFromTime'
  | 'expiryTime'
  | 'department'
  | 'email'
  | 'notes'
  | 'suspensionReason';

export type StoredCard = Omit<
  Card,
  | OptionalTextField
  | 'createdAt'
  | 'lastUsedAt'
  | 'loan'
  | 'displayState'
  | 'pinRevision'
  | 'stateBeforeLoss'
  | 'lostNumbers'
  | 'syncStatus'
> &
  Record<OptionalTextField, string | null> & {
    searchName: string;
    pinRevision: number | null;
    stateBeforeLoss: CardState | null;
    lostNumbers: string[] | null;
    isSyncPending: boolean;
    loanNumber: string | null;
    loanEndsAt: Date | null;
    lastUsedAt: string | null;
    createdAt: string;
  };

export type CardFilter = {
  /** Null matches no card. */
  searchWords: string[] | null;
  /** Selects only the holder of `number`, or everyone else. */
  numberHolder?: {number: string; isExcluded: boolean};
  state?: CardState;
  accessLevelId?: string;
  isWithoutPhoto?: boolean;
  department?: string;
  expiresWithinDays?: number;
  /** Matches cards that were created before this time and not used since. */
  unusedSince?: Date;
  localTime: LocalTime;
};

type CardSortKey = [searchName: string, id: string];

export type NumberOwner = {
  cardId: string;
  /** True for a lost number that is no longer that of its card, which may be deleted. */
  isReplaced: boolean;
  /** True for a spare number that is lent to the card's holder. */
  isSpare: boolean;
  /** Set with `isReplaced`. */
  lostCardholderName: string | null;
};

/** The expression of cards_expiry_index. */
const EFFECTIVE_EXPIRY =
  "CASE state WHEN 'expired' THEN '-infinity' ELSE expires_on END";

// pg parses JSON faster than an array.
const CARD_COLUMNS = `
  cards.id, number, first_name AS "firstName", last_name AS "lastName",
  search_name AS "searchName", state, valid_from AS "validFrom", expires_on AS "expiresOn",
  valid_from_time AS "validFromTime", expiry_time AS "expiryTime",
  department, email, notes, suspension_reason AS "suspensionReason",
  loan_number AS "loanNumber", loan_ends_at AS "loanEndsAt", ${buildInstantExpression('created_at')} AS "createdAt",
  (SELECT ${buildInstantExpression('last_used_at')} FROM card_usage WHERE card_id = cards.id) AS "lastUsedAt",
  encrypted_pin IS NOT NULL AS "hasPin", pin_revision AS "pinRevision",
  photo_id AS "photoId", revision, ${buildInstantExpression('updated_at')} AS "updatedAt", state_before_loss AS "stateBeforeLoss",
  (
    SELECT array_agg(number_value::text ORDER BY number_value) FROM lost_card_numbers WHERE card_id = cards.id
  ) AS "lostNumbers",
  to_json(ARRAY(
    SELECT access_level_id FROM card_access_levels WHERE card_id = cards.id ORDER BY 1
  )) AS "accessLevelIds"`;

export async function findCards(
  database: Queryable,
  cardIds: string[],
): Promise<StoredCard[]> {
  const {rows} = await database.query<StoredCard>(
    `SELECT ${CARD_COLUMNS}, ${SYNC_STATE_COLUMNS} FROM cards WHERE id = ANY($1)`,
    [cardIds],
  );
  return rows;
}

export function searchCards(
  database: Queryable,
  filter: CardFilter,
  afterSortKey: CardSortKey | null,
  limit: number,
): Promise<StoredCard[]> {
  const selection = buildFromClause(filter, afterSortKey);
  return findCardPage(database, selection, 'search_name, id', limit);
}

/** `filter` must have `expiresWithinDays`, which selects a range of cards_expiry_index. */
export function findCardsByExpiry(
  database: Queryable,
  filter: CardFilter,
  limit: number,
): Promise<StoredCard[]> {
  const order = `${EFFECTIVE_EXPIRY}, expiry_time, search_name, id`;
  return findCardPage(database, buildFromClause(filter, null), order, limit);
}

async function findCardPage(
  database: Queryable,
  {fromClause, values}: ReturnType<typeof buildFromClause>,
  order: string,
  limit: number,
): Promise<StoredCard[]> {
  const {rows} = await database.query<StoredCard>(
    `SELECT ${CARD_COLUMNS}, ${PROVISIONAL_SYNC_STATE_COLUMNS} FROM cards
     WHERE id = ANY (ARRAY(SELECT id ${fromClause} ORDER BY ${order} LIMIT $${values.length + 1}))
     ORDER BY ${order}`,
    [...values, limit],
  );
  return resolveSyncStates(database, rows);
}

export async function findCardIds(
  database: Queryable,
  filter: CardFilter,
  limit: number,
): Promise<string[]> {
  const {fromClause, values} = buildFromClause(filter, null);
  const {rows} = await database.query<{id: string}>(
    `SELECT id ${fromClause} LIMIT $${values.length + 1}`,
    [...values, limit],
  );
  return rows.map(row => row.id);
}

export async function countCards(
  database: Queryable,
  filter: CardFilter,
  maxCount: number,
): Promise<number> {
  const {fromClause, values} = buildFromClause(filter, null);
  const result = await database.query<{count: number}>(
    `SELECT count(*)::integer
     FROM (SELECT ${fromClause} LIMIT $${values.length + 1}) AS matches`,
    [...values, maxCount],
  );
  return getOnlyRow(result).count;
}

/** The count for a filter that has `unusedSince` alone, which needs no row of cards. */
export async function countUnusedCards(
  database: Queryable,
  unusedSince: Date,
  maxCount: number,
): Promise<number> {
  const result = await database.query<{count: number}>(
    'SELECT count(*)::integer FROM (SELECT FROM card_usage WHERE idle_since < $1 ORDER BY idle_since LIMIT $2) AS matches',
    [unusedSince, maxCount],
  );
  return getOnlyRow(result).count;
}

function buildFromClause(filter: CardFilter, afterSortKey: CardSortKey | null) {
  const values: string[] = [];
  const bindValue = (value: string) => `$${values.push(value)}`;
  const buildExpiredTodayIds = () => `(SELECT id FROM cards
    WHERE expires_on = ${bindValue(filter.localTime.date)} AND expiry_time <= ${bindValue(filter.localTime.timeOfDay)})`;

  const conditions = buildCardSearchConditions(
    filter.searchWords ?? [],
    bindValue,
  );
  if (filter.searchWords === null) {
    conditions.push('false');
  }
  if (filter.numberHolder) {
    const {number, isExcluded} = filter.numberHolder;
    conditions.push(
      `id ${isExcluded ? 'IS DISTINCT FROM' : '='} (SELECT card_id FROM card_numbers WHERE number_value = ${bindValue(number)} LIMIT 1)`,
    );
  }
  if (filter.state === 'lost') {
    conditions.push("state = 'lost'");
  } else if (filter.state) {
    const localDate = bindValue(filter.localTime.date);
    const expiredTodayIds = buildExpiredTodayIds();
    conditions.push(
      filter.state === 'expired'
        ? `${EFFECTIVE_EXPIRY} <= ${localDate} AND (${EFFECTIVE_EXPIRY} < ${localDate} OR id IN ${expiredTodayIds})`
        : `state = ${bindValue(filter.state)} AND (expires_on IS NULL OR expires_on >= ${localDate})
          AND id NOT IN ${expiredTodayIds}`,
    );
  }
  if (filter.isWithoutPhoto) {
    conditions.push('photo_id IS NULL');
  }
  if (filter.department) {
    conditions.push(`department = ${bindValue(filter.department)}`);
  }
  if (filter.expiresWithinDays) {
    const localDate = bindValue(filter.localTime.date);
    const dayCount = bindValue(String(filter.expiresWithinDays));
    conditions.push(
      `state = 'active' AND ${EFFECTIVE_EXPIRY} BETWEEN ${localDate} AND ${localDate}::date + ${dayCount}::integer
        AND id NOT IN ${buildExpiredTodayIds()}`,
    );
  }
  if (filter.unusedSince) {
    const time = bindValue(filter.unusedSince.toISOString());
    conditions.push(
      `id IN (SELECT card_id FROM card_usage WHERE idle_since < ${time})`,
    );
  }
  if (afterSortKey) {
    conditions.push(
      `(search_name, id) > (${afterSortKey.map(bindValue).join(', ')})`,
    );
  }
  const levelJoin = filter.accessLevelId
    ? `JOIN (
        SELECT search_name, card_id AS id FROM card_access_levels
        WHERE access_level_id = ${bindValue(filter.accessLevelId)}
      ) AS members USING (search_name, id)`
    : '';
  const condition = conditions.join(' AND ') || 'true';
  return {fromClause: `FROM cards ${levelJoin} WHERE ${condition}`, values};
}

/** Returns the owner of each of `cardNumbers` that has one, keyed by the number as passed. */
export async function findNumberOwners(
  database: Queryable,
  cardNumbers: string[],
): Promise<Map<string, NumberOwner>> {
  const {rows} = await database.query<NumberOwner & {number: string}>(
    `SELECT number, card_id AS "cardId", is_replaced AS "isReplaced", is_spare AS "isSpare",
       CASE WHEN is_replaced THEN (
         SELECT coalesce(first_name || ' ' || last_name, deleted_cardholder_name)
         FROM lost_card_numbers AS lost LEFT JOIN cards ON cards.id = lost.card_id
         WHERE lost.number_value = card_numbers.number_value
       ) END AS "lostCardholderName"
     FROM unnest($1::text[]) AS number
     JOIN card_numbers ON number_value = number::numeric`,
    [cardNumbers],
  );
  return new Map(rows.map(({number, ...owner}) => [number, owner]));
}

/** Returns one of `cardNumbers` that is reserved as lost. */
export async function findLostNumber(
  database: Queryable,
  cardNumbers: string[],
): Promise<string | undefined> {
  const {rows} = await database.query<{number: string}>(
    'SELECT number_value AS number FROM card_numbers WHERE is_replaced AND number_value = ANY($1) LIMIT 1',
    [cardNumbers],
  );
  return rows[0]?.number;
}
