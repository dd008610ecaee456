/** Counts the code points of `text` after NFC normalization and trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC').trim()).length;
}
