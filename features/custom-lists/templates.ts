import type { Schemas } from '@/lib/api/types';

export type CustomTemplate = Schemas['CustomListTemplate'];

export const CUSTOM_TEMPLATES: CustomTemplate[] = ['ranked', 'themed', 'year', 'blank'];

/** Falls back to `blank` for any other value, such as a mistyped link parameter. */
export function parseTemplate(value: string | undefined): CustomTemplate {
  return CUSTOM_TEMPLATES.find((template) => template === value) ?? 'blank';
}

/** Returns the N of a ranked Top N. A list keeps `targetCount` under other templates too. */
export function getTargetCount(list: Schemas['List']): number | null {
  return list.template === 'ranked' ? list.targetCount : null;
}
