import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { LIMITS } from '../../limits.ts';
import { findPublishedArticle } from '../articles/queries.ts';
import { findCommunity } from '../communities/queries.ts';
import { listItems } from '../lists/itemQueries.ts';
import { findList } from '../lists/queries.ts';
import { findProfile } from '../profiles/queries.ts';
import { findReview, listReviews } from '../reviews/queries.ts';
import { findTitle } from '../titles/queries.ts';
import { findVideo } from '../videos/queries.ts';
import { renderArticleBody } from './renderArticleBody.ts';
import type { SharePage } from './sharePage.ts';
import { formatCount, formatScore, WORDING } from './wording.ts';

const PROFILE_REVIEW_COUNT = 10;

type PageFinder = (db: Queryable, viewer: Viewer, id: string) => Promise<SharePage | null>;

const findTitlePage: PageFinder = async (db, viewer, titleId) => {
  const title = await findTitle(db, viewer, titleId);
  if (!title) return null;
  return {
    overline: WORDING[viewer.locale][title.kind],
    heading: title.name,
    metadata: [title.year, title.directorName, formatScore(viewer.locale, title.avgRating)],
    description: title.synopsis,
    text: title.synopsis,
    posterUrl: title.posterUrl,
  };
};

const findReviewPage: PageFinder = async (db, viewer, reviewId) => {
  const review = await findReview(db, viewer, reviewId);
  if (!review) return null;
  return {
    overline: WORDING[viewer.locale].review,
    heading: review.title.name,
    metadata: [review.author.displayName, formatScore(viewer.locale, review.ratingScore)],
    description: review.excerpt ?? WORDING[viewer.locale].hasSpoilers,
    language: review.language,
    posterUrl: review.title.posterUrl,
    ...(review.spoiler ? { spoilerText: review.body } : { text: review.body }),
  };
};

const findArticlePage: PageFinder = async (db, viewer, articleId) => {
  const article = await findPublishedArticle(db, viewer, articleId);
  if (!article) return null;
  return {
    overline: WORDING[viewer.locale][article.tag],
    heading: article.title,
    metadata: [article.author.displayName],
    description: article.excerpt,
    language: article.language,
    sanitizedHtml: renderArticleBody(article),
    coverUrl: article.coverUrl ?? article.titles[0]?.backdropUrl,
  };
};

const findVideoPage: PageFinder = async (db, viewer, videoId) => {
  const video = await findVideo(db, viewer, videoId);
  if (!video) return null;
  return {
    overline: WORDING[viewer.locale].video,
    heading: video.author.displayName,
    metadata: video.titles.map((title) => title.name),
    description: video.caption || WORDING[viewer.locale].video,
    language: video.language,
    text: video.caption,
    coverUrl: video.thumbUrl,
    videoUrl: video.mediaUrl,
  };
};

const findListPage: PageFinder = async (db, viewer, listId) => {
  const list = await findList(db, viewer, listId);
  if (!list) return null;

  const { template } = list;
  const wording = WORDING[viewer.locale];
  const metadata = [list.author.displayName, formatCount(viewer.locale, 'titles', list.itemCount)];
  const itemPage = await listItems(db, viewer, listId, { limit: LIMITS.listItems.maxCount });
  return {
    overline: wording.list,
    heading: template === 'watched' || template === 'want' ? wording[template] : list.name,
    metadata,
    description: list.description || metadata.join(' · '),
    language: list.language,
    text: list.description,
    entries: itemPage.items.map(({ title, position, note, score }) => ({
      title,
      appPath: `/titles/${title.id}`,
      note: note || formatScore(viewer.locale, score),
      rank: template === 'ranked' ? position : undefined,
    })),
    hasMoreEntries: itemPage.nextCursor !== null,
  };
};

const findProfilePage: PageFinder = async (db, viewer, userId) => {
  const profile = await findProfile(db, viewer, userId);
  if (!profile) return null;

  const reviewPage = await listReviews(db, viewer, { userId, limit: PROFILE_REVIEW_COUNT });
  return {
    overline: WORDING[viewer.locale].profile,
    heading: profile.displayName,
    metadata: [
      `@${profile.handle}`,
      formatCount(viewer.locale, 'followers', profile.followerCount),
    ],
    description: profile.bio || `@${profile.handle}`,
    text: profile.bio,
    avatarUrl: profile.avatarUrl,
    entries: reviewPage.items.map(({ id, title, excerpt }) => ({
      title,
      appPath: `/reviews/${id}`,
      note: excerpt ?? WORDING[viewer.locale].hasSpoilers,
    })),
    hasMoreEntries: reviewPage.nextCursor !== null,
  };
};

const findCommunityPage: PageFinder = async (db, viewer, communityId) => {
  const community = await findCommunity(db, viewer, communityId);
  if (!community) return null;
  return {
    overline: WORDING[viewer.locale].community,
    heading: community.name,
    metadata: [formatCount(viewer.locale, 'members', community.memberCount)],
    description: community.description,
    language: community.language,
    text: community.description,
    coverUrl: community.coverUrl ?? community.coverTitles[0]?.backdropUrl,
  };
};

/** Each key is the first segment of the matching route in the app. */
export const PAGE_FINDERS = new Map([
  ['titles', findTitlePage],
  ['reviews', findReviewPage],
  ['articles', findArticlePage],
  ['videos', findVideoPage],
  ['lists', findListPage],
  ['users', findProfilePage],
  ['communities', findCommunityPage],
]);
