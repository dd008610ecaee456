import { secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { localeSchema } from '../../../locales.ts';
import type { CreditRole } from '../../titles/codes.ts';
import { yearSchema } from '../../titles/schemas.ts';
import {
  imdbIdSchema,
  languageCodeSchema,
  nameSchema,
  wikidataIdSchema,
  type ImportedEntry,
} from '../schemas.ts';
import {
  findDefaultLabel,
  findLabel,
  itemValueSchema,
  listStatements,
  listValues,
  readSnak,
  type Entity,
} from './entities.ts';
import {
  KINDS_BY_CLASS,
  LABEL_LANGUAGES,
  PROPERTIES,
  ROLES_BY_PROPERTY,
  SECONDS_BY_UNIT,
} from './vocabulary.ts';

/** Popularity is the number of Wikipedia articles, capped so that curated hits stay on top. */
const MAX_WIKIDATA_POPULARITY = 70;

export interface CreditDraft {
  role: CreditRole;
  personId: string;
  characterId?: string;
  characterName?: string;
}

/** An entry whose people, genres, countries and language are still ids of other items. */
export type TitleDraft = ImportedEntry & {
  references: {
    genreIds: string[];
    countryIds: string[];
    languageIds: string[];
    credits: CreditDraft[];
  };
};

const requiredFieldsSchema = z.object({
  id: wikidataIdSchema,
  name: z.string('the item has no usable title or label'),
});
const positiveIntegerSchema = z.int32().positive();
const titleValueSchema = z.object({ text: nameSchema, language: z.string() });
/** A time looks like `+1999-03-31T00:00:00Z`. */
const yearValueSchema = z
  .object({ time: z.string() })
  .transform(({ time }) => Number.parseInt(time, 10))
  .pipe(yearSchema);
const countValueSchema = z
  .object({ amount: z.coerce.number() })
  .transform(({ amount }) => amount)
  .pipe(positiveIntegerSchema);
const minutesValueSchema = z
  .object({ amount: z.coerce.number(), unit: z.string() })
  .transform(({ amount, unit }) =>
    Math.round((amount * (SECONDS_BY_UNIT[unit] ?? 0)) / secondsInMinute),
  )
  .pipe(positiveIntegerSchema);

function findFirstYear(entity: Entity): number | undefined {
  const years = [PROPERTIES.publicationDate, PROPERTIES.startTime].flatMap((propertyId) =>
    listValues(entity, propertyId, yearValueSchema),
  );
  return years.length > 0 ? Math.min(...years) : undefined;
}

function listCredits(entity: Entity): CreditDraft[] {
  return Object.entries(ROLES_BY_PROPERTY).flatMap(([propertyId, role]) =>
    listStatements(entity, propertyId).flatMap(({ mainsnak, qualifiers }) => {
      const personId = readSnak(mainsnak, itemValueSchema);
      if (!personId) return [];
      return {
        role,
        personId,
        characterId: readSnak(qualifiers[PROPERTIES.characterRole]?.[0], itemValueSchema),
        characterName: readSnak(qualifiers[PROPERTIES.characterName]?.[0], nameSchema),
      };
    }),
  );
}

/** Returns null unless `entity` is a film or a series. */
export function createTitleDraft(entity: Entity): TitleDraft | null {
  const classIds = listValues(entity, PROPERTIES.instanceOf, itemValueSchema);
  const [kind] = classIds.flatMap((classId) => KINDS_BY_CLASS[classId] ?? []);
  if (!kind) return null;

  const [title] = listValues(entity, PROPERTIES.title, titleValueSchema);
  const { id, name } = requiredFieldsSchema.parse({
    id: entity.id,
    name: title?.text ?? findDefaultLabel(entity),
  });
  return {
    kind,
    year: findFirstYear(entity),
    originalName: name,
    originalLanguage: title && languageCodeSchema.safeParse(title.language.split('-')[0]).data,
    runtimeMinutes: listValues(entity, PROPERTIES.duration, minutesValueSchema)[0],
    seasonCount: listValues(entity, PROPERTIES.seasonCount, countValueSchema)[0],
    popularity: Math.min(Object.keys(entity.sitelinks).length, MAX_WIKIDATA_POPULARITY),
    externalIds: { wikidata: id, imdb: listValues(entity, PROPERTIES.imdbId, imdbIdSchema)[0] },
    translations: Object.fromEntries(
      localeSchema.options.map((locale) => [
        locale,
        { name: findLabel(entity, LABEL_LANGUAGES[locale]) },
      ]),
    ),
    countries: [],
    genres: [],
    cast: [],
    crew: [],
    awards: [],
    references: {
      genreIds: [...classIds, ...listValues(entity, PROPERTIES.genre, itemValueSchema)],
      countryIds: listValues(entity, PROPERTIES.countryOfOrigin, itemValueSchema),
      languageIds: listValues(entity, PROPERTIES.originalLanguage, itemValueSchema),
      credits: listCredits(entity),
    },
  };
}

export function listReferencedIds({ references }: TitleDraft): string[] {
  return [
    ...references.genreIds,
    ...references.countryIds,
    ...references.languageIds,
    ...references.credits.map((credit) => credit.personId),
    ...references.credits.flatMap((credit) => credit.characterId ?? []),
  ];
}
