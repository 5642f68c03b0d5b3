-- Up Migration

-- NULL until a start with a site file has stored it.
ALTER TABLE access_points ADD COLUMN relay_number integer;

-- The driver and the connection settings. A removed controller keeps them until `site remove` has emptied it.
ALTER TABLE controllers ADD COLUMN device jsonb;

-- The log position of each device as of the last start. controllers.last_event_index is the running one.
CREATE TABLE device_log_positions (
  device_key text PRIMARY KEY,
  last_event_index bigint NOT NULL
);

-- An entry moves here from access_level_entries while the site file lacks its door, floor or
-- schedule. The columns are copies, because another item may take over the same id.
CREATE TABLE disabled_level_entries (
  access_level_id uuid NOT NULL REFERENCES access_levels ON DELETE CASCADE,
  target_id text NOT NULL,
  target_type text NOT NULL,
  target_name text NOT NULL,
  site_id text NOT NULL REFERENCES sites,
  controller_id text NOT NULL,
  relay_number integer,
  schedule_id text NOT NULL,
  schedule_name text NOT NULL,
  -- The schedule's hours when it left the site file. NULL if it has not.
  removed_intervals jsonb,
  is_target_missing boolean NOT NULL,
  PRIMARY KEY (access_level_id, target_id)
);
