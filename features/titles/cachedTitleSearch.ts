import Fuse from 'fuse.js';

import type { Schemas } from '@/lib/api/types';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

type TitleSummary = Schemas['TitleSummary'];

const MAX_RESULT_COUNT = 20;
/** Allows one typo per four characters. */
const FUSE_OPTIONS = { keys: ['names'], threshold: 0.25, ignoreLocation: true };
const TITLE_SUMMARY_KEYS: (keyof TitleSummary)[] = ['id', 'kind', 'originalName', 'posterUrl'];

function isTitleSummary(value: object): value is TitleSummary {
  return TITLE_SUMMARY_KEYS.every((key) => key in value);
}

function collectTitles(value: unknown, titlesById: Map<string, TitleSummary>): void {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  if (isTitleSummary(value)) {
    titlesById.set(value.id, value);
  }
  for (const child of Object.values(value)) {
    collectTitles(child, titlesById);
  }
}

/** Indexes every title nested at any depth in `responses`, and returns the search function. */
export function createCachedTitleSearch(responses: unknown[]): (query: string) => TitleSummary[] {
  const titlesById = new Map<string, TitleSummary>();
  collectTitles(responses, titlesById);

  const entries = [...titlesById.values()].map((title) => ({
    title,
    names: [...new Set([title.name, title.originalName].map(normalizeSearchText))],
  }));
  const index = new Fuse(entries, FUSE_OPTIONS);

  return (query) => {
    const pattern = normalizeSearchText(query);
    const results = pattern === '' ? [] : index.search(pattern, { limit: MAX_RESULT_COUNT });
    return results.map((result) => result.item.title);
  };
}
