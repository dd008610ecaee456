import { queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import { VERSION_BODY_COLUMNS } from '../articles/columns.ts';
import { LINKED_TITLES_COLUMN } from '../contents/queries.ts';
import { MEDIA_URL_COLUMNS } from '../videos/queries.ts';
import { CASE_RECORD_COLUMNS } from './caseQueries.ts';
import type { CaseDetail, CaseSummary } from './schemas.ts';

/** `LIMIT 1` makes the planner look up each case's target, instead of joining whole tables. */
const CASE_RELATIONS = `
  moderation_cases AS cases
  CROSS JOIN LATERAL (SELECT * FROM case_targets WHERE case_id = cases.id LIMIT 1) AS targets
  LEFT JOIN contents ON contents.id = cases.content_id
  LEFT JOIN (SELECT id, ${MEDIA_URL_COLUMNS} FROM videos) AS video_urls ON video_urls.id = cases.content_id`;

/** Selects `caseSummarySchema` from `CASE_RELATIONS`, for the locale in $2. */
const SUMMARY_COLUMNS = `
  ${CASE_RECORD_COLUMNS},
  ${LINKED_TITLES_COLUMN},
  targets.is_hidden AS "isHidden",
  targets.heading,
  targets.body,
  coalesce(get_image_url(targets.image_id), video_urls."thumbUrl") AS "imageUrl",
  video_urls."mediaUrl" AS "videoUrl",
  EXISTS (SELECT FROM reviews WHERE id = cases.content_id AND spoiler) AS spoiler,
  (SELECT summary FROM user_summaries WHERE id = targets.author_id) AS author,
  (SELECT suspended_at FROM users WHERE id = targets.author_id) IS NOT NULL AS "isAuthorSuspended",
  to_json(ARRAY(
    SELECT json_build_object('reason', reason, 'count', count(*))
      FROM reports
     WHERE case_id = cases.id AND (status = 'open' OR cases.opened_at IS NULL)
     GROUP BY reason
     ORDER BY count(*) DESC, reason
  )) AS reasons`;

/** Oldest first. Auto-hidden content stays in the queue even if all its reporters are purged. */
export async function listOpenCases(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<CaseSummary>> {
  const rows = await queryRows<CaseSummary>(
    db,
    `SELECT ${SUMMARY_COLUMNS}
       FROM ${CASE_RELATIONS}
      WHERE cases.opened_at IS NOT NULL AND (cases.opened_at, cases.id) > ($3, $4)
        AND (is_auto_hidden OR EXISTS (SELECT FROM reports WHERE case_id = cases.id AND status = 'open'))
      ORDER BY cases.opened_at, cases.id
      LIMIT $1`,
    [limit + 1, viewer.locale, cursor?.time ?? '-infinity', cursor?.id],
  );
  return createPage(rows, limit, ({ openedAt, id }) => ({ time: openedAt, id }));
}

export function findCase(
  db: Queryable,
  viewer: Viewer,
  caseId: string,
): Promise<CaseDetail | null> {
  return queryOptionalRow(
    db,
    `SELECT ${SUMMARY_COLUMNS}, ${VERSION_BODY_COLUMNS},
            to_json(ARRAY(
              SELECT summary FROM article_images JOIN image_summaries ON id = article_images.image_id
               WHERE article_id = cases.content_id AND article_images.version = 'published'
            )) AS "bodyImages",
            to_json(ARRAY(
              SELECT json_build_object('titleId', title_id, 'titleName', name, 'note', note)
                FROM list_items JOIN localized_titles($2) ON id = title_id
               WHERE list_id = cases.content_id AND is_present AND note <> ''
               ORDER BY sort_key, title_id
            )) AS "listNotes",
            (SELECT json_build_object('id', parents.id, 'type', parents.type)
               FROM comments JOIN contents AS parents ON parents.id = comments.parent_id
              WHERE comments.id = cases.content_id) AS parent
       FROM ${CASE_RELATIONS}
       LEFT JOIN articles AS version ON version.id = cases.content_id
      WHERE cases.id = $1`,
    [caseId, viewer.locale],
  );
}
