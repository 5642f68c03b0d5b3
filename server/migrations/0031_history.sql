-- Up Migration

-- A live row stores since when it has held. Triggers copy it to an ended_* table when it changes or is
-- deleted, so an insert writes no history. Each *_history view joins both, with the range [started_at, ended_at).

-- The server's clock where the transaction has set it, as in events and audit entries.
CREATE FUNCTION get_change_time() RETURNS timestamptz LANGUAGE sql STABLE
  RETURN coalesce(nullif(current_setting('lintel.change_time', true), '')::timestamptz, now())::timestamptz(3);

-- Ignores case, accents and apostrophes, with the same letters as splitSearchWords.
-- Each step is skipped once the text is ASCII, because a bulk change folds 10,000 audit entries.
CREATE FUNCTION fold_search_text(input text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  IF octet_length(input) > length(input) THEN
    input := regexp_replace(
      normalize(replace(input, '´', ''), NFKD),
      '[’‘ʼʻ\u00ad\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u0640\u064b-\u065f\u0670\u093c\u200c\u200d]', '', 'g'
    );
  END IF;
  input := lower(replace(replace(input, '''', ''), '`', ''));
  IF octet_length(input) > length(input) THEN
    input := translate(input, U&'ðđħıłøς\0629\0649\06a9\06cc', U&'ddhiloσ\0647\064a\0643\064a');
    input := normalize(replace(replace(replace(replace(input, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th'), NFC);
  END IF;
  RETURN input;
END;
$$;

ALTER TABLE cards ADD COLUMN version_started_at timestamptz(3) NOT NULL DEFAULT get_change_time();
ALTER TABLE card_access_levels ADD COLUMN assigned_at timestamptz(3) NOT NULL DEFAULT get_change_time();
ALTER TABLE access_level_entries ADD COLUMN granted_at timestamptz(3) NOT NULL DEFAULT get_change_time();

-- E-mail addresses and notes have no history.
CREATE TABLE ended_card_versions (
  card_id uuid NOT NULL,
  number text COLLATE "C" NOT NULL,
  first_name text NOT NULL,
  last_name text NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  department text,
  state text NOT NULL,
  valid_from date,
  valid_from_time text COLLATE "C",
  expires_on date,
  expiry_time text COLLATE "C",
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  -- True for the last version of a deleted card, whose range may be empty.
  is_deleted boolean NOT NULL
);
CREATE INDEX ended_card_versions_card_index ON ended_card_versions (card_id, ended_at);
CREATE INDEX ended_card_versions_deleted_index ON ended_card_versions (search_name, card_id) INCLUDE (number)
  WHERE is_deleted;

CREATE TABLE ended_assignments (
  card_id uuid NOT NULL,
  access_level_id uuid NOT NULL,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  -- The card's latest, as in card_access_levels, so that an index lists a level's former members by name.
  search_name text COLLATE "C" NOT NULL
);
CREATE INDEX ended_assignments_card_index ON ended_assignments (card_id);
CREATE INDEX ended_assignments_level_index ON ended_assignments (access_level_id, ended_at);
CREATE INDEX ended_assignments_name_index ON ended_assignments (access_level_id, search_name, card_id)
  INCLUDE (started_at, ended_at);

CREATE TABLE ended_grants (
  access_level_id uuid NOT NULL,
  access_point_id text NOT NULL,
  schedule_name text NOT NULL,
  -- NULL when the audit trail names a schedule that no longer has that name.
  intervals jsonb,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL
);
CREATE INDEX ended_grants_access_point_index ON ended_grants (access_point_id, ended_at);
CREATE INDEX access_level_entries_access_point_index ON access_level_entries (access_point_id);

CREATE TABLE ended_level_names (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  access_level_id uuid NOT NULL,
  name text NOT NULL,
  ended_at timestamptz(3) NOT NULL
);
CREATE INDEX ended_level_names_level_index ON ended_level_names (access_level_id, ended_at);

-- At most one row: before this time, the audit trail names level entries that match no door or floor.
CREATE TABLE grant_history_start (started_at timestamptz(3) NOT NULL);

CREATE VIEW card_history AS
  SELECT id AS card_id, number, first_name, last_name, search_name, department, state, valid_from, valid_from_time,
    expires_on, expiry_time, version_started_at AS started_at, 'infinity'::timestamptz(3) AS ended_at, email, notes
  FROM cards
  UNION ALL
  SELECT card_id, number, first_name, last_name, search_name, department, state, valid_from, valid_from_time,
    expires_on, expiry_time, started_at, ended_at, NULL, NULL
  FROM ended_card_versions;

CREATE VIEW assignment_history AS
  SELECT card_id, access_level_id, assigned_at AS started_at, 'infinity'::timestamptz(3) AS ended_at
  FROM card_access_levels
  UNION ALL
  SELECT card_id, access_level_id, started_at, ended_at FROM ended_assignments;

CREATE VIEW grant_history AS
  SELECT access_level_id, access_point_id, schedules.name AS schedule_name, intervals,
    granted_at AS started_at, 'infinity'::timestamptz(3) AS ended_at
  FROM access_level_entries JOIN schedules ON schedules.id = schedule_id
  UNION ALL
  SELECT access_level_id, access_point_id, schedule_name, intervals, started_at, ended_at FROM ended_grants;

-- The name of every level, deleted ones included, just before end_time. A level deleted earlier has its last name.
CREATE FUNCTION list_level_names(end_time timestamptz) RETURNS TABLE (access_level_id uuid, name text)
LANGUAGE sql STABLE AS $$
  SELECT DISTINCT ON (access_level_id) access_level_id, name
  FROM (
    SELECT id, access_level_id, name, ended_at FROM ended_level_names
    UNION ALL SELECT NULL, id, name, 'infinity' FROM access_levels
  ) AS names
  ORDER BY access_level_id, CASE WHEN ended_at >= end_time THEN ended_at END, id DESC
$$;

-- The backfill. An audit entry holds names rather than ids, and none precedes the first.

CREATE TEMPORARY TABLE audit_start AS
  SELECT coalesce(min(time), now()) AS first_time FROM audit_entries;

CREATE TEMPORARY TABLE audited_changes AS
  SELECT id, time, area, target_id::uuid, site_ids, before, after FROM audit_entries
  WHERE target_id ~ '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' AND (
    action IN ('createCard', 'importCard', 'updateCard', 'replaceCard', 'reportCardFound', 'deleteCard')
      AND coalesce(before, after) ?& '{number, firstName, lastName, state}'
    OR action IN ('createAccessLevel', 'updateAccessLevel', 'deleteAccessLevel')
      AND coalesce(before, after) ?& '{name, entries}'
  );
ANALYZE audited_changes;

CREATE TEMPORARY TABLE level_renames AS
  SELECT id, time, target_id AS access_level_id, before ->> 'name' AS name FROM audited_changes
  WHERE area = 'levels' AND before IS NOT NULL AND before -> 'name' IS DISTINCT FROM after -> 'name';
CREATE INDEX ON level_renames (name, id);
INSERT INTO ended_level_names (access_level_id, name, ended_at)
SELECT access_level_id, name, time FROM level_renames ORDER BY id;

CREATE TEMPORARY TABLE card_changes AS
  SELECT target_id AS card_id, time, before, after IS NULL AS is_deleted,
    lag(time, 1, first_time) OVER (PARTITION BY target_id ORDER BY id) AS previous_time
  FROM audited_changes, audit_start
  WHERE area = 'cards' AND EXISTS (
    SELECT FROM unnest(
      '{number, firstName, lastName, department, state, validFrom, validFromTime, expiresOn, expiryTime}'::text[]
    ) AS field WHERE before ->> field IS DISTINCT FROM after ->> field
  );

INSERT INTO ended_card_versions
SELECT card_id, before ->> 'number', before ->> 'firstName', before ->> 'lastName',
  fold_search_text(translate(concat(before ->> 'lastName', ' ', before ->> 'firstName'), '-', ' ')),
  before ->> 'department', before ->> 'state', (before ->> 'validFrom')::date, before ->> 'validFromTime',
  (before ->> 'expiresOn')::date, before ->> 'expiryTime', least(previous_time, time), time, is_deleted
FROM card_changes WHERE before IS NOT NULL AND (previous_time < time OR is_deleted);

UPDATE cards SET version_started_at = coalesce(last_time, first_time)
FROM cards AS stored
LEFT JOIN (SELECT card_id, max(time) AS last_time FROM card_changes GROUP BY 1) AS changes ON card_id = stored.id
CROSS JOIN audit_start
WHERE cards.id = stored.id;

-- A name belonged to the level that next gave it up, or else to the level that has it now.
CREATE TEMPORARY TABLE assignment_changes AS
  SELECT card_id, access_level_id, time, is_added,
    lag(time, 1, first_time) OVER (PARTITION BY card_id, access_level_id ORDER BY id) AS previous_time
  FROM (
    SELECT change.id, target_id AS card_id, time, is_added, coalesce(
      (SELECT access_level_id FROM level_renames WHERE name = level_name AND id > change.id ORDER BY id LIMIT 1),
      access_levels.id
    ) AS access_level_id
    FROM audited_changes AS change
    CROSS JOIN LATERAL (
      VALUES (true, after -> 'accessLevels', before -> 'accessLevels'), (false, before -> 'accessLevels', after -> 'accessLevels')
    ) AS sides (is_added, names, other_names)
    CROSS JOIN jsonb_array_elements_text(names) AS level_name
    LEFT JOIN access_levels ON access_levels.name = level_name
    WHERE area = 'cards' AND NOT coalesce(other_names ? level_name, false)
  ) AS changes, audit_start
  WHERE access_level_id IS NOT NULL;

INSERT INTO ended_assignments
SELECT card_id, access_level_id, previous_time, time, search_name
FROM assignment_changes JOIN (
  SELECT id AS card_id, search_name FROM cards
  UNION ALL SELECT card_id, search_name FROM ended_card_versions WHERE is_deleted
) AS latest USING (card_id)
WHERE NOT is_added AND previous_time < time;

UPDATE card_access_levels AS assignment SET assigned_at = coalesce(last_time, first_time)
FROM card_access_levels AS stored
LEFT JOIN (
  SELECT card_id, access_level_id, max(time) AS last_time FROM assignment_changes GROUP BY 1, 2
) AS changes USING (card_id, access_level_id)
CROSS JOIN audit_start
WHERE (assignment.card_id, assignment.access_level_id) = (stored.card_id, stored.access_level_id);

-- Each entry of each version of a level, as the label "Door (Schedule)". ended_at is NULL in the current version.
CREATE TEMPORARY TABLE entry_labels AS
  WITH level_changes AS (
    SELECT *, lead(time) OVER by_level AS next_time, lead(before) OVER by_level AS next_before,
      row_number() OVER by_level = 1 AS is_first
    FROM audited_changes WHERE area = 'levels' WINDOW by_level AS (PARTITION BY target_id ORDER BY id)
  )
  SELECT row_number() OVER () AS label_id, target_id AS access_level_id, site_ids, started_at, ended_at, label,
    count(*) AS label_count, coalesce(next_snapshot -> 'entries' ? label, false) AS is_kept
  FROM (
    SELECT target_id, site_ids, time, next_time, after, next_before FROM level_changes
    UNION ALL
    SELECT target_id, site_ids, first_time, time, before, before FROM level_changes, audit_start WHERE is_first
  ) AS versions (target_id, site_ids, started_at, ended_at, snapshot, next_snapshot)
  CROSS JOIN jsonb_array_elements_text(snapshot -> 'entries') AS label
  GROUP BY target_id, site_ids, started_at, ended_at, label, is_kept;

-- Events and commands keep the former names of a renamed door or floor.
CREATE TEMPORARY TABLE label_candidates AS
  WITH names (access_point_id, name) AS MATERIALIZED (
    SELECT id, name FROM access_points
    UNION SELECT DISTINCT source_id, source_name FROM events WHERE source_type IN ('door', 'floor')
    UNION SELECT target_id, target_name FROM audit_entries WHERE area IN ('doors', 'elevators')
  )
  SELECT label, access_point_id, substr(label, length(name) + 3, length(label) - length(name) - 3) AS schedule_name
  FROM (SELECT DISTINCT label FROM entry_labels) AS labels JOIN names ON starts_with(label, name || ' (');
ANALYZE entry_labels, label_candidates;

-- A label that fits several access points equally well matches none, unless the level lists it that often.
CREATE TEMPORARY TABLE label_matches AS
  SELECT * FROM (
    SELECT *, count(*) OVER (PARTITION BY label_id) AS match_count FROM (
      SELECT entry_labels.*, access_point_id, site_id, schedule_name, rank() OVER (
        PARTITION BY label_id
        ORDER BY schedule_name IN (SELECT name FROM schedules) DESC, length(schedule_name),
          coalesce(site_id = ANY(site_ids), true) DESC,
          (access_level_id, access_point_id) IN (SELECT access_level_id, access_point_id FROM access_level_entries) DESC
      ) AS match_rank
      FROM entry_labels JOIN label_candidates USING (label) JOIN access_points ON access_points.id = access_point_id
    ) AS ranked WHERE match_rank = 1
  ) AS best WHERE match_count = label_count;

INSERT INTO grant_history_start
SELECT max(ended_at) FROM entry_labels WHERE label_id NOT IN (SELECT label_id FROM label_matches)
HAVING max(ended_at) IS NOT NULL;

-- The current version's entries come from access_grants. An entry that the site file disabled ends with its alarm.
CREATE TEMPORARY TABLE grant_ranges AS
  SELECT access_level_id, access_point_id, schedule_name, unnest(range_agg(tstzrange(started_at, ended_at))) AS time_range
  FROM (
    SELECT access_level_id, access_point_id, schedule_name, started_at, least(ended_at, now(), (
      SELECT min(time) FROM events
      WHERE NOT is_kept AND type = 'LevelEntriesDisabled' AND time >= started_at
        AND (source_id = access_point_id OR source_id = label_matches.site_id AND details ->> 'scheduleName' = schedule_name)
    )) AS ended_at
    FROM label_matches
    WHERE ended_at IS NOT NULL
      OR (access_level_id, access_point_id) NOT IN (SELECT access_level_id, access_point_id FROM access_grants)
    UNION ALL
    SELECT access_level_id, access_point_id, schedules.name, coalesce(last_time, first_time), NULL
    FROM access_grants JOIN schedules ON schedules.id = schedule_id
    LEFT JOIN (
      SELECT target_id, max(time) AS last_time FROM audited_changes WHERE area = 'levels' GROUP BY 1
    ) AS changes ON target_id = access_level_id
    CROSS JOIN audit_start
  ) AS ranges
  WHERE ended_at IS NULL OR started_at < ended_at
  GROUP BY 1, 2, 3;

INSERT INTO ended_grants
SELECT access_level_id, access_point_id, schedule_name,
  (SELECT intervals FROM schedules WHERE name = schedule_name ORDER BY is_removed LIMIT 1),
  lower(time_range), upper(time_range)
FROM grant_ranges WHERE NOT upper_inf(time_range);

UPDATE access_level_entries AS entry SET granted_at = lower(time_range) FROM grant_ranges AS ranges
WHERE upper_inf(time_range)
  AND (entry.access_level_id, entry.access_point_id) = (ranges.access_level_id, ranges.access_point_id);

DROP TABLE audit_start, audited_changes, level_renames, card_changes, assignment_changes,
  entry_labels, label_candidates, label_matches, grant_ranges;

-- The triggers. A range never ends before its start, even after the clock has stepped back.

CREATE FUNCTION start_card_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version_started_at := greatest(get_change_time(), OLD.version_started_at);
  RETURN NEW;
END;
$$;
CREATE TRIGGER cards_version_changed
  BEFORE UPDATE OF number, first_name, last_name, department, state, valid_from, valid_from_time, expires_on, expiry_time
  ON cards FOR EACH ROW
  WHEN (
    (OLD.number, OLD.first_name, OLD.last_name, OLD.department, OLD.state,
      OLD.valid_from, OLD.valid_from_time, OLD.expires_on, OLD.expiry_time)
    IS DISTINCT FROM (NEW.number, NEW.first_name, NEW.last_name, NEW.department, NEW.state,
      NEW.valid_from, NEW.valid_from_time, NEW.expires_on, NEW.expiry_time)
  ) EXECUTE FUNCTION start_card_version();

-- One insert for a whole statement. LIMIT keeps the join an index lookup, whatever row count the cached plan expects.
CREATE FUNCTION end_card_versions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ended_card_versions
  SELECT id, number, first_name, last_name, search_name, department, state, valid_from, valid_from_time, expires_on,
    expiry_time, version_started_at, coalesce(next_started_at, greatest(get_change_time(), version_started_at)),
    TG_OP = 'DELETE'
  FROM old_rows LEFT JOIN LATERAL (
    SELECT version_started_at AS next_started_at FROM cards WHERE id = old_rows.id LIMIT 1
  ) AS next_version ON true
  WHERE TG_OP = 'DELETE' OR version_started_at < next_started_at;
  RETURN NULL;
END;
$$;
CREATE TRIGGER cards_version_ended AFTER UPDATE ON cards
  REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION end_card_versions();
CREATE TRIGGER cards_version_deleted AFTER DELETE ON cards
  REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION end_card_versions();

CREATE FUNCTION end_assignments() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change_time timestamptz := get_change_time();
BEGIN
  INSERT INTO ended_assignments
  SELECT card_id, access_level_id, assigned_at, change_time, search_name FROM deleted_rows WHERE assigned_at < change_time;
  RETURN NULL;
END;
$$;
CREATE TRIGGER card_access_levels_ended AFTER DELETE ON card_access_levels
  REFERENCING OLD TABLE AS deleted_rows FOR EACH STATEMENT EXECUTE FUNCTION end_assignments();

CREATE FUNCTION rename_ended_assignments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE ended_assignments SET search_name = NEW.search_name WHERE card_id = NEW.id;
  RETURN NULL;
END;
$$;
CREATE TRIGGER cards_search_name_changed AFTER UPDATE OF search_name ON cards FOR EACH ROW
  WHEN (OLD.search_name <> NEW.search_name) EXECUTE FUNCTION rename_ended_assignments();

CREATE FUNCTION end_grants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ended_grants
  SELECT access_level_id, access_point_id, name, intervals, granted_at, get_change_time()
  FROM deleted_rows JOIN schedules ON schedules.id = schedule_id WHERE granted_at < get_change_time();
  RETURN NULL;
END;
$$;
CREATE TRIGGER access_level_entries_ended AFTER DELETE ON access_level_entries
  REFERENCING OLD TABLE AS deleted_rows FOR EACH STATEMENT EXECUTE FUNCTION end_grants();

CREATE FUNCTION end_schedule_grants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ended_grants
  SELECT access_level_id, access_point_id, OLD.name, OLD.intervals, granted_at, get_change_time()
  FROM access_level_entries WHERE schedule_id = OLD.id AND granted_at < get_change_time();
  UPDATE access_level_entries SET granted_at = get_change_time()
  WHERE schedule_id = OLD.id AND granted_at < get_change_time();
  RETURN NULL;
END;
$$;
CREATE TRIGGER schedules_changed AFTER UPDATE ON schedules FOR EACH ROW
  WHEN ((OLD.name, OLD.intervals) IS DISTINCT FROM (NEW.name, NEW.intervals)) EXECUTE FUNCTION end_schedule_grants();

CREATE FUNCTION end_level_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ended_level_names (access_level_id, name, ended_at) VALUES (OLD.id, OLD.name, get_change_time());
  RETURN NULL;
END;
$$;
CREATE TRIGGER access_levels_renamed AFTER UPDATE OF name ON access_levels FOR EACH ROW
  WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION end_level_name();
CREATE TRIGGER access_levels_deleted AFTER DELETE ON access_levels FOR EACH ROW EXECUTE FUNCTION end_level_name();

-- A cardholder's last entry at one door or floor.
CREATE INDEX events_entry_index ON events (card_id, source_id, time) WHERE type = 'AccessGranted';

ANALYZE ended_card_versions, ended_assignments, ended_grants, cards, card_access_levels;
