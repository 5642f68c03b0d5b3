-- Up Migration

ALTER TABLE events ADD COLUMN details jsonb;

-- A floor's denial waits here until the other floors of its cab have reported the same swipe.
CREATE TABLE pending_floor_denials (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  time timestamptz(3) NOT NULL,
  source_id text NOT NULL,
  card_number text NOT NULL,
  denial_reason text,
  details jsonb,
  received_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
