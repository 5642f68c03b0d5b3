-- Up Migration

-- The operator's choices in the last import of a file with these headers.
CREATE TABLE card_import_mappings (
  header_hash bytea PRIMARY KEY,
  mapping jsonb NOT NULL
);
