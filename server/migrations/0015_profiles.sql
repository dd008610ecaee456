CREATE INDEX ON follows (follower_id, created_at, followee_id);
CREATE INDEX ON users (created_at, handle) WHERE is_onboarded;
-- Holds every column that visibility depends on, so that counting a user's reviews reads no rows.
CREATE INDEX ON contents (user_id, published_at, id) INCLUDE (is_public, hidden_at, community_id, type)
 WHERE type = 'review' AND deleted_at IS NULL;

-- Indexed like title_search. The second spelling of the handle lets "lurewinds" match "lu_rewinds".
ALTER TABLE users ADD COLUMN prefixes tsvector NOT NULL GENERATED ALWAYS AS (
  get_name_prefixes(display_name || ' ' || handle || ' ' || replace(handle, '_', ''))
) STORED;
CREATE INDEX ON users USING gin (prefixes);

-- One row per user who has opted in to being found from contacts. Each hash is an HMAC of the
-- SHA-256 that the app computes, so this table alone does not allow testing a guessed number.
CREATE TABLE discoverable_users (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  email_hash text NOT NULL,
  -- Not unique: a number is unverified, so one user's claim must not lock out its owner.
  phone_hash text
);
CREATE INDEX ON discoverable_users (email_hash);
CREATE INDEX ON discoverable_users (phone_hash) WHERE phone_hash IS NOT NULL;
