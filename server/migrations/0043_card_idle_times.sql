-- Up Migration

-- Every card has a row, so that one index counts the unused cards, including those that were never used.
DELETE FROM card_usage WHERE NOT EXISTS (SELECT FROM cards WHERE id = card_id);
ALTER TABLE card_usage
  ALTER COLUMN last_used_at DROP NOT NULL,
  ADD COLUMN card_created_at timestamptz(3);
INSERT INTO card_usage (card_id, card_created_at) SELECT id, created_at FROM cards
ON CONFLICT (card_id) DO UPDATE SET card_created_at = excluded.card_created_at;
ALTER TABLE card_usage
  ALTER COLUMN card_created_at SET NOT NULL,
  ADD COLUMN idle_since timestamptz(3) GENERATED ALWAYS AS (greatest(card_created_at, last_used_at)) STORED;
CREATE INDEX card_usage_idle_index ON card_usage (idle_since) INCLUDE (card_id);

CREATE FUNCTION insert_card_usage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO card_usage (card_id, card_created_at) SELECT id, created_at FROM changed_rows;
  RETURN NULL;
END $$;
CREATE TRIGGER card_usage_inserted AFTER INSERT ON cards REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION insert_card_usage();

CREATE FUNCTION copy_card_creation_time() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE card_usage SET card_created_at = NEW.created_at WHERE card_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER card_creation_time_updated AFTER UPDATE OF created_at ON cards
  FOR EACH ROW EXECUTE FUNCTION copy_card_creation_time();
