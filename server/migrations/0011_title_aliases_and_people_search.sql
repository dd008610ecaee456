-- The id of a title that was merged into another. Links and queued edits may still hold it.
CREATE TABLE title_aliases (
  alias_id uuid PRIMARY KEY,
  title_id uuid NOT NULL REFERENCES titles ON DELETE CASCADE,
  CHECK (alias_id <> title_id)
);
CREATE INDEX ON title_aliases (title_id);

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
ALTER TABLE people ADD COLUMN prefixes tsvector NOT NULL GENERATED ALWAYS AS (
  get_word_prefixes(string_to_array(normalize_search_text(name), ' '))
) STORED;
ALTER TABLE people ALTER COLUMN prefixes SET STATISTICS 1000;
CREATE INDEX ON people USING gin (prefixes) WHERE title_count > 0;
CREATE INDEX ON people (title_count, id) WHERE title_count > 0;
