// How the parser reads each tag of submitted markup. It unwraps a tag that is not listed here.
import type { InlineFormat, TextBlockType } from './blocks.ts';

export const FORMATS_BY_TAG = new Map<string, InlineFormat>([
  ['b', 'strong'],
  ['strong', 'strong'],
  ['i', 'em'],
  ['em', 'em'],
  ['u', 'u'],
  ['s', 's'],
  ['del', 's'],
  ['strike', 's'],
]);

export const BLOCK_TYPES_BY_TAG = new Map<string, TextBlockType>([
  ['h1', 'h2'],
  ['h2', 'h2'],
  ['h3', 'h3'],
  ['h4', 'h3'],
  ['h5', 'h3'],
  ['h6', 'h3'],
  ['blockquote', 'blockquote'],
  ['ul', 'ul'],
  ['ol', 'ol'],
]);

/** Each of these ends the current block where it opens and where it closes. */
export const BOUNDARY_TAGS = new Set([
  ...BLOCK_TYPES_BY_TAG.keys(),
  ...['p', 'div', 'li', 'pre', 'figure', 'figcaption', 'dt', 'dd', 'caption', 'td', 'th'],
  ...['address', 'article', 'aside', 'footer', 'header', 'main', 'nav', 'section', 'summary'],
]);

/** Dropped together with their content, which is not prose. */
export const DISCARDED_TAGS = new Set([
  ...['script', 'style', 'title', 'template', 'noscript', 'noembed', 'noframes', 'xml'],
  ...['iframe', 'object', 'svg', 'math', 'canvas', 'audio', 'video', 'select', 'textarea'],
]);
