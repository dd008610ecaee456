import { executeStatement, type Queryable } from '../../db/query.ts';

/** Returns false if the user already likes the content. */
export async function insertLike(
  db: Queryable,
  userId: string,
  contentId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    'INSERT INTO likes (user_id, content_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, contentId],
  );
  return rowCount === 1;
}

export async function deleteLike(db: Queryable, userId: string, contentId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM likes WHERE user_id = $1 AND content_id = $2', [
    userId,
    contentId,
  ]);
}
