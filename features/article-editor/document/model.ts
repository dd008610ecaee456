export type TextBlockType = 'p' | 'h2' | 'h3' | 'blockquote' | 'ul' | 'ol';
export type MarkName = 'bold' | 'italic' | 'underline' | 'strikethrough' | 'spoiler';
export type Marks = Partial<Record<MarkName, boolean>> & { href?: string };

/** Text with uniform formatting. A line break is `\n`. */
export interface TextRun {
  text: string;
  marks: Marks;
}

/** A block of type `ul` or `ol` is one list item. */
export interface TextBlock {
  type: TextBlockType;
  runs: TextRun[];
}

export type EmbedBlock =
  | { type: 'divider' }
  | { type: 'image'; imageId: string; caption: string }
  | { type: 'titleCard'; titleId: string };

export type Block = TextBlock | EmbedBlock;

export interface Position {
  blockIndex: number;
  /** In UTF-16 code units. */
  offset: number;
}

export interface TextRange {
  start: Position;
  end: Position;
}

export interface EditorState {
  blocks: Block[];
  selection: TextRange;
}

/** A zero-width character that holds the caret in an empty inline element. It is never stored. */
export const CARET_PLACEHOLDER = '\uFEFF';

export function isTextBlock(block: Block | undefined): block is TextBlock {
  return block !== undefined && 'runs' in block;
}

export function createParagraph(runs: TextRun[] = []): TextBlock {
  return { type: 'p', runs };
}

export function createCaret(blockIndex: number, offset: number): TextRange {
  return { start: { blockIndex, offset }, end: { blockIndex, offset } };
}

export function isCollapsed({ start, end }: TextRange): boolean {
  return start.blockIndex === end.blockIndex && start.offset === end.offset;
}

export function getRuns(block: Block | undefined): TextRun[] {
  return isTextBlock(block) ? block.runs : [];
}

export function getTextLength(runs: TextRun[]): number {
  return runs.reduce((length, run) => length + run.text.length, 0);
}

export function sliceRuns(runs: TextRun[], startOffset: number, endOffset = Infinity): TextRun[] {
  const slicedRuns: TextRun[] = [];
  let runOffset = 0;
  for (const run of runs) {
    const text = run.text.slice(
      Math.max(0, startOffset - runOffset),
      Math.max(0, endOffset - runOffset),
    );
    if (text !== '') slicedRuns.push({ text, marks: run.marks });
    runOffset += run.text.length;
  }
  return slicedRuns;
}
