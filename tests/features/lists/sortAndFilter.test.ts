import {
  EMPTY_FILTERS,
  filterListItems,
  searchListItems,
  type ListFilters,
} from '@/features/lists/filterListItems';
import { sortListItems, type ListSort } from '@/features/lists/sortListItems';
import type { Schemas } from '@/lib/api/types';

import { createListItem } from './factories';

const ITEMS = [
  createListItem(
    {
      name: 'Roma',
      originalName: 'Roma',
      kind: 'movie',
      year: 2018,
      genres: ['drama'],
      avgRating: 4.1,
    },
    { addedAt: '2026-03-01T00:00:00Z', score: 3 },
  ),
  createListItem(
    {
      name: 'Élite',
      originalName: 'Élite',
      kind: 'show',
      year: 2020,
      genres: ['drama'],
      avgRating: null,
    },
    { addedAt: '2026-01-01T00:00:00Z', watchedOn: '2025-12-01' },
  ),
  createListItem(
    {
      name: 'Pan’s Labyrinth',
      originalName: 'El laberinto del fauno',
      kind: 'movie',
      year: 2006,
      genres: ['fantasy'],
      avgRating: 4.5,
    },
    { addedAt: '2026-02-01T00:00:00Z', watchedOn: '2025-06-01', score: 5 },
  ),
];

function getNames(items: Schemas['ListItem'][]): string[] {
  return items.map((item) => item.title.name);
}

it.each<ListSort & { expected: string[] }>([
  { field: 'added', isReversed: false, expected: ['Roma', 'Pan’s Labyrinth', 'Élite'] },
  { field: 'watchDate', isReversed: false, expected: ['Élite', 'Pan’s Labyrinth', 'Roma'] },
  { field: 'name', isReversed: false, expected: ['Élite', 'Pan’s Labyrinth', 'Roma'] },
  { field: 'year', isReversed: false, expected: ['Élite', 'Roma', 'Pan’s Labyrinth'] },
  { field: 'average', isReversed: false, expected: ['Pan’s Labyrinth', 'Roma', 'Élite'] },
  { field: 'score', isReversed: true, expected: ['Roma', 'Pan’s Labyrinth', 'Élite'] },
])('sorts by $field with isReversed=$isReversed', ({ expected, ...sort }) => {
  expect(getNames(sortListItems(ITEMS, sort))).toEqual(expected);
});

it.each<{ filters: Partial<ListFilters>; expected: string[] }>([
  { filters: { kind: 'show' }, expected: ['Élite'] },
  { filters: { kind: 'movie', genre: 'drama' }, expected: ['Roma'] },
  { filters: { decade: 2010 }, expected: ['Roma'] },
  { filters: { score: 5 }, expected: ['Pan’s Labyrinth'] },
  { filters: { score: 'unrated' }, expected: ['Élite'] },
  { filters: { minAverage: 4.5 }, expected: ['Pan’s Labyrinth'] },
])('filters by $filters', ({ filters, expected }) => {
  expect(getNames(filterListItems(ITEMS, { ...EMPTY_FILTERS, ...filters }))).toEqual(expected);
});

it.each([
  { query: 'ELITE', expected: ['Élite'] },
  { query: 'pans lab', expected: ['Pan’s Labyrinth'] },
  { query: 'fauno', expected: ['Pan’s Labyrinth'] },
])('finds $expected for $query', ({ query, expected }) => {
  expect(getNames(searchListItems(ITEMS, query))).toEqual(expected);
});
