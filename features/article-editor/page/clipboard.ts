import { deleteSelection, replaceSelection } from '../document/blockEdits';
import { getSelectedBlocks, getSelectionMarks, insertText, setLink } from '../document/markEdits';
import {
  createParagraph,
  isCollapsed,
  isTextBlock,
  type Block,
  type EditorState,
} from '../document/model';
import { normalizeWhitespace, toSingleLine } from '../document/normalizeWhitespace';
import { serializeBlocks } from '../document/serializeBlocks';
import { readBodyState } from './bodyState';
import { isHttpUrl } from './elementFormats';
import { findPlainTextField } from './elements';
import { applyEdit } from './history';
import { parseHtml } from './parseDom';
import { finishEdit } from './reporting';

/** Control characters other than whitespace. The server refuses text that contains NUL. */
const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/gu;

function readClipboard({ clipboardData }: ClipboardEvent, mimeType: string): string {
  return clipboardData?.getData(mimeType).replace(CONTROL_CHARACTER_PATTERN, '') ?? '';
}

function parsePlainText(text: string): Block[] {
  const lines = text.split(/[\r\n]+/);
  return normalizeWhitespace(lines.map((line) => createParagraph([{ text: line, marks: {} }])));
}

/** Drops the bold of headings and the underline of links, which are the source's own styling. */
function adaptMarks(block: Block, isInSpoiler: boolean): Block {
  if (!isTextBlock(block)) return block;

  const isHeading = block.type === 'h2' || block.type === 'h3';
  const runs = block.runs.map(({ text, marks }) => ({
    text,
    marks: {
      ...marks,
      bold: marks.bold && !isHeading,
      underline: marks.underline && !marks.href,
      spoiler: marks.spoiler || isInSpoiler,
    },
  }));
  return { ...block, runs };
}

/** Parsing trims each block, so the spaces around a pasted phrase are taken from `plainText`. */
function insertPastedBlocks(state: EditorState, blocks: Block[], plainText: string): EditorState {
  const isInSpoiler = Boolean(getSelectionMarks(state).spoiler);
  const adaptedBlocks = blocks.map((block) => adaptMarks(block, isInSpoiler));
  const insertSpace = (target: EditorState) => insertText(target, ' ', { href: undefined });

  const leadingState = plainText.startsWith(' ') ? insertSpace(state) : state;
  const pastedState = replaceSelection(leadingState, adaptedBlocks);
  return plainText.endsWith(' ') ? insertSpace(pastedState) : pastedState;
}

/** A URL pasted over selected text links that text. */
function insertPastedUrl(state: EditorState, href: string): EditorState {
  return isCollapsed(state.selection)
    ? insertText(state, href, { href })
    : setLink(state, href, href);
}

export function handlePaste(event: ClipboardEvent): void {
  event.preventDefault();
  // The iOS share sheet copies a link only as a URI list.
  const plainText = readClipboard(event, 'text/plain') || readClipboard(event, 'text/uri-list');
  if (findPlainTextField(event.target)) {
    document.execCommand('insertText', false, toSingleLine(plainText));
    return;
  }

  const htmlBlocks = parseHtml(readClipboard(event, 'text/html'));
  const blocks = htmlBlocks.length > 0 ? htmlBlocks : parsePlainText(plainText);
  if (isHttpUrl(plainText)) applyEdit((state) => insertPastedUrl(state, plainText));
  else if (blocks.length > 0) applyEdit((state) => insertPastedBlocks(state, blocks, plainText));
  finishEdit();
}

/** Copies the stored markup. The browser's own copy of text inside a spoiler drops the spoiler. */
export function handleCopyOrCut(event: ClipboardEvent): void {
  const state = readBodyState();
  if (findPlainTextField(document.activeElement) || isCollapsed(state.selection)) return;

  event.preventDefault();
  event.clipboardData?.setData('text/html', serializeBlocks(getSelectedBlocks(state)));
  event.clipboardData?.setData('text/plain', String(document.getSelection()));
  if (event.type === 'cut') {
    applyEdit(deleteSelection);
    finishEdit();
  }
}
