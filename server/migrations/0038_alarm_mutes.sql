-- Up Migration

-- A row is deleted when its mute ends. The audit trail keeps the history.
CREATE TABLE alarm_mutes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source_id text NOT NULL,
  type text NOT NULL,
  source_name text NOT NULL,
  -- NULL for a controller that serves no site.
  site_ids text[],
  reason text NOT NULL,
  operator_name text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  UNIQUE (source_id, type)
);
