/** Lowercases, removes accents, periods and apostrophes, and turns other punctuation into spaces. */
export function normalizeCityName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}.'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
