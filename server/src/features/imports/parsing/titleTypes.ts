import { normalizeKeyword } from '../../../csv/readCsvTable.ts';

/** IMDb writes `Title Type` in the account's language. The first matching pattern applies. */
const TYPE_PATTERNS = [
  ['episode', /episod|capitulo|folge|एपसड/],
  ['unsupported', /podcast|game|juego|jogo|jeu|gioco|videospiel/],
  ['show', /serie|novela/],
  ['movie', /movie|film|pelicula|short|corto|curta|court|video|special|document/],
] as const;

/** Returns undefined for an unknown type, which then matches movies and shows alike. */
export function parseTitleType(text = '') {
  const keyword = normalizeKeyword(text);
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(keyword))?.[0];
}
