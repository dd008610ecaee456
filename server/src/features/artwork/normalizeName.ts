import type { Font } from './fonts.ts';
import { findMissingCharacters } from './textMetrics.ts';

/** Below this share of drawable letters, the remainder would misstate the name. */
const MIN_DRAWABLE_LETTER_RATIO = 0.5;

function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

/** Returns the printable ASCII in the decomposition of `character`: "ế" gives "e", "千" gives "". */
function decomposeToAscii(character: string): string {
  return character
    .normalize('NFKD')
    .replace('\u2044', '/')
    .replace(/[^ -~]/gu, '');
}

/** Returns `name` in the characters that `font` can draw, or '' if the font lacks its script. */
export function normalizeName(name: string, font: Font): string {
  const printableName = (font.isUppercase ? name.toUpperCase() : name)
    .replace(/\s/gu, ' ')
    .replace(/\p{C}/gu, '')
    .replaceAll("'", '’')
    .normalize('NFC');
  const missingCharacters = findMissingCharacters(printableName, font);
  const drawableName = Array.from(printableName, (character) =>
    missingCharacters.has(character) ? decomposeToAscii(character) : character,
  ).join('');

  if (countLetters(drawableName) < countLetters(printableName) * MIN_DRAWABLE_LETTER_RATIO) {
    return '';
  }
  return drawableName.replace(/ +/g, ' ').trim();
}
