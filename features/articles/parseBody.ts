import { DomUtils, ElementType, parseDocument } from 'htmlparser2';

type MarkupNode = ReturnType<typeof parseDocument>['children'][number];
type MarkupElement = Extract<MarkupNode, { attribs: unknown }>;

const TEXT_BLOCK_TYPES = ['p', 'h2', 'h3', 'blockquote'] as const;
const TEXT_STYLES = ['strong', 'em', 'u', 's'] as const;
const LINK_PATTERN = /^https?:\/\//i;

export type TextStyleName = (typeof TEXT_STYLES)[number];

/** In a text node, `\n` stands for `<br>`. */
export type InlineNode =
  | { type: 'text'; text: string }
  | { type: TextStyleName | 'spoiler'; children: InlineNode[] }
  | { type: 'link'; url: string; children: InlineNode[] };

export type Block =
  | { type: (typeof TEXT_BLOCK_TYPES)[number]; content: InlineNode[] }
  | { type: 'ul' | 'ol'; items: InlineNode[][] }
  | { type: 'hr' }
  | { type: 'image'; imageId: string; content: InlineNode[] }
  | { type: 'titleCard'; titleId: string };

function isElement(node: MarkupNode): node is MarkupElement {
  return node.type === ElementType.Tag;
}

function parseInlineNode(node: MarkupNode): InlineNode[] {
  if (node.type === ElementType.Text)
    return [{ type: 'text', text: node.data.replace(/\s+/g, ' ') }];
  if (!isElement(node)) return [];
  if (node.name === 'br') return [{ type: 'text', text: '\n' }];

  const children = parseContent(node);
  const { href = '' } = node.attribs;
  if (node.name === 'a' && LINK_PATTERN.test(href)) return [{ type: 'link', url: href, children }];
  if ('data-spoiler' in node.attribs) return [{ type: 'spoiler', children }];

  const style = TEXT_STYLES.find((name) => name === node.name);
  return style ? [{ type: style, children }] : children;
}

function parseContent(element: MarkupElement): InlineNode[] {
  return element.children.flatMap(parseInlineNode);
}

function findChildren(element: MarkupElement, tagName: string): MarkupElement[] {
  return DomUtils.getElementsByTagName(tagName, element.children, false);
}

function parseFigure(figure: MarkupElement): Block {
  const titleId = figure.attribs['data-title-id'];
  if (titleId) return { type: 'titleCard', titleId };

  const imageId = findChildren(figure, 'img')[0]?.attribs['data-image-id'];
  const content = findChildren(figure, 'figcaption').flatMap(parseContent);
  return imageId ? { type: 'image', imageId, content } : { type: 'p', content };
}

function parseBlock(element: MarkupElement): Block {
  switch (element.name) {
    case 'hr':
      return { type: 'hr' };
    case 'figure':
      return parseFigure(element);
    case 'ul':
    case 'ol':
      return { type: element.name, items: findChildren(element, 'li').map(parseContent) };
    default:
      return {
        type: TEXT_BLOCK_TYPES.find((type) => type === element.name) ?? 'p',
        content: parseContent(element),
      };
  }
}

/** Parses the stored markup, which the server and the editor both emit. See docs/articles.md. */
export function parseBody(bodyHtml: string): Block[] {
  return parseDocument(bodyHtml).children.filter(isElement).map(parseBlock);
}
