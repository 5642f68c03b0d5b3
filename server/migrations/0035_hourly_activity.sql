-- Up Migration

ALTER TABLE event_counts
  ADD COLUMN entry_count integer NOT NULL DEFAULT 0,
  ADD COLUMN denial_count integer NOT NULL DEFAULT 0,
  ADD COLUMN alarm_count integer NOT NULL DEFAULT 0;

UPDATE event_counts
SET entry_count = stored.entry_count, denial_count = stored.denial_count, alarm_count = stored.alarm_count
FROM (
  SELECT date_bin('15 minutes', time, 'epoch') AS quarter_hour, site_id,
    count(*) FILTER (WHERE type = 'AccessGranted') AS entry_count,
    count(*) FILTER (WHERE type = 'AccessDenied') AS denial_count,
    count(*) FILTER (WHERE priority >= 2) AS alarm_count
  FROM events GROUP BY 1, 2
) AS stored
WHERE event_counts.quarter_hour = stored.quarter_hour AND event_counts.site_id IS NOT DISTINCT FROM stored.site_id;

CREATE OR REPLACE FUNCTION update_event_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO event_counts AS counts (quarter_hour, site_id, event_count, entry_count, denial_count, alarm_count)
  SELECT date_bin('15 minutes', time, 'epoch'), site_id, count(*),
    count(*) FILTER (WHERE type = 'AccessGranted'),
    count(*) FILTER (WHERE type = 'AccessDenied'),
    count(*) FILTER (WHERE priority >= 2)
  FROM changed_rows GROUP BY 1, 2
  ON CONFLICT (quarter_hour, site_id) DO UPDATE SET
    event_count = counts.event_count + excluded.event_count,
    entry_count = counts.entry_count + excluded.entry_count,
    denial_count = counts.denial_count + excluded.denial_count,
    alarm_count = counts.alarm_count + excluded.alarm_count;
  RETURN NULL;
END;
$$;

-- Each card's latest granted event at each site, for one day. Like card_usage, it covers the events up to card_usage_position.
CREATE TABLE recent_entries (
  card_id uuid NOT NULL,
  site_id text NOT NULL,
  last_entry_at timestamptz(3) NOT NULL,
  PRIMARY KEY (card_id, site_id)
);

INSERT INTO recent_entries
SELECT card_id, site_id, least(max(time), now()) FROM events
WHERE type = 'AccessGranted' AND time > now() - interval '24 hours' AND card_id IS NOT NULL AND site_id IS NOT NULL
GROUP BY 1, 2;
