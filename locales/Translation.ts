export interface PluralMessage {
  zero: string;
  one: string;
  other: string;
}

/** The names of the `%{name}` placeholders in `Text`. */
export type PlaceholderName<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | PlaceholderName<Rest>
  : never;

/** Any string that contains every placeholder of `Text`, in any order, except `OptionalName`. */
type TranslatedText<
  Text,
  OptionalName = never,
> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? (Name extends OptionalName ? string : `${string}%{${Name}}${string}`) &
      TranslatedText<Rest, OptionalName>
  : string;

/** The zero and one forms may spell their number out, so `%{count}` is optional there. */
interface TranslatedPlural<Source extends PluralMessage> {
  zero: TranslatedText<Source['zero'], 'count'>;
  one: TranslatedText<Source['one'], 'count'>;
  other: TranslatedText<Source['other']>;
}

/** Requires the keys, plural forms and placeholders of the en-US messages in `Source`. */
export type Translation<Source> = Source extends string
  ? TranslatedText<Source>
  : Source extends PluralMessage
    ? TranslatedPlural<Source>
    : { [Key in keyof Source]: Translation<Source[Key]> };
