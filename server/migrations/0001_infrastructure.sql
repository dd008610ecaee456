CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE DOMAIN locale_code AS text CHECK (VALUE IN ('en-US', 'es-419', 'pt-BR'));

-- Lowercases, removes accents and apostrophes, and turns other punctuation into single spaces.
-- IMMUTABLE, unlike unaccent(), so that indexes can use it.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN trim(regexp_replace(
  regexp_replace(lower(unaccent('unaccent', input)), '[''`´]', '', 'g'),
  '[[:punct:][:space:]·]+', ' ', 'g'
));

CREATE FUNCTION get_word_prefixes(words text[]) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT left(word, generate_series(1, char_length(word))) FROM unnest(words) AS word
));

CREATE FUNCTION get_name_prefixes(name text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN get_word_prefixes(string_to_array(normalize_search_text(name), ' '));

-- rate-limiter-flexible defines these columns. UNLOGGED saves a disk flush on every write request;
-- a database crash only resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- One row for each graphile-worker pool. See src/jobs/heartbeats.ts.
CREATE TABLE worker_heartbeats (
  worker_pool_id text PRIMARY KEY,
  recorded_at timestamptz NOT NULL DEFAULT now()
);
