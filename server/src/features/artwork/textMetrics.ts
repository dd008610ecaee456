import { Resvg } from '@resvg/resvg-js';

import { type Font, getFontOptions } from './fonts.ts';
import { createSvgDocument, escapeXmlText } from './svg.ts';

const EM_SIZE = 100;
const EM_VIEW_BOX = { x: 0, y: 0, width: EM_SIZE, height: EM_SIZE };

/** A private-use code point that no bundled font maps, so it yields the `.notdef` outline. */
const UNMAPPED_CHARACTER = '\u{10FFFD}';

/** Extent of the painted outline in em, with `ascent` and `descent` relative to the baseline. */
export interface TextMetrics {
  width: number;
  ascent: number;
  descent: number;
}

function outlineText(text: string, font: Font): Resvg {
  const element = `<text font-family="${font.family}" font-size="${EM_SIZE}">${escapeXmlText(text)}</text>`;
  return new Resvg(createSvgDocument(EM_VIEW_BOX, element), { font: getFontOptions([font]) });
}

export function measureText(text: string, font: Font): TextMetrics {
  const bounds = outlineText(text, font).getBBox();
  if (!bounds) {
    return { width: 0, ascent: 0, descent: 0 };
  }
  return {
    width: bounds.width / EM_SIZE,
    ascent: -bounds.y / EM_SIZE,
    descent: (bounds.y + bounds.height) / EM_SIZE,
  };
}

/** Returns the characters of `text`, other than spaces, that `font` draws as `.notdef`. */
export function findMissingCharacters(text: string, font: Font): Set<string> {
  const missingOutline = outlineText(UNMAPPED_CHARACTER, font).toString();
  const characters = [...new Set(text.replaceAll(' ', ''))];
  return new Set(
    characters.filter((character) => outlineText(character, font).toString() === missingOutline),
  );
}
