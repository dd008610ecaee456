import { router } from 'expo-router';

import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { MESSAGES } from '@/lib/i18n/messages';

const YEARS_PER_DECADE = 10;

export type BrowseFilters = {
  collection?: Schemas['CollectionKey'];
  kind?: Schemas['TitleKind'];
  genre?: Schemas['Genre'];
  decade?: number;
  country?: string;
  sort?: Schemas['TitleSort'];
};

export type BrowseParams = Partial<Record<keyof BrowseFilters, string>>;

export function openBrowseScreen(filters: BrowseFilters): void {
  router.push({ pathname: '/browse', params: filters });
}

function parseCode<Code extends string>(
  labelsByCode: Record<Code, string>,
  text = '',
): Code | undefined {
  const isCode = (value: string): value is Code => Object.hasOwn(labelsByCode, value);
  return isCode(text) ? text : undefined;
}

function parseDecade(text: string | undefined): number | undefined {
  const year = Number(text);
  const isInRange = year >= LIMITS.titleYear.min && year <= LIMITS.titleYear.max;
  return isInRange && year % YEARS_PER_DECADE === 0 ? year : undefined;
}

/** Ignores values that the app does not know, since a link may hold anything. */
export function parseBrowseParams(params: BrowseParams): BrowseFilters {
  const { catalog, common, explore, titles } = MESSAGES['en-US'];
  return {
    collection: parseCode(titles.collections, params.collection),
    kind: parseCode(common.titleKinds, params.kind),
    genre: parseCode(catalog.genres, params.genre),
    decade: parseDecade(params.decade),
    country: parseCode(catalog.countries, params.country),
    sort: parseCode(explore.sorts, params.sort),
  };
}
