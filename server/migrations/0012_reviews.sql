ALTER TABLE ratings ADD UNIQUE (user_id, title_id, half_stars);

-- The start of the body on one line. The pattern skips single spaces, since each match is slow.
CREATE FUNCTION get_review_excerpt(body text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN char_length(line) > 280 THEN rtrim(left(line, 279)) || '…' ELSE line END
    FROM regexp_replace(body, '\s{2,}|[^\S ]', ' ', 'g') AS line
$$;

-- Published reviews only.
CREATE TABLE reviews (
  id uuid PRIMARY KEY REFERENCES contents ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title_id uuid NOT NULL REFERENCES titles,
  -- The foreign key below copies each change of the rating here, and this check refuses a tombstone.
  half_stars smallint CONSTRAINT review_requires_rating CHECK (half_stars IS NOT NULL),
  body text NOT NULL CHECK (char_length(body) BETWEEN 20 AND 5000),
  spoiler boolean NOT NULL,
  -- For any preview of the review.
  excerpt text GENERATED ALWAYS AS (CASE WHEN NOT spoiler THEN get_review_excerpt(body) END) STORED,
  -- The last publication that changed the body.
  edited_at timestamptz,
  -- Copies of the columns in contents, so that one index serves each order of a title's reviews.
  published_at timestamptz NOT NULL DEFAULT now(),
  like_count integer NOT NULL DEFAULT 0,
  UNIQUE (user_id, title_id),
  FOREIGN KEY (user_id, title_id, half_stars)
    REFERENCES ratings (user_id, title_id, half_stars) ON UPDATE CASCADE
);
CREATE INDEX ON reviews (title_id, published_at, id);
CREATE INDEX ON reviews (title_id, like_count, published_at, id);

CREATE FUNCTION copy_review_sort_columns() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE reviews SET like_count = NEW.like_count, published_at = NEW.published_at WHERE id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER copy_review_sort_columns AFTER UPDATE OF like_count, published_at ON contents
FOR EACH ROW WHEN (NEW.type = 'review') EXECUTE FUNCTION copy_review_sort_columns();

-- A draft holds only the fields changed since the last publication; the others are NULL.
-- Publishing and discarding set every field to NULL, so older queued edits cannot restore it.
CREATE TABLE review_drafts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title_id uuid NOT NULL REFERENCES titles,
  half_stars smallint CHECK (half_stars BETWEEN 1 AND 10),
  half_stars_edited_at timestamptz NOT NULL DEFAULT 'epoch',
  body text,
  body_edited_at timestamptz NOT NULL DEFAULT 'epoch',
  spoiler boolean,
  spoiler_edited_at timestamptz NOT NULL DEFAULT 'epoch',
  updated_at timestamptz
    GENERATED ALWAYS AS (greatest(half_stars_edited_at, body_edited_at, spoiler_edited_at)) STORED,
  PRIMARY KEY (user_id, title_id)
);
CREATE INDEX ON review_drafts (title_id);

-- The reviews that were deleted while hidden. The author's next review of the title takes over the
-- row in contents, so it is hidden too and has the same moderation case.
CREATE VIEW deleted_hidden_reviews AS
SELECT id, user_id, title_id
  FROM contents JOIN content_titles ON content_id = id
 WHERE type = 'review' AND hidden_at IS NOT NULL AND deleted_at IS NOT NULL;
CREATE INDEX ON contents (user_id) WHERE hidden_at IS NOT NULL AND deleted_at IS NOT NULL;
