CREATE DOMAIN report_target_type AS text
  CHECK (VALUE IN ('review', 'article', 'video', 'list', 'post', 'comment', 'profile', 'community'));

-- One row for each target that was ever reported or suspended. Every report and decision locks it.
CREATE TABLE moderation_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  content_id uuid REFERENCES contents ON DELETE CASCADE GENERATED ALWAYS AS (
    CASE WHEN target_type NOT IN ('profile', 'community') THEN target_id END
  ) STORED,
  user_id uuid REFERENCES users ON DELETE CASCADE GENERATED ALWAYS AS (
    CASE WHEN target_type = 'profile' THEN target_id END
  ) STORED,
  community_id uuid REFERENCES communities ON DELETE CASCADE GENERATED ALWAYS AS (
    CASE WHEN target_type = 'community' THEN target_id END
  ) STORED,
  -- When the case entered the queue; NULL once it is decided.
  opened_at timestamptz,
  is_auto_hidden boolean NOT NULL DEFAULT false,
  -- Concurrent first reports upsert on this. A second unique index on the target would reject them.
  UNIQUE (target_type, target_id),
  CHECK (opened_at IS NOT NULL OR NOT is_auto_hidden)
);
CREATE INDEX ON moderation_cases (opened_at, id) WHERE opened_at IS NOT NULL;
CREATE INDEX ON moderation_cases (content_id);
CREATE INDEX ON moderation_cases (user_id);
CREATE INDEX ON moderation_cases (community_id);

-- The log copies no user's name or text, so a purge leaves only the action, the type and the time.
CREATE TABLE moderation_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  action text NOT NULL
    CHECK (action IN ('autoHide', 'hide', 'dismiss', 'suspend', 'approveTitle', 'mergeTitle')),
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  -- Deferred, because one purge may clear the user columns before it clears this one.
  case_id uuid REFERENCES moderation_cases ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  target_type report_target_type,
  -- The state of the case before the decision, which an undo restores.
  previous_opened_at timestamptz,
  was_auto_hidden boolean NOT NULL DEFAULT false,
  -- The approved title, or the title that a merge kept.
  title_id uuid REFERENCES titles ON DELETE SET NULL,
  merged_title_name text,
  -- Read under the case's lock, so it orders the decisions of a case.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  undone_at timestamptz,
  undone_by_id uuid REFERENCES users ON DELETE SET NULL,
  CHECK ((target_type IS NULL) = (action IN ('approveTitle', 'mergeTitle'))),
  CHECK ((merged_title_name IS NOT NULL) = (action = 'mergeTitle'))
);
CREATE INDEX ON moderation_decisions (created_at, id);
CREATE INDEX ON moderation_decisions (created_at, id) WHERE action = 'suspend' AND undone_at IS NULL;
CREATE INDEX ON moderation_decisions (case_id, created_at);
CREATE INDEX ON moderation_decisions (title_id);
CREATE INDEX ON moderation_decisions (moderator_id);
CREATE INDEX ON moderation_decisions (undone_by_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('spam', 'spoiler', 'abuse', 'other')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  decision_id uuid REFERENCES moderation_decisions,
  -- case_targets.version_hash at the time of the decision.
  decided_version_hash text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((status = 'open') = (decision_id IS NULL))
);
CREATE UNIQUE INDEX ON reports (case_id, reporter_id) WHERE status = 'open';
CREATE INDEX ON reports (case_id, reporter_id);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (decision_id);

CREATE INDEX ON titles (created_at, id) WHERE NOT is_approved;

-- Applies resolve_title_id to each id. Keeps the order, and drops unknown and repeated titles.
CREATE FUNCTION resolve_title_ids(requested_ids uuid[]) RETURNS uuid[]
LANGUAGE sql STABLE
RETURN ARRAY(
  SELECT title_id
    FROM unnest(requested_ids) WITH ORDINALITY AS requested (id, position),
         resolve_title_id(requested.id) AS title_id
   WHERE title_id IS NOT NULL
   GROUP BY title_id
   ORDER BY min(position)
);

-- The target of each case, unless it is deleted. It ignores visibility, so only staff may read it.
CREATE VIEW case_targets AS
SELECT cases.id AS case_id,
       authors.id AS author_id,
       coalesce(contents.hidden_at, communities.hidden_at, profiles.suspended_at) IS NOT NULL AS is_hidden,
       fields.*,
       md5(ROW(fields.*, articles.body_html, reviews.spoiler)::text) AS version_hash
  FROM moderation_cases AS cases
  LEFT JOIN contents ON contents.id = cases.content_id
  LEFT JOIN reviews ON reviews.id = cases.content_id
  LEFT JOIN articles ON articles.id = cases.content_id
  LEFT JOIN videos ON videos.id = cases.content_id
  LEFT JOIN lists ON lists.id = cases.content_id
  LEFT JOIN posts ON posts.id = cases.content_id
  LEFT JOIN comments ON comments.id = cases.content_id
  LEFT JOIN communities ON communities.id = cases.community_id
  LEFT JOIN users AS profiles ON profiles.id = cases.user_id
  LEFT JOIN users AS authors ON authors.id = coalesce(contents.user_id, communities.owner_id, profiles.id),
       LATERAL (SELECT
         coalesce(articles.title, lists.name, communities.name) AS heading,
         coalesce(
           reviews.body, articles.excerpt, videos.caption, lists.description, posts.body,
           comments.body, communities.description,
           concat_ws(E'\n', nullif(profiles.bio, ''), profiles.city)
         ) AS body,
         coalesce(articles.cover_image_id, communities.cover_image_id, profiles.avatar_image_id) AS image_id
       ) AS fields
 WHERE contents.deleted_at IS NULL
   AND (authors.deleted_at IS NULL OR cases.target_type = 'comment');
