CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  status text NOT NULL DEFAULT 'parsing'
    CHECK (status IN ('parsing', 'preview', 'importing', 'completed', 'failed')),
  -- ImportOptions, ImportPreview and ImportFailure in src/features/imports/schemas.ts.
  options jsonb NOT NULL DEFAULT '{}',
  preview jsonb,
  failure jsonb,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((status = 'failed') = (failure IS NOT NULL)),
  CHECK (status IN ('parsing', 'failed') OR preview IS NOT NULL)
);
CREATE INDEX ON imports (user_id, created_at);

-- One row per film, holding what all of the upload's files say about it.
CREATE TABLE import_entries (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  position integer NOT NULL,
  status text NOT NULL DEFAULT 'unmatched'
    CHECK (status IN ('unmatched', 'ambiguous', 'matched', 'written')),
  reference jsonb NOT NULL,
  activity jsonb NOT NULL,
  row_count integer NOT NULL,
  -- Above 0 while the user has not accepted a film that only the diary lists as watched.
  offered_row_count integer NOT NULL,
  -- Not foreign keys: a title may be merged meanwhile, so reads call resolve_title_id().
  title_id uuid,
  candidate_ids uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (import_id, position),
  CHECK ((title_id IS NULL) = (status IN ('unmatched', 'ambiguous')))
);
CREATE INDEX ON import_entries (import_id, status, position);

CREATE TABLE import_lists (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  position integer NOT NULL,
  -- The id that the list has, or gets once the import is confirmed.
  list_id uuid NOT NULL,
  fields jsonb NOT NULL,
  row_count integer NOT NULL,
  PRIMARY KEY (import_id, position)
);

-- What was skipped, shortened or kept as it was.
CREATE TABLE import_notices (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  code text NOT NULL,
  subject text,
  value text,
  file_name text,
  line_number integer,
  skipped_row_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (import_id, position)
);

-- The drafts that are unedited since the import and meet the rules for publishing.
CREATE VIEW publishable_import_reviews AS
SELECT DISTINCT ON (entries.import_id, drafts.title_id)
       entries.import_id, drafts.user_id, drafts.title_id, drafts.body, drafts.spoiler,
       ratings.half_stars, (entries.activity #>> '{review,editedOn}')::date AS written_on
  FROM import_entries AS entries
  JOIN imports ON imports.id = entries.import_id
  JOIN review_drafts AS drafts
    ON drafts.user_id = imports.user_id AND drafts.title_id = resolve_title_id(entries.title_id)
  JOIN ratings ON ratings.user_id = drafts.user_id AND ratings.title_id = drafts.title_id
 WHERE imports.status = 'completed'
   AND entries.activity ? 'review'
   AND drafts.body = entries.activity #>> '{review,body}'
   AND drafts.half_stars IS NULL
   AND char_length(drafts.body) BETWEEN 20 AND 5000
   AND ratings.half_stars IS NOT NULL
   AND NOT EXISTS (SELECT FROM reviews WHERE user_id = drafts.user_id AND title_id = drafts.title_id)
   AND NOT EXISTS (
     SELECT FROM deleted_hidden_reviews WHERE user_id = drafts.user_id AND title_id = drafts.title_id
   );

-- Each title as an export names it. Other services match English names best.
CREATE VIEW exported_titles AS
SELECT id, localized.name, year, kind,
       coalesce(imdb_id, claimed_imdb_id) AS imdb_id,
       claimed_letterboxd_uri AS letterboxd_uri
  FROM titles JOIN localized_titles('en-US') AS localized USING (id);
