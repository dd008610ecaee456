-- Who may see what. Every read of users or content goes through these functions, which PostgreSQL
-- inlines like views. viewer_id is NULL for a visitor.

-- A block works in both directions.
CREATE FUNCTION block_counterparts(viewer_id uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN blocker_id = viewer_id THEN blocked_id ELSE blocker_id END
    FROM blocks
   WHERE blocker_id = viewer_id OR blocked_id = viewer_id
$$;

-- A block hides nothing from staff.
CREATE FUNCTION blocked_users(viewer_id uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE AS $$
  SELECT id
    FROM block_counterparts(viewer_id)
   WHERE NOT EXISTS (SELECT FROM users WHERE users.id = viewer_id AND role = 'staff')
$$;

CREATE FUNCTION visible_users(viewer_id uuid) RETURNS SETOF users
LANGUAGE sql STABLE AS $$
  SELECT *
    FROM users
   WHERE deleted_at IS NULL
     AND suspended_at IS NULL
     AND id NOT IN (SELECT id FROM blocked_users(viewer_id))
$$;

CREATE INDEX ON users (id) WHERE deleted_at IS NOT NULL OR suspended_at IS NOT NULL;

-- The complement of visible_users. A count excludes these few ids instead of reading every user.
CREATE FUNCTION hidden_users(viewer_id uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE AS $$
  SELECT id FROM users WHERE deleted_at IS NOT NULL OR suspended_at IS NOT NULL
   UNION ALL
  SELECT id FROM blocked_users(viewer_id)
$$;

-- Only its owner sees a community that moderation has hidden.
CREATE FUNCTION visible_communities(viewer_id uuid) RETURNS SETOF communities
LANGUAGE sql STABLE AS $$
  SELECT * FROM communities WHERE hidden_at IS NULL OR owner_id = viewer_id
$$;

-- What the viewer may open. Authors also see their own private and hidden content.
CREATE FUNCTION visible_contents(viewer_id uuid) RETURNS SETOF contents
LANGUAGE sql STABLE AS $$
  SELECT contents.*
    FROM contents
    LEFT JOIN users AS authors ON authors.id = contents.user_id
   WHERE contents.deleted_at IS NULL
     AND (authors.deleted_at IS NULL OR contents.type = 'comment')
     AND (contents.user_id = viewer_id OR (
       contents.is_public
       AND contents.hidden_at IS NULL
       AND (contents.community_id IS NULL
            OR contents.community_id NOT IN (SELECT id FROM communities WHERE hidden_at IS NOT NULL))
       AND authors.suspended_at IS NULL
       AND (contents.user_id IS NULL
            OR contents.user_id NOT IN (SELECT id FROM blocked_users(viewer_id))
            OR contents.community_id IN (SELECT id FROM communities WHERE owner_id = viewer_id))
     ))
$$;

-- What feeds, search and counts may list: never private or hidden content, not even the viewer's.
CREATE FUNCTION published_contents(viewer_id uuid) RETURNS SETOF contents
LANGUAGE sql STABLE AS $$
  SELECT * FROM visible_contents(viewer_id) WHERE is_public AND hidden_at IS NULL
$$;

-- Each account's UserSummary as the API returns it. A deleted account has none.
CREATE VIEW user_summaries AS
SELECT id,
       json_build_object(
         'id', id,
         'handle', handle,
         'displayName', display_name,
         'avatarUrl', get_image_url(avatar_image_id)
       ) AS summary
  FROM users
 WHERE deleted_at IS NULL;
