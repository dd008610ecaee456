import type { EditorState } from '../document/model';
import { readBodyState, writeBodyState } from './bodyState';

// The browser's own undo stack omits edits made by script, so the page keeps snapshots instead.

const MAX_UNDO_COUNT = 200;
/** Input of one type within this time of a snapshot is undone as one step. */
const INPUT_GROUP_DURATION_MS = 2_000;

let undoStack: EditorState[] = [];
let redoStack: EditorState[] = [];
let inputGroup: { inputType: string; startedAt: number } | undefined;

export function recordSnapshot(): void {
  undoStack = [...undoStack, readBodyState()].slice(-MAX_UNDO_COUNT);
  redoStack = [];
  inputGroup = undefined;
}

/** Call before the browser applies input of `inputType`. */
export function recordInput(inputType: string): void {
  const now = performance.now();
  if (inputGroup?.inputType === inputType && now - inputGroup.startedAt < INPUT_GROUP_DURATION_MS) {
    return;
  }
  recordSnapshot();
  inputGroup = { inputType, startedAt: now };
}

/** Applies `transformState` to the body as one undo step. */
export function applyEdit(transformState: (state: EditorState) => EditorState): void {
  recordSnapshot();
  writeBodyState(transformState(readBodyState()));
}

function restoreSnapshot(sourceStack: EditorState[], targetStack: EditorState[]): void {
  const state = sourceStack.pop();
  if (!state) return;
  targetStack.push(readBodyState());
  inputGroup = undefined;
  writeBodyState(state);
}

export function undoEdit(): void {
  restoreSnapshot(undoStack, redoStack);
}

export function redoEdit(): void {
  restoreSnapshot(redoStack, undoStack);
}

export function clearHistory(): void {
  undoStack = [];
  redoStack = [];
  inputGroup = undefined;
}

export function getHistoryState() {
  return { canUndo: undoStack.length > 0, canRedo: redoStack.length > 0 };
}
