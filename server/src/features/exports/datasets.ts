/** Names a title so that a reader needs no catalog. */
function getTitleColumn(titleIdColumn: string): string {
  return `(SELECT json_build_object('id', id, 'name', name, 'year', year, 'kind', kind)
             FROM exported_titles WHERE id = ${titleIdColumn})`;
}

const CONTENT_FIELDS = `
  contents.id, contents.language,
  contents.is_public AS "isPublic",
  contents.created_at AS "createdAt",
  contents.published_at AS "publishedAt",
  contents.hidden_at AS "hiddenAt"`;

const LINKED_TITLES_FIELD = `to_json(ARRAY(
  SELECT ${getTitleColumn('title_id')} FROM content_titles WHERE content_id = contents.id ORDER BY position
)) AS titles`;

const OWN_CONTENTS = '(SELECT * FROM visible_contents($1) WHERE user_id = $1) AS contents';

/** Each query selects the records of user $1 for the file `data/<key>.json`. */
export const DATASET_QUERIES = {
  profile: `
    SELECT id, email, handle, display_name AS "displayName", bio, city, locale, role,
           avatar_image_id AS "avatarImageId", created_at AS "createdAt",
           email_hash IS NOT NULL AS "isDiscoverable", phone_hash IS NOT NULL AS "hasPhoneNumber"
      FROM users LEFT JOIN discoverable_users ON user_id = id
     WHERE id = $1`,
  ratings: `
    SELECT ${getTitleColumn('title_id')} AS title, score, edited_at AS "ratedAt"
      FROM ratings WHERE user_id = $1 AND half_stars IS NOT NULL ORDER BY edited_at`,
  lists: `
    SELECT ${CONTENT_FIELDS}, name, description, template, target_count AS "targetCount", genre, year,
           to_json(ARRAY(
             SELECT json_build_object('title', ${getTitleColumn('title_id')}, 'note', note,
                                      'watchedOn', watched_on, 'addedAt', added_at)
               FROM list_items WHERE list_id = lists.id AND is_present ORDER BY sort_key, title_id
           )) AS items
      FROM ${OWN_CONTENTS} JOIN lists USING (id) ORDER BY "createdAt"`,
  reviews: `
    SELECT ${CONTENT_FIELDS}, ${getTitleColumn('title_id')} AS title,
           half_stars / 2.0 AS "ratingScore", body, spoiler
      FROM ${OWN_CONTENTS} JOIN reviews USING (id) ORDER BY "createdAt"`,
  'review-drafts': `
    SELECT ${getTitleColumn('title_id')} AS title, half_stars / 2.0 AS "ratingScore", body, spoiler,
           updated_at AS "updatedAt"
      FROM review_drafts WHERE user_id = $1 AND num_nonnulls(half_stars, body, spoiler) > 0
     ORDER BY updated_at`,
  articles: `
    SELECT ${CONTENT_FIELDS}, ${LINKED_TITLES_FIELD}, title, body_html AS "bodyHtml", tag,
           cover_image_id AS "coverImageId"
      FROM ${OWN_CONTENTS} JOIN articles USING (id) ORDER BY "createdAt"`,
  'article-drafts': `
    SELECT id, title, body_html AS "bodyHtml", tag, article_drafts.language, title_ids AS "titleIds",
           cover_image_id AS "coverImageId", updated_at AS "updatedAt"
      FROM ${OWN_CONTENTS} JOIN article_drafts USING (id) ORDER BY updated_at`,
  videos: `
    SELECT ${CONTENT_FIELDS}, ${LINKED_TITLES_FIELD}, caption, status, duration_seconds AS "durationSeconds"
      FROM ${OWN_CONTENTS} JOIN videos USING (id) ORDER BY "createdAt"`,
  posts: `
    SELECT ${CONTENT_FIELDS}, ${LINKED_TITLES_FIELD}, community_id AS "communityId", body
      FROM ${OWN_CONTENTS} JOIN posts USING (id) ORDER BY "createdAt"`,
  comments: `
    SELECT ${CONTENT_FIELDS}, parent_id AS "parentId", reply_to_id AS "replyToId", body
      FROM ${OWN_CONTENTS} JOIN comments USING (id) ORDER BY "createdAt"`,
  likes: `
    SELECT content_id AS "contentId", (SELECT type FROM contents WHERE id = content_id),
           created_at AS "createdAt"
      FROM likes WHERE user_id = $1 ORDER BY created_at`,
  communities: `
    SELECT id, name, description, language, cover_image_id AS "coverImageId",
           owner_id = $1 AS "isOwner", joined_at AS "joinedAt"
      FROM memberships JOIN communities ON id = community_id WHERE user_id = $1 ORDER BY joined_at`,
  following: `
    SELECT id AS "userId", handle, follows.created_at AS "createdAt"
      FROM follows JOIN visible_users($1) ON id = followee_id WHERE follower_id = $1 ORDER BY handle`,
  followers: `
    SELECT id AS "userId", handle, follows.created_at AS "createdAt"
      FROM follows JOIN visible_users($1) ON id = follower_id WHERE followee_id = $1 ORDER BY handle`,
  blocks: `
    SELECT id AS "userId", summary -> 'handle' AS handle, created_at AS "createdAt"
      FROM blocks JOIN user_summaries ON id = blocked_id WHERE blocker_id = $1 ORDER BY created_at`,
  reports: `
    SELECT target_type AS "targetType", target_id AS "targetId", reason, status, created_at AS "createdAt"
      FROM reports JOIN moderation_cases ON moderation_cases.id = case_id
     WHERE reporter_id = $1 ORDER BY created_at`,
  'quiz-attempts': `
    SELECT id, (SELECT slug FROM quizzes WHERE id = quiz_id) AS quiz, score,
           duration_ms AS "durationMs", finished_at AS "finishedAt",
           to_json(ARRAY(
             SELECT json_build_object('question', text, 'answer', options[selected_index + 1], 'outcome', outcome)
               FROM started_quiz_questions(locale) WHERE attempt_id = quiz_attempts.id ORDER BY question_index
           )) AS answers
      FROM quiz_attempts, (SELECT locale FROM users WHERE id = $1) AS account
     WHERE user_id = $1 ORDER BY finished_at`,
  notifications: `
    SELECT type, group_key AS "subjectId", is_read AS "isRead", updated_at AS "updatedAt"
      FROM notifications WHERE recipient_id = $1 ORDER BY updated_at`,
  'notification-settings': `
    SELECT type, is_enabled AS "isEnabled" FROM notification_preferences WHERE user_id = $1 ORDER BY type`,
  'added-titles': `
    SELECT ${getTitleColumn('title_id')} AS title FROM title_submissions WHERE user_id = $1 ORDER BY title_id`,
  imports: `
    SELECT file_name AS "fileName", status, created_at AS "createdAt"
      FROM imports WHERE user_id = $1 ORDER BY created_at`,
};
