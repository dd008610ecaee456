import { Parser } from 'htmlparser2';

import { normalizeText } from '../../../text.ts';

const MAX_LABEL_LENGTH = 255;
const MAX_UTF16_UNITS_PER_CODE_POINT = 2;
/** Matches a `<` that starts none of the tags that Letterboxd allows, and is therefore text. */
const LITERAL_BRACKET_PATTERN =
  /<(?!\/?(?:a|b|i|em|strong|p|br|blockquote)(?:\s*\/?>|\s+[\w-]+=[^<>]*>))/gi;
const BREAKS_BY_TAG: Record<string, string> = { p: '\n\n', blockquote: '\n\n' };

/** Returns `text` within `maxLength` code points, ending in an ellipsis if it was longer. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text.slice(0, (maxLength + 1) * MAX_UTF16_UNITS_PER_CODE_POINT));
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

/** Makes unvalidated text, such as a file name or a rejected cell, fit to store and show. */
export function createLabel(text: string): string {
  return normalizeText(truncateText(text, MAX_LABEL_LENGTH).replace(/\p{Cc}/gu, ' '));
}

/** Converts Letterboxd's markup to plain text that keeps its paragraphs and link addresses. */
export function convertMarkupToText(markup: string): string {
  const parts: string[] = [];
  let link: { address: string; startIndex: number } | undefined;
  const parser = new Parser({
    ontext: (text) => parts.push(text),
    onopentag(tag, { href }) {
      if (href) link = { address: href, startIndex: parts.length };
      parts.push(tag === 'br' ? '\n' : (BREAKS_BY_TAG[tag] ?? ''));
    },
    onclosetag(tag) {
      parts.push(BREAKS_BY_TAG[tag] ?? '');
      if (tag !== 'a' || !link) return;
      if (parts.slice(link.startIndex).join('') !== link.address) parts.push(` (${link.address})`);
      link = undefined;
    },
  });
  parser.end(markup.replace(LITERAL_BRACKET_PATTERN, '&lt;').replace(/&(?!#?\w+;)/g, '&amp;'));
  return normalizeText(parts.join('').replace(/\n{3,}/g, '\n\n'));
}
