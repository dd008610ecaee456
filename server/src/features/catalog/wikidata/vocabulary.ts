import type { Locale } from '../../../locales.ts';
import type { CreditRole, Genre, TitleKind } from '../../titles/codes.ts';

export const PROPERTIES = {
  instanceOf: 'P31',
  genre: 'P136',
  languageCode: 'P218',
  countryCode: 'P297',
  imdbId: 'P345',
  originalLanguage: 'P364',
  characterRole: 'P453',
  countryOfOrigin: 'P495',
  publicationDate: 'P577',
  startTime: 'P580',
  title: 'P1476',
  duration: 'P2047',
  seasonCount: 'P2437',
  characterName: 'P4633',
};

export const ROLES_BY_PROPERTY: Record<string, CreditRole> = {
  P161: 'actor',
  P725: 'actor', // voice actor
  P170: 'creator',
  P57: 'director',
  P58: 'writer',
  P86: 'composer',
  P344: 'cinematographer',
  P1040: 'editor',
  P162: 'producer',
};

export const KINDS_BY_CLASS: Partial<Record<string, TitleKind>> = {
  Q11424: 'movie', // film
  Q24862: 'movie', // short film
  Q24869: 'movie', // feature film
  Q93204: 'movie', // documentary film
  Q202866: 'movie', // animated film
  Q226730: 'movie', // silent film
  Q506240: 'movie', // television film
  Q17517379: 'movie', // animated short film
  Q20650540: 'movie', // anime film
  Q29168811: 'movie', // animated feature film
  Q23739: 'show', // telenovela
  Q526877: 'show', // web series
  Q581714: 'show', // animated series
  Q1259759: 'show', // miniseries
  Q5398426: 'show', // television series
  Q63952888: 'show', // anime television series
  Q117467246: 'show', // animated television series
};

export const SECONDS_BY_UNIT: Partial<Record<string, number>> = {
  'http://www.wikidata.org/entity/Q11574': 1,
  'http://www.wikidata.org/entity/Q7727': 60,
  'http://www.wikidata.org/entity/Q25235': 3600,
};

/** `es` and `pt` come last because they often hold the name used in Spain or Portugal. */
export const LABEL_LANGUAGES: Record<Locale, string[]> = {
  'en-US': ['en-us', 'en', 'mul'],
  'es-419': ['es-419', 'es-mx', 'es'],
  'pt-BR': ['pt-br', 'pt'],
};

/** Wikidata has thousands of subgenres, so an item also matches by its English label. */
export const GENRE_RULES: Record<Genre, { itemIds: string[]; labelPattern: RegExp }> = {
  action: { itemIds: ['Q188473'], labelPattern: /(?<!live.)\baction\b/i },
  adventure: { itemIds: ['Q319221'], labelPattern: /adventure/i },
  animation: {
    itemIds: [
      'Q202866',
      'Q581714',
      'Q17517379',
      'Q20650540',
      'Q29168811',
      'Q63952888',
      'Q117467246',
    ],
    labelPattern: /animat|anime/i,
  },
  comedy: { itemIds: ['Q157443'], labelPattern: /comedy|sitcom|parody/i },
  crime: { itemIds: ['Q959790'], labelPattern: /crime|gangster|heist|police/i },
  documentary: { itemIds: ['Q93204'], labelPattern: /(?<!pseudo-)documentary/i },
  drama: { itemIds: ['Q130232'], labelPattern: /drama/i },
  family: { itemIds: ['Q1361932'], labelPattern: /family|children/i },
  fantasy: { itemIds: ['Q157394'], labelPattern: /fantasy/i },
  history: { itemIds: ['Q17013749'], labelPattern: /historical/i },
  horror: { itemIds: ['Q200092'], labelPattern: /horror|slasher/i },
  music: { itemIds: ['Q842256'], labelPattern: /music|concert/i },
  mystery: { itemIds: ['Q1200678'], labelPattern: /mystery|detective/i },
  romance: { itemIds: ['Q1054574'], labelPattern: /romance|romantic/i },
  'sci-fi': { itemIds: ['Q471839'], labelPattern: /science fiction|cyberpunk/i },
  telenovela: { itemIds: ['Q23739'], labelPattern: /telenovela/i },
  thriller: { itemIds: ['Q2484376'], labelPattern: /thriller|suspense/i },
  war: { itemIds: ['Q369747'], labelPattern: /\bwar\b/i },
  western: { itemIds: ['Q172980'], labelPattern: /western/i },
};
