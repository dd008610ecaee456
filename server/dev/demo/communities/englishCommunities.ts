import type { DemoCommunity } from './demoCommunity.ts';

export const ENGLISH_COMMUNITIES: DemoCommunity[] = [
  {
    name: 'The Subtitle Club',
    description:
      'One film from a different country every week. We watch by Sunday and argue on Monday. First-timers welcome.',
    testLoginRole: 'owner',
    posts: [
      [
        'Welcome! We start in Korea with the one everybody has seen, so nobody has an excuse. This time, watch who is going up the stairs and who is going down.',
        'parasite-2019',
      ],
      [
        'Ninety-eight minutes of two people almost saying something. I have had the waltz stuck in my head since Thursday.',
        'in-the-mood-for-love-2000',
      ],
      [
        'Argentina week. Rank the six stories. The wedding is first and I will not be taking questions.',
        'wild-tales-2014',
      ],
      [
        'Does anyone else stop noticing subtitles after ten minutes? I remember whole scenes as if they had been in English.',
      ],
      [
        'The ice cream parlor scene. She only looks at the other tables, and it wrecked me. Give yourself a quiet hour afterward.',
        'im-still-here-2024',
      ],
      [
        'My nomination for next week. A boy loses his sister’s shoes, and it is more tense than most thrillers.',
        'children-of-heaven-1997',
      ],
    ],
  },
  {
    name: 'Midnight Horror Society',
    description: 'Slashers, slow burns and glorious rubber monsters. Lights off, spoilers marked.',
    testLoginRole: 'member',
    posts: [
      [
        'House rule: tell us the first movie that kept you awake. I was nine, and I avoided hotel hallways for years.',
        'the-shining-1980',
      ],
      [
        'I know exactly when the blood test goes wrong and I still jump every time.',
        'the-thing-1982',
      ],
      [
        'Showed this to my dad. He said “I would simply leave” eleven times, then went very quiet.',
        'get-out-2017',
      ],
      ['Is there a better first twelve minutes in the genre? Make your case.', 'scream-1996'],
      [
        'I need something for a friend who likes dread but cannot handle gore. She loved The Others. Ideas?',
      ],
    ],
  },
  {
    name: 'Sci-Fi After Hours',
    description:
      'Big ideas, bigger ships, and theories that need a diagram. Movies and shows alike.',
    posts: [
      [
        'Opening question: knowing everything she knows, would you make the same choice?',
        'arrival-2016',
      ],
      [
        'They are truckers arguing about their bonus. That is why the future in this one still feels real.',
        'alien-1979',
      ],
      [
        'Caught a rerelease on the biggest screen in town. I felt the thumper in my ribs.',
        'dune-2021',
      ],
      [
        'I have a spreadsheet about the goats. I am not proud of it, but I am willing to share.',
        'severance-2022',
      ],
      [
        'Which time travel story actually follows its own rules? My vote goes to this one, family tree and all.',
        'dark-2017',
      ],
    ],
  },
];
