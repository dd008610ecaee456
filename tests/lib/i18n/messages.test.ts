import { LOCALES } from '@/lib/i18n/locales';
import { MESSAGES } from '@/lib/i18n/messages';
import englishPrompts from '@/locales/en-US/native.json';
import spanishPrompts from '@/locales/es-419/native.json';
import portuguesePrompts from '@/locales/pt-BR/native.json';

function flattenMessages(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(tree: object): Record<string, Set<string>> {
  return Object.fromEntries(
    flattenMessages(tree).map(([key, text]) => {
      const placeholders = new Set(text.match(/%\{\w+\}/g));
      if (/\.(zero|one)$/.test(key)) {
        placeholders.delete('%{count}');
      }
      return [key, placeholders];
    }),
  );
}

it.each(['es-419', 'pt-BR'] as const)('%s has the keys and placeholders of en-US', (locale) => {
  expect(getPlaceholdersByKey(MESSAGES[locale])).toEqual(getPlaceholdersByKey(MESSAGES['en-US']));
});

it.each(LOCALES)('every plural in %s has zero, one and other forms', (locale) => {
  const keys = flattenMessages(MESSAGES[locale]).map(([key]) => key);
  const requiredKeys = keys
    .filter((key) => key.endsWith('.one'))
    .flatMap((key) => [key.replace(/one$/, 'zero'), key.replace(/one$/, 'other')]);

  expect(requiredKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

it.each([
  ['es-419', spanishPrompts],
  ['pt-BR', portuguesePrompts],
])('%s has every iOS permission prompt', (_locale, prompts) => {
  expect(Object.keys(prompts.ios)).toEqual(Object.keys(englishPrompts.ios));
});
