import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import type { Translator } from '@/lib/i18n/messages';
import { countCharacters } from '@/lib/text/countCharacters';

import { parseTemplate, type CustomTemplate } from './templates';

const DEFAULT_TARGET_COUNT = 10;
const TARGET_COUNT_RANGE = { min: 1, max: LIMITS.listItems.maxCount };

/** `targetCount` and `year` hold the typed text. */
export interface ListFormValues {
  name: string;
  description: string;
  template: CustomTemplate;
  targetCount: string;
  genre: Schemas['Genre'] | null;
  year: string;
  isPublic: boolean;
}

export type ListFormErrors = Record<'name' | 'description' | 'targetCount' | 'year', string | null>;

export function createFormValues(list: Partial<Schemas['List']>): ListFormValues {
  return {
    name: list.name ?? '',
    description: list.description ?? '',
    template: parseTemplate(list.template),
    targetCount: String(list.targetCount ?? DEFAULT_TARGET_COUNT),
    genre: list.genre ?? null,
    year: String(list.year ?? new Date().getFullYear()),
    isPublic: list.isPublic ?? false,
  };
}

export function validateLength(
  text: string,
  { maxLength }: { maxLength: number },
  t: Translator,
): string | null {
  return countCharacters(text) > maxLength
    ? t('customLists.form.tooLong', { max: maxLength })
    : null;
}

function validateInteger(
  text: string,
  { min, max }: { min: number; max: number },
  t: Translator,
): string | null {
  const value = Number(text);
  if (Number.isInteger(value) && value >= min && value <= max) return null;
  // Strings, so that a year gets no thousands separator.
  return t('customLists.form.outOfRange', { min: String(min), max: String(max) });
}

export function validateFormValues(values: ListFormValues, t: Translator): ListFormErrors {
  const { name, description, template, targetCount, year } = values;
  return {
    name:
      name.trim() === ''
        ? t('customLists.form.nameRequired')
        : validateLength(name, LIMITS.listName, t),
    description: validateLength(description, LIMITS.listDescription, t),
    targetCount: template === 'ranked' ? validateInteger(targetCount, TARGET_COUNT_RANGE, t) : null,
    year: template === 'year' ? validateInteger(year, LIMITS.titleYear, t) : null,
  };
}

/** Converts valid `values` to a request body that has only the selected template's option. */
export function parseFormValues(values: ListFormValues): Schemas['NewList'] {
  const { template, isPublic } = values;
  return {
    name: values.name.trim(),
    description: values.description.trim(),
    template,
    isPublic,
    ...(template === 'ranked' && { targetCount: Number(values.targetCount) }),
    ...(template === 'themed' && { genre: values.genre }),
    ...(template === 'year' && { year: Number(values.year) }),
  };
}

/** An unchanged field is left out, so that it cannot overwrite another device's edit. */
export function getChangedFields(
  list: Record<string, unknown>,
  fields: Schemas['NewList'],
): Schemas['ListChanges'] {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== list[field]),
  );
}
