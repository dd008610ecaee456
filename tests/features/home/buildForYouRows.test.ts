import { buildForYouRows } from '@/features/home/buildForYouRows';
import type { Schemas } from '@/lib/api/types';
import { createReview } from '@/tests/features/reviews/factories';
import { createArticle } from '@/tests/support/articleFactories';
import { createTitleSummary } from '@/tests/support/factories';

type FeedItem = Schemas['FeedItem'];

const title = createTitleSummary();

function createReviewItems(itemCount: number): FeedItem[] {
  return Array.from({ length: itemCount }, (_, index) => ({
    id: `review-${index}`,
    type: 'review',
    content: createReview(),
  }));
}

function buildRowKeys(
  items: FeedItem[],
  { hasNextPage = true, trendingTitles = [title, title, title] } = {},
): string[] {
  const rows = buildForYouRows({
    items,
    hasNextPage,
    trendingTitles,
    collections: [{ key: 'popular', titles: [title] }],
    fallbackTitle: title,
  });
  return rows.map((row) => row.key);
}

it('moves the first article with an image to the top', () => {
  const article = createArticle({ titles: [title] });
  const articleItem: FeedItem = { id: article.id, type: 'article', content: article };

  const keys = buildRowKeys([...createReviewItems(1), articleItem]);

  expect(keys).toEqual([article.id, 'trending', 'review-0']);
});

it('inserts a carousel between cards', () => {
  const keys = buildRowKeys(createReviewItems(9));

  expect(keys.slice(-3)).toEqual(['review-7', 'popular', 'review-8']);
});

it('keeps the existing rows in order when a page is appended', () => {
  const expectedKeys = buildRowKeys(createReviewItems(5));

  const keys = buildRowKeys(createReviewItems(10));

  expect(keys.slice(0, expectedKeys.length)).toEqual(expectedKeys);
});

it('appends the unused sections after the last page', () => {
  const keys = buildRowKeys(createReviewItems(1), { hasNextPage: false });

  expect(keys).toEqual([title.id, 'trending', 'review-0', 'articlesLink', 'popular']);
});

it('leaves out a trending carousel that two titles cannot fill', () => {
  const keys = buildRowKeys(createReviewItems(1), { trendingTitles: [title, title] });

  expect(keys).not.toContain('trending');
});
