-- Up Migration

-- The comments that follow an alarm's acknowledgement: [{time, operatorName, comment}], oldest first.
ALTER TABLE events ADD COLUMN comments jsonb;
