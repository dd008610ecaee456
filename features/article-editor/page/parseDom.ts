import {
  getTextLength,
  isTextBlock,
  sliceRuns,
  type Block,
  type Marks,
  type Position,
  type TextBlock,
  type TextBlockType,
} from '../document/model';
import { normalizeWhitespace, toSingleLine } from '../document/normalizeWhitespace';
import {
  isBlockElement,
  isIgnoredElement,
  readBlockType,
  readEmbed,
  readMarks,
} from './elementFormats';

/** A text node, `<br>` or embed, with the position at which it starts. */
export interface DomLeaf extends Position {
  node: Node;
  length: number;
}

interface ParseContext {
  blockType: TextBlockType;
  marks: Marks;
  preservesWhitespace: boolean;
}

/** A block's final line break is not rendered; it only gives an empty line its height. */
function removeFinalLineBreak(block: Block): Block {
  if (!isTextBlock(block) || !block.runs.at(-1)?.text.endsWith('\n')) return block;
  return { ...block, runs: sliceRuns(block.runs, 0, getTextLength(block.runs) - 1) };
}

/** Reads any DOM tree as blocks. Unsupported elements contribute only their text. */
export function parseDom(root: HTMLElement, options: { preservesWhitespace: boolean }) {
  const blocks: Block[] = [];
  const leaves: DomLeaf[] = [];
  let openBlock: TextBlock | undefined;

  function appendText(node: Node, text: string, { blockType, marks }: ParseContext): void {
    if (text === '') return;
    if (!openBlock) {
      openBlock = { type: blockType, runs: [] };
      blocks.push(openBlock);
    }
    const offset = getTextLength(openBlock.runs);
    leaves.push({ node, blockIndex: blocks.length - 1, offset, length: text.length });
    openBlock.runs.push({ text, marks });
  }

  function visitElement(element: HTMLElement, context: ParseContext): void {
    const embed = readEmbed(element);
    if (embed) {
      leaves.push({ node: element, blockIndex: blocks.length, offset: 0, length: 0 });
      blocks.push(embed);
      openBlock = undefined;
      return;
    }

    const isBlock = isBlockElement(element);
    if (isBlock) openBlock = undefined;
    visitChildren(element, {
      blockType: isBlock ? readBlockType(element, context.blockType) : context.blockType,
      marks: readMarks(element, context.marks),
      preservesWhitespace: context.preservesWhitespace || element.matches('pre'),
    });
    if (isBlock) openBlock = undefined;
  }

  function visitChildren(parent: HTMLElement, context: ParseContext): void {
    for (const node of parent.childNodes) {
      if (node instanceof Text) {
        const text = context.preservesWhitespace ? node.data : toSingleLine(node.data);
        appendText(node, text, context);
      } else if (node instanceof HTMLBRElement) {
        appendText(node, '\n', context);
      } else if (node instanceof HTMLElement && !isIgnoredElement(node)) {
        visitElement(node, context);
      }
    }
  }

  visitChildren(root, { blockType: 'p', marks: {}, ...options });
  return { blocks: blocks.map(removeFinalLineBreak), leaves };
}

/** `DOMParser` runs no script and loads no resource, so `html` may be untrusted. */
export function parseHtml(html: string): Block[] {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  return normalizeWhitespace(parseDom(body, { preservesWhitespace: false }).blocks);
}
