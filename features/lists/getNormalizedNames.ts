import type { Schemas } from '@/lib/api/types';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

type TitleNames = Pick<Schemas['TitleSummary'], 'name' | 'originalName'>;

// Normalizing thousands of names on every keystroke or edit would drop frames.
const normalizedNamesByTitle = new WeakMap<TitleNames, TitleNames>();

export function getNormalizedNames(title: TitleNames): TitleNames {
  let names = normalizedNamesByTitle.get(title);
  if (!names) {
    const name = normalizeSearchText(title.name);
    const isTranslated = title.originalName !== title.name;
    names = { name, originalName: isTranslated ? normalizeSearchText(title.originalName) : name };
    normalizedNamesByTitle.set(title, names);
  }
  return names;
}
