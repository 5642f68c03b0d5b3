-- Up Migration

-- The name search reads the events of hundreds of cards, and applies every filter without the table.
DROP INDEX events_card_index;
CREATE INDEX events_card_index ON events (card_id, time, id)
  INCLUDE (cardholder_name, card_number, type, priority, site_id, source_type, source_id, acknowledged_at)
  WHERE card_id IS NOT NULL;

-- These serve a search word of one or two letters, which has no trigram.
-- Every search reads the whole pending list of a GIN index, whose default limit is 4 MB.
CREATE INDEX event_cardholders_ngram_index ON event_cardholders USING gin (list_short_ngrams(search_name))
  WITH (gin_pending_list_limit = 256);
ALTER INDEX event_cardholders_trigram_index SET (gin_pending_list_limit = 256);
CREATE INDEX audit_entries_ngram_index ON audit_entries USING gin (list_short_ngrams(search_text));

-- With id, the counts of expired and expiring cards need no row of the table.
DROP INDEX cards_expiry_index;
CREATE INDEX cards_expiry_index
  ON cards ((CASE state WHEN 'expired' THEN '-infinity' ELSE expires_on END)) INCLUDE (state, expires_on, search_name, id);

-- The list of unused cards looks up several hundred cards for one page.
ALTER TABLE card_usage DROP CONSTRAINT card_usage_pkey, ADD PRIMARY KEY (card_id) INCLUDE (last_used_at, idle_since);

ANALYZE event_cardholders, audit_entries, cards;
