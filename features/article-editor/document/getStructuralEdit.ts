import { deleteSelection, insertParagraph, joinBlocks, toggleBlockType } from './blockEdits';
import { insertText } from './markEdits';
import { createCaret, getTextLength, isCollapsed, isTextBlock, type EditorState } from './model';

function deleteAtBlockStart(state: EditorState): EditorState {
  const { blockIndex } = state.selection.start;
  const previousBlock = state.blocks[blockIndex - 1];
  const followsEmptyLine = previousBlock?.type === 'p' && previousBlock.runs.length === 0;
  return state.blocks[blockIndex]?.type === 'p' || followsEmptyLine
    ? joinBlocks(state, blockIndex)
    : toggleBlockType(state, 'p');
}

/**
 * Returns the result of input that crosses a block boundary, where WebKit and Chromium differ and
 * both lose formatting. Returns undefined for input that the browser should apply itself.
 */
export function getStructuralEdit(
  state: EditorState,
  inputType: string,
  text: string | null,
): EditorState | undefined {
  const { start, end } = state.selection;
  const isDeletion = inputType.startsWith('delete');
  if (start.blockIndex !== end.blockIndex) {
    if (isDeletion) return deleteSelection(state);
    return inputType === 'insertText' && text ? insertText(state, text) : undefined;
  }

  const block = state.blocks[start.blockIndex];
  if (!isCollapsed(state.selection) || !isTextBlock(block)) return undefined;

  const isAtStart = start.offset === 0;
  const isAtEnd = start.offset >= getTextLength(block.runs);
  if (isDeletion && inputType.endsWith('Backward') && isAtStart) return deleteAtBlockStart(state);
  if (isDeletion && inputType.endsWith('Forward') && isAtEnd) {
    return joinBlocks(state, start.blockIndex + 1);
  }
  if (inputType !== 'insertParagraph') return undefined;

  if (isAtStart && !isAtEnd && block.type !== 'ul' && block.type !== 'ol') {
    const { blocks } = insertParagraph(state, start.blockIndex);
    return { blocks, selection: createCaret(start.blockIndex + 1, 0) };
  }
  if (block.type === 'blockquote' && isAtEnd) {
    return isAtStart ? toggleBlockType(state, 'p') : insertParagraph(state, start.blockIndex + 1);
  }
  return undefined;
}
