import type { Pool } from 'pg';

import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import { listArticleSummaries } from '../articles/queries.ts';
import { listListSummaries } from '../lists/queries.ts';
import { listReviewSummaries } from '../reviews/queries.ts';
import { listVideosByIds } from '../videos/queries.ts';
import { listCandidates, listFolloweeContents } from './queries.ts';
import { rankCandidates } from './rankCandidates.ts';
import type { FeedItem, FeedItemType, ForYouCursor } from './schemas.ts';
import { advanceSources, ALL_SOURCES, planWindow } from './sources.ts';

function toFeedItems<Type extends FeedItemType, Content extends { id: string }>(
  type: Type,
  contents: Content[],
) {
  return contents.map((content) => ({ id: content.id, type, content }));
}

/** Returns the items in the order of `contentIds`, without those withdrawn since they were ranked. */
async function listFeedItems(db: Pool, viewer: Viewer, contentIds: string[]): Promise<FeedItem[]> {
  const [reviews, articles, videos, lists] = await Promise.all([
    listReviewSummaries(db, viewer, contentIds),
    listArticleSummaries(db, viewer, contentIds),
    listVideosByIds(db, viewer, contentIds),
    listListSummaries(db, viewer, contentIds),
  ]);
  return [
    ...toFeedItems('review', reviews),
    ...toFeedItems('article', articles),
    ...toFeedItems('video', videos),
    ...toFeedItems('list', lists),
  ]
    .filter((item) => !item.content.isHidden)
    .sort((left, right) => contentIds.indexOf(left.id) - contentIds.indexOf(right.id));
}

export async function getForYouPage(
  db: Pool,
  viewer: Viewer,
  { cursor, limit }: PageRequest<ForYouCursor>,
): Promise<Page<FeedItem>> {
  const rankedIds = [...(cursor?.pendingIds ?? [])];
  let sources = cursor?.sources ?? ALL_SOURCES;

  while (rankedIds.length <= limit && sources.length > 0) {
    const reads = planWindow(sources, viewer.locale);
    const candidates = await listCandidates(db, viewer.id, reads);
    rankedIds.push(...rankCandidates(candidates, viewer.locale));
    sources = advanceSources(reads, candidates);
  }

  const nextCursor: ForYouCursor = { pendingIds: rankedIds.slice(limit), sources };
  const page = createPage(rankedIds, limit, () => nextCursor);
  return { ...page, items: await listFeedItems(db, viewer, page.items) };
}

export async function getFollowingPage(
  db: Pool,
  viewer: Viewer & { id: string },
  pageRequest: PageRequest<TimeCursor>,
): Promise<Page<FeedItem>> {
  const page = await listFolloweeContents(db, viewer.id, pageRequest);
  const contentIds = page.items.map((item) => item.id);
  return { ...page, items: await listFeedItems(db, viewer, contentIds) };
}
