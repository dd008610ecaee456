import type { EmbedBlock, MarkName, Marks, TextBlockType } from '../document/model';
import { toSingleLine } from '../document/normalizeWhitespace';

const WORD_LIST_MARKER_SELECTOR = '[style*="mso-list"][style*="Ignore"]';
const IGNORED_SELECTOR = `script, style, title, template, noscript, iframe, object, svg, video, audio,
  canvas, button, select, textarea, [hidden], ${WORD_LIST_MARKER_SELECTOR}`;
const BLOCK_SELECTOR = `p, div, h1, h2, h3, h4, h5, h6, blockquote, ul, ol, li, dt, dd, pre, td, th,
  caption, section, article, header, footer, aside, address, summary, figure, figcaption`;
const MARK_SELECTORS: [MarkName, string][] = [
  ['bold', 'b, strong'],
  ['italic', 'i, em, cite'],
  ['underline', 'u, ins'],
  ['strikethrough', 's, strike, del'],
  ['spoiler', '[data-spoiler]'],
];
const MIN_BOLD_WEIGHT = 600;
const HTTP_URL_PATTERN = /^https?:\/\/\S+$/i;
const NUMBERED_MARKER_PATTERN = /\w[.)]/;

export function isHttpUrl(text: string): boolean {
  return HTTP_URL_PATTERN.test(text);
}

/** Reading `element.style` is slow, and only pasted or irregular markup has one. */
function findInlineStyle(element: HTMLElement): CSSStyleDeclaration | undefined {
  return element.hasAttribute('style') ? element.style : undefined;
}

export function isIgnoredElement(element: HTMLElement): boolean {
  return element.matches(IGNORED_SELECTOR) || findInlineStyle(element)?.display === 'none';
}

export function isBlockElement(element: HTMLElement): boolean {
  return element.matches(BLOCK_SELECTOR);
}

export function readEmbed(element: HTMLElement): EmbedBlock | undefined {
  if (element.matches('hr')) return { type: 'divider' };
  if (!element.matches('figure')) return undefined;

  const { titleId } = element.dataset;
  if (titleId) return { type: 'titleCard', titleId };

  const imageId = element.querySelector('img')?.dataset.imageId;
  const caption = toSingleLine(element.querySelector('figcaption')?.textContent ?? '').trim();
  return imageId ? { type: 'image', imageId, caption } : undefined;
}

export function readBlockType(element: HTMLElement, parentType: TextBlockType): TextBlockType {
  if (element.matches('h1, h2, .MsoTitle')) return 'h2';
  if (element.matches('h3, h4, h5, h6')) return 'h3';
  if (element.matches('blockquote, .MsoQuote, .MsoIntenseQuote')) return 'blockquote';
  if (element.matches('ul')) return 'ul';
  if (element.matches('ol')) return 'ol';

  // Word writes a list item as a paragraph that starts with its bullet or number.
  const listMarker = element.matches('p') && element.querySelector(WORD_LIST_MARKER_SELECTOR);
  if (listMarker) return NUMBERED_MARKER_PATTERN.test(listMarker.textContent) ? 'ol' : 'ul';
  return parentType;
}

function readStyleMarks(style: CSSStyleDeclaration): Marks {
  const marks: Marks = {};
  const { fontWeight, fontStyle, textDecoration, textDecorationLine } = style;
  const decoration = `${textDecoration} ${textDecorationLine}`;
  if (fontWeight && fontWeight !== 'inherit') {
    marks.bold = fontWeight.startsWith('bold') || Number(fontWeight) >= MIN_BOLD_WEIGHT;
  }
  if (fontStyle && fontStyle !== 'inherit') marks.italic = fontStyle !== 'normal';
  if (decoration.includes('underline')) marks.underline = true;
  if (decoration.includes('line-through')) marks.strikethrough = true;
  return marks;
}

/** Inline styles override tags: Google Docs wraps a whole paste in `<b style="font-weight:normal">`. */
export function readMarks(element: HTMLElement, parentMarks: Marks): Marks {
  const marks = { ...parentMarks };
  for (const [markName, selector] of MARK_SELECTORS) {
    if (element.matches(selector)) marks[markName] = true;
  }
  const style = findInlineStyle(element);
  if (style) Object.assign(marks, readStyleMarks(style));

  const href = element.matches('a') && element.getAttribute('href')?.trim();
  if (href && isHttpUrl(href)) marks.href = href;
  return marks;
}
