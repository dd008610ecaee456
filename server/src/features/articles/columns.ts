// These select from `contents` and from `version`, which is a row of articles or of article_drafts,
// for the viewer in $1 and the locale in $2.
import { CONTENT_COLUMNS } from '../contents/queries.ts';

export const VERSION_SUMMARY_COLUMNS = `
  ${CONTENT_COLUMNS},
  CASE WHEN NOT contents.is_public THEN 'draft'
       WHEN contents.hidden_at IS NOT NULL THEN 'hidden'
       ELSE 'published'
  END AS status,
  version.title,
  version.excerpt,
  version.tag,
  version.reading_minutes AS "readingMinutes",
  get_image_url(version.cover_image_id) AS "coverUrl",
  (SELECT summary FROM image_summaries WHERE id = version.cover_image_id) AS "coverImage"`;

export const VERSION_BODY_COLUMNS = `
  version.body_html AS "bodyHtml",
  to_json(ARRAY(
    SELECT summary FROM localized_titles($2) WHERE id = ANY (version.body_title_ids)
  )) AS "bodyTitles"`;

export const PUBLISHED_TITLE_IDS = `
  ARRAY(SELECT title_id FROM content_titles WHERE content_id = contents.id ORDER BY position)`;
