-- Up Migration

-- These tables mirror the site definition. A row that leaves the definition
-- gets is_removed = true, so that events and access levels keep their references.
-- reported_state is what the equipment last reported, and reported_at is when that changed.

CREATE TABLE sites (
  id text PRIMARY KEY,
  name text NOT NULL,
  is_removed boolean NOT NULL DEFAULT false
);

CREATE TABLE schedules (
  id text PRIMARY KEY,
  name text NOT NULL,
  intervals jsonb NOT NULL,
  is_removed boolean NOT NULL DEFAULT false
);

CREATE TABLE controllers (
  id text PRIMARY KEY,
  name text NOT NULL,
  last_event_index bigint,
  reported_state jsonb,
  reported_at timestamptz(3),
  is_removed boolean NOT NULL DEFAULT false
);

CREATE TABLE elevator_cabs (
  id text PRIMARY KEY,
  name text NOT NULL,
  site_id text NOT NULL REFERENCES sites,
  is_removed boolean NOT NULL DEFAULT false
);

-- A door or an elevator floor: one relay of a controller.
CREATE TABLE access_points (
  id text PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('door', 'floor')),
  name text NOT NULL,
  site_id text NOT NULL REFERENCES sites,
  controller_id text NOT NULL REFERENCES controllers,
  cab_id text REFERENCES elevator_cabs,
  -- NULL follows the unlock schedule.
  override_mode text CHECK (override_mode IN ('controlled', 'open')),
  unlock_until timestamptz(3),
  reported_state jsonb,
  reported_at timestamptz(3),
  is_removed boolean NOT NULL DEFAULT false
);

CREATE TABLE partitions (
  id text PRIMARY KEY,
  name text NOT NULL,
  site_id text NOT NULL REFERENCES sites,
  reported_state jsonb,
  reported_at timestamptz(3),
  is_removed boolean NOT NULL DEFAULT false
);

-- The primary key makes a repeated command id execute once.
CREATE TABLE commands (
  id text PRIMARY KEY,
  operator_id uuid NOT NULL REFERENCES operators,
  received_at timestamptz(3) NOT NULL
);

-- Active lockdowns only. Events and audit entries hold their history.
CREATE TABLE lockdowns (
  id uuid PRIMARY KEY,
  site_id text NOT NULL UNIQUE REFERENCES sites,
  started_at timestamptz(3) NOT NULL,
  started_by text NOT NULL
);
