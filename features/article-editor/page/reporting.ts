import { getSelectionMarks } from '../document/markEdits';
import { isCollapsed, isTextBlock, type EditorState } from '../document/model';
import { normalizeWhitespace, toSingleLine } from '../document/normalizeWhitespace';
import { serializeBlocks } from '../document/serializeBlocks';
import type { EditorContent, ToolbarState } from '../protocol';
import { readBodyState } from './bodyState';
import { postEvent } from './bridge';
import { findPlainTextField, titleField } from './elements';
import { getHistoryState } from './history';
import { scrollCaretIntoView } from './selection';

/** Keeps serialization out of each keystroke. With `AUTOSAVE_DELAY_MS`, it totals under a second. */
const EDIT_REPORT_DELAY_MS = 300;
const SELECTION_REPORT_DELAY_MS = 150;
const NATIVE_MARK_NAMES = ['bold', 'italic', 'underline', 'strikethrough'] as const;

let reportedContent: EditorContent = { title: '', bodyHtml: '' };
let reportedToolbarJson = '';
let reportTimeoutId: number | undefined;

function readContent({ blocks }: EditorState): EditorContent {
  return {
    title: toSingleLine(titleField.textContent).trim(),
    bodyHtml: serializeBlocks(normalizeWhitespace(blocks)),
  };
}

function readToolbarState(state: EditorState): ToolbarState {
  const marks = getSelectionMarks(state);
  const block = state.blocks[state.selection.start.blockIndex];
  // Only the browser knows the formats chosen for the text typed next.
  const activeFormats: ToolbarState['activeFormats'] = NATIVE_MARK_NAMES.filter((markName) =>
    document.queryCommandState(markName),
  );
  if (marks.spoiler) activeFormats.push('spoiler');
  if (isTextBlock(block)) activeFormats.push(block.type);

  return {
    isInPlainTextField: findPlainTextField(document.activeElement) !== null,
    activeFormats,
    linkHref: marks.href ?? null,
    hasSelectedText: !isCollapsed(state.selection),
    ...getHistoryState(),
  };
}

/** Sends the app whatever differs from the previous report. */
export function reportChanges(): void {
  window.clearTimeout(reportTimeoutId);
  reportTimeoutId = undefined;
  const state = readBodyState();

  const content = readContent(state);
  const changes: Partial<EditorContent> = {};
  if (content.title !== reportedContent.title) changes.title = content.title;
  if (content.bodyHtml !== reportedContent.bodyHtml) changes.bodyHtml = content.bodyHtml;
  reportedContent = content;
  if (Object.keys(changes).length > 0) postEvent({ name: 'contentChanged', changes });

  const toolbarState = readToolbarState(state);
  const toolbarJson = JSON.stringify(toolbarState);
  if (toolbarJson !== reportedToolbarJson)
    postEvent({ name: 'toolbarChanged', state: toolbarState });
  reportedToolbarJson = toolbarJson;
}

function scheduleReport(delayMs: number): void {
  reportTimeoutId ??= window.setTimeout(reportChanges, delayMs);
}

export function scheduleSelectionReport(): void {
  scheduleReport(SELECTION_REPORT_DELAY_MS);
}

/** Call after every change that the user makes. */
export function finishEdit(): void {
  scrollCaretIntoView();
  scheduleReport(EDIT_REPORT_DELAY_MS);
}

/** Prevents content that came from the app from being reported as an edit. */
export function markContentReported(): void {
  reportedContent = readContent(readBodyState());
}
