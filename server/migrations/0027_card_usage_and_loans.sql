-- Up Migration

ALTER TABLE cards
  ADD COLUMN created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- During a loan, controllers hold this spare number in place of the card's own.
  ADD COLUMN loan_number numeric(20),
  ADD COLUMN loan_started_at timestamptz(3),
  ADD COLUMN loan_ends_at timestamptz(3),
  -- The site's date of the loan's last moment.
  ADD COLUMN loan_last_date date,
  ADD CHECK (num_nulls(loan_number, loan_started_at, loan_ends_at, loan_last_date) IN (0, 4));

UPDATE cards SET created_at = coalesce(
  (SELECT min(time) FROM audit_entries WHERE target_id = cards.id::text), updated_at
);

-- Also keeps a concurrent import from enrolling a number that is being lent.
CREATE UNIQUE INDEX cards_credential_number_index ON cards ((coalesce(loan_number, number_value)));
CREATE INDEX cards_loan_index ON cards (loan_number) INCLUDE (id, loan_ends_at) WHERE loan_number IS NOT NULL;

CREATE OR REPLACE VIEW card_credentials AS
  SELECT id, coalesce(loan_number, number_value) AS number_value, encrypted_pin, valid_from,
    least(expires_on, loan_last_date) AS expires_on
  FROM cards WHERE state = 'active' AND NOT is_outside_times;

CREATE OR REPLACE VIEW card_numbers AS
  SELECT number_value, id AS card_id, false AS is_replaced, false AS is_spare FROM cards
  UNION ALL
  SELECT number_value, card_id, true, false FROM lost_card_numbers
  UNION ALL
  SELECT loan_number, id, false, true FROM cards WHERE loan_number IS NOT NULL;

-- Names the borrower in an event that a controller uploads after the loan. No foreign key: a row outlives its card.
CREATE TABLE ended_loans (
  number_value numeric(20) NOT NULL,
  card_id uuid NOT NULL,
  cardholder_name text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL
);
CREATE INDEX ended_loans_number_index ON ended_loans (number_value, started_at);

-- Separate from cards and without a foreign key, so that its writer and a card edit never wait for each other.
CREATE TABLE card_usage (
  card_id uuid PRIMARY KEY,
  last_used_at timestamptz(3) NOT NULL
);
-- One row: card_usage covers the events up to and including this id.
CREATE TABLE card_usage_position (last_event_id bigint NOT NULL);

INSERT INTO card_usage
SELECT id, least(time, now()) FROM cards CROSS JOIN LATERAL (
  SELECT time FROM events WHERE card_id = cards.id AND type = 'AccessGranted' ORDER BY time DESC LIMIT 1
) AS last_use;
INSERT INTO card_usage_position SELECT coalesce(max(id), 0) FROM events;
