-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number text COLLATE "C" NOT NULL CHECK (number ~ '^[0-9]{1,20}$'),
  -- A reader treats 001001 and 1001 as the same credential.
  number_value numeric(20) GENERATED ALWAYS AS (number::numeric) STORED,
  first_name text NOT NULL,
  last_name text NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  state text NOT NULL CHECK (state IN ('active', 'suspended', 'lost', 'expired')),
  valid_from date,
  expires_on date,
  encrypted_pin bytea,
  photo_id uuid,
  revision integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL,
  CONSTRAINT cards_number_unique UNIQUE (number_value),
  CHECK (expires_on >= valid_from)
);
CREATE UNIQUE INDEX cards_name_index ON cards (search_name, id) INCLUDE (state, expires_on);
CREATE INDEX cards_name_trigram_index ON cards USING gin (search_name gin_trgm_ops);
-- Serves a search word of one or two letters, which has no trigram.
CREATE FUNCTION list_short_ngrams(name text) RETURNS text[] LANGUAGE sql IMMUTABLE
  RETURN string_to_array(name, NULL)
    || ARRAY(SELECT substr(name, position, 2) FROM generate_series(1, length(name) - 1) AS position);
CREATE INDEX cards_name_ngram_index ON cards USING gin (list_short_ngrams(search_name));
-- Lets a search for digits, which is too short for trigrams, skip the names that have none.
CREATE INDEX cards_name_with_digit_index ON cards (id) WHERE search_name ~ '[0-9]';
CREATE INDEX cards_number_index ON cards (number);
CREATE INDEX cards_trimmed_number_index ON cards (ltrim(number, '0'));
CREATE INDEX cards_state_index ON cards (state, search_name, id) INCLUDE (expires_on);
-- Treats the stored state 'expired' as an expiry in the past, so one range holds every expired card.
CREATE INDEX cards_expiry_index
  ON cards ((CASE state WHEN 'expired' THEN '-infinity' ELSE expires_on END)) INCLUDE (state, expires_on);

-- The number of a lost card stays reserved, or its finder would get the next holder's access.
CREATE TABLE replaced_card_numbers (
  number_value numeric(20) PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES cards ON DELETE CASCADE
);
CREATE INDEX replaced_card_numbers_card_index ON replaced_card_numbers (card_id);

-- Every number that identifies a holder. A number appears at most once.
CREATE VIEW card_numbers AS
  SELECT number_value, id AS card_id, false AS is_replaced FROM cards
  UNION ALL
  SELECT number_value, card_id, true FROM replaced_card_numbers;

CREATE TABLE card_photos (
  card_id uuid PRIMARY KEY REFERENCES cards ON DELETE CASCADE,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL
);

CREATE TABLE access_levels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  normalized_name text NOT NULL CONSTRAINT access_levels_name_unique UNIQUE,
  -- Counted from access_grants after each edit and at start-up.
  door_count integer NOT NULL DEFAULT 0,
  floor_count integer NOT NULL DEFAULT 0,
  -- Maintained by the triggers on card_access_levels.
  card_count integer NOT NULL DEFAULT 0,
  revision integer NOT NULL DEFAULT 1
);

CREATE TABLE access_level_entries (
  access_level_id uuid NOT NULL REFERENCES access_levels ON DELETE CASCADE,
  access_point_id text NOT NULL REFERENCES access_points,
  schedule_id text NOT NULL REFERENCES schedules,
  PRIMARY KEY (access_level_id, access_point_id)
);

CREATE TABLE card_access_levels (
  card_id uuid NOT NULL,
  access_level_id uuid NOT NULL REFERENCES access_levels,
  -- A copy that the foreign key keeps current, so that an index lists a level's cards by name.
  search_name text COLLATE "C" NOT NULL,
  PRIMARY KEY (card_id, access_level_id),
  FOREIGN KEY (search_name, card_id) REFERENCES cards (search_name, id)
    ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX card_access_levels_level_index ON card_access_levels (access_level_id, search_name, card_id);

CREATE FUNCTION update_level_card_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE access_levels
  SET card_count = card_count + CASE TG_OP WHEN 'INSERT' THEN row_count ELSE -row_count END
  FROM (SELECT access_level_id, count(*) AS row_count FROM changed_rows GROUP BY 1) AS changes
  WHERE id = access_level_id;
  RETURN NULL;
END;
$$;
CREATE TRIGGER card_access_levels_inserted AFTER INSERT ON card_access_levels
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_level_card_counts();
CREATE TRIGGER card_access_levels_deleted AFTER DELETE ON card_access_levels
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_level_card_counts();

-- An entry whose access point or schedule has left the site definition grants nothing.
CREATE VIEW access_grants AS
  SELECT entry.access_level_id, entry.access_point_id, entry.schedule_id,
    access_points.type AS access_point_type, access_points.controller_id, schedules.intervals
  FROM access_level_entries AS entry
  JOIN access_points ON access_points.id = entry.access_point_id
  JOIN schedules ON schedules.id = entry.schedule_id
  WHERE NOT access_points.is_removed AND NOT schedules.is_removed;

-- What each level granted on each controller when its cards were last queued.
-- A difference from access_grants shows which controllers need those cards again.
CREATE TABLE access_level_controllers (
  access_level_id uuid NOT NULL REFERENCES access_levels ON DELETE CASCADE,
  controller_id text NOT NULL REFERENCES controllers,
  grants jsonb NOT NULL,
  PRIMARY KEY (access_level_id, controller_id)
);

-- The sync queue. A batch is a set of card numbers (items) that a set of controllers (tasks)
-- must receive, so 100,000 cards on 250 controllers take 100,250 rows, not 25 million.
CREATE SEQUENCE card_sync_batch_sequence;

CREATE TABLE card_sync_items (
  batch_id bigint NOT NULL,
  number_value numeric(20) NOT NULL,
  -- No foreign key: an item outlives a deleted card.
  card_id uuid NOT NULL,
  PRIMARY KEY (number_value, batch_id)
);
CREATE INDEX card_sync_items_batch_index ON card_sync_items (batch_id, number_value);
CREATE INDEX card_sync_items_card_index ON card_sync_items (card_id);

CREATE TABLE card_sync_tasks (
  batch_id bigint NOT NULL,
  controller_id text NOT NULL REFERENCES controllers,
  priority smallint NOT NULL,
  -- The controller has received the batch's numbers up to and including this one.
  last_number_value numeric(20) NOT NULL DEFAULT -1,
  PRIMARY KEY (batch_id, controller_id)
);
CREATE INDEX card_sync_tasks_order_index ON card_sync_tasks (controller_id, priority, batch_id);

CREATE TABLE card_sync_failures (
  number_value numeric(20) NOT NULL,
  controller_id text NOT NULL REFERENCES controllers,
  reason text NOT NULL,
  PRIMARY KEY (number_value, controller_id)
);
