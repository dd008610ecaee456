export const trends = {
  heading: 'What everyone is watching',
  pastHeading: 'What everyone watched',
  weekOf: 'Week of %{date}',
  chooseWeek: 'Choose a week',
  previousWeek: 'Previous week',
  onAirShows: 'Shows on air',
  availability: {
    on_air: 'On air',
    in_theaters: 'In theaters',
  },
  movement: {
    new: 'New',
    up: 'Up from number %{previousRank}',
    down: 'Down from number %{previousRank}',
  },
  empty: {
    title: 'No trends yet',
    message: 'The weekly chart comes from members’ ratings, reviews and lists. Yours count too.',
    action: 'Find something to rate',
  },
} as const;
