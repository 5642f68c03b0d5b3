-- Up Migration

-- The result of each write that was sent with an Idempotency-Key, committed with that write.
CREATE TABLE idempotency_keys (
  key_hash bytea PRIMARY KEY,
  request_hash bytea NOT NULL,
  result json NOT NULL,
  created_at timestamptz(3) NOT NULL
);

-- Lets an editor show that the PIN changed, which hasPin cannot.
ALTER TABLE cards ADD COLUMN pin_revision integer;
