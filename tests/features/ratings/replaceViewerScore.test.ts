import { replaceViewerScore, type RatingStats } from '@/features/ratings/replaceViewerScore';

function createStats(ratingDistribution: number[], viewerScore: number | null): RatingStats {
  return { ratingDistribution, viewerScore, avgRating: null, ratingCount: 0 };
}

it('rounds a mean of 4.35 up to 4.4', () => {
  const stats = createStats([0, 0, 0, 0, 0, 0, 0, 3, 6, 0], null);

  expect(replaceViewerScore(stats, 4.5)).toMatchObject({ avgRating: 4.4, ratingCount: 10 });
});

it('counts a changed rating once', () => {
  const stats = createStats([0, 1, 0, 0, 0, 0, 0, 1, 0, 0], 1);

  expect(replaceViewerScore(stats, 5).ratingDistribution).toEqual([0, 0, 0, 0, 0, 0, 0, 1, 0, 1]);
});

it('has no average once the only rating is cleared', () => {
  const stats = createStats([1, 0, 0, 0, 0, 0, 0, 0, 0, 0], 0.5);

  expect(replaceViewerScore(stats, null)).toMatchObject({ avgRating: null, ratingCount: 0 });
});
