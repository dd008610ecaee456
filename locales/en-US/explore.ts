export const explore = {
  decades: 'By decade',
  countries: 'By country',
  allTitles: 'All titles',
  anyKind: 'Movies and shows',
  anyCountry: 'All countries',
  sorts: {
    popular: 'Most popular',
    'top-rated': 'Highest rated',
    newest: 'Newest first',
  },
  emptyTitle: 'Nothing matches',
  emptyMessage: 'No title fits all of these filters yet.',
} as const;
