import { queryRows, type Queryable } from '../../src/db/query.ts';
import type { ContentType } from '../../src/features/contents/schemas.ts';
import type { Locale } from '../../src/locales.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import type { DemoUser } from './demoContext.ts';

export interface PublicContent {
  id: string;
  type: Exclude<ContentType, 'comment'>;
  userId: string;
  language: Locale;
  likeCount: number;
}

/** The order does not depend on ids, which differ between runs. */
export function listPublicContents(db: Queryable): Promise<PublicContent[]> {
  return queryRows(
    db,
    `SELECT contents.id, type, language, user_id AS "userId", like_count AS "likeCount"
       FROM published_contents(NULL) AS contents JOIN users ON users.id = contents.user_id
      WHERE type <> 'comment'
      ORDER BY type, published_at, handle`,
  );
}

/** Returns the users who may react to `content`. The newcomer and staff logins stay inactive. */
export function listAudience(users: DemoUser[], content: PublicContent): DemoUser[] {
  const inactiveEmails = [TEST_LOGINS.newcomer.email, TEST_LOGINS.staff.email];
  return users.filter(
    ({ id, email, locale }) =>
      id !== content.userId && locale === content.language && !inactiveEmails.includes(email),
  );
}
