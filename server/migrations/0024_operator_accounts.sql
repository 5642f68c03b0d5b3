-- Up Migration

-- password_expires_at is set only for a temporary password.
ALTER TABLE operators
  ADD COLUMN password_expires_at timestamptz(3),
  ADD COLUMN is_two_step_required boolean NOT NULL DEFAULT false,
  ADD COLUMN last_sign_in_at timestamptz(3);

UPDATE operators SET last_sign_in_at = (
  SELECT max(time) FROM audit_entries WHERE operator_id = operators.id AND action = 'signIn'
);

-- NULL for a session that started before this migration, and the last two for a client that names no device.
ALTER TABLE sessions
  ADD COLUMN created_at timestamptz(3),
  ADD COLUMN device_name text,
  ADD COLUMN device_token_hash bytea;
CREATE INDEX sessions_operator_index ON sessions (operator_id);

-- A shared tablet has one token, and a row for each operator who has signed in on it.
CREATE TABLE operator_devices (
  token_hash bytea NOT NULL,
  operator_id uuid NOT NULL REFERENCES operators,
  failed_sign_in_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3),
  last_sign_in_at timestamptz(3) NOT NULL,
  PRIMARY KEY (token_hash, operator_id)
);
CREATE INDEX operator_devices_operator_index ON operator_devices (operator_id);

-- An operator has at most one confirmed key and one that awaits its first code.
CREATE TABLE two_step_keys (
  operator_id uuid NOT NULL REFERENCES operators,
  encrypted_secret bytea NOT NULL,
  recovery_code_hashes bytea[] NOT NULL,
  -- The 30-second period of the last accepted code.
  last_counter integer,
  confirmed_at timestamptz(3)
);
CREATE UNIQUE INDEX two_step_keys_operator_index ON two_step_keys (operator_id, (confirmed_at IS NULL));
