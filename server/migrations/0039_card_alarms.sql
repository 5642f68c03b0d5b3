-- Up Migration

-- The key is the card, or for an unknown card the access point.
CREATE INDEX events_denial_index ON events ((coalesce(card_id::text, source_id)), type, time)
  WHERE type IN ('AccessDenied', 'RepeatedDenials', 'RepeatedUnknownCards');

-- When a number was lost or suspended, for the swipes that a controller uploads later.
-- No foreign key: a row outlives its card.
CREATE TABLE card_block_periods (
  number_value numeric(20) NOT NULL,
  card_id uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('lost', 'suspended')),
  -- True for a row of lost_card_numbers, and false for the state of a card.
  is_replaced boolean NOT NULL,
  started_at timestamptz NOT NULL DEFAULT now(),
  ended_at timestamptz NOT NULL DEFAULT 'infinity'
);
CREATE INDEX card_block_periods_number_index ON card_block_periods (number_value);
CREATE INDEX card_block_periods_card_index ON card_block_periods (card_id);

CREATE FUNCTION record_card_block_period() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.state IN ('lost', 'suspended') THEN
    UPDATE card_block_periods SET ended_at = now()
    WHERE card_id = OLD.id AND NOT is_replaced AND ended_at = 'infinity';
  END IF;
  IF NEW.state IN ('lost', 'suspended') THEN
    INSERT INTO card_block_periods VALUES (NEW.number_value, NEW.id, NEW.state, false);
  END IF;
  RETURN NULL;
END;
$$;
CREATE TRIGGER blocked_card_inserted AFTER INSERT ON cards
  FOR EACH ROW WHEN (NEW.state IN ('lost', 'suspended')) EXECUTE FUNCTION record_card_block_period();
CREATE TRIGGER blocked_card_updated AFTER UPDATE ON cards
  FOR EACH ROW WHEN (OLD.state <> NEW.state OR OLD.number_value <> NEW.number_value)
  EXECUTE FUNCTION record_card_block_period();
CREATE TRIGGER blocked_card_deleted AFTER DELETE ON cards
  FOR EACH ROW WHEN (OLD.state IN ('lost', 'suspended')) EXECUTE FUNCTION record_card_block_period();

CREATE FUNCTION record_lost_number_period() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO card_block_periods VALUES (NEW.number_value, NEW.card_id, 'lost', true);
  ELSE
    UPDATE card_block_periods SET ended_at = now()
    WHERE number_value = OLD.number_value AND is_replaced AND ended_at = 'infinity';
  END IF;
  RETURN NULL;
END;
$$;
CREATE TRIGGER lost_number_changed AFTER INSERT OR DELETE ON lost_card_numbers
  FOR EACH ROW EXECUTE FUNCTION record_lost_number_period();

-- The start of an existing block is unknown, so every swipe that is still to be uploaded counts.
INSERT INTO card_block_periods (number_value, card_id, state, is_replaced, started_at)
SELECT number_value, id, state, false, '-infinity'::timestamptz FROM cards WHERE state IN ('lost', 'suspended')
UNION ALL
SELECT number_value, card_id, 'lost', true, '-infinity' FROM lost_card_numbers;
