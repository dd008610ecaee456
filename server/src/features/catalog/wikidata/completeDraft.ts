import { genreSchema, type Genre } from '../../titles/codes.ts';
import type { ImportedEntry } from '../schemas.ts';
import type { StagedItem } from './queries.ts';
import type { CreditDraft, TitleDraft } from './titleDrafts.ts';
import { GENRE_RULES } from './vocabulary.ts';

type ItemsById = Map<string, StagedItem>;

function listGenres(itemId: string, itemsById: ItemsById): Genre[] {
  const label = itemsById.get(itemId)?.label ?? '';
  return genreSchema.options.filter((genre) => {
    const { itemIds, labelPattern } = GENRE_RULES[genre];
    return itemIds.includes(itemId) || labelPattern.test(label);
  });
}

/** Keeps one credit per person and role, and leaves out people that the dump does not name. */
function completeCredits(credits: CreditDraft[], itemsById: ItemsById) {
  const uniqueCredits = new Map(credits.map((credit) => [credit.role + credit.personId, credit]));
  return [...uniqueCredits.values()].flatMap(({ role, personId, characterId, characterName }) => {
    const person = itemsById.get(personId);
    if (!person?.label) return [];
    const character = characterId ? itemsById.get(characterId) : undefined;
    return {
      role,
      personName: person.label,
      // Without a key, the best known bearer of a name is also the person that the seed credits.
      personKey: person.hasBetterKnownNamesake ? personId : undefined,
      character: characterName ?? character?.label ?? undefined,
    };
  });
}

export function completeDraft(
  { references, ...entry }: TitleDraft,
  itemsById: ItemsById,
): ImportedEntry {
  const credits = completeCredits(references.credits, itemsById);
  const countries = references.countryIds.flatMap((id) => itemsById.get(id)?.countryCode ?? []);
  const languages = references.languageIds.flatMap((id) => itemsById.get(id)?.languageCode ?? []);
  return {
    ...entry,
    originalLanguage: entry.originalLanguage ?? languages[0],
    countries: [...new Set(countries)],
    genres: [...new Set(references.genreIds.flatMap((id) => listGenres(id, itemsById)))],
    cast: credits.filter((credit) => credit.role === 'actor'),
    crew: credits.filter((credit) => credit.role !== 'actor'),
  };
}
