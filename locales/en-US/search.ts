export const search = {
  exploreHeading: 'Explore',
  titlePlaceholder: 'Search movies and shows',
  popularTitles: 'Popular picks',
  emptyTitle: 'No titles found',
  emptyMessage: 'Check the spelling, or try the original name.',
  showMore: 'Show more',
  localResults: 'Searching only the titles saved on your phone.',
  selectedCount: {
    zero: 'None selected',
    one: '%{count} selected',
    other: '%{count} selected',
  },
  selectionFull: 'That’s the limit. Remove a title to add another.',
} as const;
