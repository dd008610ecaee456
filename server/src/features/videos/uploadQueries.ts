import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import { MEDIA_URL_COLUMNS } from './queries.ts';
import type { ChunkFields, UploadProgress } from './schemas.ts';

const UPLOAD_LIFETIME_HOURS = 24;

export interface Upload extends UploadProgress {
  uploadId: string;
  sizeBytes: number;
}

const UPLOAD_COLUMNS = `
  id, status, ${MEDIA_URL_COLUMNS},
  upload_id AS "uploadId",
  size_bytes AS "sizeBytes",
  received_bytes AS "receivedBytes"`;

export async function insertVideo(
  db: Queryable,
  fields: Omit<ChunkFields, 'offset'>,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO videos (id, upload_id, size_bytes, duration_seconds, caption)
     VALUES ($1, $2, $3, $4, $5)`,
    [fields.id, fields.uploadId, fields.sizeBytes, fields.durationSec, fields.caption],
  );
}

/** The row's lock guards the video's files until the transaction ends. */
export function lockUpload(db: Queryable, videoId: string): Promise<Upload | null> {
  return queryOptionalRow(db, `SELECT ${UPLOAD_COLUMNS} FROM videos WHERE id = $1 FOR UPDATE`, [
    videoId,
  ]);
}

export function resetUpload(db: Queryable, fields: ChunkFields): Promise<Upload> {
  return querySingleRow(
    db,
    `UPDATE videos
        SET upload_id = $2, size_bytes = $3, duration_seconds = $4,
            status = 'uploading', failure_reason = NULL, upload_started_at = now(),
            received_bytes = 0, attempt_count = 0
      WHERE id = $1
     RETURNING ${UPLOAD_COLUMNS}`,
    [fields.id, fields.uploadId, fields.sizeBytes, fields.durationSec],
  );
}

/** Sets the status to `processing` once `receivedBytes` is the size of the file. */
export function updateReceivedBytes(
  db: Queryable,
  videoId: string,
  receivedBytes: number,
): Promise<Upload> {
  return querySingleRow(
    db,
    `UPDATE videos
        SET received_bytes = $2, status = CASE WHEN size_bytes = $2 THEN 'processing' ELSE status END
      WHERE id = $1
     RETURNING ${UPLOAD_COLUMNS}`,
    [videoId, receivedBytes],
  );
}

export function lockExpiredUploads(db: Queryable): Promise<{ id: string }[]> {
  return queryRows(
    db,
    `SELECT id
       FROM videos
      WHERE status = 'uploading' AND upload_started_at < now() - make_interval(hours => $1)
        FOR UPDATE SKIP LOCKED`,
    [UPLOAD_LIFETIME_HOURS],
  );
}
