import { computeRadar, type GenreRatings } from '@/features/radar/computeRadar';

import { createRatedItems, repeatScore } from './factories';

function getGenres(axes: GenreRatings[]): string[] {
  return axes.map((axis) => axis.genre);
}

it('has no axes with 9 ratings and an unrated title', () => {
  const items = createRatedItems(['drama'], [...repeatScore(4, 9), null]);

  expect(computeRadar(items)).toEqual({ ratingCount: 9, axes: [], topAxes: [] });
});

it('averages a title into each of its genres', () => {
  const { axes } = computeRadar([
    ...createRatedItems(['drama'], repeatScore(3, 8)),
    ...createRatedItems(['drama', 'crime'], [5, 4]),
  ]);

  expect(axes).toMatchObject([
    { genre: 'drama', roundedMean: 3.3 },
    { genre: 'crime', roundedMean: 4.5 },
  ]);
});

it('rounds a mean of 4.35 up', () => {
  const items = createRatedItems(['drama'], [...repeatScore(4.5, 7), ...repeatScore(4, 3)]);

  expect(computeRadar(items).axes).toMatchObject([{ roundedMean: 4.4 }]);
});

it('omits a genre with one rating', () => {
  const { axes } = computeRadar([
    ...createRatedItems(['drama'], repeatScore(3, 9)),
    ...createRatedItems(['war'], [5]),
  ]);

  expect(getGenres(axes)).toEqual(['drama']);
});

it('keeps the 8 most rated genres', () => {
  const expectedGenres = [
    'comedy',
    'crime',
    'drama',
    'family',
    'horror',
    'music',
    'war',
    'western',
  ] as const;

  const { axes } = computeRadar([
    ...createRatedItems(['action'], [5, 5]),
    ...createRatedItems([...expectedGenres], repeatScore(3, 8)),
  ]);

  expect(getGenres(axes)).toEqual(expectedGenres);
});

it('selects the top two genres by mean, with ties by count', () => {
  const { topAxes } = computeRadar([
    ...createRatedItems(['drama'], repeatScore(3, 5)),
    ...createRatedItems(['action'], [4, 4]),
    ...createRatedItems(['horror'], [4, 4, 4]),
    ...createRatedItems(['war'], [5, 5]),
  ]);

  expect(getGenres(topAxes)).toEqual(['war', 'horror']);
});
