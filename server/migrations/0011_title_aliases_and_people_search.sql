-- A title that was merged into another. Links and queued edits may still hold its id, and users'
-- files the fields that it was matched by.
CREATE TABLE title_aliases (
  alias_id uuid PRIMARY KEY,
  title_id uuid NOT NULL REFERENCES titles ON DELETE CASCADE,
  name_key text NOT NULL,
  kind text NOT NULL,
  year integer,
  claimed_imdb_id text,
  claimed_letterboxd_uri text,
  CHECK (alias_id <> title_id)
);
CREATE INDEX ON title_aliases (title_id);
CREATE INDEX ON title_aliases (name_key);
CREATE INDEX ON title_aliases (claimed_imdb_id);
CREATE INDEX ON title_aliases (claimed_letterboxd_uri);

-- Every title id from a request passes through this function. Returns NULL for an unknown id.
CREATE FUNCTION resolve_title_id(requested_id uuid) RETURNS uuid
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
BEGIN
  RETURN coalesce(
    (SELECT title_id FROM title_aliases WHERE alias_id = requested_id),
    (SELECT id FROM titles WHERE id = requested_id)
  );
END
$$;

-- Indexed like title_search.
ALTER TABLE people
  ADD COLUMN prefixes tsvector NOT NULL GENERATED ALWAYS AS (get_name_prefixes(name)) STORED;
ALTER TABLE people ALTER COLUMN prefixes SET STATISTICS 1000;
CREATE INDEX ON people USING gin (prefixes) WHERE title_count > 0;
CREATE INDEX ON people (title_count, id) WHERE title_count > 0;
