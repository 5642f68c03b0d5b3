-- Up Migration

ALTER TABLE access_levels ADD COLUMN is_responder boolean NOT NULL DEFAULT false;

CREATE OR REPLACE VIEW access_grants AS
  SELECT entry.access_level_id, entry.access_point_id, entry.schedule_id,
    access_points.type AS access_point_type, access_points.controller_id, schedules.intervals,
    (SELECT is_responder FROM access_levels WHERE id = entry.access_level_id) AS is_responder
  FROM access_level_entries AS entry
  JOIN access_points ON access_points.id = entry.access_point_id
  JOIN schedules ON schedules.id = entry.schedule_id
  WHERE NOT access_points.is_removed AND NOT schedules.is_removed;

ALTER TABLE lockdowns ADD COLUMN card_policy text NOT NULL DEFAULT 'allValid'
  CHECK (card_policy IN ('allValid', 'respondersOnly'));

-- From the end of a responders-only lockdown until the controller has been read back.
ALTER TABLE access_points ADD COLUMN is_card_restore_pending boolean NOT NULL DEFAULT false;

-- The value of device (JSON null without one) when a reconciliation last ended. While
-- they differ, the controller may hold cards that no restriction reaches.
ALTER TABLE controllers ADD COLUMN reconciled_device jsonb;
