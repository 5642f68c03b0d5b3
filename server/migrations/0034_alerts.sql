-- Up Migration

-- A recipient is an e-mail address or the id of a webhook in the site file. A NULL filter matches everything.
CREATE TABLE alert_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  revision integer NOT NULL DEFAULT 1,
  name text NOT NULL,
  min_priority smallint NOT NULL CHECK (min_priority BETWEEN 0 AND 3),
  event_types text[],
  site_ids text[],
  door_ids text[],
  schedule jsonb,
  recipients text[] NOT NULL,
  escalation jsonb,
  language text NOT NULL
);

-- Written in the event's transaction. It has no foreign key, so that no rule write can block or fail an event.
CREATE TABLE alert_queue (
  rule_id uuid NOT NULL,
  step text NOT NULL CHECK (step IN ('initial', 'escalation')),
  event_id bigint NOT NULL,
  is_late boolean NOT NULL,
  is_deferred boolean NOT NULL,
  due_at timestamptz(3) NOT NULL,
  -- When due_at was set. NULL for an entry that is due at once.
  scheduled_at timestamptz(3)
);
CREATE INDEX alert_queue_due_index ON alert_queue (due_at);
CREATE INDEX alert_queue_scheduled_index ON alert_queue (scheduled_at) WHERE scheduled_at IS NOT NULL;

-- groups holds no cardholder's name, so erasing a cardholder needs no change here.
CREATE TABLE alert_messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  rule_id uuid NOT NULL REFERENCES alert_rules ON DELETE CASCADE,
  -- The rule's site_ids at created_at. A reader needs every one.
  site_ids text[],
  kind text NOT NULL,
  groups jsonb NOT NULL,
  event_count integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX alert_messages_rule_index ON alert_messages (rule_id, id);
CREATE INDEX alert_messages_time_index ON alert_messages (created_at);

CREATE TABLE alert_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  message_id bigint NOT NULL REFERENCES alert_messages ON DELETE CASCADE,
  recipient text NOT NULL,
  priority smallint NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'pending',
  attempt_count integer NOT NULL DEFAULT 0,
  cause text,
  http_status smallint,
  last_attempt_at timestamptz(3),
  retry_at timestamptz(3)
);
CREATE INDEX alert_deliveries_message_index ON alert_deliveries (message_id);
CREATE INDEX alert_deliveries_pending_index ON alert_deliveries (recipient) WHERE status = 'pending';

-- The failed attempts since a recipient's last success. It outlives the pruned messages.
CREATE TABLE alert_recipient_failures (
  rule_id uuid NOT NULL REFERENCES alert_rules ON DELETE CASCADE,
  recipient text NOT NULL,
  cause text NOT NULL,
  failure_count integer NOT NULL,
  has_failed_delivery boolean NOT NULL,
  first_failed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (rule_id, recipient)
);
