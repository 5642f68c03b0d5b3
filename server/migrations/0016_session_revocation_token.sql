-- Null for a session that started before this migration.
ALTER TABLE sessions ADD COLUMN revocation_token_hash bytea UNIQUE;
