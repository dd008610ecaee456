import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { PUBLISHED_TITLE_IDS, VERSION_BODY_COLUMNS, VERSION_SUMMARY_COLUMNS } from './columns.ts';
import type { PreparedBody } from './prepareBody.ts';
import type { Draft, DraftChanges, DraftQuery, DraftSummary } from './schemas.ts';

export interface DraftEdit {
  articleId: string;
  userId: string;
  editedAt: string;
}

export type DraftFields = Omit<DraftChanges, 'bodyHtml'>;

/** pg keeps the last of two columns with one name, so the draft's language replaces the content's. */
const SUMMARY_COLUMNS = `
  ${VERSION_SUMMARY_COLUMNS},
  version.language,
  version.title_ids AS "titleIds",
  to_json(ARRAY(
    SELECT summary FROM localized_titles($2)
     WHERE id = ANY (version.title_ids)
     ORDER BY array_position(version.title_ids, id)
  )) AS titles,
  version.updated_at AS "updatedAt",
  articles.edited_at AS "editedAt",
  (version.title, version.body_html, version.tag, version.cover_image_id, version.language, version.title_ids)
    IS DISTINCT FROM
  (articles.title, articles.body_html, articles.tag, articles.cover_image_id, contents.language, ${PUBLISHED_TITLE_IDS})
    AS "hasUnpublishedChanges"`;

const OWN_DRAFTS = `
  visible_contents($1) AS contents
  JOIN article_drafts AS version
    ON version.id = contents.id AND contents.user_id = $1 AND contents.type = 'article'
  LEFT JOIN articles ON articles.id = contents.id`;

export function findOwnDraft(
  db: Queryable,
  viewer: Viewer,
  articleId: string,
): Promise<Draft | null> {
  return queryOptionalRow(
    db,
    `SELECT ${SUMMARY_COLUMNS}, ${VERSION_BODY_COLUMNS},
            to_json(ARRAY(
              SELECT summary FROM article_images JOIN image_summaries ON id = image_id
               WHERE article_id = $3 AND article_images.version = 'draft'
            )) AS "bodyImages"
       FROM ${OWN_DRAFTS}
      WHERE contents.id = $3`,
    [viewer.id, viewer.locale, articleId],
  );
}

export async function listOwnDrafts(
  db: Queryable,
  viewer: Viewer,
  { status, cursor, limit }: DraftQuery,
): Promise<Page<DraftSummary>> {
  const rows = await queryRows<DraftSummary>(
    db,
    `SELECT ${SUMMARY_COLUMNS}
       FROM ${OWN_DRAFTS}
      WHERE ($3::text IS NULL OR contents.is_public = ($3 = 'published'))
        AND ($4::timestamptz IS NULL OR (version.updated_at, version.id) < ($4, $5::uuid))
      ORDER BY version.updated_at DESC, version.id DESC
      LIMIT $6`,
    [viewer.id, viewer.locale, status, cursor?.time, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ updatedAt, id }) => ({ time: updatedAt, id }));
}

export async function insertEmptyDraft(db: Queryable, edit: DraftEdit): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO article_drafts (id, language, created_at)
     SELECT id, language, $2 FROM contents WHERE id = $1`,
    [edit.articleId, edit.editedAt],
  );
}

/** Writes each given field unless a later edit has written it. Unknown titles are left out. */
export async function setDraftFields(
  db: Queryable,
  { articleId, editedAt }: DraftEdit,
  fields: DraftFields,
): Promise<void> {
  async function setField(value: unknown, sql: string): Promise<void> {
    if (value !== undefined) await executeStatement(db, sql, [articleId, editedAt, value]);
  }

  await setField(
    fields.title,
    `UPDATE article_drafts SET title = $3, title_edited_at = $2
      WHERE id = $1 AND title_edited_at <= $2`,
  );
  await setField(
    fields.tag,
    'UPDATE article_drafts SET tag = $3, tag_edited_at = $2 WHERE id = $1 AND tag_edited_at <= $2',
  );
  await setField(
    fields.coverImageId,
    `UPDATE article_drafts SET cover_image_id = $3, cover_image_id_edited_at = $2
      WHERE id = $1 AND cover_image_id_edited_at <= $2`,
  );
  await setField(
    fields.titleIds,
    `UPDATE article_drafts
        SET title_ids = resolve_title_ids($3), title_ids_edited_at = $2
      WHERE id = $1 AND title_ids_edited_at <= $2`,
  );
  await setField(
    fields.language,
    `UPDATE article_drafts SET language = $3, language_edited_at = $2
      WHERE id = $1 AND language_edited_at <= $2`,
  );
}

/** Writes the body unless a later edit has written it. */
export async function setDraftBody(
  db: Queryable,
  { articleId, editedAt }: DraftEdit,
  body: PreparedBody,
): Promise<void> {
  const rowCount = await executeStatement(
    db,
    `UPDATE article_drafts
        SET body_html = $3, excerpt = $4, reading_minutes = $5, body_title_ids = $6,
            body_html_edited_at = $2
      WHERE id = $1 AND body_html_edited_at <= $2`,
    [articleId, editedAt, body.html, body.excerpt, body.readingMinutes, body.titleIds],
  );
  if (rowCount === 0) return;

  await executeStatement(
    db,
    `DELETE FROM article_images WHERE article_id = $1 AND version = 'draft'`,
    [articleId],
  );
  await executeStatement(
    db,
    `INSERT INTO article_images (article_id, version, image_id)
     SELECT $1, 'draft', unnest($2::uuid[])`,
    [articleId, body.imageIds],
  );
}

/** Marks every field as written by `edit`, so that no earlier edit can change one. */
export function setDraftEditTimes(db: Queryable, edit: DraftEdit): Promise<{ titleIds: string[] }> {
  return querySingleRow(
    db,
    `UPDATE article_drafts
        SET title_edited_at = $2, body_html_edited_at = $2, tag_edited_at = $2,
            cover_image_id_edited_at = $2, title_ids_edited_at = $2, language_edited_at = $2
      WHERE id = $1
     RETURNING title_ids AS "titleIds"`,
    [edit.articleId, edit.editedAt],
  );
}
