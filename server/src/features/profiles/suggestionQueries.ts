import { queryRows, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { PROFILE_SUMMARY_COLUMNS } from './queries.ts';
import type { SuggestedProfile } from './schemas.ts';

const SUGGESTION_COUNT = 20;
/** Bounds each source of candidates, so that the cost does not grow with the number of users. */
const SOURCE_ROW_COUNT = 100;
const CANDIDATE_COUNT = 300;

/**
 * Suggests users whom the viewer does not follow: those whom the viewer's followees follow, recent
 * authors and, for a server without either, the newest users.
 */
export function listSuggestedProfiles(db: Queryable, viewer: Viewer): Promise<SuggestedProfile[]> {
  return queryRows(
    db,
    `WITH followees AS (
       SELECT id
         FROM follows JOIN visible_users($1) ON id = followee_id
        WHERE follower_id = $1
        ORDER BY follows.created_at DESC
        LIMIT ${SOURCE_ROW_COUNT}
     ), signals (id, mutual_count, activity) AS (
       SELECT followee_id, 1, 0
         FROM followees, LATERAL (
                SELECT followee_id FROM follows WHERE follower_id = followees.id
                 ORDER BY created_at DESC LIMIT ${SOURCE_ROW_COUNT}
              ) AS latest_follows
        UNION ALL
       SELECT user_id, 0, 1 + like_count
         FROM unnest(ARRAY['review', 'article', 'video', 'list']) AS content_type, LATERAL (
                SELECT user_id, like_count FROM published_contents($1) WHERE type = content_type
                 ORDER BY published_at DESC, id DESC LIMIT ${SOURCE_ROW_COUNT}
              ) AS latest_contents
        UNION ALL
       (SELECT id, 0, 0 FROM visible_users($1) WHERE is_onboarded
         ORDER BY created_at DESC, handle DESC LIMIT ${SOURCE_ROW_COUNT})
     ), candidates AS (
       SELECT id, sum(mutual_count) AS mutual_count, sum(activity) AS activity
         FROM signals
        WHERE id NOT IN (SELECT followee_id FROM follows WHERE follower_id = $1)
        GROUP BY id
        ORDER BY sum(activity) > 0 DESC, mutual_count DESC, activity DESC, id
        LIMIT ${CANDIDATE_COUNT}
     )
     SELECT ${PROFILE_SUMMARY_COLUMNS}, mutual_count AS "mutualCount"
       FROM candidates, LATERAL (SELECT * FROM visible_users($1) WHERE id = candidates.id LIMIT 1) AS users
      WHERE users.is_onboarded AND users.id IS DISTINCT FROM $1
      ORDER BY activity > 0 DESC, users.locale = $2 DESC, mutual_count DESC, activity DESC, handle
      LIMIT ${SUGGESTION_COUNT}`,
    [viewer.id, viewer.locale],
  );
}
