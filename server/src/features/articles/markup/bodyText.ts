import { countCodePoints, normalizeText } from '../../../text.ts';
import { groupAdjacent, joinText, LINE_BREAK, type Block } from './blocks.ts';

const WORDS_PER_MINUTE = 200;
const MAX_EXCERPT_LENGTH = 200;
const SPOILER_PLACEHOLDER = '[…]';

/** Counts the code points of the concatenated text. Line breaks and block boundaries add none. */
export function countBodyCharacters(blocks: Block[]): number {
  const text = joinText(blocks.flatMap((block) => block.runs));
  return countCodePoints(normalizeText(text.replaceAll(LINE_BREAK, '')));
}

export function estimateReadingMinutes(blocks: Block[]): number {
  const wordCount = blocks.flatMap((block) => joinText(block.runs).match(/\S+/g) ?? []).length;
  return Math.max(1, Math.ceil(wordCount / WORDS_PER_MINUTE));
}

function getSpoilerFreeText({ runs }: Block): string {
  return groupAdjacent(runs, (left, right) => left.formats.spoiler === right.formats.spoiler)
    .map((group) => ('spoiler' in group[0].formats ? SPOILER_PLACEHOLDER : joinText(group)))
    .join('');
}

/** Returns the start of the paragraphs, or of all text if there are none, without spoilers. */
export function createExcerpt(blocks: Block[]): string {
  const paragraphs = blocks.filter((block) => block.type === 'p');
  const sourceBlocks = paragraphs.length > 0 ? paragraphs : blocks;
  const text = sourceBlocks.map(getSpoilerFreeText).join(' ').replace(/\s+/g, ' ').trim();

  const characters = Array.from(text);
  if (characters.length <= MAX_EXCERPT_LENGTH) return text;
  const lastSpaceIndex = characters.lastIndexOf(' ', MAX_EXCERPT_LENGTH);
  const endIndex = lastSpaceIndex > 0 ? lastSpaceIndex : MAX_EXCERPT_LENGTH;
  return `${characters.slice(0, endIndex).join('')}…`;
}
