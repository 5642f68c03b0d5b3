-- Up Migration

CREATE INDEX events_alarm_group_index ON events (source_id, type, time, id)
  WHERE priority >= 2 AND acknowledged_at IS NULL;

CREATE SEQUENCE alarm_group_revision;

-- The unacknowledged alarms of one type at one source. Triggers keep it exact, so no read counts alarms.
-- A row stays at alarm_count 0, so that its id is stable and the publisher can read that change.
CREATE TABLE alarm_groups (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Drawn under the event writer lock, so values become visible in ascending order.
  revision bigint NOT NULL DEFAULT nextval('alarm_group_revision'),
  source_id text NOT NULL,
  type text NOT NULL,
  site_id text,
  priority smallint NOT NULL,
  -- Danger to life ranks above the other critical alarms.
  severity smallint GENERATED ALWAYS AS (
    CASE WHEN type = 'FireAlarm' THEN 5 WHEN type IN ('Duress', 'EmergencyAlarm') THEN 4 ELSE priority END
  ) STORED,
  alarm_count integer NOT NULL,
  -- The alarms of a blocked card that a controller admitted.
  granted_count integer NOT NULL DEFAULT 0,
  -- No alarm of the group has a higher id.
  max_event_id bigint NOT NULL,
  -- These three are NULL at alarm_count 0.
  first_time timestamptz(3),
  last_time timestamptz(3),
  latest_event_id bigint,
  UNIQUE NULLS NOT DISTINCT (source_id, type, site_id)
);
CREATE INDEX alarm_groups_revision_index ON alarm_groups (revision);
CREATE INDEX alarm_groups_order_index ON alarm_groups (severity, last_time, id) WHERE alarm_count > 0;

-- The trigger's argument is 1 to add changed_rows and -1 to subtract them.
CREATE FUNCTION update_alarm_groups() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO alarm_groups AS groups
    (source_id, type, site_id, priority, alarm_count, granted_count, max_event_id, first_time, last_time, latest_event_id)
  SELECT changes.*, earliest.time, latest.time, latest.id
  FROM (
    SELECT source_id, type, site_id, max(priority), count(*) * TG_ARGV[0]::integer AS alarm_count,
      count(details -> 'wasGranted') * TG_ARGV[0]::integer AS granted_count, max(id)
    FROM changed_rows WHERE priority >= 2 AND acknowledged_at IS NULL GROUP BY 1, 2, 3
  ) AS changes
  LEFT JOIN LATERAL (
    SELECT time FROM events
    WHERE source_id = changes.source_id AND type = changes.type AND site_id IS NOT DISTINCT FROM changes.site_id
      AND priority >= 2 AND acknowledged_at IS NULL
    ORDER BY time LIMIT 1
  ) AS earliest ON true
  LEFT JOIN LATERAL (
    SELECT time, id FROM events
    WHERE source_id = changes.source_id AND type = changes.type AND site_id IS NOT DISTINCT FROM changes.site_id
      AND priority >= 2 AND acknowledged_at IS NULL
    ORDER BY time DESC, id DESC LIMIT 1
  ) AS latest ON true
  ON CONFLICT (source_id, type, site_id) DO UPDATE SET
    revision = excluded.revision,
    priority = excluded.priority,
    alarm_count = groups.alarm_count + excluded.alarm_count,
    granted_count = groups.granted_count + excluded.granted_count,
    max_event_id = greatest(groups.max_event_id, excluded.max_event_id),
    first_time = excluded.first_time,
    last_time = excluded.last_time,
    latest_event_id = excluded.latest_event_id;
  RETURN NULL;
END;
$$;
CREATE TRIGGER alarms_inserted AFTER INSERT ON events
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_alarm_groups('1');
CREATE TRIGGER alarms_updated_from AFTER UPDATE ON events
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_alarm_groups('-1');
CREATE TRIGGER alarms_updated_to AFTER UPDATE ON events
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_alarm_groups('1');
CREATE TRIGGER alarms_deleted AFTER DELETE ON events
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_alarm_groups('-1');

INSERT INTO alarm_groups
  (source_id, type, site_id, priority, alarm_count, max_event_id, first_time, last_time, latest_event_id)
SELECT source_id, type, site_id, max(priority), count(*), max(id), min(time), max(time),
  (array_agg(id ORDER BY time DESC, id DESC))[1]
FROM events WHERE priority >= 2 AND acknowledged_at IS NULL GROUP BY 1, 2, 3;
