-- The ICU collation lowercases accented letters whatever the database's own locale is.
CREATE UNIQUE INDEX communities_name_key ON communities (lower(name COLLATE "und-x-icu"));
CREATE INDEX ON communities (member_count, id);

ALTER TABLE communities
  ADD COLUMN normalized_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  ADD COLUMN name_prefixes tsvector NOT NULL GENERATED ALWAYS AS (get_name_prefixes(name)) STORED,
  -- Every prefix of each word of the name, and each whole word of the description.
  ADD COLUMN search_terms tsvector NOT NULL GENERATED ALWAYS AS (
    get_name_prefixes(name) || to_tsvector('simple', normalize_search_text(description))
  ) STORED;
CREATE INDEX ON communities USING gin (search_terms);

-- A member's role follows from communities.owner_id.
CREATE TABLE memberships (
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (community_id, user_id)
);
CREATE INDEX ON memberships (community_id, joined_at, user_id);
CREATE INDEX ON memberships (user_id, joined_at, community_id);

ALTER TABLE communities ADD CONSTRAINT communities_owner_is_member
  FOREIGN KEY (id, owner_id) REFERENCES memberships DEFERRABLE INITIALLY DEFERRED;

CREATE FUNCTION insert_owner_membership() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO memberships (community_id, user_id, joined_at)
  VALUES (NEW.id, NEW.owner_id, NEW.created_at);
  RETURN NULL;
END
$$;
CREATE TRIGGER insert_owner_membership AFTER INSERT ON communities
FOR EACH ROW EXECUTE FUNCTION insert_owner_membership();

CREATE FUNCTION update_member_count() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE communities SET member_count = member_count + 1 WHERE id = NEW.community_id;
  ELSE
    UPDATE communities SET member_count = member_count - 1 WHERE id = OLD.community_id;
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER update_member_count AFTER INSERT OR DELETE ON memberships
FOR EACH ROW EXECUTE FUNCTION update_member_count();

-- The users whom the owner has removed. They cannot join while their row exists.
CREATE TABLE community_bans (
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (community_id, user_id)
);
CREATE INDEX ON community_bans (user_id);

-- The author and the community are in `contents`, and the linked title is in `content_titles`.
CREATE TABLE posts (
  id uuid PRIMARY KEY REFERENCES contents ON DELETE CASCADE,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000)
);
