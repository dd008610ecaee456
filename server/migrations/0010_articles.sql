CREATE DOMAIN article_tag AS text CHECK (VALUE IN ('news', 'opinion'));

-- The version that was last published. Its language and linked titles are in contents and
-- content_titles.
CREATE TABLE articles (
  id uuid PRIMARY KEY REFERENCES contents ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 5 AND 120),
  body_html text NOT NULL,
  -- These three are derived from body_html.
  excerpt text NOT NULL,
  reading_minutes integer NOT NULL CHECK (reading_minutes > 0),
  body_title_ids uuid[] NOT NULL,
  tag article_tag NOT NULL,
  cover_image_id uuid REFERENCES images ON DELETE SET NULL,
  -- When a later publication last changed the title or the body.
  edited_at timestamptz
);
CREATE INDEX ON articles (cover_image_id) WHERE cover_image_id IS NOT NULL;
CREATE INDEX ON articles USING gin (body_title_ids);

-- The author's working copy, which every article has. Publishing stamps all of its fields, so a
-- save that was made before the publication loses to it.
CREATE TABLE article_drafts (
  id uuid PRIMARY KEY REFERENCES contents ON DELETE CASCADE,
  title text NOT NULL DEFAULT '',
  title_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  body_html text NOT NULL DEFAULT '',
  body_html_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  excerpt text NOT NULL DEFAULT '',
  reading_minutes integer NOT NULL DEFAULT 1,
  body_title_ids uuid[] NOT NULL DEFAULT '{}',
  tag article_tag NOT NULL DEFAULT 'opinion',
  tag_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  cover_image_id uuid REFERENCES images ON DELETE SET NULL,
  cover_image_id_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  title_ids uuid[] NOT NULL DEFAULT '{}',
  title_ids_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  language locale_code NOT NULL,
  language_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  created_at timestamptz NOT NULL,
  updated_at timestamptz GENERATED ALWAYS AS (greatest(
    created_at, title_edited_at, body_html_edited_at, tag_edited_at, cover_image_id_edited_at,
    title_ids_edited_at, language_edited_at
  )) STORED
);
CREATE INDEX ON article_drafts (cover_image_id) WHERE cover_image_id IS NOT NULL;
CREATE INDEX ON article_drafts USING gin ((title_ids || body_title_ids));

-- The uploads that each version's body_html shows.
CREATE TABLE article_images (
  article_id uuid NOT NULL REFERENCES article_drafts ON DELETE CASCADE,
  version text NOT NULL CHECK (version IN ('draft', 'published')),
  image_id uuid NOT NULL REFERENCES images ON DELETE CASCADE,
  PRIMARY KEY (article_id, version, image_id)
);
CREATE INDEX ON article_images (image_id);

-- Every use of an upload. Any row keeps it from the cleanup job, and a public row lets it be served
-- without a signature. A new column that references images must be added here.
CREATE VIEW image_references (image_id, is_public) AS
SELECT avatar_image_id, EXISTS (SELECT FROM visible_users(NULL) AS visible WHERE visible.id = users.id)
  FROM users
 UNION ALL
SELECT cover_image_id, hidden_at IS NULL FROM communities
 UNION ALL
SELECT cover_image_id, false FROM article_drafts
 UNION ALL
SELECT cover_image_id, EXISTS (SELECT FROM published_contents(NULL) WHERE id = articles.id)
  FROM articles
 UNION ALL
SELECT image_id,
       version = 'published' AND EXISTS (SELECT FROM published_contents(NULL) WHERE id = article_id)
  FROM article_images;
