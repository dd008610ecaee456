-- A row leaves this table only with its parent. Deleting a comment erases its body and keeps the
-- row, so that its replies keep their thread.
CREATE TABLE comments (
  id uuid PRIMARY KEY REFERENCES contents ON DELETE CASCADE,
  parent_id uuid NOT NULL REFERENCES contents ON DELETE CASCADE,
  -- The first comment of the thread; NULL on that comment itself.
  reply_to_id uuid,
  body text CHECK (char_length(body) BETWEEN 1 AND 1000),
  -- Repeats contents.created_at, so that one index both filters and orders a page.
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (parent_id, id),
  FOREIGN KEY (parent_id, reply_to_id) REFERENCES comments (parent_id, id) ON DELETE CASCADE
);
CREATE INDEX ON comments (parent_id, created_at, id) WHERE reply_to_id IS NULL;
CREATE INDEX ON comments (reply_to_id, created_at, id) WHERE reply_to_id IS NOT NULL;

-- visible_contents without the comments whose parent the viewer cannot see.
CREATE FUNCTION reachable_contents(viewer_id uuid) RETURNS SETOF contents
LANGUAGE sql STABLE AS $$
  SELECT *
    FROM visible_contents(viewer_id) AS contents
   WHERE contents.type <> 'comment' OR (
     SELECT true
       FROM comments JOIN visible_contents(viewer_id) AS parents ON parents.id = comments.parent_id
      WHERE comments.id = contents.id
   )
$$;

CREATE FUNCTION count_new_comment() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE contents SET comment_count = comment_count + 1 WHERE id = NEW.parent_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER count_new_comment AFTER INSERT ON comments
FOR EACH ROW EXECUTE FUNCTION count_new_comment();

-- The count runs after the locks are held, so it sees each comment that has incremented a total.
CREATE FUNCTION recount_comments(parent_ids uuid[]) RETURNS void
LANGUAGE sql AS $$
  SELECT FROM contents WHERE id = ANY (parent_ids) ORDER BY id FOR NO KEY UPDATE;

  UPDATE contents AS parents
     SET comment_count = (
           SELECT count(*)
             FROM comments JOIN contents USING (id)
            WHERE comments.parent_id = parents.id
              AND contents.hidden_at IS NULL AND contents.deleted_at IS NULL
              AND NOT EXISTS (
                SELECT FROM users WHERE users.id = contents.user_id AND suspended_at IS NOT NULL
              )
         )
   WHERE id = ANY (parent_ids);
$$;

CREATE FUNCTION update_comment_count() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_comments(ARRAY(SELECT parent_id FROM comments WHERE id = NEW.id));
  RETURN NULL;
END
$$;
CREATE TRIGGER update_comment_count AFTER UPDATE OF hidden_at, deleted_at ON contents
FOR EACH ROW WHEN (NEW.type = 'comment') EXECUTE FUNCTION update_comment_count();

CREATE FUNCTION recount_user_comments() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_comments(ARRAY(
    SELECT parent_id FROM contents JOIN comments USING (id) WHERE user_id = NEW.id AND type = 'comment'
  ));
  RETURN NULL;
END
$$;
CREATE TRIGGER recount_user_comments AFTER UPDATE OF suspended_at ON users
FOR EACH ROW WHEN (OLD.suspended_at IS DISTINCT FROM NEW.suspended_at)
EXECUTE FUNCTION recount_user_comments();

-- The cascade from a parent reaches its rows in `comments`, but not their rows in `contents`.
CREATE FUNCTION delete_comment_content() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM contents WHERE id = OLD.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER delete_comment_content AFTER DELETE ON comments
FOR EACH ROW EXECUTE FUNCTION delete_comment_content();

-- Comments outlive their author's account, so they are detached before the cascade runs.
CREATE FUNCTION detach_user_comments() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE contents SET user_id = NULL WHERE user_id = OLD.id AND type = 'comment';
  RETURN OLD;
END
$$;
CREATE TRIGGER detach_user_comments BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION detach_user_comments();
