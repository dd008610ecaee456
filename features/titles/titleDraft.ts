import { create } from 'zustand';

import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n/translate';
import { countCharacters } from '@/lib/text/countCharacters';

/** Only a year in parentheses is split off: a bare one may be part of the name, as in "2046". */
const YEAR_SUFFIX_PATTERN = /^(.+?)\s*\((\d{4})\)$/;
const YEAR_PATTERN = /^\d{4}$/;

export type TitleDraft = { name: string; kind: Schemas['TitleKind']; yearText: string };

/** Outlives the sheet, so that closing it by accident loses nothing. */
const useDraftsBySearchText = create<Partial<Record<`search:${string}`, TitleDraft>>>(() => ({}));

function createDraft(searchText: string): TitleDraft {
  const [, name = searchText, yearText = ''] = YEAR_SUFFIX_PATTERN.exec(searchText) ?? [];
  return { name, kind: 'movie', yearText };
}

export function useTitleDraft(searchText: string) {
  const key = `search:${searchText}` as const;
  const draft = useDraftsBySearchText((drafts) => drafts[key]) ?? createDraft(searchText.trim());

  return {
    draft,
    updateDraft: (changes: Partial<TitleDraft>) =>
      useDraftsBySearchText.setState({ [key]: { ...draft, ...changes } }),
    clearDraft: () => useDraftsBySearchText.setState({ [key]: undefined }),
  };
}

export function getNameError(name: string): string | null {
  const { minLength, maxLength } = LIMITS.titleName;
  const length = countCharacters(name);
  if (length < minLength) return translate('addTitle.nameRequired');
  return length > maxLength ? translate('addTitle.nameTooLong', { maxLength }) : null;
}

export function getYearError(yearText: string): string | null {
  const { min, max } = LIMITS.titleYear;
  const year = Number(yearText);
  const isValid = yearText === '' || (YEAR_PATTERN.test(yearText) && year >= min && year <= max);
  return isValid ? null : translate('addTitle.yearInvalid', { min: String(min), max: String(max) });
}

export function toNewTitle({ name, kind, yearText }: TitleDraft): Schemas['NewTitle'] {
  return { name, kind, year: yearText === '' ? null : Number(yearText) };
}
