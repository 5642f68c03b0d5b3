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
CREATE INDEX cards_name_index ON cards (search_name, id);
CREATE INDEX cards_name_trigram_index ON cards USING gin (search_name gin_trgm_ops);
CREATE INDEX cards_number_index ON cards (number);

CREATE TABLE card_photos (
  card_id uuid PRIMARY KEY REFERENCES cards ON DELETE CASCADE,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL
);

CREATE TABLE access_levels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  normalized_name text NOT NULL CONSTRAINT access_levels_name_unique UNIQUE,
  revision integer NOT NULL DEFAULT 1
);

CREATE TABLE access_level_entries (
  access_level_id uuid NOT NULL REFERENCES access_levels ON DELETE CASCADE,
  access_point_id text NOT NULL REFERENCES access_points,
  schedule_id text NOT NULL REFERENCES schedules,
  PRIMARY KEY (access_level_id, access_point_id)
);

CREATE TABLE card_access_levels (
  card_id uuid NOT NULL REFERENCES cards ON DELETE CASCADE,
  access_level_id uuid NOT NULL REFERENCES access_levels,
  PRIMARY KEY (card_id, access_level_id)
);
CREATE INDEX card_access_levels_level_index ON card_access_levels (access_level_id, card_id);
