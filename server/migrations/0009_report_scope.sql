-- Up Migration

ALTER TABLE report_jobs
  -- The door and the cardholder that limit the report, with their names at the time of the request.
  ADD COLUMN scope jsonb NOT NULL DEFAULT '{}',
  -- What reading those names requires beyond the permissions of the report type.
  ADD COLUMN scope_permissions text[] NOT NULL DEFAULT '{}';
