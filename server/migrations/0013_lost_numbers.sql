-- Up Migration

-- Every lost number that is no longer the number of its card. A row outlives that card.
ALTER TABLE replaced_card_numbers RENAME TO lost_card_numbers;
ALTER INDEX replaced_card_numbers_pkey RENAME TO lost_card_numbers_pkey;
ALTER INDEX replaced_card_numbers_card_index RENAME TO lost_card_numbers_card_index;
ALTER TABLE lost_card_numbers
  DROP CONSTRAINT replaced_card_numbers_card_id_fkey,
  -- Set when the card is deleted.
  ADD COLUMN deleted_cardholder_name text;

-- The state that a replacement or "Card found" restores. NULL restores 'active'.
ALTER TABLE cards ADD COLUMN state_before_loss text
  CHECK (state_before_loss IN ('active', 'suspended', 'expired'));

-- Set on the item that revokes a number: what a controller still opens until it receives the item.
ALTER TABLE card_sync_items
  ADD COLUMN revoked_access_point_ids text[],
  ADD COLUMN revoked_cardholder_name text;
CREATE INDEX card_sync_items_revocation_index ON card_sync_items (number_value)
  WHERE revoked_access_point_ids IS NOT NULL;

UPDATE cards SET state_before_loss = (
  SELECT before ->> 'state' FROM audit_entries
  WHERE target_id = cards.id::text AND before ->> 'state' <> 'lost' AND after ->> 'state' = 'lost'
  ORDER BY id DESC LIMIT 1
) WHERE state = 'lost';

-- Blocks the lost numbers that a deletion or an edit has freed, unless they were enrolled again since.
WITH last_releases AS (
  SELECT DISTINCT ON (1) (before ->> 'number')::numeric AS number_value, target_id::uuid AS card_id,
    action = 'replaceCard' OR before ->> 'state' = 'lost' AS is_lost
  FROM audit_entries
  WHERE action IN ('updateCard', 'replaceCard', 'deleteCard')
    AND (before ->> 'number')::numeric IS DISTINCT FROM (after ->> 'number')::numeric
  ORDER BY 1, id DESC
)
INSERT INTO lost_card_numbers (number_value, card_id, deleted_cardholder_name)
SELECT number_value, card_id, (
  SELECT target_name FROM audit_entries WHERE target_id = card_id::text AND action = 'deleteCard' LIMIT 1
)
FROM last_releases
WHERE is_lost AND NOT EXISTS (SELECT FROM card_numbers WHERE number_value = last_releases.number_value);
