import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { LINKED_TITLES_COLUMN, REQUESTED_CONTENTS } from '../contents/queries.ts';
import { PUBLISHED_TITLE_IDS, VERSION_BODY_COLUMNS, VERSION_SUMMARY_COLUMNS } from './columns.ts';
import type { Article, ArticleQuery, ArticleSummary } from './schemas.ts';

/** Selects `articleSummarySchema` from `contents` and `version`, for viewer $1 and locale $2. */
export const ARTICLE_SUMMARY_COLUMNS = `
  ${VERSION_SUMMARY_COLUMNS},
  ${LINKED_TITLES_COLUMN},
  ${PUBLISHED_TITLE_IDS} AS "titleIds",
  version.edited_at AS "editedAt"`;

/** The author also finds a hidden article. */
export function findPublishedArticle(
  db: Queryable,
  viewer: Viewer,
  articleId: string,
): Promise<Article | null> {
  return queryOptionalRow(
    db,
    `SELECT ${ARTICLE_SUMMARY_COLUMNS}, ${VERSION_BODY_COLUMNS},
            to_json(ARRAY(
              SELECT summary FROM article_images JOIN image_summaries ON id = image_id
               WHERE article_id = $3 AND article_images.version = 'published'
            )) AS "bodyImages"
       FROM visible_contents($1) AS contents JOIN articles AS version USING (id)
      WHERE contents.id = $3 AND contents.is_public`,
    [viewer.id, viewer.locale, articleId],
  );
}

/** Returns the articles in the order of `articleIds`, without those that feeds may not list. */
function listArticleSummaries(
  db: Queryable,
  viewer: Viewer,
  articleIds: string[],
): Promise<ArticleSummary[]> {
  return queryRows(
    db,
    `SELECT ${ARTICLE_SUMMARY_COLUMNS}
       FROM ${REQUESTED_CONTENTS} JOIN articles AS version USING (id)
      ORDER BY requested.rank`,
    [viewer.id, viewer.locale, articleIds],
  );
}

export async function listArticles(
  db: Queryable,
  viewer: Viewer,
  { tag, language, userId, titleId, relatedToId, cursor, limit }: ArticleQuery,
): Promise<Page<ArticleSummary>> {
  // Not a prepared statement, because the best index depends on which filters are set.
  const { rows } = await db.query<{ id: string; time: string }>(
    `SELECT contents.id, contents.published_at AS time
       FROM published_contents($1) AS contents JOIN articles USING (id)
      WHERE contents.type = 'article'
        AND ($2::text IS NULL OR articles.tag = $2)
        AND ($3::text IS NULL OR contents.language = $3)
        AND ($4::uuid IS NULL OR contents.user_id = $4)
        AND ($5::uuid IS NULL OR contents.id = ANY (ARRAY(
              SELECT id FROM content_titles JOIN articles ON id = content_id
               WHERE title_id = resolve_title_id($5))))
        AND ($6::uuid IS NULL OR contents.id = ANY (ARRAY(
              SELECT related.id
                FROM visible_contents($1) AS source
                JOIN content_titles AS source_links ON source_links.content_id = source.id
                JOIN content_titles AS related_links USING (title_id)
                JOIN articles AS related ON related.id = related_links.content_id
               WHERE source.id = $6 AND related.id <> $6)))
        AND ($7::timestamptz IS NULL OR (contents.published_at, contents.id) < ($7, $8::uuid))
      ORDER BY contents.published_at DESC, contents.id DESC
      LIMIT $9`,
    [viewer.id, tag, language, userId, titleId, relatedToId, cursor?.time, cursor?.id, limit + 1],
  );
  const { items, nextCursor } = createPage(rows, limit, (lastRow) => lastRow);
  const articleIds = items.map((item) => item.id);
  return { items: await listArticleSummaries(db, viewer, articleIds), nextCursor };
}

/** Makes the draft's text, tag, images and language the published ones. */
export async function copyDraftToPublished(db: Queryable, articleId: string): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO articles (id, title, body_html, excerpt, reading_minutes, body_title_ids, tag, cover_image_id)
     SELECT id, title, body_html, excerpt, reading_minutes, body_title_ids, tag, cover_image_id
       FROM article_drafts
      WHERE id = $1
     ON CONFLICT (id) DO UPDATE
        SET title = excluded.title,
            body_html = excluded.body_html,
            excerpt = excluded.excerpt,
            reading_minutes = excluded.reading_minutes,
            body_title_ids = excluded.body_title_ids,
            tag = excluded.tag,
            cover_image_id = excluded.cover_image_id,
            edited_at = CASE
              WHEN (articles.title, articles.body_html) = (excluded.title, excluded.body_html)
              THEN articles.edited_at
              ELSE now()
            END`,
    [articleId],
  );
  await executeStatement(
    db,
    'UPDATE contents SET language = (SELECT language FROM article_drafts WHERE id = $1) WHERE id = $1',
    [articleId],
  );
  await executeStatement(
    db,
    `DELETE FROM article_images WHERE article_id = $1 AND version = 'published'`,
    [articleId],
  );
  await executeStatement(
    db,
    `INSERT INTO article_images (article_id, version, image_id)
     SELECT article_id, 'published', image_id FROM article_images WHERE article_id = $1`,
    [articleId],
  );
}

export async function deleteVersions(db: Queryable, articleId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM articles WHERE id = $1', [articleId]);
  await executeStatement(db, 'DELETE FROM article_drafts WHERE id = $1', [articleId]);
}
