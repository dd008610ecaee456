import { z } from 'zod';

export const titleKindSchema = z.enum(['movie', 'show']).meta({ id: 'TitleKind' });
export type TitleKind = z.infer<typeof titleKindSchema>;

export const genreSchema = z
  .enum([
    'action',
    'adventure',
    'animation',
    'comedy',
    'crime',
    'documentary',
    'drama',
    'family',
    'fantasy',
    'history',
    'horror',
    'music',
    'mystery',
    'romance',
    'sci-fi',
    'telenovela',
    'thriller',
    'war',
    'western',
  ])
  .meta({ id: 'Genre' });
export type Genre = z.infer<typeof genreSchema>;

export const creditRoleSchema = z
  .enum([
    'actor',
    'director',
    'creator',
    'writer',
    'composer',
    'cinematographer',
    'editor',
    'producer',
  ])
  .meta({ id: 'CreditRole' });
export type CreditRole = z.infer<typeof creditRoleSchema>;

export const awardEventSchema = z
  .enum([
    'oscar',
    'golden-globe',
    'bafta',
    'emmy',
    'international-emmy',
    'cannes',
    'venice',
    'berlin',
    'sundance',
    'goya',
    'ariel',
    'platino',
  ])
  .meta({ id: 'AwardEvent' });

export const awardCategorySchema = z
  .enum([
    'picture',
    'director',
    'actor',
    'actress',
    'supporting-actor',
    'supporting-actress',
    'screenplay',
    'original-screenplay',
    'adapted-screenplay',
    'international-film',
    'ibero-american-film',
    'animated-film',
    'documentary',
    'cinematography',
    'editing',
    'score',
    'song',
    'visual-effects',
    'sound',
    'production-design',
    'costume-design',
    'makeup',
    'drama-series',
    'comedy-series',
    'limited-series',
    'animated-series',
    'telenovela',
    'palme-dor',
    'golden-lion',
    'golden-bear',
    'grand-prize',
    'jury-prize',
  ])
  .meta({ id: 'AwardCategory' });

export const collectionKeySchema = z
  .enum(['recent', 'popular', 'latin-america', 'shows', 'top-rated', 'classics'])
  .meta({ id: 'CollectionKey' });

/** ISO 3166-1 alpha-2. */
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

export const LATIN_AMERICAN_COUNTRIES =
  'AR BO BR CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV UY VE'.split(' ');
