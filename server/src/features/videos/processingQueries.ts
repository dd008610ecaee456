import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { FailureReason } from './schemas.ts';

export const LEASE_SECONDS = 60;
/** A damaged header can declare a duration that an integer column cannot hold. */
const MAX_STORED_DURATION_SECONDS = 2 ** 31 - 1;

/** The right of one process to transcode a video. A later attempt supersedes it. */
export interface Lease {
  videoId: string;
  uploadId: string;
  attemptCount: number;
}

export interface ProcessingResult {
  durationSeconds: number | null;
  failureReason?: FailureReason;
  aspectRatio?: number;
  dominantColor?: string;
}

/** Matches the video whose current lease is in $1 to $3. */
const LEASE_CONDITION = `id = $1 AND upload_id = $2 AND attempt_count = $3 AND status = 'processing'`;

/** Returns null if the video needs no processing or another process holds its lease. */
export function acquireLease(db: Queryable, videoId: string): Promise<Lease | null> {
  return queryOptionalRow(
    db,
    `UPDATE videos
        SET attempt_count = attempt_count + 1, lease_expires_at = now() + make_interval(secs => $2)
      WHERE id = $1 AND status = 'processing' AND lease_expires_at < now()
     RETURNING id AS "videoId", upload_id AS "uploadId", attempt_count AS "attemptCount"`,
    [videoId, LEASE_SECONDS],
  );
}

export async function extendLease(db: Queryable, lease: Lease): Promise<void> {
  await executeStatement(
    db,
    `UPDATE videos SET lease_expires_at = now() + make_interval(secs => $4) WHERE ${LEASE_CONDITION}`,
    [lease.videoId, lease.uploadId, lease.attemptCount, LEASE_SECONDS],
  );
}

/** Returns false, changing nothing, if the video is deleted or `lease` is superseded. */
export async function saveProcessingResult(
  db: Queryable,
  lease: Lease,
  result: ProcessingResult,
): Promise<boolean> {
  const { failureReason, durationSeconds, aspectRatio, dominantColor } = result;
  const rowCount = await executeStatement(
    db,
    `UPDATE videos
        SET status = CASE WHEN $4::text IS NULL THEN 'ready' ELSE 'failed' END,
            failure_reason = $4,
            duration_seconds = coalesce($5, duration_seconds),
            aspect_ratio = $6,
            dominant_color = $7
      WHERE ${LEASE_CONDITION}`,
    [
      lease.videoId,
      lease.uploadId,
      lease.attemptCount,
      failureReason,
      durationSeconds && Math.min(durationSeconds, MAX_STORED_DURATION_SECONDS),
      aspectRatio,
      dominantColor,
    ],
  );
  return rowCount === 1;
}

export function listUnleasedVideos(db: Queryable): Promise<{ id: string }[]> {
  return queryRows(
    db,
    `SELECT id FROM videos
      WHERE status = 'processing' AND lease_expires_at < now()
      ORDER BY upload_started_at`,
  );
}
