import { DomUtils, parseDocument } from 'htmlparser2';

// These patterns rely on the exact markup that `serializeBlocks` writes.
const LINE_END_PATTERN = /<\/(p|h2|h3|blockquote|li|figcaption)>|<br>/g;
const SPOILER_PATTERN = /<span data-spoiler="">.*?<\/span>/g;
const MAX_EXCERPT_LENGTH = 200;

export function getPlainText(bodyHtml: string): string {
  return DomUtils.textContent(parseDocument(bodyHtml.replace(LINE_END_PATTERN, '$&\n'))).trim();
}

/** Replaces the server's excerpt while a body is still queued. */
export function createLocalExcerpt(bodyHtml: string): string {
  const text = getPlainText(bodyHtml.replace(SPOILER_PATTERN, '…'));
  return text.slice(0, MAX_EXCERPT_LENGTH).replaceAll('\n', ' ');
}
