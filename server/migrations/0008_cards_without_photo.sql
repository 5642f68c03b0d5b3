-- Up Migration

CREATE INDEX cards_without_photo_index ON cards (search_name, id) INCLUDE (state, expires_on)
  WHERE photo_id IS NULL;
