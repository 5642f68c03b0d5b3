-- Up Migration

-- The server computes search_name, and computes it again for these cards at its next start.
CREATE TABLE outdated_search_names (
  card_id uuid PRIMARY KEY REFERENCES cards ON DELETE CASCADE
);
INSERT INTO outdated_search_names
SELECT id FROM cards WHERE (first_name || last_name) COLLATE "C" ~ '[^A-Za-z]';
