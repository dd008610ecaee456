import { createCachedTitleSearch } from '@/features/titles/cachedTitleSearch';
import { createTitleSummary } from '@/tests/support/factories';

const title = createTitleSummary({
  name: "Pan's Labyrinth",
  originalName: 'El laberinto del fauno',
});
const otherTitle = createTitleSummary({ name: 'Jaws', originalName: 'Jaws' });

it.each([
  ['a prefix', 'pans lab'],
  ['different case and accents', 'PÁN’S'],
  ['the original name', 'fauno'],
  ['a typo', 'labirinth'],
])('finds a title by %s', (_description, query) => {
  const searchTitles = createCachedTitleSearch([[otherTitle, title]]);

  expect(searchTitles(query)).toEqual([title]);
});

it('finds a title nested in another response', () => {
  const searchTitles = createCachedTitleSearch([
    undefined,
    { pages: [{ items: [{ note: null, title }] }] },
  ]);

  expect(searchTitles('labyrinth')).toEqual([title]);
});

it('returns a title once when several responses contain it', () => {
  const searchTitles = createCachedTitleSearch([title, { items: [title] }]);

  expect(searchTitles('labyrinth')).toHaveLength(1);
});

it('matches nothing for a query of punctuation only', () => {
  const searchTitles = createCachedTitleSearch([title]);

  expect(searchTitles('?!')).toEqual([]);
});
