import { countCharacters } from '@/lib/text/countCharacters';

import { parseBody, type Block, type InlineNode } from './parseBody';

/** The server's `readingMinutes` uses the same speed. */
const WORDS_PER_MINUTE = 200;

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

function listBlockTexts(block: Block): string[] {
  if ('items' in block) return block.items.map((item) => getPlainText(item));
  return 'content' in block ? [getPlainText(block.content)] : [];
}

/** Returns the body's lines with their whitespace collapsed and trimmed, as the server stores them. */
function listLines(bodyHtml: string): string[] {
  return parseBody(bodyHtml)
    .flatMap(listBlockTexts)
    .flatMap((text) => text.split('\n'))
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
