import {
  createCaret,
  createParagraph,
  getRuns,
  getTextLength,
  isCollapsed,
  isTextBlock,
  sliceRuns,
  type Block,
  type EditorState,
  type Position,
  type TextBlock,
  type TextBlockType,
} from './model';

function sliceBlock(block: Block | undefined, startOffset: number, endOffset?: number): TextBlock {
  if (!isTextBlock(block)) return createParagraph();
  return { type: block.type, runs: sliceRuns(block.runs, startOffset, endOffset) };
}

/** A leading paragraph, or a single block inserted into existing text, continues `head`. */
function prependHead(head: TextBlock, blocks: Block[], hasAdjacentText: boolean): Block[] {
  const [firstBlock = createParagraph(), ...otherBlocks] = blocks;
  const isInline = firstBlock.type === 'p' || (otherBlocks.length === 0 && hasAdjacentText);
  if (isTextBlock(firstBlock) && isInline) {
    return [{ type: head.type, runs: [...head.runs, ...firstBlock.runs] }, ...otherBlocks];
  }
  return head.runs.length > 0 ? [head, ...blocks] : [...blocks];
}

export function insertParagraph({ blocks }: EditorState, blockIndex: number): EditorState {
  return {
    blocks: [...blocks.slice(0, blockIndex), createParagraph(), ...blocks.slice(blockIndex)],
    selection: createCaret(blockIndex, 0),
  };
}

/** Replaces the selected content with `insertedBlocks` and puts the caret after them. */
export function replaceSelection(state: EditorState, insertedBlocks: Block[]): EditorState {
  const { blocks, selection } = state;
  const { start, end } = selection;
  if (
    isCollapsed(selection) &&
    blocks[start.blockIndex] &&
    !isTextBlock(blocks[start.blockIndex])
  ) {
    // A caret in a caption does not select its image.
    return replaceSelection(insertParagraph(state, start.blockIndex + 1), insertedBlocks);
  }

  const head = sliceBlock(blocks[start.blockIndex], 0, start.offset);
  const tail = sliceBlock(blocks[end.blockIndex], end.offset);
  const newBlocks = prependHead(head, insertedBlocks, head.runs.length + tail.runs.length > 0);
  const lastBlock = newBlocks.at(-1);
  if (isTextBlock(lastBlock)) {
    newBlocks.splice(-1, 1, { type: lastBlock.type, runs: [...lastBlock.runs, ...tail.runs] });
  } else {
    newBlocks.push(tail.runs.length > 0 ? tail : createParagraph());
  }

  const caretBlockIndex = start.blockIndex + newBlocks.length - 1;
  return {
    blocks: [
      ...blocks.slice(0, start.blockIndex),
      ...newBlocks,
      ...blocks.slice(end.blockIndex + 1),
    ],
    selection: createCaret(caretBlockIndex, getTextLength(getRuns(lastBlock))),
  };
}

function getSelectedTextBlocks({ blocks, selection: { start, end } }: EditorState): Block[] {
  // Selecting a whole paragraph extends the selection to offset 0 of the next block.
  const isEndExcluded = end.blockIndex > start.blockIndex && end.offset === 0;
  const endIndex = isEndExcluded ? end.blockIndex : end.blockIndex + 1;
  return blocks.slice(start.blockIndex, endIndex).filter(isTextBlock);
}

/** Converts the selected blocks to `type`, or to paragraphs when they all have it already. */
export function toggleBlockType(state: EditorState, type: TextBlockType): EditorState {
  const selectedBlocks = getSelectedTextBlocks(state);
  const newType = selectedBlocks.every((block) => block.type === type) ? 'p' : type;
  return {
    ...state,
    blocks: state.blocks.map((block) =>
      selectedBlocks.includes(block) ? { type: newType, runs: getRuns(block) } : block,
    ),
  };
}

/** Deleting several whole blocks leaves a paragraph, whatever type the first of them had. */
export function deleteSelection(state: EditorState): EditorState {
  const { start, end } = state.selection;
  const editedState = replaceSelection(state, []);
  const isEmptied = getRuns(editedState.blocks[start.blockIndex]).length === 0;
  return isEmptied && start.blockIndex < end.blockIndex
    ? toggleBlockType(editedState, 'p')
    : editedState;
}

/** Puts the caret at the start of the following block. */
export function removeBlock({ blocks }: EditorState, blockIndex: number): EditorState {
  return {
    blocks: blocks.filter((_block, index) => index !== blockIndex),
    selection: createCaret(blockIndex, 0),
  };
}

/** Deletes the boundary before `blockIndex`: an adjacent embed or empty block, or else the break. */
export function joinBlocks(state: EditorState, blockIndex: number): EditorState {
  const { blocks } = state;
  if (blockIndex === 0 || blockIndex === blocks.length) return state;
  if (!isTextBlock(blocks[blockIndex])) return removeBlock(state, blockIndex);

  const previousLength = getTextLength(getRuns(blocks[blockIndex - 1]));
  if (previousLength === 0) return removeBlock(state, blockIndex - 1);

  const start = { blockIndex: blockIndex - 1, offset: previousLength };
  return replaceSelection({ blocks, selection: { start, end: { blockIndex, offset: 0 } } }, []);
}

/** Adds an empty paragraph wherever an embed has no adjacent text block to hold the caret. */
export function padEmbeds({ blocks, selection }: EditorState): EditorState {
  const paddedBlocks: Block[] = [];
  for (const block of blocks) {
    if (!isTextBlock(block) && !isTextBlock(paddedBlocks.at(-1))) {
      paddedBlocks.push(createParagraph());
    }
    paddedBlocks.push(block);
  }
  if (!isTextBlock(paddedBlocks.at(-1))) paddedBlocks.push(createParagraph());

  function mapPosition({ blockIndex, offset }: Position): Position {
    const block = blocks[blockIndex];
    return { blockIndex: block ? paddedBlocks.indexOf(block) : paddedBlocks.length - 1, offset };
  }

  return {
    blocks: paddedBlocks,
    selection: { start: mapPosition(selection.start), end: mapPosition(selection.end) },
  };
}
