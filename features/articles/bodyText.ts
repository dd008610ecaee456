import { countCharacters } from '@/lib/text/countCharacters';

import { parseBody, type Block, type InlineNode } from './parseBody';

/** The server's `readingMinutes` uses the same speed. */
const WORDS_PER_MINUTE = 200;
const MAX_EXCERPT_LENGTH = 200;

/** With `spoilerPlaceholder`, that text replaces each spoiler's. */
export function getPlainText(nodes: InlineNode[], spoilerPlaceholder?: string): string {
  return nodes
    .map((node) => {
      if (node.type === 'text') return node.text;
      if (node.type === 'spoiler' && spoilerPlaceholder) return spoilerPlaceholder;
      return getPlainText(node.children, spoilerPlaceholder);
    })
    .join('');
}

function listBlockContents(block: Block): InlineNode[][] {
  if ('items' in block) return block.items;
  return 'content' in block ? [block.content] : [];
}

/** Returns the body's lines with their whitespace collapsed and trimmed, as the server stores them. */
export function listLines(bodyHtml: string, spoilerPlaceholder?: string): string[] {
  return parseBody(bodyHtml)
    .flatMap(listBlockContents)
    .flatMap((content) => getPlainText(content, spoilerPlaceholder).split('\n'))
    .map((line) => line.replace(/ +/g, ' ').trim());
}

/** Returns the length that the server checks on publishing: text and captions, without markup. */
export function countBodyCharacters(bodyHtml: string): number {
  return countCharacters(listLines(bodyHtml).join(''));
}

export function estimateReadingMinutes(bodyHtml: string): number {
  const words = listLines(bodyHtml).join(' ').trim().split(/ +/);
  return Math.ceil(words.length / WORDS_PER_MINUTE);
}

/** Replaces the server's excerpt while a body is still queued. */
export function createLocalExcerpt(bodyHtml: string): string {
  return listLines(bodyHtml, '…').join(' ').trim().slice(0, MAX_EXCERPT_LENGTH);
}
