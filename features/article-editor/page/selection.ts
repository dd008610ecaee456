import { createCaret, type Position, type TextRange } from '../document/model';
import { bodyField, scrollElement } from './elements';
import type { DomLeaf } from './parseDom';

/** The space kept between the caret and the edges of the viewport. */
const CARET_MARGIN_PX = 32;

/** Outlives the DOM selection, which is lost when a sheet takes the focus. */
let lastBodyRange: Range | undefined;

function getDomRange(): Range | undefined {
  const selection = document.getSelection();
  return selection?.rangeCount ? selection.getRangeAt(0) : undefined;
}

function setDomRange({ startContainer, startOffset, endContainer, endOffset }: Range): void {
  document.getSelection()?.setBaseAndExtent(startContainer, startOffset, endContainer, endOffset);
}

export function saveBodyRange(): void {
  const range = getDomRange();
  if (range && bodyField.contains(range.commonAncestorContainer))
    lastBodyRange = range.cloneRange();
}

export function focusBodyField(): void {
  saveBodyRange();
  const hasSelection = bodyField.contains(getDomRange()?.commonAncestorContainer ?? null);
  bodyField.focus({ preventScroll: true });
  // Setting an unchanged selection would clear the formats chosen for the text typed next.
  if (!hasSelection && lastBodyRange) setDomRange(lastBodyRange);
}

function toPosition(leaves: DomLeaf[], container: Node, domOffset: number): Position {
  const enclosingLeaf = leaves.find(({ node }) => node.contains(container));
  if (enclosingLeaf) {
    const { blockIndex, offset, length } = enclosingLeaf;
    return { blockIndex, offset: offset + Math.min(domOffset, length) };
  }

  const point = new Range();
  point.setStart(container, domOffset);
  const precedingLeaves = leaves.filter(({ node }) => point.comparePoint(node, 0) < 0);
  const nextLeaf = leaves[precedingLeaves.length];
  if (nextLeaf && container.contains(nextLeaf.node)) {
    return { blockIndex: nextLeaf.blockIndex, offset: nextLeaf.offset };
  }
  const { blockIndex = 0, offset = 0, length = 0 } = precedingLeaves.at(-1) ?? {};
  return { blockIndex, offset: offset + length };
}

export function readSelection(leaves: DomLeaf[]): TextRange {
  saveBodyRange();
  if (!lastBodyRange) return createCaret(0, 0);
  return {
    start: toPosition(leaves, lastBodyRange.startContainer, lastBodyRange.startOffset),
    end: toPosition(leaves, lastBodyRange.endContainer, lastBodyRange.endOffset),
  };
}

function toDomPoint(leaves: DomLeaf[], { blockIndex, offset }: Position): [Node, number] {
  const blockLeaves = leaves.filter(
    (leaf) => leaf.blockIndex === blockIndex && leaf.offset <= offset,
  );
  const textLeaf = blockLeaves.find(
    (leaf) => leaf.node instanceof Text && offset <= leaf.offset + leaf.length,
  );
  if (textLeaf) return [textLeaf.node, offset - textLeaf.offset];

  const point = new Range();
  point.setStartBefore(blockLeaves.at(-1)?.node ?? bodyField);
  return [point.startContainer, point.startOffset];
}

export function writeSelection(leaves: DomLeaf[], { start, end }: TextRange): void {
  lastBodyRange = new Range();
  lastBodyRange.setStart(...toDomPoint(leaves, start));
  lastBodyRange.setEnd(...toDomPoint(leaves, end));
  bodyField.focus({ preventScroll: true });
  setDomRange(lastBodyRange);
}

export function scrollCaretIntoView(): void {
  const range = getDomRange();
  if (!range?.collapsed) return;

  // A range has no rectangle on an empty line, where the `<br>` or its parent stands in.
  const caretNode = range.startContainer.childNodes[range.startOffset] ?? range.startContainer;
  const caretRect =
    range.getClientRects()[0] ??
    (caretNode instanceof Element ? caretNode.getBoundingClientRect() : undefined);
  if (!caretRect) return;

  const bottomOverflow = caretRect.bottom + CARET_MARGIN_PX - scrollElement.clientHeight;
  if (bottomOverflow > 0) scrollElement.scrollTop += bottomOverflow;
  else if (caretRect.top < 0) scrollElement.scrollTop += caretRect.top - CARET_MARGIN_PX;
}
