const LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');
const regionNames = new Intl.DisplayNames('en', { type: 'region' });

const CODES_BY_ENGLISH_NAME = new Map(
  LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    // Leaves out aliases, such as UK for GB.
    .filter((code) => new Intl.Locale('en', { region: code }).region === code)
    .map((code) => [regionNames.of(code), code]),
);

/** Serves dumps that keep only the labels of the items that titles refer to. */
export function findCountryCode(englishName: string): string | undefined {
  return CODES_BY_ENGLISH_NAME.get(englishName);
}
