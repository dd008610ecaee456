import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import type { ImportNotice, NewNotice, PositionPageQuery } from './schemas.ts';

export async function insertNotices(
  db: Queryable,
  importId: string,
  notices: NewNotice[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO import_notices (import_id, code, subject, value, file_name, line_number, skipped_row_count)
     SELECT $1, code, subject, value, "fileName", "lineNumber", coalesce("skippedRowCount", 0)
       FROM json_to_recordset($2) AS notices
            (code text, subject text, value text, "fileName" text, "lineNumber" int, "skippedRowCount" int)`,
    [importId, JSON.stringify(notices)],
  );
}

export async function listNotices(
  db: Queryable,
  importId: string,
  { cursor, limit }: PositionPageQuery,
): Promise<Page<ImportNotice>> {
  const rows = await queryRows<ImportNotice>(
    db,
    `SELECT position, code, subject, value,
            file_name AS "fileName", line_number AS "lineNumber", skipped_row_count AS "skippedRowCount"
       FROM import_notices
      WHERE import_id = $1 AND position > $2
      ORDER BY position
      LIMIT $3`,
    [importId, cursor?.position ?? 0, limit + 1],
  );
  return createPage(rows, limit, ({ position }) => ({ position }));
}
