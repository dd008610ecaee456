import type { Queryable } from '../../db/query.ts';
import { getKeysByName, listStoredTitles, type StoredTitle } from './lookupQueries.ts';

type OptionalId = string | null | undefined;

/** The titles that a batch of rows may refer to, including those that its earlier rows wrote. */
export interface TitleIndex {
  getNameKeys: (names: string[]) => string[];
  findByNames: (names: string[]) => StoredTitle[];
  findById: (field: IdField, id: OptionalId) => StoredTitle[];
  /** Adds or replaces a title, in memory only. */
  setTitle: (title: StoredTitle) => void;
}

const ID_FIELDS = [
  'slug',
  'imdbId',
  'wikidataId',
  'claimedImdbId',
  'claimedLetterboxdUri',
] as const;
type IdField = (typeof ID_FIELDS)[number];

export async function loadTitleIndex(
  db: Queryable,
  names: string[],
  externalIds: OptionalId[],
): Promise<TitleIndex> {
  const keysByName = await getKeysByName(db, names);
  const titlesById = new Map<string, StoredTitle>();
  const titleIdsByKey = new Map<string, Set<string>>();

  function setTitle(title: StoredTitle): void {
    titlesById.set(title.id, title);
    const idKeys = ID_FIELDS.flatMap((field) => (title[field] ? `${field}:${title[field]}` : []));
    for (const key of [...idKeys, ...title.nameKeys]) {
      titleIdsByKey.set(key, (titleIdsByKey.get(key) ?? new Set<string>()).add(title.id));
    }
  }

  function findByKeys(keys: string[]): StoredTitle[] {
    const titleIds = new Set(keys.flatMap((key) => [...(titleIdsByKey.get(key) ?? [])]));
    return [...titleIds].flatMap((titleId) => titlesById.get(titleId) ?? []);
  }

  function getNameKeys(titleNames: string[]): string[] {
    return titleNames.flatMap((name) => keysByName.get(name) ?? []);
  }

  const presentIds = externalIds.flatMap((id) => id ?? []);
  (await listStoredTitles(db, [...keysByName.values()], presentIds)).forEach(setTitle);

  return {
    getNameKeys,
    setTitle,
    findByNames: (titleNames) => findByKeys(getNameKeys(titleNames)),
    findById: (field, id) =>
      id ? findByKeys([`${field}:${id}`]).filter((title) => title[field] === id) : [],
  };
}
