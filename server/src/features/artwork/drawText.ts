import { type Font, FONTS } from './fonts.ts';
import { normalizeName } from './normalizeName.ts';
import { escapeXmlText, type Rectangle } from './svg.ts';
import { measureText } from './textMetrics.ts';
import { getLineHeight, wrapText } from './wrapText.ts';

const NAME_BOX: Rectangle = { x: -166, y: 190, width: 332, height: 128 };
const NAME_CENTER_Y = NAME_BOX.y + NAME_BOX.height / 2;

/** Clearance between the descenders of one line and the accents of the next. */
const MIN_LINE_GAP_EM = 0.05;

export const YEAR_FONT = FONTS.michroma;
const YEAR_BASELINE_Y = 346;

/** Positions `lines` from y = 0 downward. All returned lengths are in em. */
function stackLines(lines: string[], font: Font) {
  const lineHeight = getLineHeight(font);
  const rows: { text: string; baseline: number }[] = [];
  let width = 0;
  let height = 0;
  for (const text of lines) {
    const metrics = measureText(text, font);
    const previousRow = rows.at(-1);
    const baseline = previousRow
      ? Math.max(previousRow.baseline + lineHeight, height + MIN_LINE_GAP_EM + metrics.ascent)
      : metrics.ascent;
    rows.push({ text, baseline });
    width = Math.max(width, metrics.width);
    height = baseline + metrics.descent;
  }
  return { rows, width, height };
}

export function drawName(name: string, font: Font, color: string): string {
  const normalizedName = normalizeName(name, font);
  if (normalizedName === '') {
    return '';
  }
  const { rows, width, height } = stackLines(wrapText(normalizedName, font, NAME_BOX), font);
  const fontSize = Math.min(font.maxSize, NAME_BOX.width / width, NAME_BOX.height / height);
  const top = NAME_CENTER_Y - (height * fontSize) / 2;
  const strokeWidth = (font.strokeWidthEm ?? 0) * fontSize;
  const elements = rows.map(
    ({ text, baseline }) => `<text y="${top + baseline * fontSize}">${escapeXmlText(text)}</text>`,
  );
  return `<g font-family="${font.family}" font-size="${fontSize}" text-anchor="middle"
    fill="${color}" stroke="${color}" stroke-width="${strokeWidth}">${elements.join('')}</g>`;
}

export function drawYear(year: number, color: string): string {
  return `<text y="${YEAR_BASELINE_Y}" font-family="${YEAR_FONT.family}" font-size="15"
    letter-spacing="5" text-anchor="middle" fill="${color}" fill-opacity="0.85">${year}</text>`;
}
