-- Up Migration

CREATE TABLE operators (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL UNIQUE,
  display_name text NOT NULL,
  password_hash text NOT NULL,
  permissions text[] NOT NULL,
  is_disabled boolean NOT NULL DEFAULT false,
  failed_sign_in_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  operator_id uuid NOT NULL REFERENCES operators,
  expires_at timestamptz(3) NOT NULL,
  last_seen_at timestamptz(3) NOT NULL
);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  time timestamptz(3) NOT NULL,
  -- NULL for an action taken with the command-line tool.
  operator_id uuid REFERENCES operators,
  operator_name text,
  area text NOT NULL,
  action text NOT NULL,
  target_id text,
  target_name text,
  before jsonb,
  after jsonb
);
CREATE INDEX audit_entries_time_index ON audit_entries (time, id);
CREATE INDEX audit_entries_operator_index ON audit_entries (operator_id, time, id);
CREATE INDEX audit_entries_area_index ON audit_entries (area, time, id);
CREATE INDEX audit_entries_target_index ON audit_entries (target_id, time, id);

CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is append-only: % is not allowed', TG_OP;
END;
$$;
CREATE TRIGGER audit_entries_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
