-- Up Migration

ALTER TABLE events ADD COLUMN site_id text;

-- An operator needs every one of these sites. NULL is the whole installation, and '{}' is shared by all sites.
ALTER TABLE audit_entries ADD COLUMN site_ids text[];
ALTER TABLE report_jobs ADD COLUMN site_ids text[];

-- The sites of the entries, disabled ones included. Set with door_count.
ALTER TABLE access_levels ADD COLUMN site_ids text[] NOT NULL DEFAULT '{}';

CREATE FUNCTION pg_temp.find_event_site_id(event_id text) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT site_id FROM events WHERE id = event_id::bigint);
END;
$$;

-- ALTER COLUMN TYPE rewrites a table once and builds its indexes in bulk, which an UPDATE of every row
-- does not. It fires no trigger, so the append-only trigger of audit_entries stays in place.
DO $$
DECLARE
  site_ids_by_source jsonb;
  site_ids_by_camera jsonb;
BEGIN
  -- A controller that serves several sites is left out.
  SELECT jsonb_object_agg(id, site_id) INTO site_ids_by_source FROM (
    SELECT id, site_id FROM access_points
    UNION ALL SELECT id, site_id FROM partitions
    UNION ALL SELECT id, id FROM sites
    UNION ALL SELECT controller_id, min(site_id) FROM access_points GROUP BY 1 HAVING count(DISTINCT site_id) = 1
  ) AS sources;
  EXECUTE format(
    'ALTER TABLE events ALTER COLUMN site_id TYPE text USING %L::jsonb ->> source_id', site_ids_by_source
  );

  -- Only the site file lists the cameras, so a camera gets the site of its events.
  SELECT jsonb_object_agg(camera_id, site_id) INTO site_ids_by_camera FROM (
    SELECT camera_id, min(site_id) AS site_id FROM events WHERE camera_id IS NOT NULL
    GROUP BY 1 HAVING count(DISTINCT site_id) = 1
  ) AS cameras;
  EXECUTE format(
    $sql$ALTER TABLE audit_entries ALTER COLUMN site_ids TYPE text[] USING CASE
      WHEN area = 'cards' THEN '{}'
      ELSE nullif(ARRAY[CASE
        WHEN area IN ('doors', 'elevators', 'intrusion', 'lockdown', 'equipment') THEN %L::jsonb ->> target_id
        WHEN area = 'video' THEN %L::jsonb ->> target_id
        WHEN area = 'events' THEN pg_temp.find_event_site_id(target_id)
      END], '{NULL}')
    END$sql$,
    site_ids_by_source, site_ids_by_camera
  );
END;
$$;
DROP FUNCTION pg_temp.find_event_site_id;

CREATE INDEX events_site_index ON events (site_id, time, id);
CREATE INDEX events_site_and_type_index ON events (site_id, type, time, id);
-- Doors are most of a site's events, so events_site_index serves them.
CREATE INDEX events_site_and_source_type_index ON events (site_id, source_type, time, id)
  WHERE source_type <> 'door';
CREATE INDEX events_site_unacknowledged_index ON events (site_id, time, id)
  WHERE priority >= 2 AND acknowledged_at IS NULL;
CREATE INDEX audit_entries_site_index ON audit_entries (site_ids, area, time, id) WHERE site_ids IS NOT NULL;
ANALYZE events, audit_entries;

TRUNCATE event_counts;
ALTER TABLE event_counts
  DROP CONSTRAINT event_counts_pkey,
  ADD COLUMN site_id text,
  ADD CONSTRAINT event_counts_key UNIQUE NULLS NOT DISTINCT (quarter_hour, site_id);
INSERT INTO event_counts (quarter_hour, site_id, event_count)
SELECT date_bin('15 minutes', time, 'epoch'), site_id, count(*) FROM events GROUP BY 1, 2;

CREATE OR REPLACE FUNCTION update_event_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO event_counts AS counts (quarter_hour, site_id, event_count)
  SELECT date_bin('15 minutes', time, 'epoch'), site_id, count(*) FROM changed_rows GROUP BY 1, 2
  ON CONFLICT (quarter_hour, site_id) DO UPDATE SET event_count = counts.event_count + excluded.event_count;
  RETURN NULL;
END;
$$;
