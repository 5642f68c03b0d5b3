-- Up Migration

CREATE TABLE report_schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  operator_id uuid NOT NULL REFERENCES operators,
  type text NOT NULL,
  frequency text NOT NULL CHECK (frequency IN ('daily', 'weekly', 'monthly')),
  -- As in report_jobs, with the names of the latest run.
  scope jsonb NOT NULL,
  scope_permissions text[] NOT NULL,
  format text NOT NULL CHECK (format IN ('pdf', 'csv', 'xlsx')),
  language text NOT NULL,
  recipients text[] NOT NULL,
  is_paused boolean NOT NULL DEFAULT false,
  -- The first day of the earliest period without a job. It advances in the transaction that inserts the job.
  next_period_start date NOT NULL,
  last_job_id uuid REFERENCES report_jobs ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX report_schedules_operator_index ON report_schedules (operator_id);

-- Set for the job of a schedule. Not a reference, because the job outlives its schedule.
ALTER TABLE report_jobs ADD COLUMN frequency text;
