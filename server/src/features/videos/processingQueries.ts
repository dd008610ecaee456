import { executeStatement, queryOptionalRow, type Queryable } from '../../db/query.ts';
import type { FailureReason } from './schemas.ts';

/** A damaged header can declare a duration that an integer column cannot hold. */
const MAX_STORED_DURATION_SECONDS = 2 ** 31 - 1;

/** One transcode of one upload. Only the latest attempt can save its result. */
export interface ProcessingAttempt {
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

/** Returns null if the video needs no processing. */
export function startProcessingAttempt(
  db: Queryable,
  videoId: string,
): Promise<ProcessingAttempt | null> {
  return queryOptionalRow(
    db,
    `UPDATE videos SET attempt_count = attempt_count + 1
      WHERE id = $1 AND status = 'processing'
     RETURNING id AS "videoId", upload_id AS "uploadId", attempt_count AS "attemptCount"`,
    [videoId],
  );
}

/** Returns false, changing nothing, if the video is deleted or `attempt` is superseded. */
export async function saveProcessingResult(
  db: Queryable,
  attempt: ProcessingAttempt,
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
      WHERE id = $1 AND upload_id = $2 AND attempt_count = $3 AND status = 'processing'`,
    [
      attempt.videoId,
      attempt.uploadId,
      attempt.attemptCount,
      failureReason,
      durationSeconds && Math.min(durationSeconds, MAX_STORED_DURATION_SECONDS),
      aspectRatio,
      dominantColor,
    ],
  );
  return rowCount === 1;
}
