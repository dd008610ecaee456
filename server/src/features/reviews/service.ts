import { randomUUID } from 'node:crypto';

import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { requireFound } from '../../http/HttpError.ts';
import type { Page } from '../../http/pagination.ts';
import type { Locale } from '../../locales.ts';
import {
  insertContent,
  markContentDeleted,
  replaceLinkedTitles,
  setContentPublic,
} from '../contents/queries.ts';
import { requireOwnContent } from '../contents/service.ts';
import { rateTitle } from '../ratings/service.ts';
import { getEditTime } from '../sync/queries.ts';
import { clearReviewDraft } from './draftQueries.ts';
import {
  deleteReviewRow,
  findOwnReview,
  findReview,
  listMostLikedTitleReviews,
  listNewestTitleReviews,
  restoreHiddenReview,
  upsertReview,
} from './queries.ts';
import type { Review, ReviewContent, ReviewSummary, TitleReviewsQuery } from './schemas.ts';

interface Publication extends ReviewContent {
  titleId: string;
  language: Locale;
}

/** Creates or replaces the user's review of a title, rates the title and clears the draft. */
export async function publishReview(
  db: Queryable,
  userId: string,
  { titleId, language, ...content }: Publication,
): Promise<Review> {
  const edit = { userId, editedAt: await getEditTime(db, 0) };
  const viewer = { id: userId, locale: language };
  const publishedReview = await findOwnReview(db, viewer, titleId);
  const existingReview = publishedReview ?? (await restoreHiddenReview(db, userId, titleId));
  const id = existingReview?.id ?? randomUUID();

  if (!existingReview) {
    await insertContent(db, { id, type: 'review', userId, language });
    await setContentPublic(db, id, true);
    await replaceLinkedTitles(db, id, [titleId]);
  }
  // Rating takes the title off the watchlist, which an edit of only the text must not do.
  if (publishedReview?.ratingScore !== content.ratingScore) {
    await rateTitle(db, edit, titleId, content.ratingScore);
  }
  await upsertReview(db, userId, { id, titleId }, content);
  await clearReviewDraft(db, edit, titleId);
  return requireFound(await findReview(db, viewer, id), `reviewId=${id}`);
}

/** Also clears the review's draft. The rating stays. */
export async function deleteReview(db: Queryable, userId: string, reviewId: string): Promise<void> {
  await requireOwnContent(db, { id: reviewId, type: 'review', userId });
  await markContentDeleted(db, reviewId);
  const { titleId } = await deleteReviewRow(db, reviewId);
  await clearReviewDraft(db, { userId, editedAt: await getEditTime(db, 0) }, titleId);
}

/** The first page starts with the viewer's own review, in addition to `query.limit` others. */
export async function listTitleReviews(
  db: Queryable,
  viewer: Viewer,
  titleId: string,
  query: TitleReviewsQuery,
): Promise<Page<ReviewSummary>> {
  const listPage = query.sort === 'helpful' ? listMostLikedTitleReviews : listNewestTitleReviews;
  const page = await listPage(db, viewer, titleId, query);
  if (viewer.id === null || query.cursor) return page;

  const ownReview = await findOwnReview(db, viewer, titleId);
  return ownReview ? { ...page, items: [ownReview, ...page.items] } : page;
}
