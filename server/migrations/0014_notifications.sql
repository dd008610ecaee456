CREATE DOMAIN notification_type AS text
  CHECK (VALUE IN ('like', 'comment', 'reply', 'follow', 'communityPost'));

-- One row of the notifications screen. Events join it until it is read; later ones start another.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type notification_type NOT NULL,
  -- What its events share: the id of the content, the thread, the community or the followed user.
  group_key uuid NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON notifications (recipient_id, updated_at, id);
CREATE UNIQUE INDEX ON notifications (recipient_id, type, group_key) WHERE NOT is_read;

-- An event outlives the like or follow that it records, so repeating that action notifies nobody.
CREATE TABLE notification_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  -- Copies of the notification's columns, for the unique index.
  recipient_id uuid NOT NULL,
  type notification_type NOT NULL,
  actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The liked content, or the new comment or post.
  content_id uuid REFERENCES contents ON DELETE CASCADE,
  CHECK (actor_id <> recipient_id),
  CHECK ((content_id IS NULL) = (type = 'follow'))
);
CREATE UNIQUE INDEX ON notification_events (actor_id, recipient_id, type, content_id)
  NULLS NOT DISTINCT;
CREATE INDEX ON notification_events (notification_id, id);
CREATE INDEX ON notification_events (content_id);

-- The events that have not been undone and whose actor and content the recipient may see.
-- Staff see across a block, but are not notified across it.
CREATE FUNCTION visible_notification_events(viewer_id uuid) RETURNS SETOF notification_events
LANGUAGE sql STABLE AS $$
  SELECT events.*
    FROM notification_events AS events
    JOIN visible_users(viewer_id) AS actors ON actors.id = events.actor_id
   WHERE CASE events.type
           WHEN 'follow' THEN EXISTS (
             SELECT FROM follows WHERE follower_id = events.actor_id AND followee_id = viewer_id
           )
           ELSE (SELECT true FROM reachable_contents(viewer_id) WHERE id = events.content_id)
         END
     AND events.actor_id NOT IN (SELECT id FROM block_counterparts(viewer_id))
     AND (events.type <> 'like' OR (
       SELECT true FROM likes WHERE content_id = events.content_id AND user_id = events.actor_id
     ))
$$;

CREATE TABLE notification_preferences (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type notification_type NOT NULL,
  -- A type without a row is enabled.
  is_enabled boolean NOT NULL,
  PRIMARY KEY (user_id, type)
);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

-- Reaches every API process when the transaction commits. See src/features/realtime.
CREATE FUNCTION publish_realtime_event(event json) RETURNS void
LANGUAGE sql AS $$
  SELECT pg_notify('realtime_events', event::text)
$$;

CREATE FUNCTION publish_session_deletion() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_realtime_event(json_build_object('type', 'sessionDeleted', 'sessionId', OLD.id));
  RETURN NULL;
END
$$;
CREATE TRIGGER publish_session_deletion AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION publish_session_deletion();
