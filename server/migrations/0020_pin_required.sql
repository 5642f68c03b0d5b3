-- Up Migration

-- A card without a PIN gets none of its grants at such an access point.
ALTER TABLE access_points ADD COLUMN is_pin_required boolean NOT NULL DEFAULT false;
