import { groupAdjacent, INLINE_FORMATS, joinText, LINE_BREAK, type TextRun } from './blocks.ts';

/** Matches a word, a space or a line break. */
const TOKEN_PATTERN = /[^ \n]+| |\n/g;

function isWord({ text }: TextRun): boolean {
  return text !== ' ' && text !== LINE_BREAK;
}

/** Reduces the whitespace between two words to its line breaks, or else to its first space. */
function collapseWhitespace(tokens: TextRun[]): TextRun[] {
  const lineBreaks = tokens.filter((token) => token.text === LINE_BREAK);
  return lineBreaks.length > 0 ? lineBreaks : tokens.slice(0, 1);
}

function haveSameFormats(left: TextRun, right: TextRun): boolean {
  return INLINE_FORMATS.every((format) => left.formats[format] === right.formats[format]);
}

function mergeTokens(tokens: TextRun[]): TextRun[] {
  return groupAdjacent(tokens, haveSameFormats).map((group) => ({
    text: joinText(group)
      .replace(/\p{Surrogate}/gu, '\uFFFD')
      .normalize('NFC'),
    formats: group[0].formats,
  }));
}

/** Trims and collapses a block's whitespace, merges runs with equal formats, and applies NFC. */
export function normalizeRuns(runs: TextRun[]): TextRun[] {
  const tokens = runs.flatMap(({ text, formats }) =>
    Array.from(text.match(TOKEN_PATTERN) ?? [], (token) => ({ text: token, formats })),
  );
  const trimmedTokens = tokens.slice(tokens.findIndex(isWord), tokens.findLastIndex(isWord) + 1);
  const groups = groupAdjacent(trimmedTokens, (left, right) => isWord(left) === isWord(right));
  return mergeTokens(
    groups.flatMap((group) => (isWord(group[0]) ? group : collapseWhitespace(group))),
  );
}
