import type { Schemas } from '@/lib/api/types';
import * as enUS from '@/locales/en-US';
import * as es419 from '@/locales/es-419';
import * as ptBR from '@/locales/pt-BR';
import type { PlaceholderName, PluralMessage, Translation } from '@/locales/Translation';

import type { Locale } from './locales';

type Namespaces = typeof enUS;

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

type MessageAt<Tree, Path> = Path extends `${infer Head}.${infer Tail}`
  ? MessageAt<Tree[Head & keyof Tree], Tail>
  : Tree[Path & keyof Tree];

type ValueName<Message> = Message extends PluralMessage
  ? 'count' | PlaceholderName<Message[keyof PluralMessage]>
  : PlaceholderName<Message>;

type ValueArguments<Name extends string> = [Name] extends [never]
  ? []
  : [values: { [Key in Name]: Key extends 'count' ? number : string | number }];

export type TranslationKey = KeyPath<Namespaces>;

/** Requires a value for each placeholder of the message at `key`, and `count` for a plural. */
export type Translator = <Key extends TranslationKey>(
  key: Key,
  ...valueArguments: ValueArguments<ValueName<MessageAt<Namespaces, Key>>>
) => string;

type TranslatedErrorCode = {
  [Name in keyof Namespaces]: Namespaces[Name] extends { errors: infer Errors }
    ? keyof Errors
    : never;
}[keyof Namespaces];

/** Has a required property for each code of the API that no namespace's `errors` translates. */
type UntranslatedErrors = Record<Exclude<Schemas['ErrorCode'], TranslatedErrorCode>, string>;

/** Collects the `errors` map of every namespace under one top-level `errors` key. */
function mergeErrorMessages(namespaces: Translation<Namespaces>) {
  const errors: Record<string, string> = {};
  for (const namespace of Object.values<object>(namespaces)) {
    if ('errors' in namespace) {
      Object.assign(errors, namespace.errors);
    }
  }
  return { ...namespaces, errors };
}

export const MESSAGES = {
  'en-US': mergeErrorMessages(enUS satisfies UntranslatedErrors),
  'es-419': mergeErrorMessages(es419),
  'pt-BR': mergeErrorMessages(ptBR),
} satisfies Record<Locale, object>;
