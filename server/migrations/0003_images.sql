CREATE TABLE images (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  width integer NOT NULL,
  height integer NOT NULL,
  dominant_color text NOT NULL,
  last_referenced_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON images (user_id);

ALTER TABLE users ADD COLUMN avatar_image_id uuid REFERENCES images ON DELETE SET NULL;
CREATE INDEX ON users (avatar_image_id) WHERE avatar_image_id IS NOT NULL;

CREATE FUNCTION get_image_url(image_id uuid) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN '/images/' || image_id::text || '.webp';
