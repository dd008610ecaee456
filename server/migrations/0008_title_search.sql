-- Equal for two spellings of one name. A name that is all punctuation is its own key.
CREATE FUNCTION get_name_key(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN coalesce(nullif(normalize_search_text(name), ''), name);

-- Holds its own copy of popularity and is_approved so that a search reads one narrow table.
CREATE TABLE title_search (
  title_id uuid PRIMARY KEY REFERENCES titles ON DELETE CASCADE,
  -- The key of every name of the title.
  names text[] NOT NULL,
  -- Every prefix of every word of those names, and of the year.
  prefixes tsvector NOT NULL,
  popularity integer NOT NULL,
  is_approved boolean NOT NULL
);
-- Detailed statistics let the planner choose the popularity index for a common prefix, and the
-- GIN index for a rare one.
ALTER TABLE title_search ALTER COLUMN prefixes SET STATISTICS 1000;
CREATE INDEX ON title_search USING gin (prefixes);
-- An import looks up thousands of names between writes, and each lookup would scan a pending list.
CREATE INDEX ON title_search USING gin (names) WITH (fastupdate = off);
CREATE INDEX ON title_search (popularity, title_id);

-- The words that a misspelled search word may be corrected to.
CREATE TABLE search_vocabulary (
  word text COLLATE "C" PRIMARY KEY
);

-- The kinds, genres, decades and countries that approved titles have had.
CREATE TABLE title_facets (
  facet text NOT NULL,
  value text NOT NULL,
  PRIMARY KEY (facet, value)
);

-- PL/pgSQL keeps these subqueries out of each search's plan. The planner prices `@@` like one
-- comparison; this cost stands for a search's whole filter, so that a rare word uses the GIN index.
CREATE FUNCTION is_added_or_listed(checked_title_id uuid, viewer_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE STRICT COST 300 AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM title_submissions WHERE title_id = checked_title_id AND user_id = viewer_id
  ) OR EXISTS (
    SELECT FROM list_items JOIN lists ON lists.id = list_items.list_id
     WHERE title_id = checked_title_id AND is_present AND lists.user_id = viewer_id
  );
END
$$;

-- An unapproved title is found only by those who added it or have it in a list.
CREATE FUNCTION searchable_titles(viewer_id uuid) RETURNS SETOF title_search
LANGUAGE sql STABLE AS $$
  SELECT * FROM title_search WHERE is_approved OR is_added_or_listed(title_id, viewer_id)
$$;

-- Recomputes everything derived from the given titles, their translations and their credits.
CREATE FUNCTION refresh_titles(title_ids uuid[]) RETURNS void
LANGUAGE sql AS $$
  UPDATE titles
     SET artwork_version = left(md5(concat_ws('|',
           original_name, original_language, year, genres, artwork, poster_key, backdrop_key,
           ARRAY(SELECT locale || name FROM title_translations WHERE title_id = titles.id ORDER BY locale)
         )), 8),
         director_name = (
           SELECT people.name
             FROM credits JOIN people ON people.id = credits.person_id
            WHERE title_id = titles.id AND role IN ('director', 'creator')
            ORDER BY position
            LIMIT 1
         ),
         translated_names = (
           SELECT jsonb_object_agg(locale, name) FROM title_translations WHERE title_id = titles.id
         )
   WHERE id = ANY (title_ids);

  INSERT INTO title_facets (facet, value)
  SELECT DISTINCT facet, value
    FROM titles,
         LATERAL (SELECT 'kind', kind
                  UNION ALL SELECT 'genre', unnest(genres)
                  UNION ALL SELECT 'decade', (year / 10 * 10)::text
                  UNION ALL SELECT 'country', unnest(countries)) AS facets (facet, value)
   WHERE id = ANY (title_ids) AND is_approved AND value IS NOT NULL
   ORDER BY facet, value
  ON CONFLICT DO NOTHING;

  WITH named_titles AS MATERIALIZED (
    SELECT id, year, popularity, is_approved,
           ARRAY(SELECT original_name
                  UNION
                 SELECT name FROM title_translations WHERE title_id = titles.id AND name IS NOT NULL
           ) AS names
      FROM titles
     WHERE id = ANY (title_ids)
  ), tokenized_titles AS (
    -- The second spelling lets "spiderman" match "Spider-Man", and "and", "y" or "e" match "&".
    SELECT named_titles.*,
           ARRAY(SELECT DISTINCT string_to_table(normalize_search_text(concat_ws(' ',
             joined_names, replace(translate(joined_names, '-.·', ''), '&', ' and y e '), year
           )), ' ')) AS words
      FROM named_titles, array_to_string(names, ' ') AS joined_names
  ), vocabulary_insert AS (
    INSERT INTO search_vocabulary
    SELECT DISTINCT word FROM tokenized_titles, unnest(words) AS word ORDER BY word
    ON CONFLICT DO NOTHING
  )
  INSERT INTO title_search (title_id, names, prefixes, popularity, is_approved)
  SELECT id,
         ARRAY(SELECT DISTINCT get_name_key(name) FROM unnest(names) AS name),
         get_word_prefixes(words),
         popularity,
         is_approved
    FROM tokenized_titles
  ON CONFLICT (title_id) DO UPDATE
     SET names = excluded.names,
         prefixes = excluded.prefixes,
         popularity = excluded.popularity,
         is_approved = excluded.is_approved;
$$;
