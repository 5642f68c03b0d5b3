import type {SyncFailureReason} from './schemas.js';

/** The number of items that one query reads. Every busy lane holds one chunk in memory. */
export const CHUNK_SIZE = 100;

/** A card number, with what it must open on one controller now. */
export type SyncItem = {
  numberValue: string;
  /** The card that was queued; the number may have moved to `cardId` since. */
  queuedCardId: string;
  /** The active card that has the number. */
  cardId: string | null;
  encryptedPin: Buffer | null;
  validFrom: string | null;
  expiresOn: string | null;
  /** Empty when the number must open nothing. */
  grants: [
    accessPointId: string,
    scheduleId: string,
    isResponder: `${boolean}`,
  ][];
  /** Why the last attempt on this controller failed. */
  storedFailure: SyncFailureReason | null;
};

// In these SQL fragments, `controllerSql` is an expression for the controller's id, and `cards` is a row of card_credentials.

export const buildControllerGrants = (controllerSql: string) =>
  `WITH controller_grants AS MATERIALIZED (
    SELECT access_level_id, access_point_id, schedule_id, is_responder, is_pin_required
    FROM access_grants JOIN access_points ON access_points.id = access_point_id
    WHERE access_grants.controller_id = ${controllerSql}
  )`;

export const FROM_CARD_GRANTS = `FROM card_access_levels JOIN controller_grants USING (access_level_id)
  WHERE card_id = cards.id AND (encrypted_pin IS NOT NULL OR NOT is_pin_required)`;

/** Returns the fields of a SyncItem, for a relation `item (number_value, card_id)`. */
export const buildSyncItemColumns = (controllerSql: string) => `
  item.number_value AS "numberValue", item.card_id AS "queuedCardId", cards.id AS "cardId",
  encrypted_pin AS "encryptedPin", valid_from AS "validFrom", expires_on AS "expiresOn",
  CASE WHEN cards.id IS NULL THEN '{}'
    ELSE ARRAY(SELECT DISTINCT ARRAY[access_point_id, schedule_id, is_responder::text] ${FROM_CARD_GRANTS})
  END AS grants,
  (
    SELECT reason FROM card_sync_failures
    WHERE controller_id = ${controllerSql} AND number_value = item.number_value
  ) AS "storedFailure"`;
