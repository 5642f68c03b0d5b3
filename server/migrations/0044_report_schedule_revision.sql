-- Up Migration

ALTER TABLE report_schedules ADD COLUMN revision integer NOT NULL DEFAULT 1;
