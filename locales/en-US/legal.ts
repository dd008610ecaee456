export const legal = {
  revised: 'Updated %{date}',
  consent:
    'By creating an account you accept the terms and the community guidelines. The privacy notice explains how we use your data.',
  contact: {
    title: 'Contact us',
    message: 'For questions, appeals, copyright claims and requests about your data.',
    action: 'Write an email',
    noMailApp: 'We couldn’t open a mail app. Copy the address instead.',
  },
  guidelines: {
    title: 'Community guidelines',
    shortTitle: 'Guidelines',
    summary: 'Be as hard on a movie as you like. Be decent to the people watching it with you.',
    sections: {
      respect: {
        title: 'Argue about the work',
        body: 'Don’t harass, threaten or demean anyone, or attack people for who they are. Don’t share someone’s private information or pretend to be them.',
      },
      spoilers: {
        title: 'Mark your spoilers',
        body: 'Turn on the spoiler switch in a review, and mark spoilers in an article. Everywhere else, warn people first or leave the twist out.',
      },
      ownership: {
        title: 'Share what’s yours',
        body: 'Publish only words, images and video that you made or have the right to use. No pirated copies or links to them.',
      },
      safety: {
        title: 'Keep it safe',
        body: 'No pornography, real-life gore, encouragement of violence or self-harm, or anything illegal. Content that sexualizes or endangers children is never tolerated.',
      },
      spam: {
        title: 'No spam',
        body: 'No unsolicited ads or scams, and no extra accounts to sway ratings, leaderboards or reports.',
      },
      reporting: {
        title: 'Report and block',
        body: 'Use the menu on a post or profile to report it or block its author. Neither the author nor moderators see who reported.\nA review, article, video, post or comment that five members report is hidden until a moderator looks at it. Its author still sees it, with a notice.\nModerators can hide content and suspend accounts. If you think we got it wrong, write to us.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    shortTitle: 'Terms',
    summary: 'Platea is free, what you make stays yours, and you can leave whenever you want.',
    sections: {
      account: {
        title: 'Your account',
        body: 'You must be at least 13, or older if the law where you live requires it. Anyone who can read your email can sign in as you, so keep it secure. You’re responsible for what your account publishes.',
      },
      content: {
        title: 'Your content',
        body: 'You keep the rights to what you create. You allow us to store it, resize or convert it, and show what you publish in the app and on shared links.\nThat permission ends when you delete the content or your account. Comments you haven’t deleted stay without your name, and titles you added stay in the catalog.',
      },
      rules: {
        title: 'The rules',
        body: 'Follow the community guidelines and the law. Don’t disrupt the service or access other people’s accounts. We may hide content or suspend an account that breaks these rules, and you can appeal by email.',
      },
      service: {
        title: 'What to expect',
        body: 'We offer Platea as it is. It may change, be interrupted or close. Title details, showtimes and TV listings can be wrong, so check before you go out.\nAs far as the law allows, we aren’t liable for losses from using Platea. Your rights as a consumer aren’t affected.',
      },
      leaving: {
        title: 'Leaving and changes',
        body: 'You can export your data or delete your account in Settings. When these terms change, so does the date above.',
      },
    },
  },
  privacy: {
    title: 'Privacy notice',
    shortTitle: 'Privacy',
    summary:
      'We keep what Platea needs to work. There are no ads or trackers, and we don’t sell your data.',
    sections: {
      stored: {
        title: 'What we store',
        body: 'Your email, language, profile and settings. Your ratings, lists, drafts, uploads and everything you publish. Your likes, follows, blocks, communities, reports, notifications, quiz answers and imported history.\nWe use these to run your account, suggest titles and people, and work out averages and trends. Photos and videos lose their location and other metadata before anyone sees them. An import file is deleted when its import starts, or else after 30 days.',
      },
      visibility: {
        title: 'Who sees it',
        body: 'Anyone can see your profile, follows, communities, best quiz scores and what you publish. Authors see your likes. Your ratings show only on your reviews, and on Watched if you make that list public.\nOther members never see your email, drafts or blocks. Moderators can read something that was reported, even if you later make it private.',
      },
      location: {
        title: 'Location',
        body: 'If you allow it, Nearby sends your approximate position to find theaters and TV listings. Your phone remembers the last one, and our server stores none. You can enter a city instead.',
      },
      contacts: {
        title: 'Contacts',
        body: 'If you allow it, your phone turns your contacts’ emails and numbers into hashes, a kind of fingerprint. We compare them and store none.\nFriends can find you this way only if you opt in. We then keep a hash of your email, and of your number if you add one, until you opt out.',
      },
      technical: {
        title: 'Sign-in and devices',
        body: 'A session ends after 90 days without use. To limit abuse, we keep hashes of the email and IP address that ask for a code, for about two days at most. Request logs hold no emails, IP addresses or positions.\nYour phone keeps a copy of what you’ve opened, for use offline. Signing out clears your account’s data from it.',
      },
      providers: {
        title: 'Who else handles it',
        body: 'Our hosting and email providers store the data and deliver your codes. If you turn on push notifications, we store a device token and Apple or Google delivers them. They also supply the maps.',
      },
      choices: {
        title: 'Export and deletion',
        body: 'In Settings you can correct your profile, export your data or delete your account. Deleting hides your profile and content at once and erases them within 30 days.\nYour comments stay, shown as “deleted user”. Titles you added and moderation decisions stay too, with no link to you.',
      },
    },
  },
} as const;
