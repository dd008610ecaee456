import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { executeStatement, type Queryable } from '../../src/db/query.ts';
import { getCatalogTitleId } from '../../src/features/catalog/stableIds.ts';
import { saveReviewDraft } from '../../src/features/reviews/draftQueries.ts';
import { reviewContentSchema } from '../../src/features/reviews/schemas.ts';
import { getEditTime } from '../../src/features/sync/queries.ts';
import { localeSchema } from '../../src/locales.ts';
import { createRandom } from '../random.ts';
import type { DemoContext, DemoUser } from './demoContext.ts';
import { getTestUser, listGeneratedUsers } from './demoUsers.ts';

const MAX_AGE_DAYS = 42;
const MEMBER_DRAFT = {
  slug: 'the-truman-show-1998',
  body: 'The sound of the boat hitting the sky. Start there, then work back to',
  ageMs: 3 * 60 * 60 * 1000,
};

const lineSchema = reviewContentSchema.extend({ slug: z.string() });

/** Assigns `authors` in turn. A file has no title twice within `authors.length` lines. */
function readReviews(fileName: string, authors: DemoUser[]) {
  const random = createRandom(`reviews:${fileName}`);
  const shuffledAuthors = random.sampleItems(authors, authors.length);
  const text = readFileSync(new URL(`reviews/${fileName}.jsonl`, import.meta.url), 'utf8');

  return text
    .trim()
    .split('\n')
    .map((line, lineIndex) => {
      const { slug, ratingScore, body, spoiler } = lineSchema.parse(JSON.parse(line));
      return {
        id: hash('md5', `review:${fileName}:${lineIndex}`),
        user_id: shuffledAuthors[lineIndex % authors.length]?.id,
        title_id: getCatalogTitleId(slug),
        half_stars: ratingScore * 2,
        body,
        spoiler,
        // Squaring puts more of the reviews in the last days.
        age_days: MAX_AGE_DAYS * random.nextFraction() ** 2,
      };
    });
}

/** Also rates each title and moves it to Watched, as publishing does. */
async function insertReviews(
  db: Queryable,
  reviews: ReturnType<typeof readReviews>,
): Promise<void> {
  await executeStatement(
    db,
    `WITH entries AS (
       SELECT *, now() - age_days * interval '1 day' AS published_at
         FROM json_to_recordset($1) AS records (
           id uuid, user_id uuid, title_id uuid, half_stars int, body text, spoiler boolean, age_days float)
     ), ratings_upsert AS (
       INSERT INTO ratings (user_id, title_id, half_stars, edited_at)
       SELECT user_id, title_id, half_stars, published_at FROM entries
       ON CONFLICT (user_id, title_id) DO UPDATE SET half_stars = excluded.half_stars
     ), watched_insert AS (
       INSERT INTO list_items (list_id, title_id, is_present, is_present_edited_at, added_at, sort_key)
       SELECT lists.id, title_id, true, published_at, published_at, get_default_sort_key(true, published_at)
         FROM entries JOIN lists USING (user_id)
        WHERE lists.template = 'watched'
       ON CONFLICT DO NOTHING
     ), watchlist_delete AS (
       DELETE FROM list_items
        WHERE (list_id, title_id) IN (
          SELECT lists.id, title_id FROM entries JOIN lists USING (user_id) WHERE lists.template = 'want')
     ), contents_insert AS (
       INSERT INTO contents (id, type, user_id, language, is_public, created_at, published_at)
       SELECT entries.id, 'review', user_id, users.locale, true, published_at, published_at
         FROM entries JOIN users ON users.id = user_id
     ), content_titles_insert AS (
       INSERT INTO content_titles (content_id, title_id, position) SELECT id, title_id, 1 FROM entries
     )
     INSERT INTO reviews (id, user_id, title_id, half_stars, body, spoiler, published_at)
     SELECT id, user_id, title_id, half_stars, body, spoiler, published_at FROM entries`,
    [JSON.stringify(reviews)],
  );
}

export async function loadDemoReviews({ db, users }: DemoContext): Promise<void> {
  const member = getTestUser(users, 'member');
  const generatedUsers = listGeneratedUsers(users);

  await insertReviews(db, [
    ...readReviews('member', [member]),
    ...localeSchema.options.flatMap((locale) =>
      readReviews(
        locale,
        generatedUsers.filter((user) => user.locale === locale),
      ),
    ),
  ]);

  const { slug, body, ageMs } = MEMBER_DRAFT;
  const edit = { userId: member.id, editedAt: await getEditTime(db, ageMs) };
  await saveReviewDraft(db, edit, getCatalogTitleId(slug), { body });
}
