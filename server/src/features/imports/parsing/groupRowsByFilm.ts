import type { NewNotice } from '../schemas.ts';
import type { ParsedRow } from './parseRow.ts';

export type FilmRows = [ParsedRow, ...ParsedRow[]];

/** Bounds the comparisons per diary row. No real name and year is shared by this many films. */
const MAX_NAMESAKE_COUNT = 20;

interface Film {
  rows: FilmRows;
  /** The row of `watched.csv`. */
  watchedRow?: ParsedRow;
}

function getFilmId({ reference }: ParsedRow): string | null | undefined {
  return reference.titleId ?? reference.imdbId ?? reference.letterboxdUri;
}

function getNameKey({ reference }: ParsedRow): string {
  return `${reference.year}:${reference.name.toLowerCase()}`;
}

/** Logging a film also marks it as watched, so equal dates tell namesakes apart. */
function filterNamesakes(namesakes: Film[], row: ParsedRow): Film[] {
  const watchedFilms = namesakes.filter((film) => film.watchedRow);
  const sameDateFilms = watchedFilms.filter((film) => film.watchedRow?.date === row.date);
  return [sameDateFilms, watchedFilms].find((films) => films.length > 0) ?? namesakes;
}

/** Groups by film id. A row without one, such as a diary entry, joins a film by name and year. */
export function groupRowsByFilm(rows: ParsedRow[], notices: NewNotice[]): FilmRows[] {
  const filmsById = new Map<string, Film>();
  const filmsByNameKey = new Map<string, Film[]>();

  function findFilm(row: ParsedRow): Film | undefined {
    const filmId = getFilmId(row);
    if (filmId) return filmsById.get(filmId);

    const candidates = filterNamesakes(filmsByNameKey.get(getNameKey(row)) ?? [], row);
    if (candidates.length > 1) notices.push({ ...row.location, code: 'namesake_assumed' });
    return candidates.toSorted((left, right) => left.rows.length - right.rows.length)[0];
  }

  function addFilm(row: ParsedRow): Film {
    const film: Film = { rows: [row] };
    const nameKey = getNameKey(row);
    const namesakes = [...(filmsByNameKey.get(nameKey) ?? []), film];
    filmsById.set(getFilmId(row) ?? nameKey, film);
    filmsByNameKey.set(nameKey, namesakes.slice(0, MAX_NAMESAKE_COUNT));
    return film;
  }

  for (const row of [...rows.filter(getFilmId), ...rows.filter((other) => !getFilmId(other))]) {
    const knownFilm = findFilm(row);
    knownFilm?.rows.push(row);
    const film = knownFilm ?? addFilm(row);
    if (row.kind === 'watched') film.watchedRow = row;
  }
  return [...filmsById.values()].map((film) => film.rows);
}
