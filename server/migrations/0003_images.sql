CREATE TABLE images (
  id uuid PRIMARY KEY,
  -- NULL once the account is deleted; the cleanup job then removes the row and its files.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  dominant_color text NOT NULL,
  last_referenced_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON images (user_id);

ALTER TABLE users ADD COLUMN avatar_image_id uuid REFERENCES images ON DELETE SET NULL;
CREATE INDEX ON users (avatar_image_id) WHERE avatar_image_id IS NOT NULL;

CREATE FUNCTION get_image_url(image_id uuid) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN '/images/' || image_id::text || '.webp';

-- Each upload's UploadedImage as the API returns it, before its URL is signed.
CREATE VIEW image_summaries AS
SELECT id,
       json_build_object(
         'id', id,
         'mediaUrl', get_image_url(id),
         'width', width,
         'height', height,
         'dominantColor', dominant_color
       ) AS summary
  FROM images;
