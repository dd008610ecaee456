import type { Artwork } from './schemas.ts';

export type NonEmptyArray<Item> = readonly [Item, ...Item[]];

type Palettes = NonEmptyArray<Artwork['colors']>;

interface GenreStyle {
  glyphs: NonEmptyArray<Artwork['glyph']>;
  fonts: NonEmptyArray<Artwork['font']>;
  palettes: Palettes;
}

const BOLD_PALETTES: Palettes = [
  ['#B8231C', '#E2572B', '#FFF3DC'],
  ['#F2A81D', '#E8821A', '#1C1208'],
  ['#14213D', '#C2381F', '#FDF0D5'],
  ['#17181C', '#B3261E', '#F7EFE0'],
  ['#E9E2D0', '#F0783C', '#17181C'],
  ['#0F3B47', '#17707D', '#FFD166'],
];

const BRIGHT_PALETTES: Palettes = [
  ['#FFD23F', '#FF9F45', '#2B1740'],
  ['#2D5BC4', '#16357A', '#FFF6E0'],
  ['#8ED8E8', '#FFF3C9', '#14324F'],
  ['#F9A8B8', '#FFE3A3', '#43152E'],
  ['#4A2391', '#7B3FC4', '#FFE66D'],
  ['#9ADBA8', '#F6F1C7', '#143626'],
];

const NOIR_PALETTES: Palettes = [
  ['#14110F', '#7E1418', '#EFDCB0'],
  ['#0E1A26', '#27506E', '#E8EEF2'],
  ['#1B1D22', '#474C57', '#F4CF45'],
  ['#10231F', '#2B5C49', '#EBDDB0'],
  ['#E4DFD3', '#D98E73', '#16161A'],
  ['#1D1430', '#51307A', '#F1E6D0'],
];

const DARK_PALETTES: Palettes = [
  ['#0C0B0D', '#8F1117', '#F2EBE1'],
  ['#0B1512', '#25523B', '#E2F0CF'],
  ['#160D1F', '#4C2366', '#F3E3C8'],
  ['#E6E1D6', '#E0584B', '#120D0D'],
  ['#3A0A0E', '#7D151B', '#F6E7D4'],
];

const EARTH_PALETTES: Palettes = [
  ['#E18B3B', '#C2622A', '#24120A'],
  ['#ECDAB4', '#D68C55', '#38200F'],
  ['#1F3A2E', '#43704F', '#F3E5BC'],
  ['#4A2018', '#93452A', '#F8E3BA'],
  ['#C9C29A', '#9DA06B', '#1F2414'],
  ['#1F1B14', '#86631C', '#F6EBC8'],
];

const MUTED_PALETTES: Palettes = [
  ['#1F5A61', '#123B42', '#FBE7C2'],
  ['#D8E8E4', '#86C7B8', '#0E2A2F'],
  ['#EFE5D2', '#E0A458', '#2A2320'],
  ['#26304A', '#51608C', '#F5E9D3'],
  ['#6BA37F', '#E8E2D4', '#14201A'],
  ['#4B2637', '#86495C', '#FBE9DA'],
];

const WARM_PALETTES: Palettes = [
  ['#F4D9D6', '#EC93A2', '#3A0F1E'],
  ['#7A1230', '#B92B4E', '#FFE9D6'],
  ['#FBE3C4', '#F4977A', '#4A1526'],
  ['#341539', '#872F66', '#FFDFC2'],
  ['#0F4A4F', '#B5384B', '#FFF0DA'],
];

const COOL_PALETTES: Palettes = [
  ['#0A1020', '#2B5488', '#E8EFFC'],
  ['#1A0F3A', '#5B35AB', '#CFF7F2'],
  ['#06201F', '#12665F', '#D3FBEA'],
  ['#DDE6EC', '#8DB7D6', '#0C1C2E'],
  ['#15132E', '#9C2764', '#FDEBD0'],
];

export const DEFAULT_STYLE: GenreStyle = {
  glyphs: [
    'film-spool',
    'clapperboard',
    'director-chair',
    'ticket',
    'film-strip',
    'theater-curtains',
  ],
  fonts: ['bebas-neue', 'abril-fatface', 'limelight'],
  palettes: MUTED_PALETTES,
};

/** Ordered from the most specific genre to the broadest: a title takes its first match. */
export const GENRE_STYLES: Record<string, GenreStyle> = {
  telenovela: {
    glyphs: ['broken-heart', 'diamond-ring', 'duality-mask', 'high-heel', 'rose'],
    fonts: ['abril-fatface', 'cinzel'],
    palettes: WARM_PALETTES,
  },
  western: {
    glyphs: ['western-hat', 'cactus', 'cowboy-boot', 'horseshoe', 'law-star'],
    fonts: ['rye'],
    palettes: EARTH_PALETTES,
  },
  animation: {
    glyphs: ['palette', 'pencil-brush', 'fairy-wand', 'kite', 'paper-plane'],
    fonts: ['abril-fatface', 'anton'],
    palettes: BRIGHT_PALETTES,
  },
  documentary: {
    glyphs: ['film-projector', 'photo-camera', 'earth-america', 'old-microphone', 'newspaper'],
    fonts: ['bebas-neue', 'anton'],
    palettes: MUTED_PALETTES,
  },
  horror: {
    glyphs: ['ghost', 'raven', 'spooky-house', 'evil-moon', 'spider-web'],
    fonts: ['cinzel', 'anton'],
    palettes: DARK_PALETTES,
  },
  'sci-fi': {
    glyphs: ['ringed-planet', 'ufo', 'astronaut-helmet', 'rocket', 'vintage-robot'],
    fonts: ['michroma', 'bebas-neue'],
    palettes: COOL_PALETTES,
  },
  war: {
    glyphs: ['tank', 'biplane', 'barbed-wire', 'medal', 'brodie-helmet'],
    fonts: ['anton', 'cinzel'],
    palettes: EARTH_PALETTES,
  },
  music: {
    glyphs: ['guitar', 'musical-notes', 'grand-piano', 'trumpet', 'saxophone'],
    fonts: ['limelight', 'abril-fatface'],
    palettes: BRIGHT_PALETTES,
  },
  fantasy: {
    glyphs: ['dragon-head', 'castle', 'crystal-ball', 'spell-book', 'unicorn'],
    fonts: ['cinzel', 'abril-fatface'],
    palettes: COOL_PALETTES,
  },
  crime: {
    glyphs: ['revolver', 'handcuffs', 'fedora', 'finger-print', 'money-stack'],
    fonts: ['anton', 'bebas-neue', 'limelight'],
    palettes: NOIR_PALETTES,
  },
  mystery: {
    glyphs: ['magnifying-glass', 'skeleton-key', 'maze', 'smoking-pipe'],
    fonts: ['limelight', 'cinzel'],
    palettes: NOIR_PALETTES,
  },
  romance: {
    glyphs: ['rose', 'love-letter', 'linked-rings', 'hearts', 'swan'],
    fonts: ['abril-fatface', 'limelight'],
    palettes: WARM_PALETTES,
  },
  history: {
    glyphs: ['greek-temple', 'laurel-crown', 'scroll-unfurled', 'crown', 'quill-ink'],
    fonts: ['cinzel', 'abril-fatface'],
    palettes: EARTH_PALETTES,
  },
  family: {
    glyphs: ['balloons', 'treehouse', 'sitting-dog', 'carousel', 'kite'],
    fonts: ['abril-fatface', 'bebas-neue'],
    palettes: BRIGHT_PALETTES,
  },
  action: {
    glyphs: ['bright-explosion', 'punch-blast', 'crosshair', 'helicopter', 'race-car', 'high-kick'],
    fonts: ['anton', 'bebas-neue'],
    palettes: BOLD_PALETTES,
  },
  adventure: {
    glyphs: ['compass', 'treasure-map', 'mountains', 'galleon', 'air-balloon'],
    fonts: ['cinzel', 'bebas-neue', 'anton'],
    palettes: EARTH_PALETTES,
  },
  thriller: {
    glyphs: ['spy', 'stopwatch', 'cctv-camera', 'bowie-knife', 'semi-closed-eye'],
    fonts: ['anton', 'bebas-neue'],
    palettes: NOIR_PALETTES,
  },
  comedy: {
    glyphs: ['banana-peel', 'jester-hat', 'party-popper', 'popcorn', 'mustache'],
    fonts: ['abril-fatface', 'anton', 'bebas-neue'],
    palettes: BRIGHT_PALETTES,
  },
  drama: {
    glyphs: [
      'drama-masks',
      'quill-ink',
      'candle-light',
      'hourglass',
      'umbrella',
      'park-bench',
      'wooden-chair',
    ],
    fonts: ['abril-fatface', 'cinzel', 'bebas-neue'],
    palettes: MUTED_PALETTES,
  },
};
