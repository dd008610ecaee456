// The entry point of the script that runs in Pell's page. `npm run generate:editor` bundles it.

import { listenForCommands } from './bridge';
import { handleCopyOrCut, handlePaste } from './clipboard';
import { handleBodyClick, runCommand } from './commands';
import { bodyField, titleField } from './elements';
import { reportChanges, scheduleSelectionReport } from './reporting';
import { saveBodyRange, scrollCaretIntoView } from './selection';
import {
  handleBeforeInput,
  handleCompositionEnd,
  handleCompositionStart,
  handleInput,
  handleKeyDown,
} from './typing';

const TITLE_FIELD_ID = 'title';
const PELL_SELECTION_EVENTS = ['keydown', 'keyup', 'mouseup', 'touchend', 'touchcancel'];

/**
 * Pell's handlers reformat blocks during IME input, which doubles letters. They also move the focus
 * from any other field to the body, and the caret to an outdated position.
 */
function disablePellHandlers(): void {
  bodyField.oninput = null;
  for (const eventType of PELL_SELECTION_EVENTS) {
    window.addEventListener(eventType, (event) => event.stopPropagation(), { capture: true });
  }
}

function initializePage(): void {
  titleField.id = TITLE_FIELD_ID;
  titleField.contentEditable = 'plaintext-only';
  titleField.enterKeyHint = 'next';
  bodyField.before(titleField);
  bodyField.setAttribute('aria-multiline', 'true');
  disablePellHandlers();

  document.addEventListener('beforeinput', handleBeforeInput);
  document.addEventListener('input', handleInput);
  document.addEventListener('compositionstart', handleCompositionStart);
  document.addEventListener('compositionend', handleCompositionEnd);
  document.addEventListener('copy', handleCopyOrCut);
  document.addEventListener('cut', handleCopyOrCut);
  document.addEventListener('paste', handlePaste);
  // Dropped markup would bypass `handlePaste`.
  document.addEventListener('drop', (event) => event.preventDefault());
  document.addEventListener('selectionchange', saveBodyRange);
  document.addEventListener('selectionchange', scheduleSelectionReport);
  document.addEventListener('visibilitychange', reportChanges);
  bodyField.addEventListener('click', handleBodyClick);
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  // The app shrinks the WebView when the keyboard opens.
  window.addEventListener('resize', scrollCaretIntoView);
  // An inserted image pushes the caret down once its height is known.
  bodyField.addEventListener('load', scrollCaretIntoView, { capture: true });
  listenForCommands(runCommand);
}

// Android can report one page load twice, and each report injects this script.
if (!document.getElementById(TITLE_FIELD_ID)) initializePage();
