-- Up Migration

-- The names that an entry concerns: its subject, also before a rename, and the levels or doors that it added or removed.
CREATE FUNCTION list_audit_names(target_name text, before jsonb, after jsonb) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  search_text text := concat_ws(' ', target_name, after ->> 'number', after ->> 'door', after ->> 'cardholder');
  field text;
  old_names jsonb;
  new_names jsonb;
BEGIN
  IF before IS NOT NULL THEN
    FOREACH field IN ARRAY '{firstName, lastName, number, name}'::text[] LOOP
      search_text := concat_ws(' ', search_text, nullif(before ->> field, after ->> field));
    END LOOP;
  END IF;
  FOREACH field IN ARRAY '{accessLevels, entries, targets}'::text[] LOOP
    old_names := before -> field;
    new_names := after -> field;
    CONTINUE WHEN old_names IS NOT DISTINCT FROM new_names;
    IF jsonb_typeof(old_names) = 'array' AND jsonb_typeof(new_names) = 'array' THEN
      search_text := concat_ws(' ', search_text, (
        SELECT string_agg(name, ' ') FROM jsonb_array_elements_text(old_names || new_names) AS name
        WHERE NOT (old_names ? name AND new_names ? name)
      ));
    ELSE
      search_text := concat_ws(' ', search_text, old_names #>> '{}', new_names #>> '{}');
    END IF;
  END LOOP;
  RETURN search_text;
END;
$$;

ALTER TABLE audit_entries ADD COLUMN search_text text COLLATE "C"
  GENERATED ALWAYS AS (fold_search_text(list_audit_names(target_name, before, after))) STORED;
CREATE INDEX audit_entries_search_index ON audit_entries USING gin (search_text gin_trgm_ops);
ANALYZE audit_entries;

-- PostgreSQL delivers a notification at the commit, whichever process wrote the entry. The payload is
-- site_ids as JSON, with one site at a time, which keeps it within the size limit.
CREATE FUNCTION notify_audit_sites(site_ids text[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF cardinality(site_ids) > 0 THEN
    PERFORM pg_notify('audit_entries', json_build_array(site_id)::text) FROM unnest(site_ids) AS site_id;
  ELSE
    PERFORM pg_notify('audit_entries', coalesce(to_json(site_ids)::text, 'null'));
  END IF;
END;
$$;

-- A command's outcome is stored after its entry, when the controller has answered.
CREATE FUNCTION notify_audit_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'audit_outcomes' THEN
    PERFORM notify_audit_sites(site_ids) FROM audit_entries WHERE id = ANY(ARRAY(SELECT entry_id FROM inserted_rows))
    GROUP BY site_ids;
  ELSE
    PERFORM notify_audit_sites(site_ids) FROM inserted_rows GROUP BY site_ids;
  END IF;
  RETURN NULL;
END;
$$;
CREATE TRIGGER audit_entries_inserted AFTER INSERT ON audit_entries
  REFERENCING NEW TABLE AS inserted_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_audit_entries();
CREATE TRIGGER audit_outcomes_inserted AFTER INSERT ON audit_outcomes
  REFERENCING NEW TABLE AS inserted_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_audit_entries();
