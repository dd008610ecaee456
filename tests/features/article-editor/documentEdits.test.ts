import {
  padEmbeds,
  replaceSelection,
  toggleBlockType,
} from '@/features/article-editor/document/blockEdits';
import { getStructuralEdit } from '@/features/article-editor/document/getStructuralEdit';
import { removeLink, setLink, toggleSpoiler } from '@/features/article-editor/document/markEdits';
import type {
  Block,
  EditorState,
  Marks,
  TextBlockType,
} from '@/features/article-editor/document/model';
import { normalizeWhitespace } from '@/features/article-editor/document/normalizeWhitespace';
import { serializeBlocks } from '@/features/article-editor/document/serializeBlocks';
import { parseLinkAddress } from '@/features/article-editor/parseLinkAddress';

type Point = [blockIndex: number, offset: number];

const DIVIDER: Block = { type: 'divider' };

function createBlock(type: TextBlockType, text: string, marks: Marks = {}): Block {
  return { type, runs: text === '' ? [] : [{ text, marks }] };
}

function createState(blocks: Block[], start: Point, end = start): EditorState {
  const toPosition = ([blockIndex, offset]: Point) => ({ blockIndex, offset });
  return { blocks, selection: { start: toPosition(start), end: toPosition(end) } };
}

function toHtml(state: EditorState | undefined): string | undefined {
  return state && serializeBlocks(state.blocks);
}

describe('replaceSelection', () => {
  it('splits a paragraph around an embed', () => {
    const state = createState([createBlock('p', 'abcd')], [0, 2]);

    expect(toHtml(replaceSelection(state, [DIVIDER]))).toBe('<p>ab</p><hr><p>cd</p>');
  });

  it('inserts words copied from a heading into the current block', () => {
    const state = createState([createBlock('ul', 'ad')], [0, 1]);

    expect(toHtml(replaceSelection(state, [createBlock('h2', 'bc')]))).toBe(
      '<ul><li>abcd</li></ul>',
    );
  });

  it('keeps the image whose caption holds the caret', () => {
    const image: Block = { type: 'image', imageId: 'id', caption: 'Patio' };

    const { blocks } = replaceSelection(createState([image], [0, 0]), [DIVIDER]);

    expect(blocks.slice(0, 2)).toEqual([image, DIVIDER]);
  });
});

describe('toggleBlockType', () => {
  it('turns a heading back into a paragraph', () => {
    const state = createState([createBlock('h2', 'a')], [0, 1]);

    expect(toHtml(toggleBlockType(state, 'h2'))).toBe('<p>a</p>');
  });

  it('leaves out a block that the selection only touches', () => {
    const state = createState([createBlock('p', 'a'), createBlock('p', 'b')], [0, 0], [1, 0]);

    expect(toHtml(toggleBlockType(state, 'ol'))).toBe('<ol><li>a</li></ol><p>b</p>');
  });
});

describe('Backspace at the start of a block', () => {
  it.each([
    [
      'keeps the spoiler of a joined paragraph',
      [createBlock('p', 'a'), createBlock('p', 'b', { spoiler: true })],
      '<p>a<span data-spoiler="">b</span></p>',
    ],
    [
      'leaves a list',
      [createBlock('ul', 'a'), createBlock('ul', 'b')],
      '<ul><li>a</li></ul><p>b</p>',
    ],
    ['removes a preceding embed', [DIVIDER, createBlock('p', 'b')], '<p>b</p>'],
    [
      'keeps a heading that follows an empty line',
      [createBlock('p', ''), createBlock('h2', 'b')],
      '<h2>b</h2>',
    ],
  ])('%s', (_behavior, blocks, expectedHtml) => {
    const state = createState(blocks, [1, 0]);

    expect(toHtml(getStructuralEdit(state, 'deleteContentBackward', null))).toBe(expectedHtml);
  });
});

it('leaves a paragraph after deleting everything from a heading on', () => {
  const state = createState([createBlock('h2', 'a'), createBlock('p', 'b')], [0, 0], [1, 1]);

  expect(toHtml(getStructuralEdit(state, 'deleteContentBackward', null))).toBe('<p></p>');
});

it('adds a paragraph above a heading on Enter at its start', () => {
  const state = createState([createBlock('h2', 'a')], [0, 0]);

  expect(toHtml(getStructuralEdit(state, 'insertParagraph', null))).toBe('<p></p><h2>a</h2>');
});

describe('marks', () => {
  const linkState = createState([createBlock('p', 'Roma', { href: 'https://a.test/' })], [0, 2]);

  it('marks a selection across blocks as a spoiler', () => {
    const state = createState([createBlock('p', 'ab'), createBlock('p', 'cd')], [0, 1], [1, 1]);

    expect(toHtml(toggleSpoiler(state))).toBe(
      '<p>a<span data-spoiler="">b</span></p><p><span data-spoiler="">c</span>d</p>',
    );
  });

  it('edits the whole link around the caret', () => {
    expect(toHtml(setLink(linkState, 'https://b.test/', 'b.test'))).toBe(
      '<p><a href="https://b.test/">Roma</a></p>',
    );
  });

  it('removes the whole link around the caret', () => {
    expect(toHtml(removeLink(linkState))).toBe('<p>Roma</p>');
  });
});

it('gives the caret a paragraph on each side of an embed', () => {
  expect(toHtml(padEmbeds(createState([DIVIDER], [0, 0])))).toBe('<p></p><hr><p></p>');
});

it('stores no repeated spaces or empty blocks', () => {
  const blocks = [createBlock('p', ' a \u00A0 b '), createBlock('h2', ' ')];

  expect(serializeBlocks(normalizeWhitespace(blocks))).toBe('<p>a b</p>');
});

it.each([
  [' example.com ', 'https://example.com'],
  ['HTTP://example.com/a?b=1', 'http://example.com/a?b=1'],
  ['javascript:alert(1)', undefined],
  ['mailto:fan@example.com', undefined],
  ['two words', undefined],
])('parses the link address %j as %j', (text, expectedHref) => {
  expect(parseLinkAddress(text)).toBe(expectedHref);
});
