-- Up Migration

-- Each name that events have for a card. A search finds names here, and then their events by card.
CREATE TABLE event_cardholders (
  card_id uuid NOT NULL,
  name text NOT NULL,
  -- The server computes it before it searches.
  search_name text COLLATE "C",
  PRIMARY KEY (card_id, name)
);
INSERT INTO event_cardholders (card_id, name)
SELECT DISTINCT card_id, cardholder_name FROM events WHERE card_id IS NOT NULL AND cardholder_name IS NOT NULL;
CREATE INDEX event_cardholders_pending_index ON event_cardholders (card_id) WHERE search_name IS NULL;
CREATE INDEX event_cardholders_trigram_index ON event_cardholders USING gin (search_name gin_trgm_ops);

CREATE FUNCTION insert_event_cardholders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO event_cardholders (card_id, name)
  SELECT DISTINCT card_id, cardholder_name FROM new_events WHERE card_id IS NOT NULL AND cardholder_name IS NOT NULL
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END;
$$;
CREATE TRIGGER events_cardholders_inserted AFTER INSERT ON events
  REFERENCING NEW TABLE AS new_events
  FOR EACH STATEMENT EXECUTE FUNCTION insert_event_cardholders();
