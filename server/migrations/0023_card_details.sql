-- Up Migration

ALTER TABLE cards
  ADD COLUMN department text,
  ADD COLUMN email text,
  ADD COLUMN notes text,
  ADD COLUMN suspension_reason text,
  -- 'HH:MM' at the site, on valid_from and on expires_on.
  ADD COLUMN valid_from_time text COLLATE "C" CHECK (valid_from_time IS NULL OR valid_from IS NOT NULL),
  ADD COLUMN expiry_time text COLLATE "C" CHECK (expiry_time IS NULL OR expires_on IS NOT NULL),
  -- A controller holds only dates, so it must not hold the card before valid_from_time or from expiry_time on.
  ADD COLUMN is_outside_times boolean NOT NULL DEFAULT false;

CREATE INDEX cards_department_index ON cards (department, search_name, id) INCLUDE (state, expires_on)
  WHERE department IS NOT NULL;
CREATE INDEX cards_with_times_index ON cards (expires_on)
  INCLUDE (id, state, valid_from, valid_from_time, expiry_time, is_outside_times)
  WHERE valid_from_time IS NOT NULL OR expiry_time IS NOT NULL;

-- The numbers that controllers may hold now. id is the card's.
CREATE VIEW card_credentials AS
  SELECT id, number_value, encrypted_pin, valid_from, expires_on
  FROM cards WHERE state = 'active' AND NOT is_outside_times;
