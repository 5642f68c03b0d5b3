-- Up Migration

-- Updating a count locks its row until the commit, which would make every card edit wait for
-- a running import. So the changes pass through this table, whose trigger an import defers
-- to its commit. No row outlives its transaction.
CREATE UNLOGGED TABLE card_count_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- {level id: change of access_levels.card_count}
  changes_by_level jsonb,
  -- {expiry date: change of active_card_counts.card_count}
  changes_by_expiry jsonb
);

CREATE FUNCTION apply_card_count_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE access_levels SET card_count = card_count + value::integer
  FROM jsonb_each_text(NEW.changes_by_level) WHERE id = key::uuid;
  INSERT INTO active_card_counts AS counts
  SELECT key::date, value::integer FROM jsonb_each_text(NEW.changes_by_expiry)
  ON CONFLICT (expires_on) DO UPDATE SET card_count = counts.card_count + excluded.card_count;
  DELETE FROM card_count_changes WHERE id = NEW.id;
  RETURN NULL;
END;
$$;
CREATE CONSTRAINT TRIGGER card_count_changes_inserted AFTER INSERT ON card_count_changes
  DEFERRABLE INITIALLY IMMEDIATE
  FOR EACH ROW EXECUTE FUNCTION apply_card_count_change();

CREATE OR REPLACE FUNCTION update_level_card_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO card_count_changes (changes_by_level)
  SELECT jsonb_object_agg(access_level_id, CASE TG_OP WHEN 'INSERT' THEN row_count ELSE -row_count END)
  FROM (SELECT access_level_id, count(*) AS row_count FROM changed_rows GROUP BY 1) AS changes
  HAVING count(*) > 0;
  RETURN NULL;
END;
$$;

CREATE OR REPLACE FUNCTION update_active_card_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO card_count_changes (changes_by_expiry)
  SELECT jsonb_object_agg(expiry, row_count * TG_ARGV[0]::integer)
  FROM (
    SELECT coalesce(expires_on, 'infinity') AS expiry, count(*) AS row_count
    FROM changed_rows WHERE state = 'active' GROUP BY 1
  ) AS changes
  HAVING count(*) > 0;
  RETURN NULL;
END;
$$;
