import { getArticleCover } from '@/features/articles/getArticleCover';
import type { Schemas } from '@/lib/api/types';

type FeedItem = Schemas['FeedItem'];

/** Less than a page, so that loading the next page cannot change the featured article. */
const FEATURED_CANDIDATE_COUNT = 12;
const CARDS_PER_SECTION = 4;
/** Fewer posters would leave the carousel mostly blank. */
const MIN_TRENDING_TITLE_COUNT = 3;

export type ForYouRow = { key: string } & (
  | { type: 'featuredArticle'; article: Schemas['ArticleSummary'] }
  | { type: 'featuredTitle'; title: Schemas['TitleSummary'] }
  | { type: 'trending'; titles: Schemas['TitleSummary'][] }
  | { type: 'collection'; collection: Schemas['TitleCollection'] }
  | { type: 'articlesLink' }
  | { type: 'card'; item: FeedItem }
);

interface ForYouContent {
  items: FeedItem[];
  hasNextPage: boolean;
  trendingTitles: Schemas['TitleSummary'][];
  collections: Schemas['TitleCollection'][];
  /** Shown first when no article can be featured. */
  fallbackTitle: Schemas['TitleSummary'] | undefined;
}

function getFeaturedRow({ items, fallbackTitle }: ForYouContent): ForYouRow | undefined {
  const article = items
    .slice(0, FEATURED_CANDIDATE_COUNT)
    .filter((item) => item.type === 'article')
    .find((item) => getArticleCover(item.content))?.content;

  if (article) return { key: article.id, type: 'featuredArticle', article };
  return fallbackTitle && { key: fallbackTitle.id, type: 'featuredTitle', title: fallbackTitle };
}

function getSectionRows({ trendingTitles, collections }: ForYouContent): ForYouRow[] {
  const rows = collections.map<ForYouRow>((collection) => ({
    key: collection.key,
    type: 'collection',
    collection,
  }));
  if (trendingTitles.length >= MIN_TRENDING_TITLE_COUNT) {
    rows.unshift({ key: 'trending', type: 'trending', titles: trendingTitles });
  }
  if (rows.length > 0) rows.splice(1, 0, { key: 'articlesLink', type: 'articlesLink' });
  return rows;
}

/** Returns the featured row, then sections and cards in alternation. Unused sections come last. */
export function buildForYouRows(content: ForYouContent): ForYouRow[] {
  const featuredRow = getFeaturedRow(content);
  const sectionRows = getSectionRows(content);
  const rows = featuredRow ? [featuredRow] : [];

  const cardItems = content.items.filter((item) => item.id !== featuredRow?.key);
  for (const [index, item] of cardItems.entries()) {
    if (index % CARDS_PER_SECTION === 0) rows.push(...sectionRows.splice(0, 1));
    rows.push({ key: item.id, type: 'card', item });
  }
  return content.hasNextPage ? rows : [...rows, ...sectionRows];
}
