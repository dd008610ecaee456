const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Removes case, accents and punctuation from `text`: "Pan’s Amélie!" becomes "pans amelie". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .toLowerCase()
    .replace(SEPARATORS, ' ')
    .trim();
}
