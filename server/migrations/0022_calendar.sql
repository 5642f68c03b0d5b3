-- Up Migration

-- target_ids holds site ids when kind is 'closed', otherwise door and floor ids.
CREATE TABLE calendar_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('closed', 'unlocked', 'cardsOnly')),
  target_ids text[] NOT NULL,
  first_date date,
  last_date date,
  starts_at timestamptz(3),
  ends_at timestamptz(3),
  revision integer NOT NULL DEFAULT 1,
  CHECK (
    (CASE WHEN kind = 'closed' THEN first_date <= last_date ELSE starts_at < ends_at END) IS TRUE
  )
);
