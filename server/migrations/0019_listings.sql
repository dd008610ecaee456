-- The great-circle distance by the haversine formula, on an Earth 12,742 km in diameter.
CREATE FUNCTION get_distance_km(from_lat float8, from_lng float8, to_lat float8, to_lng float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 12742 * asin(least(1, sqrt(
  sind((to_lat - from_lat) / 2) ^ 2 + cosd(from_lat) * cosd(to_lat) * sind((to_lng - from_lng) / 2) ^ 2
)));

CREATE TABLE cities (
  -- The GeoNames id.
  id integer PRIMARY KEY,
  name text NOT NULL,
  names_by_locale jsonb,
  -- Every normalized name between bars, starting with the main one: '|mexico city|cdmx|'.
  search_names text COLLATE "C" NOT NULL,
  region_code text NOT NULL,
  region_name text,
  country_code text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  population integer NOT NULL,
  time_zone text NOT NULL
);
CREATE INDEX ON cities (country_code, population);
CREATE INDEX ON cities USING spgist (point(lng, lat));

-- A film or programme as an operator's file describes it. title_id is NULL until the catalog has
-- exactly one title that matches.
CREATE TABLE listed_titles (
  -- Derived from the descriptive columns, so that equal descriptions share a row.
  id uuid PRIMARY KEY,
  name text NOT NULL,
  original_name text,
  name_keys text[] NOT NULL GENERATED ALWAYS AS (
    array_remove(ARRAY[get_name_key(name), get_name_key(original_name)], NULL)
  ) STORED,
  kind text CHECK (kind IN ('movie', 'show')),
  year integer,
  imdb_id text,
  title_id uuid REFERENCES titles ON DELETE SET NULL
);
CREATE INDEX ON listed_titles (title_id);

CREATE TABLE theaters (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  address text,
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
  city_id integer NOT NULL REFERENCES cities,
  time_zone text NOT NULL,
  is_sample boolean NOT NULL DEFAULT false
);
CREATE INDEX ON theaters (lat);

CREATE TABLE showtimes (
  theater_id uuid NOT NULL REFERENCES theaters ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  listed_title_id uuid NOT NULL REFERENCES listed_titles,
  version text NOT NULL CHECK (version IN ('original', 'dubbed', 'subtitled', 'unknown')),
  PRIMARY KEY (theater_id, starts_at, listed_title_id, version)
);
CREATE INDEX ON showtimes (listed_title_id);

CREATE TABLE channels (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  country_code text NOT NULL,
  -- NULL for a channel that reaches the whole country.
  region_code text,
  is_sample boolean NOT NULL DEFAULT false
);
CREATE INDEX ON channels (country_code);

CREATE TABLE broadcasts (
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  listed_title_id uuid NOT NULL REFERENCES listed_titles,
  episode_name text,
  PRIMARY KEY (channel_id, starts_at)
);
CREATE INDEX ON broadcasts (listed_title_id);

CREATE VIEW upcoming_showtimes AS
SELECT showtimes.*, listed_titles.title_id, listed_titles.name AS title_name
  FROM showtimes JOIN listed_titles ON listed_titles.id = listed_title_id
 WHERE starts_at > now();

-- Includes the broadcasts in progress.
CREATE VIEW upcoming_broadcasts AS
SELECT broadcasts.*, listed_titles.title_id
  FROM broadcasts JOIN listed_titles ON listed_titles.id = listed_title_id
 WHERE ends_at > now();

-- One row for each title and country with a showtime or a broadcast in the next seven days.
CREATE VIEW title_availability AS
SELECT title_id, country_code, bool_or(is_broadcast) AS is_on_air, bool_or(NOT is_broadcast) AS is_in_theaters
  FROM (SELECT title_id, country_code, starts_at, true AS is_broadcast
          FROM upcoming_broadcasts JOIN channels ON channels.id = channel_id
         UNION ALL
        SELECT title_id, country_code, starts_at, false
          FROM upcoming_showtimes
          JOIN theaters ON theaters.id = theater_id
          JOIN cities ON cities.id = city_id) AS listings
 WHERE title_id IS NOT NULL AND starts_at < now() + interval '7 days'
 GROUP BY title_id, country_code;

-- The theaters within 40 km, which is 0.36 degrees of latitude.
CREATE FUNCTION nearby_theaters(from_lat float8, from_lng float8)
RETURNS TABLE (theater_id uuid, distance_km float8)
LANGUAGE sql STABLE AS $$
  SELECT id, get_distance_km(from_lat, from_lng, lat, lng)
    FROM theaters
   WHERE lat BETWEEN from_lat - 0.36 AND from_lat + 0.36
     AND get_distance_km(from_lat, from_lng, lat, lng) <= 40
$$;

CREATE FUNCTION city_channels(city_id integer) RETURNS SETOF channels
LANGUAGE sql STABLE AS $$
  SELECT channels.*
    FROM cities JOIN channels USING (country_code)
   WHERE cities.id = city_id AND (channels.region_code IS NULL OR channels.region_code = cities.region_code)
$$;

-- An evening lasts from 18:00 to 02:00 local time. A NULL evening_date gives what is left of tonight.
CREATE FUNCTION get_evening_range(time_zone text, evening_date date) RETURNS tstzrange
LANGUAGE sql STABLE AS $$
  SELECT tstzrange(
           greatest((local_date + time '18:00') AT TIME ZONE time_zone, CASE WHEN evening_date IS NULL THEN now() END),
           (local_date + 1 + time '02:00') AT TIME ZONE time_zone
         )
    FROM coalesce(evening_date, (now() AT TIME ZONE time_zone - interval '2 hours')::date) AS local_date
$$;
