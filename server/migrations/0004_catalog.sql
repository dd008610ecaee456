CREATE TABLE titles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source text NOT NULL CHECK (source IN ('operator', 'curated', 'wikidata', 'member')),
  -- Hash of the imported record; an import skips a record whose hash is unchanged.
  source_hash text,
  slug text UNIQUE,
  imdb_id text UNIQUE,
  wikidata_id text UNIQUE,
  -- Ids from a user's file. They may be wrong, so they identify a title only together with its year.
  claimed_imdb_id text,
  claimed_letterboxd_uri text,
  is_approved boolean NOT NULL DEFAULT true,
  kind text NOT NULL CHECK (kind IN ('movie', 'show')),
  original_name text NOT NULL CHECK (char_length(original_name) BETWEEN 1 AND 200),
  original_language text,
  year integer,
  countries text[] NOT NULL DEFAULT '{}',
  genres text[] NOT NULL DEFAULT '{}',
  runtime_minutes integer CHECK (runtime_minutes > 0),
  season_count integer CHECK (season_count > 0),
  popularity integer NOT NULL DEFAULT 0,
  -- NULL when the artwork is derived from the genres and the id.
  artwork jsonb,
  -- Storage keys of an operator's licensed media.
  poster_key text,
  backdrop_key text,
  trailer_key text,
  -- Maintained by refresh_titles().
  artwork_version text NOT NULL DEFAULT '0',
  director_name text,
  -- A copy of the names in title_translations, by locale, so that a summary reads one row.
  translated_names jsonb,
  -- Maintained by the trigger on ratings. Element n of the distribution counts n half stars.
  rating_count integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
  half_star_sum integer NOT NULL DEFAULT 0,
  rating_distribution integer[] NOT NULL DEFAULT '{0,0,0,0,0,0,0,0,0,0}',
  average_rating numeric GENERATED ALWAYS AS (
    round(half_star_sum / (2.0 * nullif(rating_count, 0)), 1)
  ) STORED,
  -- Unlike the totals, these rarely change, so few ratings have to update their indexes.
  -- The average in tenths of a star, once the title has enough ratings to be ranked by it.
  ranking_score integer GENERATED ALWAYS AS (
    CASE WHEN rating_count >= 10 THEN round(half_star_sum * 5.0 / rating_count) END
  ) STORED,
  is_widely_rated boolean GENERATED ALWAYS AS (rating_count >= 50) STORED,
  created_at timestamptz NOT NULL DEFAULT now()
-- Free space in each page lets a rating update the row without touching the indexes.
) WITH (fillfactor = 85);
CREATE INDEX ON titles (popularity, id) WHERE is_approved;
CREATE INDEX ON titles (coalesce(year, 0), popularity, id) WHERE is_approved;
-- The planner ignores the statistics of a partial index.
CREATE STATISTICS titles_year_statistics ON (coalesce(year, 0)) FROM titles;
CREATE INDEX ON titles (ranking_score, popularity, id) WHERE ranking_score IS NOT NULL;
CREATE INDEX ON titles (ranking_score) WHERE is_widely_rated;
CREATE INDEX ON titles (claimed_imdb_id) WHERE claimed_imdb_id IS NOT NULL;
CREATE INDEX ON titles (claimed_letterboxd_uri) WHERE claimed_letterboxd_uri IS NOT NULL;
CREATE INDEX ON titles USING gin (genres);
CREATE INDEX ON titles USING gin (countries);

-- The users who added each title while it was unapproved.
CREATE TABLE title_submissions (
  title_id uuid NOT NULL REFERENCES titles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (title_id, user_id)
);
CREATE INDEX ON title_submissions (user_id);

CREATE TABLE title_translations (
  title_id uuid NOT NULL REFERENCES titles ON DELETE CASCADE,
  locale locale_code NOT NULL,
  name text CHECK (char_length(name) BETWEEN 1 AND 200),
  synopsis text,
  trailer_caption text,
  PRIMARY KEY (title_id, locale)
);

CREATE TABLE people (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  -- Maintained by the catalog import: how many titles credit the person, and the most popular one.
  title_count integer NOT NULL DEFAULT 0,
  known_for_title_id uuid REFERENCES titles ON DELETE SET NULL
);
CREATE INDEX ON people (known_for_title_id);

CREATE TABLE credits (
  title_id uuid NOT NULL REFERENCES titles ON DELETE CASCADE,
  position integer NOT NULL,
  person_id uuid NOT NULL REFERENCES people,
  role text NOT NULL,
  character_name text,
  PRIMARY KEY (title_id, position)
);
CREATE INDEX ON credits (person_id) INCLUDE (role);

CREATE TABLE awards (
  title_id uuid NOT NULL REFERENCES titles ON DELETE CASCADE,
  position integer NOT NULL,
  event text NOT NULL,
  category text NOT NULL,
  year integer NOT NULL,
  result text NOT NULL CHECK (result IN ('won', 'nominated')),
  PRIMARY KEY (title_id, position)
);

-- Each title's name for reader_locale, and its TitleSummary as the API returns it.
-- PostgreSQL inlines this function, so it joins like a view.
CREATE FUNCTION localized_titles(reader_locale text)
RETURNS TABLE (id uuid, name text, summary json)
LANGUAGE sql STABLE AS $$
  SELECT id, name, to_json(summary)
    FROM (SELECT id,
                 kind,
                 coalesce(
                   translated_names ->> reader_locale,
                   CASE WHEN original_language = left(reader_locale, 2) THEN original_name END,
                   translated_names ->> 'en-US',
                   original_name
                 ) AS name,
                 original_name AS "originalName",
                 year,
                 genres,
                 director_name AS "directorName",
                 '/posters/' || id || '/' || artwork_version || '/' || reader_locale || '.webp' AS "posterUrl",
                 '/backdrops/' || id || '/' || artwork_version || '.webp' AS "backdropUrl",
                 coalesce(artwork -> 'colors' ->> 0, '#1D212B') AS "dominantColor",
                 average_rating AS "avgRating",
                 rating_count AS "ratingCount"
            FROM titles) AS summary
$$;
