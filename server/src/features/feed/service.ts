import type { Pool } from 'pg';

import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import { listCandidates, listFeedItems, listFolloweeContents } from './queries.ts';
import { rankCandidates } from './rankCandidates.ts';
import type { FeedItem, ForYouCursor } from './schemas.ts';
import { advanceSources, ALL_SOURCES, planWindow } from './sources.ts';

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
