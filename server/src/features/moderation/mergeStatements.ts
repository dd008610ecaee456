// Each statement takes the id of the source title as $1 and that of the target title as $2.
import { LIMITS } from '../../limits.ts';

/** The distinct notes of the list items named `target` and `source`. */
export const JOINED_NOTES = `
  concat_ws(E'\\n', nullif(target.note, ''), nullif(nullif(source.note, target.note), ''))`;

/** Of one user's two reviews, a visible one outranks a hidden one, and then the newer is kept. */
const REVIEW_PAIRS = `
  SELECT ids[1] AS kept_id, ids[2] AS removed_id
    FROM (SELECT array_agg(id ORDER BY hidden_at IS NULL DESC,
                                       coalesce(edited_at, reviews.published_at) DESC, id) AS ids
            FROM reviews JOIN contents USING (id)
           WHERE title_id IN ($1, $2) AND reviews.user_id IN (SELECT user_id FROM reviews WHERE title_id = $1)
           GROUP BY reviews.user_id
          HAVING count(*) = 2) AS ranked`;

const ALIAS_STATEMENTS = [
  'UPDATE title_aliases SET title_id = $2 WHERE title_id = $1',
  `INSERT INTO title_aliases (alias_id, title_id, name_key, kind, year, claimed_imdb_id, claimed_letterboxd_uri)
   SELECT id, $2, get_name_key(original_name), kind, year, claimed_imdb_id, claimed_letterboxd_uri
     FROM titles
    WHERE id = $1`,
];

const RATING_AND_REVIEW_STATEMENTS = [
  `INSERT INTO likes (content_id, user_id, created_at)
   SELECT kept_id, user_id, created_at FROM likes JOIN (${REVIEW_PAIRS}) AS pairs ON content_id = removed_id
   ON CONFLICT DO NOTHING`,
  `UPDATE comments SET parent_id = kept_id FROM (${REVIEW_PAIRS}) AS pairs WHERE parent_id = removed_id`,
  `SELECT recount_comments(ARRAY[kept_id, removed_id]) FROM (${REVIEW_PAIRS}) AS pairs`,
  `WITH removed AS (
     DELETE FROM reviews USING (${REVIEW_PAIRS}) AS pairs WHERE id = removed_id RETURNING id
   )
   UPDATE contents SET deleted_at = now(), is_public = false WHERE id IN (SELECT id FROM removed)`,
  // A score outranks a tombstone, and then the newer rating is kept.
  `INSERT INTO ratings (user_id, title_id, half_stars, edited_at, is_imported)
   SELECT user_id, $2, half_stars, edited_at, is_imported FROM ratings WHERE title_id = $1
   ON CONFLICT (user_id, title_id) DO UPDATE
      SET half_stars = excluded.half_stars, edited_at = excluded.edited_at, is_imported = excluded.is_imported
    WHERE (excluded.half_stars IS NOT NULL, excluded.edited_at)
        > (ratings.half_stars IS NOT NULL, ratings.edited_at)`,
  `UPDATE reviews
      SET title_id = $2,
          half_stars = (SELECT half_stars FROM ratings WHERE user_id = reviews.user_id AND title_id = $2)
    WHERE title_id = $1`,
  `DELETE FROM ratings AS source USING ratings AS target
    WHERE source.title_id = $1 AND target.title_id = $2 AND target.user_id = source.user_id`,
];

const REVIEW_DRAFT_STATEMENTS = [
  `UPDATE review_drafts AS target
      SET half_stars = coalesce(target.half_stars, source.half_stars),
          spoiler = greatest(target.spoiler, source.spoiler)
     FROM review_drafts AS source
    WHERE source.title_id = $1 AND target.title_id = $2 AND target.user_id = source.user_id`,
  `DELETE FROM review_drafts AS source USING review_drafts AS target
    WHERE source.title_id = $1 AND target.title_id = $2 AND target.user_id = source.user_id`,
  'UPDATE review_drafts SET title_id = $2 WHERE title_id = $1',
];

const LIST_ITEM_STATEMENTS = [
  `DELETE FROM list_items AS target USING list_items AS source
    WHERE source.title_id = $1 AND target.title_id = $2 AND target.list_id = source.list_id
      AND source.is_present AND NOT target.is_present`,
  `UPDATE list_items AS target
      SET note = CASE WHEN char_length(${JOINED_NOTES}) <= ${LIMITS.listNote.maxLength}
                      THEN ${JOINED_NOTES} ELSE target.note END,
          note_edited_at = greatest(target.note_edited_at, source.note_edited_at),
          watched_on = greatest(target.watched_on, source.watched_on),
          watched_on_edited_at = greatest(target.watched_on_edited_at, source.watched_on_edited_at),
          is_present_edited_at = greatest(target.is_present_edited_at, source.is_present_edited_at),
          sort_key = least(target.sort_key, source.sort_key)
     FROM list_items AS source
    WHERE source.title_id = $1 AND target.title_id = $2 AND target.list_id = source.list_id
      AND source.is_present`,
  `DELETE FROM list_items AS source USING list_items AS target
    WHERE source.title_id = $1 AND target.title_id = $2 AND target.list_id = source.list_id`,
  'UPDATE list_items SET title_id = $2 WHERE title_id = $1',
];

const CONTENT_STATEMENTS = [
  `DELETE FROM content_titles AS source USING content_titles AS target
    WHERE source.title_id = $1 AND target.title_id = $2 AND target.content_id = source.content_id`,
  'UPDATE content_titles SET title_id = $2 WHERE title_id = $1',
  `UPDATE articles
      SET body_title_ids = resolve_title_ids(body_title_ids),
          body_html = replace(body_html, $1::text, $2)
    WHERE body_title_ids @> ARRAY[$1::uuid]`,
  `UPDATE article_drafts
      SET title_ids = resolve_title_ids(title_ids),
          body_title_ids = resolve_title_ids(body_title_ids),
          body_html = replace(body_html, $1::text, $2)
    WHERE title_ids || body_title_ids @> ARRAY[$1::uuid]`,
];

const CATALOG_STATEMENTS = [
  `UPDATE trend_entries SET title_id = $2
    WHERE title_id = $1 AND recap_id NOT IN (SELECT recap_id FROM trend_entries WHERE title_id = $2)`,
  `UPDATE trend_on_air_shows SET title_id = $2
    WHERE title_id = $1 AND recap_id NOT IN (SELECT recap_id FROM trend_on_air_shows WHERE title_id = $2)`,
  'UPDATE listed_titles SET title_id = $2 WHERE title_id = $1',
  'UPDATE moderation_decisions SET title_id = $2 WHERE title_id = $1',
  `INSERT INTO title_submissions (title_id, user_id)
   SELECT $2, user_id FROM title_submissions WHERE title_id = $1
   ON CONFLICT DO NOTHING`,
  // As in an import, only a title that users added takes ids from a user's file.
  `WITH source AS (DELETE FROM titles WHERE id = $1 RETURNING claimed_imdb_id, claimed_letterboxd_uri)
   UPDATE titles
      SET claimed_imdb_id = coalesce(titles.claimed_imdb_id, source.claimed_imdb_id),
          claimed_letterboxd_uri = coalesce(titles.claimed_letterboxd_uri, source.claimed_letterboxd_uri)
     FROM source
    WHERE id = $2 AND titles.source = 'member'`,
];

/** In order. The last one deletes the source title. */
export const MERGE_STATEMENTS = [
  ...ALIAS_STATEMENTS,
  ...RATING_AND_REVIEW_STATEMENTS,
  ...REVIEW_DRAFT_STATEMENTS,
  ...LIST_ITEM_STATEMENTS,
  ...CONTENT_STATEMENTS,
  ...CATALOG_STATEMENTS,
];
