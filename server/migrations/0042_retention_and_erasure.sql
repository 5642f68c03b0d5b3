-- Up Migration

-- One row.
CREATE TABLE event_retention (
  -- Events before this time may have been deleted. NULL until the first deletion.
  retained_from timestamptz(3),
  -- The time from which the retention period is counted back. NULL while retention is off.
  reference_time timestamptz(3),
  -- The highest change_sequence of a deleted event, so that the latest sequence never falls.
  max_deleted_sequence bigint NOT NULL DEFAULT 0
);
INSERT INTO event_retention DEFAULT VALUES;

CREATE FUNCTION get_erased_name() RETURNS text LANGUAGE sql IMMUTABLE RETURN 'Erased cardholder';

-- Every name and e-mail address that the card has had, until it is erased.
CREATE FUNCTION list_cardholder_values(target_card_id uuid) RETURNS TABLE (first_name text, last_name text, email text)
LANGUAGE sql STABLE AS $$
  SELECT * FROM (
    SELECT first_name, last_name, NULL FROM ended_card_versions WHERE card_id = target_card_id
    UNION
    SELECT snapshot ->> 'firstName', snapshot ->> 'lastName', snapshot ->> 'email'
    FROM audit_entries, unnest(ARRAY[before, after]) AS snapshot WHERE target_id = target_card_id::text
  ) AS stored (first_name, last_name, email)
  WHERE first_name || ' ' || last_name <> get_erased_name()
$$;

-- A regular expression for the holder in free text, or NULL when nothing can match. In the card's own records it
-- also matches a first or last name alone. Elsewhere it leaves out a name that a current card has.
CREATE FUNCTION create_cardholder_pattern(target_card_id uuid, is_own_record boolean) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT format('(?<!%1$s)(%2$s)(?!%1$s)',
    -- The Latin, Greek, Cyrillic and Armenian letters. Other scripts attach particles to a name, or have no spaces.
    '[A-Za-z\u00c0-\u024f\u0370-\u058f\u1e00-\u1fff]',
    string_agg(regexp_replace(term, '([!-/:-@[-`{-~])', '\\\1', 'g'), '|'))
  FROM list_cardholder_values(target_card_id) AS holder, unnest(
    ARRAY[first_name || ' ' || last_name, last_name || ' ' || first_name, last_name || ', ' || first_name,
      last_name || first_name, email] || CASE WHEN is_own_record THEN ARRAY[first_name, last_name] END
  ) AS term
  WHERE length(term) > 1 AND (is_own_record
    OR NOT EXISTS (SELECT FROM cards WHERE (first_name, last_name) = (holder.first_name, holder.last_name)))
  HAVING count(*) > 0
$$;

CREATE FUNCTION erase_matches(input text, pattern text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN coalesce(regexp_replace(input, pattern, get_erased_name(), 'gi'), input);

CREATE FUNCTION erase_field_matches(fields jsonb, field text, pattern text) RETURNS jsonb LANGUAGE sql IMMUTABLE
  RETURN coalesce(jsonb_set(fields, ARRAY[field], to_jsonb(erase_matches(fields ->> field, pattern))), fields);

CREATE FUNCTION erase_card_snapshot(snapshot jsonb) RETURNS jsonb LANGUAGE sql IMMUTABLE
  RETURN snapshot - '{department, email, notes, suspensionReason}'::text[] || CASE WHEN snapshot ? 'firstName'
    THEN jsonb_build_object('firstName', split_part(get_erased_name(), ' ', 1), 'lastName', split_part(get_erased_name(), ' ', 2))
    ELSE '{}' END;

-- The only writer that the trigger of audit_entries admits. It takes no values, so it can change nothing but the
-- personal values of a deleted card. It reads the names from the entries, so the card's own come last.
CREATE FUNCTION erase_audit_values(target_card_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  own_pattern text := create_cardholder_pattern(target_card_id, true);
  other_pattern text := create_cardholder_pattern(target_card_id, false);
  full_names text[] := ARRAY(SELECT first_name || ' ' || last_name FROM list_cardholder_values(target_card_id));
  erased_name jsonb := to_jsonb(get_erased_name());
BEGIN
  IF NOT EXISTS (SELECT FROM ended_card_versions WHERE card_id = target_card_id AND is_deleted) THEN
    RAISE EXCEPTION 'Card % is not deleted', target_card_id;
  END IF;

  UPDATE audit_entries SET after = erase_field_matches(after, 'comment', own_pattern)
  WHERE area = 'events' AND after ->> 'comment' ~* own_pattern
    AND target_id IN (SELECT id::text FROM events WHERE card_id = target_card_id AND priority >= 2);
  UPDATE audit_entries SET
    before = erase_field_matches(before, 'muteReason', other_pattern),
    after = erase_field_matches(erase_field_matches(after, 'comment', other_pattern), 'muteReason', other_pattern)
  WHERE area = 'events' AND concat_ws(' ', after ->> 'comment', before ->> 'muteReason', after ->> 'muteReason') ~* other_pattern;

  -- A name that was typed, and not that of another card, which may contain this one.
  UPDATE audit_entries SET target_name = erase_matches(target_name, other_pattern)
  WHERE area = 'rollCalls' AND target_name ~* other_pattern
    AND target_id IN (SELECT target_id FROM audit_entries WHERE area = 'rollCalls' AND action = 'addRollCallPerson');

  -- A file name has the cardholder before its dates. A deleted schedule has left only the name in its entries.
  WITH scopes AS (
    SELECT id::text, scope -> 'cardholder' ->> 'cardId' = target_card_id::text AS is_own
    FROM (SELECT id, scope FROM report_jobs UNION ALL SELECT id, scope FROM report_schedules) AS requests
    WHERE scope ? 'cardholder'
  )
  UPDATE audit_entries SET
    target_name = regexp_replace(target_name, '_.*(_[0-9-]{10}_[0-9-]{10}\.[a-z]+)$', '\1'),
    before = jsonb_set(before, '{cardholder}', erased_name, false),
    after = jsonb_set(after, '{cardholder}', erased_name, false)
  WHERE area = 'reports' AND (
    target_id IN (SELECT id FROM scopes WHERE is_own)
    OR coalesce(after, before) ->> 'cardholder' = ANY(full_names) AND target_id NOT IN (SELECT id FROM scopes)
  );

  UPDATE audit_entries
  SET target_name = get_erased_name(), before = erase_card_snapshot(before), after = erase_card_snapshot(after)
  WHERE target_id = target_card_id::text;
END;
$$;

CREATE OR REPLACE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  call_stack text;
BEGIN
  -- Unlike a setting, the call stack cannot stay switched on for other statements.
  GET DIAGNOSTICS call_stack = PG_CONTEXT;
  IF TG_OP = 'UPDATE' AND TG_TABLE_NAME = 'audit_entries' AND call_stack LIKE '%erase_audit_values(uuid)%' THEN
    RETURN NULL;
  END IF;
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END;
$$;
