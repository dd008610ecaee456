import { padEmbeds } from '../document/blockEdits';
import { createCaret, type Block, type EditorState } from '../document/model';
import { serializeBlocks } from '../document/serializeBlocks';
import { bodyField } from './elements';
import { decorateFigure } from './embeds';
import { parseDom } from './parseDom';
import { readSelection, writeSelection } from './selection';

const TEXT_BLOCK_SELECTOR = 'p, h2, h3, blockquote, li';

function parseBodyField() {
  return parseDom(bodyField, { preservesWhitespace: true });
}

function endsWithText(node: Node): boolean {
  return node.lastChild ? endsWithText(node.lastChild) : node instanceof Text;
}

function createBlockNodes(blocks: Block[]): Node[] {
  const container = document.createElement('div');
  container.innerHTML = serializeBlocks(blocks);
  container.querySelectorAll('figure').forEach(decorateFigure);
  for (const element of container.querySelectorAll(TEXT_BLOCK_SELECTOR)) {
    // An empty last line needs a `<br>` to have a height and take the caret.
    if (!endsWithText(element)) element.append(document.createElement('br'));
  }
  return [...container.childNodes];
}

export function updateBodyPlaceholder(): void {
  const hasOneLine = bodyField.querySelector(':scope > p:only-child:not(:has(br + br))') !== null;
  bodyField.classList.toggle('empty', hasOneLine && bodyField.textContent === '');
}

/** Keeps the unchanged nodes, so that images do not reload and the scroll position holds. */
function renderBlocks(blocks: Block[]): void {
  const oldNodes = [...bodyField.childNodes];
  for (const newNode of createBlockNodes(blocks)) {
    const matchIndex = oldNodes.findIndex((oldNode) => oldNode.isEqualNode(newNode));
    if (matchIndex === -1) {
      bodyField.insertBefore(newNode, oldNodes[0] ?? null);
    } else {
      for (const skippedNode of oldNodes.splice(0, matchIndex)) skippedNode.remove();
      oldNodes.shift();
    }
  }
  for (const oldNode of oldNodes) oldNode.remove();
  updateBodyPlaceholder();
}

/** The DOM is the source of truth, because the browser edits it directly during typing. */
export function readBodyState(): EditorState {
  const { blocks, leaves } = parseBodyField();
  return { blocks, selection: readSelection(leaves) };
}

/** Renders `state` and focuses the body at its selection. */
export function writeBodyState(state: EditorState): void {
  const { blocks, selection } = padEmbeds(state);
  renderBlocks(blocks);
  writeSelection(parseBodyField().leaves, selection);
}

/** Renders `blocks` without taking the focus. */
export function loadBodyBlocks(blocks: Block[]): void {
  renderBlocks(padEmbeds({ blocks, selection: createCaret(0, 0) }).blocks);
}

/** Returns -1 when `embedElement` is not in the body. */
export function findBlockIndex(embedElement: Element): number {
  return parseBodyField().leaves.find(({ node }) => node === embedElement)?.blockIndex ?? -1;
}
