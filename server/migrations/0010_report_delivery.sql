-- Up Migration

-- pg-boss counts the attempts.
ALTER TABLE report_jobs
  DROP COLUMN attempt_count,
  -- True from the start of an SMTP attempt until its outcome is stored.
  ADD COLUMN is_sending boolean NOT NULL DEFAULT false;

UPDATE report_jobs SET is_sending = true WHERE status = 'running' AND file_byte_count IS NOT NULL;
