-- Up Migration

-- The last observed state of the panel, the cameras, the recorder and the mail server, so that changed_at survives a restart.
CREATE TABLE equipment_states (
  id text PRIMARY KEY,
  state text NOT NULL,
  changed_at timestamptz(3) NOT NULL
);
