import { Parser } from 'htmlparser2';

import { HttpError } from '../../../http/HttpError.ts';
import { idSchema } from '../../../http/schemas.ts';
import { LINE_BREAK, type Block, type Formats, type TextBlockType } from './blocks.ts';
import { normalizeRuns } from './normalizeRuns.ts';
import { BLOCK_TYPES_BY_TAG, BOUNDARY_TAGS, DISCARDED_TAGS, FORMATS_BY_TAG } from './sourceTags.ts';

const MAX_NESTING_DEPTH = 100;
const MAX_ELEMENT_COUNT = 20_000;
const LINK_PATTERN = /^https?:\/\//i;
/** Includes the no-break space, which a contenteditable element writes in place of spaces. */
const WHITESPACE_PATTERN = /\s+/g;

type Attributes = Partial<Record<string, string>>;

/** What an open element and its ancestors do to the text inside it. */
interface Scope {
  blockType: TextBlockType;
  formats: Formats;
  isDiscarded: boolean;
}

const ROOT_SCOPE: Scope = { blockType: 'p', formats: {}, isDiscarded: false };

function parseLinkUrl(href = ''): string | undefined {
  const url = href.trim();
  return LINK_PATTERN.test(url) && URL.canParse(url) ? new URL(url).href : undefined;
}

function readFormats(tagName: string, attributes: Attributes): Formats {
  const formats: Formats = {};
  const format = FORMATS_BY_TAG.get(tagName);
  const linkUrl = tagName === 'a' && parseLinkUrl(attributes.href);
  if (format) formats[format] = '';
  if (linkUrl) formats.link = linkUrl;
  if ('data-spoiler' in attributes) formats.spoiler = '';
  return formats;
}

/** Returns the divider, image or title card that an element stands for. */
function readEmbed(tagName: string, attributes: Attributes): Block | null {
  if (tagName === 'hr') return { type: 'hr', runs: [] };
  if (tagName === 'img') {
    const imageId = idSchema.safeParse(attributes['data-image-id']).data;
    if (imageId) return { type: 'image', imageId, runs: [] };
  }
  if (tagName === 'figure') {
    const titleId = idSchema.safeParse(attributes['data-title-id']).data;
    if (titleId) return { type: 'titleCard', titleId, runs: [] };
  }
  return null;
}

function enforceLimits(depth: number, elementCount: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    const detail = `bodyHtml exceeds MAX_NESTING_DEPTH=${MAX_NESTING_DEPTH}`;
    throw new HttpError(400, 'invalid_request', detail);
  }
  if (elementCount > MAX_ELEMENT_COUNT) {
    const detail = `bodyHtml exceeds MAX_ELEMENT_COUNT=${MAX_ELEMENT_COUNT}`;
    throw new HttpError(413, 'payload_too_large', detail);
  }
}

/**
 * Reads any HTML into a flat list of blocks, keeping its text and the supported formats.
 * The parser streams, so it stops at the first element that exceeds a limit.
 */
export function parseMarkup(html: string): Block[] {
  const blocks: Block[] = [];
  const scopes: Scope[] = [];
  let currentBlock: Block | null = null;
  let elementCount = 0;

  function getScope(): Scope {
    return scopes.at(-1) ?? ROOT_SCOPE;
  }

  function appendText(text: string): void {
    const { blockType, formats, isDiscarded } = getScope();
    if (isDiscarded) return;
    if (!currentBlock && text.trim() !== '') {
      currentBlock = { type: blockType, runs: [] };
      blocks.push(currentBlock);
    }
    currentBlock?.runs.push({ text, formats });
  }

  function startCaption(): void {
    const lastBlock = blocks.at(-1);
    if (lastBlock?.type === 'image' && lastBlock.runs.length === 0) currentBlock = lastBlock;
  }

  function openElement(tagName: string, attributes: Attributes): void {
    const parent = getScope();
    const embed = readEmbed(tagName, attributes);
    scopes.push({
      blockType: BLOCK_TYPES_BY_TAG.get(tagName) ?? parent.blockType,
      formats: { ...parent.formats, ...readFormats(tagName, attributes) },
      isDiscarded: parent.isDiscarded || DISCARDED_TAGS.has(tagName) || embed?.type === 'titleCard',
    });
    elementCount += 1;
    enforceLimits(scopes.length, elementCount);
    if (parent.isDiscarded) return;

    if (embed) blocks.push(embed);
    if (embed || BOUNDARY_TAGS.has(tagName)) currentBlock = null;
    if (tagName === 'figcaption') startCaption();
    if (tagName === 'br') appendText(LINE_BREAK);
  }

  function closeElement(tagName: string): void {
    scopes.pop();
    if (BOUNDARY_TAGS.has(tagName) && !getScope().isDiscarded) currentBlock = null;
  }

  new Parser({
    onopentag: openElement,
    onclosetag: closeElement,
    ontext: (text) => {
      appendText(text.replace(WHITESPACE_PATTERN, ' '));
    },
  }).end(html);

  return blocks.map((block) => ({ ...block, runs: normalizeRuns(block.runs) }));
}
