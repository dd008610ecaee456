// tailwind.config.js loads this module in Node, so it must not import React Native.

export const COLORS = {
  background: '#0D0E13',
  surface: '#171A22',
  'surface-raised': '#1D212B',
  control: 'rgba(255, 255, 255, 0.08)',
  track: '#383E4E',
  scrim: 'rgba(8, 9, 12, 0.6)',
  divider: 'rgba(255, 255, 255, 0.08)',
  outline: 'rgba(255, 255, 255, 0.13)',
  foreground: '#F3F2EF',
  'foreground-muted': '#ADB3C2',
  'foreground-subtle': '#8A92A5',
  accent: '#F5B942',
  'on-accent': '#1A1204',
  success: '#4ADE9B',
  info: '#7DB9FF',
  like: '#FF5C7A',
  danger: '#FF6B6B',
  coral: '#FF8A5C',
  violet: '#B69CFF',
} as const;

export type ColorName = keyof typeof COLORS;

/** Each bundled weight is a separate family, because Android does not select by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
  serifSemibold: 'Newsreader_600SemiBold',
  serifSemiboldItalic: 'Newsreader_600SemiBold_Italic',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILIES;

export const TYPE_SCALE = {
  display: {
    fontFamily: FONT_FAMILIES.extrabold,
    fontSize: 40,
    lineHeight: 44,
    letterSpacing: -1.2,
  },
  heading: {
    fontFamily: FONT_FAMILIES.extrabold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.9,
  },
  subheading: {
    fontFamily: FONT_FAMILIES.extrabold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.7,
  },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  rowTitle: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 18, letterSpacing: -0.1 },
  metadata: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  articleHeadline: {
    fontFamily: FONT_FAMILIES.serifSemibold,
    fontSize: 32,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  articleTitle: {
    fontFamily: FONT_FAMILIES.serifSemibold,
    fontSize: 24,
    lineHeight: 27,
    letterSpacing: -0.2,
  },
  articleBody: { fontFamily: FONT_FAMILIES.serif, fontSize: 19, lineHeight: 28 },
} as const;

export const SPACING = {
  gutter: 20,
  gap: 12,
  section: 28,
  touch: 44,
  button: 50,
  header: 60,
} as const;

export const RADII = {
  'poster-small': 7,
  poster: 12,
  input: 14,
  panel: 16,
  card: 20,
  sheet: 28,
} as const;

export const SHADOWS = { raised: '0 8px 24px rgba(0, 0, 0, 0.45)' } as const;

export const POSTER_ASPECT_RATIO = 2 / 3;
