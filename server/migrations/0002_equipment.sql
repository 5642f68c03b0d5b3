-- Up Migration

-- These tables mirror the site definition. A row that leaves the definition
-- gets is_removed = true, so that events and access levels keep their references.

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
  is_removed boolean NOT NULL DEFAULT false
);

CREATE TABLE partitions (
  id text PRIMARY KEY,
  name text NOT NULL,
  site_id text NOT NULL REFERENCES sites,
  is_removed boolean NOT NULL DEFAULT false
);
