-- Up Migration

CREATE SEQUENCE event_change_sequence;

-- Names are copied, not referenced, so that an event keeps those of its moment.
CREATE TABLE events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- No default: a default would draw its value before the writer holds the advisory lock.
  change_sequence bigint NOT NULL UNIQUE,
  time timestamptz(3) NOT NULL,
  type text NOT NULL,
  priority smallint NOT NULL CHECK (priority BETWEEN 0 AND 3),
  source_type text NOT NULL,
  source_id text NOT NULL,
  source_name text NOT NULL,
  card_id uuid,
  card_number text,
  cardholder_name text,
  denial_reason text,
  operator_name text,
  camera_id text,
  acknowledged_at timestamptz(3),
  acknowledged_by text,
  acknowledgement_comment text
);

-- Each filter, and each filter with a type, reads its page in order from one index.
CREATE INDEX events_time_index ON events (time, id);
CREATE INDEX events_type_index ON events (type, time, id);
CREATE INDEX events_source_index ON events (source_id, time, id);
CREATE INDEX events_source_and_type_index ON events (source_id, type, time, id);
CREATE INDEX events_source_type_index ON events (source_type, time, id);
CREATE INDEX events_source_type_and_type_index ON events (source_type, type, time, id);
CREATE INDEX events_card_index ON events (card_id, time, id) WHERE card_id IS NOT NULL;
-- Normally empty. It spares sourceType=card a scan of a frequent type that has no cards.
CREATE INDEX events_card_without_swipe_index ON events (type, time, id)
  WHERE card_number IS NOT NULL AND type NOT IN ('AccessGranted', 'AccessDenied');
CREATE INDEX events_unacknowledged_index ON events (time, id)
  WHERE priority >= 2 AND acknowledged_at IS NULL;
