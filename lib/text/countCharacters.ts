const INVISIBLE_TEXT_PATTERN = /^[\p{Cc}\p{Default_Ignorable_Code_Point}\s]+$/u;

/**
 * Counts the code points of `text` after NFC normalization and trimming, as the server does.
 * Text with no visible character counts as empty.
 */
export function countCharacters(text: string): number {
  if (INVISIBLE_TEXT_PATTERN.test(text)) return 0;
  return Array.from(text.normalize('NFC').trim()).length;
}
