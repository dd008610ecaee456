const path = require('node:path');

const { COLORS, RADII, SPACING } = require('./lib/theme/tokens.ts');

const CONTENT_GLOBS = ['{app,components,features,lib}/**/*.{ts,tsx}', 'dev/**/*.tsx'];

function convertToPixels(tokens) {
  return Object.fromEntries(Object.entries(tokens).map(([name, size]) => [name, `${size}px`]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute paths, because the dev entry runs Tailwind from its own project root.
  content: CONTENT_GLOBS.map((glob) => path.join(__dirname, glob)),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent', black: '#000000' },
    extend: {
      spacing: convertToPixels(SPACING),
      borderRadius: convertToPixels(RADII),
    },
  },
};
