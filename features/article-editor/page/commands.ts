import { removeBlock, replaceSelection, toggleBlockType } from '../document/blockEdits';
import { removeLink, setLink, toggleSpoiler } from '../document/markEdits';
import type { MarkName } from '../document/model';
import type { EditCommand, EditorContent, PageCommand, PageFont, PageLabels } from '../protocol';
import { findBlockIndex, loadBodyBlocks } from './bodyState';
import { postEvent } from './bridge';
import { bodyField, labelField, titleField } from './elements';
import { addEmbedSources, setEmbedLabels } from './embeds';
import { applyEdit, clearHistory, recordSnapshot, redoEdit, undoEdit } from './history';
import { parseHtml } from './parseDom';
import { finishEdit, markContentReported, reportChanges } from './reporting';
import { focusBodyField, scrollCaretIntoView } from './selection';
import { blurActiveField, commitComposition } from './typing';

function configurePage(labels: PageLabels, fonts: PageFont[], language: string): void {
  document.documentElement.lang = language;
  labelField(titleField, labels.title);
  labelField(bodyField, labels.body, labels.bodyPlaceholder);
  setEmbedLabels(labels);
  for (const { url, faces } of fonts) {
    for (const { family, ...descriptors } of faces) {
      document.fonts.add(new FontFace(family, `url("${url}")`, descriptors));
    }
  }
}

function setContent({ title, bodyHtml }: EditorContent): void {
  titleField.textContent = title;
  loadBodyBlocks(parseHtml(bodyHtml));
  clearHistory();
  markContentReported();
  document.body.classList.add('loaded');
  if (title === '' && bodyHtml === '') titleField.focus();
}

function toggleMark(markName: MarkName): void {
  if (markName === 'spoiler') {
    applyEdit(toggleSpoiler);
    return;
  }
  focusBodyField();
  if (!document.getSelection()?.isCollapsed) recordSnapshot();
  // Without a selection, the browser's command formats the text typed next.
  document.execCommand(markName);
}

function runEditCommand(command: EditCommand): void {
  switch (command.name) {
    case 'toggleMark':
      return toggleMark(command.markName);
    case 'toggleBlockType':
      return applyEdit((state) => toggleBlockType(state, command.blockType));
    case 'insertEmbed':
      return applyEdit(({ blocks, selection: { end } }) =>
        // An embed goes after selected text instead of replacing it.
        replaceSelection({ blocks, selection: { start: end, end } }, [command.block]),
      );
    case 'setLink':
      return applyEdit((state) => setLink(state, command.href, command.text));
    case 'removeLink':
      return applyEdit(removeLink);
    case 'undo':
      return undoEdit();
    case 'redo':
      return redoEdit();
  }
}

export function runCommand(command: PageCommand): void {
  switch (command.name) {
    case 'configure':
      return configurePage(command.labels, command.fonts, command.language);
    case 'setContent':
      return setContent(command.content);
    case 'setEmbedSources':
      return addEmbedSources(command.sources);
    case 'blur':
      return blurActiveField();
    case 'flushContent':
      reportChanges();
      return postEvent({ name: 'contentFlushed' });
    default:
      commitComposition();
      runEditCommand(command);
      scrollCaretIntoView();
      reportChanges();
  }
}

export function handleBodyClick(event: MouseEvent): void {
  if (!(event.target instanceof Element)) return;
  // Pell opens any URL that the page navigates to.
  if (event.target.closest('a')) event.preventDefault();

  const removedFigure = event.target.closest('button')?.closest('figure');
  if (removedFigure) {
    commitComposition();
    applyEdit((state) => removeBlock(state, findBlockIndex(removedFigure)));
    finishEdit();
  }
}
