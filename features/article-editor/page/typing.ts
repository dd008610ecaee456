import { getStructuralEdit } from '../document/getStructuralEdit';
import { CARET_PLACEHOLDER, createCaret } from '../document/model';
import { readBodyState, updateBodyPlaceholder, writeBodyState } from './bodyState';
import { bodyField, findPlainTextField, titleField } from './elements';
import { applyEdit, recordInput, redoEdit, undoEdit } from './history';
import { finishEdit } from './reporting';

/** Markup that browsers leave behind while editing and that the page never renders itself. */
const IRREGULAR_MARKUP_SELECTOR = `div, font, [style], :scope > br, :is(p, ul, ol) :is(p, ul, ol),
  img:not(figure img), :scope > :is(figure, hr):is(:first-child, :last-child)`;

/** Changing the DOM during an IME composition makes the keyboard insert its text again. */
let isComposing = false;

function hasIrregularMarkup(): boolean {
  return (
    bodyField.childElementCount === 0 ||
    bodyField.childElementCount !== bodyField.childNodes.length ||
    bodyField.querySelector(IRREGULAR_MARKUP_SELECTOR) !== null
  );
}

function removeCaretPlaceholder(): void {
  const node = document.getSelection()?.anchorNode;
  if (node instanceof Text && node.length > 1 && node.data.includes(CARET_PLACEHOLDER)) {
    node.deleteData(node.data.indexOf(CARET_PLACEHOLDER), 1);
  }
}

/** Moves the caret from the title to the body, or from a caption to the following block. */
function leavePlainTextField(field: HTMLElement): void {
  const { blocks, selection } = readBodyState();
  const blockIndex = field === titleField ? 0 : selection.start.blockIndex + 1;
  writeBodyState({ blocks, selection: createCaret(blockIndex, 0) });
}

/** Returns the action that replaces the browser's handling of `event`, if there is one. */
function getInputOverride({ inputType, data, target }: InputEvent): (() => void) | undefined {
  const plainTextField = findPlainTextField(target);
  if (plainTextField && (inputType === 'insertParagraph' || inputType === 'insertLineBreak')) {
    return () => leavePlainTextField(plainTextField);
  }
  if (plainTextField) return undefined;
  if (inputType === 'historyUndo') return undoEdit;
  if (inputType === 'historyRedo') return redoEdit;
  // The most frequent input returns before the document is parsed.
  if (inputType === 'insertText' && document.getSelection()?.isCollapsed) return undefined;

  const editedState = getStructuralEdit(readBodyState(), inputType, data);
  return editedState && (() => applyEdit(() => editedState));
}

export function handleBeforeInput(event: InputEvent): void {
  const runOverride = event.cancelable && !isComposing ? getInputOverride(event) : undefined;
  if (runOverride) {
    event.preventDefault();
    runOverride();
    finishEdit();
  } else if (event.target !== titleField && !isComposing) {
    recordInput(event.inputType);
  }
}

function cleanUpField(target: EventTarget | null): void {
  const plainTextField = findPlainTextField(target);
  if (plainTextField) {
    // A leftover line break would hide the placeholder.
    if (plainTextField.textContent.trim() === '') plainTextField.replaceChildren();
    return;
  }
  removeCaretPlaceholder();
  if (hasIrregularMarkup()) writeBodyState(readBodyState());
}

export function handleInput(event: Event): void {
  if (!isComposing) cleanUpField(event.target);
  updateBodyPlaceholder();
  finishEdit();
}

export function handleCompositionStart(event: CompositionEvent): void {
  if (event.target !== titleField) recordInput('insertText');
  isComposing = true;
}

export function handleCompositionEnd(): void {
  isComposing = false;
}

/** Android keyboards compose every word. Losing the focus commits the word in progress. */
export function commitComposition(): void {
  if (isComposing) blurActiveField();
}

export function blurActiveField(): void {
  if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  isComposing = false;
}

/** The browser sends no `historyUndo` input while its own undo stack is empty. */
export function handleKeyDown(event: KeyboardEvent): void {
  const isHistoryShortcut = (event.metaKey || event.ctrlKey) && event.key.toLowerCase() === 'z';
  if (!isHistoryShortcut || findPlainTextField(event.target)) return;

  event.preventDefault();
  if (event.shiftKey) redoEdit();
  else undoEdit();
  finishEdit();
}
