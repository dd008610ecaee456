import { createRequire } from 'node:module';

import type { ResvgRenderOptions } from '@resvg/resvg-js';

import type { Artwork } from './schemas.ts';

const require = createRequire(import.meta.url);

export interface Font {
  family: string;
  filePath: string;
  isUppercase: boolean;
  /** Font size of a short name, in poster units. It equalizes the visual weight of the families. */
  maxSize: number;
  /** Stroke that emboldens a family whose only weight is too thin for a thumbnail. */
  strokeWidthEm?: number;
}

export const FONTS: Record<Artwork['font'], Font> = {
  anton: {
    family: 'Anton',
    filePath: require.resolve('@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf'),
    isUppercase: true,
    maxSize: 88,
  },
  'bebas-neue': {
    family: 'Bebas Neue',
    filePath: require.resolve('@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf'),
    isUppercase: true,
    maxSize: 104,
  },
  cinzel: {
    family: 'Cinzel',
    filePath: require.resolve('@expo-google-fonts/cinzel/700Bold/Cinzel_700Bold.ttf'),
    isUppercase: true,
    maxSize: 80,
  },
  limelight: {
    family: 'Limelight',
    filePath: require.resolve('@expo-google-fonts/limelight/400Regular/Limelight_400Regular.ttf'),
    isUppercase: true,
    maxSize: 84,
  },
  'abril-fatface': {
    family: 'Abril Fatface',
    filePath:
      require.resolve('@expo-google-fonts/abril-fatface/400Regular/AbrilFatface_400Regular.ttf'),
    isUppercase: false,
    maxSize: 96,
  },
  rye: {
    family: 'Rye',
    filePath: require.resolve('@expo-google-fonts/rye/400Regular/Rye_400Regular.ttf'),
    isUppercase: false,
    maxSize: 84,
  },
  michroma: {
    family: 'Michroma',
    filePath: require.resolve('@expo-google-fonts/michroma/400Regular/Michroma_400Regular.ttf'),
    isUppercase: true,
    maxSize: 76,
    strokeWidthEm: 0.035,
  },
};

/** System fonts are excluded so that every host renders the same image. */
export function getFontOptions(fonts: readonly Font[]): NonNullable<ResvgRenderOptions['font']> {
  return { loadSystemFonts: false, fontFiles: fonts.map((font) => font.filePath) };
}
