export const ratings = {
  yourRating: 'Your rating: %{score}',
  tapOrSlide: 'Tap or slide',
  clear: 'Clear',
  clearRating: 'Clear your rating',
  watched: 'Watched',
  wantToWatch: 'Want to watch',
  unwatched: 'Removed from Watched',
  unwatchedAndCleared: 'Removed from Watched, and your rating cleared',
  removedFromWatchlist: 'Removed from Want to Watch',
  watchDate: {
    label: 'Date watched',
    optional: 'Optional',
    today: 'Today',
    yesterday: 'Yesterday',
    otherDay: 'Pick a day',
    remove: 'No date',
  },
} as const;
