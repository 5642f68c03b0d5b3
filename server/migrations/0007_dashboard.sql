-- Up Migration

-- Triggers keep these sums exact, so the dashboard's cost does not grow with the site.
-- Card writers and event writers each hold an advisory lock, so their updates cannot deadlock.

CREATE TABLE active_card_counts (
  -- 'infinity' for the cards that never expire.
  expires_on date PRIMARY KEY,
  card_count integer NOT NULL
);

-- The trigger's argument is 1 to add changed_rows and -1 to subtract them.
CREATE FUNCTION update_active_card_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO active_card_counts AS counts
  SELECT coalesce(expires_on, 'infinity'), count(*) * TG_ARGV[0]::integer
  FROM changed_rows WHERE state = 'active' GROUP BY 1
  ON CONFLICT (expires_on) DO UPDATE SET card_count = counts.card_count + excluded.card_count;
  RETURN NULL;
END;
$$;
CREATE TRIGGER cards_inserted AFTER INSERT ON cards
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_active_card_counts('1');
CREATE TRIGGER cards_updated_from AFTER UPDATE ON cards
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_active_card_counts('-1');
CREATE TRIGGER cards_updated_to AFTER UPDATE ON cards
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_active_card_counts('1');
CREATE TRIGGER cards_deleted AFTER DELETE ON cards
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_active_card_counts('-1');

-- A day starts on a quarter hour of UTC in every time zone.
CREATE TABLE event_counts (
  quarter_hour timestamptz PRIMARY KEY,
  event_count integer NOT NULL
);

-- The server never deletes an event or changes its time.
CREATE FUNCTION update_event_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO event_counts AS counts
  SELECT date_bin('15 minutes', time, 'epoch'), count(*) FROM changed_rows GROUP BY 1
  ON CONFLICT (quarter_hour) DO UPDATE SET event_count = counts.event_count + excluded.event_count;
  RETURN NULL;
END;
$$;
CREATE TRIGGER events_inserted AFTER INSERT ON events
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_event_counts();
