export const people = {
  castAndCrew: 'Cast and crew',
  noCreditsTitle: 'No credits yet',
  noCreditsMessage: 'The cast and crew appear here once they join the catalog.',
  filmography: 'Filmography',
  allRoles: 'All',
} as const;
