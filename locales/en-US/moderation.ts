export const moderation = {
  heading: 'Moderation',
  settingsSection: 'Staff',
  settingsDescription: 'Reports, added titles and suspensions',
  staffOnly: {
    title: 'For moderators only',
    message: 'Reviewing reports requires a Platea staff account.',
  },
  cases: {
    tab: 'Reports',
    emptyTitle: 'All clear',
    emptyMessage: 'Whatever members report will wait for you here.',
    reportCount: {
      zero: 'No reports',
      one: '%{count} report',
      other: '%{count} reports',
    },
    hide: 'Hide',
    dismiss: 'Dismiss',
    markedSpoiler: 'Has a spoiler warning',
    image: 'Reported image',
    openThread: 'Open the conversation',
    autoHiddenNotice:
      'Reports have already hidden this. Hide keeps it that way, and Dismiss brings it back.',
    hiddenNotice: 'Decided: this is hidden from other members.',
    visibleNotice: 'Decided: this stays up.',
  },
  titles: {
    tab: 'Titles',
    emptyTitle: 'No titles to check',
    emptyMessage: 'Movies and shows that members add will wait for you here.',
    submitterCount: {
      zero: 'Added by a deleted account',
      one: 'Added by %{count} member',
      other: 'Added by %{count} members',
    },
    approve: 'Approve',
  },
  merge: {
    action: 'Merge',
    heading: 'Which title is this?',
    candidates: 'Likely matches',
    noMatches: 'Nothing in the catalog looks like it. Try searching by another name.',
    title: 'Merge into %{target}?',
    message:
      '“%{source}” goes away, and its ratings, reviews and list entries move over. This can’t be undone.',
  },
  suspensions: {
    tab: 'Suspended',
    emptyTitle: 'Nobody is suspended',
    emptyMessage: 'You can suspend an account from a report or from its profile.',
  },
  suspension: {
    action: 'Suspend account',
    title: 'Suspend this account?',
    message:
      'They’re signed out everywhere and can’t sign in. Their profile and everything they’ve published stay hidden until the account is reinstated.',
    confirm: 'Suspend',
    lift: 'Reinstate',
  },
  decisions: {
    tab: 'Log',
    emptyTitle: 'No decisions yet',
    emptyMessage: 'Every decision is listed here, with who made it and when.',
    mergedTitles: '“%{source}” is now “%{target}”',
    deletedTarget: 'No longer exists',
    undoneBy: 'Undone by %{name}',
  },
  outcomes: {
    autoHide: 'Auto-hidden',
    hide: 'Content hidden',
    dismiss: 'Reports dismissed',
    suspend: 'Account suspended',
    approveTitle: 'Title approved',
    mergeTitle: 'Titles merged',
  },
  undone: 'Decision undone',
  errors: {
    already_decided: 'A moderator has already decided this.',
    decision_not_undoable: 'This decision can no longer be undone.',
    staff_not_suspendable: 'Staff accounts can’t be suspended.',
  },
} as const;
