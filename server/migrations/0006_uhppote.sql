-- Up Migration

-- What the UHPPOTE adapter last wrote to each controller. After an outage it
-- compares the controller's cards with these digests.
CREATE TABLE uhppote_card_digests (
  controller_id text NOT NULL,
  card_number bigint NOT NULL,
  digest text NOT NULL,
  PRIMARY KEY (controller_id, card_number)
);
