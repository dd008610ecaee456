CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id, created_at, follower_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE communities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 50),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 500),
  language locale_code NOT NULL,
  cover_image_id uuid REFERENCES images ON DELETE SET NULL,
  member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  hidden_at timestamptz
);
CREATE INDEX ON communities (id) WHERE hidden_at IS NOT NULL;
CREATE INDEX ON communities (owner_id);
CREATE INDEX ON communities (cover_image_id) WHERE cover_image_id IS NOT NULL;

-- What all member content has in common. Each type has its own table whose id references this one,
-- so visibility, likes, comments, reports and feeds are written once.
CREATE TABLE contents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('review', 'article', 'video', 'list', 'post', 'comment')),
  -- NULL on a comment that has outlived its author's account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- Set on a post and on its comments.
  community_id uuid REFERENCES communities ON DELETE CASCADE,
  language locale_code NOT NULL,
  -- False for a draft, a private list and a video that is not ready.
  is_public boolean NOT NULL DEFAULT false,
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The first publication; publishing again does not move content up the feeds.
  published_at timestamptz,
  hidden_at timestamptz,
  -- A deleted row stays as a tombstone, so that a queued edit cannot create it again.
  deleted_at timestamptz,
  CHECK (user_id IS NOT NULL OR type = 'comment'),
  CHECK (published_at IS NOT NULL OR NOT is_public)
);
CREATE INDEX ON contents (user_id, type, published_at, id);
CREATE INDEX ON contents (type, published_at, id) WHERE is_public;
CREATE INDEX ON contents (community_id, type, published_at, id) WHERE community_id IS NOT NULL;

-- The titles that a review, article, video or post is about.
CREATE TABLE content_titles (
  content_id uuid NOT NULL REFERENCES contents ON DELETE CASCADE,
  title_id uuid NOT NULL REFERENCES titles,
  position integer NOT NULL,
  PRIMARY KEY (content_id, title_id)
);
CREATE INDEX ON content_titles (title_id, content_id);

CREATE TABLE likes (
  content_id uuid NOT NULL REFERENCES contents ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (content_id, user_id)
);
CREATE INDEX ON likes (user_id);

CREATE FUNCTION update_like_count() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE contents SET like_count = like_count + 1 WHERE id = NEW.content_id;
  ELSE
    UPDATE contents SET like_count = like_count - 1 WHERE id = OLD.content_id;
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON likes
FOR EACH ROW EXECUTE FUNCTION update_like_count();
