-- Up Migration

CREATE TABLE report_jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  operator_id uuid NOT NULL REFERENCES operators,
  requester_name text NOT NULL,
  type text NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL,
  format text NOT NULL CHECK (format IN ('pdf', 'csv', 'xlsx')),
  language text NOT NULL,
  recipients text[] NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'running', 'sent', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  error text,
  refused_recipients text[] NOT NULL DEFAULT '{}',
  row_count integer,
  -- Both are set while report_file_chunks holds the complete file.
  file_byte_count integer,
  file_expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK ((status = 'failed') = (error IS NOT NULL))
);
CREATE INDEX report_jobs_time_index ON report_jobs (created_at, id);
CREATE INDEX report_jobs_operator_index ON report_jobs (operator_id, created_at, id);
CREATE INDEX report_jobs_unfinished_index ON report_jobs (operator_id)
  WHERE status IN ('queued', 'running');

-- A file is stored in chunks so that no process holds all of it in memory.
CREATE TABLE report_file_chunks (
  report_job_id uuid NOT NULL REFERENCES report_jobs ON DELETE CASCADE,
  chunk_index integer NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (report_job_id, chunk_index)
);

-- Alarms are a small part of the events, and the alarm history reads a year of them.
CREATE INDEX events_alarm_index ON events (time, id) WHERE priority >= 2;
