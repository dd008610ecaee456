import type { Element, ElementContent, Properties } from 'hast';
import { rehype } from 'rehype';
import rehypeSanitize, { type Options as Allowlist } from 'rehype-sanitize';

import { HttpError } from '../../../http/HttpError.ts';
import { LIMITS } from '../../../limits.ts';
import {
  groupAdjacent,
  INLINE_FORMATS,
  joinText,
  LINE_BREAK,
  type Block,
  type InlineFormat,
  type TextRun,
} from './blocks.ts';

/** All that stored markup may contain. */
const ALLOWLIST: Allowlist = {
  tagNames: [
    ...['p', 'h2', 'h3', 'blockquote', 'ul', 'ol', 'li', 'hr', 'figure', 'img', 'figcaption'],
    ...['strong', 'em', 'u', 's', 'a', 'br', 'span'],
  ],
  attributes: { a: ['href'], figure: ['dataTitleId'], img: ['dataImageId'], span: ['dataSpoiler'] },
  protocols: { href: ['http', 'https'] },
};

const processor = rehype()
  .data('settings', { characterReferences: { useNamedReferences: true } })
  .use(rehypeSanitize, ALLOWLIST)
  .freeze();

export function createElement(
  tagName: string,
  children: ElementContent[] = [],
  properties: Properties = {},
): Element {
  return { type: 'element', tagName, properties, children };
}

function createTextNodes(text: string): ElementContent[] {
  return text
    .split(LINE_BREAK)
    .flatMap((value): ElementContent[] => [createElement('br'), { type: 'text', value }])
    .slice(1);
}

function wrapInFormat(format: InlineFormat, value: string, children: ElementContent[]): Element {
  if (format === 'link') return createElement('a', children, { href: value });
  if (format === 'spoiler') return createElement('span', children, { dataSpoiler: '' });
  return createElement(format, children);
}

/** Wraps the neighbors that share the outermost format in one element, and recurses inside it. */
function createInlineNodes(runs: TextRun[], formats: readonly InlineFormat[]): ElementContent[] {
  const [format, ...innerFormats] = formats;
  if (!format) return createTextNodes(joinText(runs));

  const groups = groupAdjacent(
    runs,
    (left, right) => left.formats[format] === right.formats[format],
  );
  return groups.flatMap((group) => {
    const value = group[0].formats[format];
    const children = createInlineNodes(group, innerFormats);
    return value === undefined ? children : [wrapInFormat(format, value, children)];
  });
}

function createBlockElement(block: Block): Element {
  const children = createInlineNodes(block.runs, INLINE_FORMATS);
  switch (block.type) {
    case 'image':
      return createElement('figure', [
        createElement('img', [], { dataImageId: block.imageId }),
        createElement('figcaption', children),
      ]);
    case 'titleCard':
      return createElement('figure', [], { dataTitleId: block.titleId });
    case 'ul':
    case 'ol':
      return createElement('li', children);
    default:
      return createElement(block.type, children);
  }
}

/** One link around many blocks is repeated in each, so the output can be far larger than the input. */
function enforceLinkLimit(blocks: Block[]): void {
  const { maxBytes } = LIMITS.jsonBody;
  const linkBytes = blocks
    .flatMap((block) => block.runs)
    .reduce((sum, run) => sum + (run.formats.link?.length ?? 0), 0);
  if (linkBytes > maxBytes) {
    const detail = `bodyHtml has linkBytes=${linkBytes}, which exceeds maxBytes=${maxBytes}`;
    throw new HttpError(413, 'payload_too_large', detail);
  }
}

/** Returns the one form in which `blocks` are stored. */
export function serializeMarkup(blocks: Block[]): string {
  enforceLinkLimit(blocks);

  const groups = groupAdjacent(blocks, (left, right) => left.type === right.type);
  const children = groups.flatMap((group) => {
    const { type } = group[0];
    const elements = group.map(createBlockElement);
    return type === 'ul' || type === 'ol' ? [createElement(type, elements)] : elements;
  });
  return processor.stringify(processor.runSync({ type: 'root', children }));
}
