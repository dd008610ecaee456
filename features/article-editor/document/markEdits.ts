import { replaceSelection } from './blockEdits';
import {
  CARET_PLACEHOLDER,
  createParagraph,
  getRuns,
  isCollapsed,
  isTextBlock,
  sliceRuns,
  type Block,
  type EditorState,
  type Marks,
  type TextRange,
} from './model';

/** Returns the offsets that `range` covers in the block at `blockIndex`; equal when it has none. */
function getOffsetsInBlock({ start, end }: TextRange, blockIndex: number): [number, number] {
  if (blockIndex < start.blockIndex || blockIndex > end.blockIndex) return [0, 0];
  return [
    blockIndex === start.blockIndex ? start.offset : 0,
    blockIndex === end.blockIndex ? end.offset : Infinity,
  ];
}

/** Returns the marks of the first selected character, or of the character before the caret. */
export function getSelectionMarks({ blocks, selection }: EditorState): Marks {
  const { blockIndex, offset } = selection.start;
  const characterOffset = isCollapsed(selection) ? offset - 1 : offset;
  return sliceRuns(getRuns(blocks[blockIndex]), characterOffset)[0]?.marks ?? {};
}

function applyMarks({ blocks, selection }: EditorState, marks: Marks): EditorState {
  const markedBlocks = blocks.map((block, blockIndex) => {
    if (!isTextBlock(block)) return block;

    const [startOffset, endOffset] = getOffsetsInBlock(selection, blockIndex);
    const selectedRuns = sliceRuns(block.runs, startOffset, endOffset);
    const runs = [
      ...sliceRuns(block.runs, 0, startOffset),
      ...selectedRuns.map((run) => ({ ...run, marks: { ...run.marks, ...marks } })),
      ...sliceRuns(block.runs, endOffset),
    ];
    return { ...block, runs };
  });
  return { blocks: markedBlocks, selection };
}

export function getSelectedBlocks({ blocks, selection }: EditorState): Block[] {
  return blocks
    .map((block, blockIndex) =>
      isTextBlock(block)
        ? { ...block, runs: sliceRuns(block.runs, ...getOffsetsInBlock(selection, blockIndex)) }
        : block,
    )
    .slice(selection.start.blockIndex, selection.end.blockIndex + 1);
}

export function insertText(state: EditorState, text: string, marks: Marks = {}): EditorState {
  const run = { text, marks: { ...getSelectionMarks(state), ...marks } };
  return replaceSelection(state, [createParagraph([run])]);
}

/** Without a selection, this starts or ends a spoiler for the text typed next. */
export function toggleSpoiler(state: EditorState): EditorState {
  const marks = { spoiler: !getSelectionMarks(state).spoiler };
  return isCollapsed(state.selection)
    ? insertText(state, CARET_PLACEHOLDER, marks)
    : applyMarks(state, marks);
}

/** Extends the selection over the whole link that it starts in, if any. */
function selectEnclosingLink(state: EditorState): EditorState {
  const { href } = getSelectionMarks(state);
  if (!href) return state;

  const start = { ...state.selection.start };
  const end = { ...state.selection.end };
  const isLinked = (blockIndex: number, offset: number) =>
    sliceRuns(getRuns(state.blocks[blockIndex]), offset, offset + 1)[0]?.marks.href === href;
  while (isLinked(start.blockIndex, start.offset - 1)) start.offset -= 1;
  while (isLinked(end.blockIndex, end.offset)) end.offset += 1;
  return { ...state, selection: { start, end } };
}

/** Links the selection or changes the enclosing link. With neither, inserts `text` as the link. */
export function setLink(state: EditorState, href: string, text: string): EditorState {
  const linkState = selectEnclosingLink(state);
  if (isCollapsed(linkState.selection)) return insertText(state, text, { href });

  const { end } = linkState.selection;
  return { ...applyMarks(linkState, { href }), selection: { start: end, end } };
}

export function removeLink(state: EditorState): EditorState {
  const { blocks } = applyMarks(selectEnclosingLink(state), { href: undefined });
  return { ...state, blocks };
}
