-- True on a review that an import published in bulk. It reaches no feed and no trend.
ALTER TABLE contents ADD COLUMN is_imported boolean NOT NULL DEFAULT false;

CREATE INDEX ON contents (type, language, published_at, id)
 WHERE is_public AND NOT is_imported AND type IN ('review', 'article', 'video', 'list');
CREATE INDEX ON contents (user_id, published_at, id)
 WHERE is_public AND NOT is_imported AND type IN ('review', 'article', 'video', 'list');

-- Finds the latest ratings of four stars or more, which define a user's genres.
CREATE INDEX ON ratings (user_id, edited_at) WHERE half_stars >= 8;

-- What either feed may list.
CREATE FUNCTION feed_contents(viewer_id uuid) RETURNS SETOF contents
LANGUAGE sql STABLE AS $$
  SELECT *
    FROM published_contents(viewer_id) AS contents
   WHERE NOT is_imported
     AND type IN ('review', 'article', 'video', 'list')
     AND (type <> 'list' OR (SELECT NOT is_system AND item_count > 0 FROM lists WHERE id = contents.id))
$$;

CREATE TABLE trend_recaps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  locale locale_code NOT NULL,
  week_of date NOT NULL CHECK (extract(isodow FROM week_of) = 1),
  UNIQUE (locale, week_of)
);

-- Each count is of distinct users. A count of private activity is 0 unless enough users share it.
CREATE TABLE trend_entries (
  recap_id uuid NOT NULL REFERENCES trend_recaps ON DELETE CASCADE,
  title_id uuid NOT NULL REFERENCES titles ON DELETE CASCADE,
  rank integer NOT NULL CHECK (rank > 0),
  availability text CHECK (availability IN ('on_air', 'in_theaters')),
  rating_count integer NOT NULL,
  average_score numeric,
  review_count integer NOT NULL,
  watched_count integer NOT NULL,
  watchlist_count integer NOT NULL,
  custom_list_count integer NOT NULL,
  PRIMARY KEY (recap_id, rank),
  UNIQUE (title_id, recap_id),
  CHECK ((average_score IS NULL) = (rating_count = 0))
);

CREATE TABLE trend_on_air_shows (
  recap_id uuid NOT NULL REFERENCES trend_recaps ON DELETE CASCADE,
  title_id uuid NOT NULL REFERENCES titles ON DELETE CASCADE,
  rank integer NOT NULL CHECK (rank > 0),
  PRIMARY KEY (recap_id, rank),
  UNIQUE (title_id, recap_id)
);
