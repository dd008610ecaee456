import { CARET_PLACEHOLDER, isTextBlock, sliceRuns, type Block, type TextRun } from './model';

export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function normalizeRuns(runs: TextRun[]): TextRun[] {
  let blockText = '';
  const collapsedRuns = runs.map((run) => {
    const collapsedText = run.text.replaceAll(CARET_PLACEHOLDER, '').replace(/[^\S\n]+/g, ' ');
    const followsWhitespace = blockText.endsWith(' ') || blockText.endsWith('\n');
    const text = followsWhitespace ? collapsedText.replace(/^ /, '') : collapsedText;
    blockText += text;
    return { ...run, text };
  });
  const startOffset = blockText.length - blockText.trimStart().length;
  return sliceRuns(collapsedRuns, startOffset, blockText.trimEnd().length);
}

/** Collapses spaces as HTML rendering does, trims each text block and drops the empty ones. */
export function normalizeWhitespace(blocks: Block[]): Block[] {
  return blocks
    .map((block) => (isTextBlock(block) ? { ...block, runs: normalizeRuns(block.runs) } : block))
    .filter((block) => !isTextBlock(block) || block.runs.length > 0);
}
