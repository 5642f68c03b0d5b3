-- Up Migration

-- A command's entry commits before the equipment answers, with the outcome "unconfirmed".
-- Its result is a row here, whose fields replace those of the entry's "after" on reading.
CREATE TABLE audit_outcomes (
  entry_id bigint PRIMARY KEY,
  fields jsonb NOT NULL
);

CREATE OR REPLACE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END;
$$;
CREATE TRIGGER audit_outcomes_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_outcomes
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();

-- A timed unlock replaces an Unlock.
UPDATE access_points SET override_mode = NULL
WHERE override_mode = 'open' AND unlock_until IS NOT NULL;
