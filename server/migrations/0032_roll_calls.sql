-- Up Migration

-- Names are copied, so that the record outlives the cards, the doors and the events.
CREATE TABLE roll_calls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id text NOT NULL,
  site_name text NOT NULL,
  since timestamptz(3) NOT NULL,
  started_at timestamptz(3) NOT NULL,
  started_by text NOT NULL,
  ended_at timestamptz(3),
  ended_by text,
  -- roll_call_people reflects the site's events up to and including this id.
  last_event_id bigint NOT NULL,
  offline_door_names text[] NOT NULL DEFAULT '{}',
  person_count integer NOT NULL DEFAULT 0,
  safe_count integer NOT NULL DEFAULT 0,
  revision integer NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX roll_calls_running_index ON roll_calls (site_id) WHERE ended_at IS NULL;
CREATE INDEX roll_calls_time_index ON roll_calls (started_at, id);

CREATE TABLE roll_call_people (
  roll_call_id uuid NOT NULL REFERENCES roll_calls ON DELETE CASCADE,
  -- The card's id, 'number-' and a number that has no holder, or a random id for an added person.
  id text NOT NULL,
  -- The value of roll_calls.revision that the row's last change drew.
  revision integer NOT NULL,
  card_id uuid,
  name text,
  card_number text,
  added_by text,
  last_door_name text,
  last_entry_at timestamptz(3),
  status text NOT NULL CHECK (status IN ('missing', 'safe', 'reentered', 'removed')),
  safe_at timestamptz(3),
  marked_by text,
  assembly_point_name text,
  PRIMARY KEY (roll_call_id, id)
);
CREATE INDEX roll_call_people_revision_index ON roll_call_people (roll_call_id, revision);
CREATE INDEX roll_call_people_card_index ON roll_call_people (card_id);
