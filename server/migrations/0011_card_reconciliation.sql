-- Up Migration

-- A comparison of one controller's cards with the database, in order of card number.
-- It takes one row, however many cards the controller lacks.
CREATE TABLE card_reconciliations (
  controller_id text PRIMARY KEY REFERENCES controllers,
  -- The numbers up to and including this one have been compared.
  last_number_value numeric(20) NOT NULL DEFAULT -1,
  -- Set by the first card that had to be written. The cards not yet compared then count as pending.
  has_differences boolean NOT NULL DEFAULT false,
  -- Set when the controller reconnects meanwhile: the compared cards may have changed again.
  is_repeat_required boolean NOT NULL DEFAULT false
);

-- Priority 0 is now reserved for revocations.
UPDATE card_sync_tasks SET priority = priority + 1;

-- The devices that this database may write to. No foreign key: `site adopt` can precede the first start.
CREATE TABLE uhppote_managed_controllers (
  controller_id text NOT NULL,
  -- NULL for a controller that was managed before serial numbers were stored, until its next contact.
  serial_number bigint UNIQUE
);
INSERT INTO uhppote_managed_controllers (controller_id)
  SELECT id FROM controllers
  WHERE NOT is_removed AND (
    last_event_index IS NOT NULL
    OR EXISTS (SELECT FROM uhppote_card_digests WHERE controller_id = controllers.id)
  );

DROP TABLE uhppote_card_digests;
