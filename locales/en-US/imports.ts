export const imports = {
  heading: 'Import your history',
  sourcesHint: 'From Letterboxd or IMDb',
  action: 'Import from Letterboxd or IMDb',
  visitorMessage: 'Sign in to bring your ratings, lists and reviews from Letterboxd or IMDb.',
  chooseAnotherFile: 'Choose another file',
  skippedEpisodes: 'Single episodes, skipped',
  nothingPendingTitle: 'All set',
  nothingPendingMessage: 'There’s nothing left to check here.',
  start: {
    introduction:
      'Years of ratings, lists and reviews, without retyping a thing. You’ll see a preview first.',
    letterboxd: {
      open: 'On Letterboxd’s website, open Settings, then Data.',
      download: 'Tap “Export your data” and save the ZIP.',
      choose: 'Choose that ZIP here. No need to unzip it.',
      link: 'Open Letterboxd',
    },
    imdb: {
      open: 'On IMDb’s website, open your ratings or your Watchlist.',
      download: 'Tap “Export” and save the CSV when it’s ready.',
      choose: 'Choose that CSV here, one file at a time.',
      link: 'Open IMDb',
    },
    chooseFile: 'Choose a file',
    fileHint: 'ZIP or CSV, up to %{megabytes} MB. Platea exports work too.',
    uploading: 'Uploading your file…',
    tooLarge:
      'That file is over %{megabytes} MB. If it’s a ZIP, unzip it and choose its CSVs one at a time.',
    unreadable: 'That file couldn’t be opened. Save it to your phone and try again.',
    recent: 'Recent imports',
  },
  statuses: {
    parsing: 'Reading your file',
    preview: 'Ready to import',
    importing: 'Importing',
    completed: 'Import complete',
    failed: 'Needs your attention',
  },
  counts: {
    watchedCount: 'Watched',
    ratingCount: { zero: 'Ratings', one: 'Rating', other: 'Ratings' },
    watchlistCount: 'Want to Watch',
    listCount: { zero: 'Lists', one: 'List', other: 'Lists' },
    reviewCount: { zero: 'Reviews', one: 'Review', other: 'Reviews' },
  },
  preview: {
    confirm: {
      zero: 'Import',
      one: 'Import 1 title',
      other: 'Import %{count} titles',
    },
    targetList: 'Add these titles to',
    titles: 'Titles in your file',
    matched: 'Found on Platea',
    new: 'New, we’ll add them for you',
    ambiguous: 'For you to match afterward',
    rules:
      'Your newer ratings on Platea stay as they are. New lists arrive private and reviews arrive as drafts. Nobody is notified.',
  },
  progress: {
    count: '%{processed} of %{total}',
    hint: 'You can leave this screen. We’ll keep going in the background.',
  },
  summary: {
    rows: {
      zero: 'No rows in your file',
      one: '1 row in your file',
      other: '%{count} rows in your file',
    },
    imported: 'Imported or already up to date',
    pending: 'Waiting for your choice',
    skipped: 'Couldn’t be imported',
    openLists: 'See my lists',
  },
  reviews: {
    publish: {
      zero: 'No reviews to publish',
      one: 'Publish 1 review',
      other: 'Publish %{count} reviews',
    },
    rules: 'Drafts with a rating and %{minLength} to %{maxLength} characters',
    confirmTitle: 'Ready to publish?',
    confirmMessage:
      'Anyone can read a published review on your profile and on the title’s page. Letterboxd doesn’t export spoiler warnings, so mark those in your drafts first.',
    published: 'Published on your profile',
    openDrafts: 'See my drafts',
  },
  ambiguous: {
    link: {
      zero: 'No titles to match',
      one: 'Match 1 title',
      other: 'Match %{count} titles',
    },
    hint: 'The name and year weren’t enough',
    heading: 'Which one is it?',
    subtitle: 'Tap the title you meant, and we’ll import everything you logged for it.',
    source: 'In your file',
    addNew: 'None of these, add it as new',
  },
  diary: {
    link: {
      zero: 'No films only in your diary',
      one: '1 film only in your diary',
      other: '%{count} films only in your diary',
    },
    hint: 'Choose what to add to Watched',
    heading: 'Only in your diary',
    subtitle: 'You logged these on Letterboxd, but they aren’t marked as watched there.',
    addTitle: 'Add %{name} to Watched',
    addAll: 'Add all to Watched',
  },
  dateOrder: {
    heading: 'Day or month first?',
    'day-first': 'Day first (31/12)',
    'month-first': 'Month first (12/31)',
  },
  failureHeading: 'We couldn’t import this file',
  failures: {
    ambiguous_dates:
      '“%{value}” on line %{lineNumber} of %{fileName} can be read both ways, and the other dates don’t settle it.',
    not_utf8:
      '%{fileName} isn’t UTF-8 text. Export it again, or save it as “CSV UTF-8” in your spreadsheet app.',
    malformed: '%{fileName} is cut off or has a quotation mark that never closes. Export it again.',
    missing_header:
      '%{fileName} needs a Name or Title column and a Year column, like a Letterboxd or IMDb export.',
    invalid_archive: 'This ZIP is damaged or has a password. Download it again.',
    archive_too_large:
      'This ZIP holds over %{megabytes} MB or too many files. Unzip it and choose its CSVs one at a time.',
    too_many_rows: 'It has more than %{maxRowCount} rows. Split it and import one part at a time.',
    no_rows:
      'We found no titles in it. Choose a Letterboxd or Platea ZIP, or a Letterboxd or IMDb CSV.',
    server_error:
      'Something went wrong on our side. Choose the file again; nothing will be duplicated.',
  },
  notices: {
    link: {
      zero: 'Nothing to check',
      one: '1 thing to check',
      other: '%{count} things to check',
    },
    heading: 'Things to check',
    subtitle: 'Skipped, shortened or left as it was',
    line: 'Line %{lineNumber}',
    codes: {
      unreadable_file: 'This file was skipped because it couldn’t be read.',
      invalid_row: 'Row skipped: it has no title or doesn’t fit the columns.',
      invalid_year: 'Row skipped: “%{value}” isn’t a release year.',
      invalid_rating: 'Rating left out: “%{value}” isn’t on the scale.',
      invalid_date: 'Date left out: “%{value}” isn’t a valid date.',
      unsupported_type: 'Row skipped: “%{value}” isn’t a movie or a show.',
      namesake_assumed:
        'Several of your films share this name and year. Check that this entry is on the right one.',
      name_shortened: 'This name was too long and is shortened.',
      note_shortened: 'The note is shortened to %{limit} characters.',
      description_shortened: 'The description is shortened to %{limit} characters.',
      review_too_long:
        'The whole review is in the draft. Trim it to %{limit} characters to publish it.',
      list_full: 'Left out of “%{value}”: a list holds up to %{limit} titles.',
      list_limit_reached: 'List skipped: you can have up to %{limit} lists.',
      list_deleted: 'List skipped: you deleted it after an earlier import.',
      rating_kept: 'You changed this rating on Platea more recently, so that change stays.',
      removal_kept: 'It left one of your lists on Platea more recently, so it wasn’t added back.',
      review_kept: 'Review left out: you’ve already written or deleted one on Platea.',
    },
  },
  errors: {
    import_status_conflict: 'This import has moved on to another step. Open it again.',
  },
} as const;
