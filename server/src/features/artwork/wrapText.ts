import type { Font } from './fonts.ts';
import type { Rectangle } from './svg.ts';
import { measureText } from './textMetrics.ts';

const MAX_LINE_COUNT = 8;
const MAX_WORD_LENGTH = 22;

/** Baseline distance as a multiple of the font's cap height. */
const LINE_HEIGHT_RATIO = 1.32;

/** A layout with more lines is chosen only if it multiplies the font size by this factor. */
const MIN_FONT_SIZE_GAIN = 1.12;

const WIDTH_STEP_EM = 0.1;

/** The last colon or spaced dash. The colon stays on its line and the dash is dropped. */
const SUBTITLE_SEPARATOR = /(?:(?<=:) | [-–—] )(?!.*(?:: | [-–—] ))/;

/** A word or a line, with its width in em. */
interface TextRun {
  text: string;
  width: number;
}

function splitLongWord(word: string): string[] {
  const chunkCount = Math.ceil(word.length / MAX_WORD_LENGTH);
  const chunkLength = Math.ceil(word.length / chunkCount);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = word.slice(index * chunkLength, (index + 1) * chunkLength);
    return index < chunkCount - 1 ? `${chunk}-` : chunk;
  });
}

function measureWords(paragraph: string, font: Font): TextRun[] {
  return paragraph
    .split(' ')
    .flatMap(splitLongWord)
    .map((text) => ({ text, width: measureText(text, font).width }));
}

function wrapGreedily(words: TextRun[], spaceWidth: number, maxWidth: number): TextRun[] {
  const lines: TextRun[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line && line.width + spaceWidth + word.width <= maxWidth) {
      line.text += ` ${word.text}`;
      line.width += spaceWidth + word.width;
    } else {
      lines.push({ ...word });
    }
  }
  return lines;
}

/** Wraps at the smallest width that needs at most `lineCount` lines, which evens out the lines. */
function balanceLines(paragraphs: TextRun[][], spaceWidth: number, lineCount: number): TextRun[] {
  let lines = paragraphs.flat();
  for (let maxWidth = 0; lines.length > lineCount; maxWidth += WIDTH_STEP_EM) {
    lines = paragraphs.flatMap((words) => wrapGreedily(words, spaceWidth, maxWidth));
  }
  return lines;
}

/** Returns the default distance between baselines, in em. */
export function getLineHeight(font: Font): number {
  return measureText('H', font).ascent * LINE_HEIGHT_RATIO;
}

/** Splits `text` into the balanced lines that fill `box` best. A subtitle starts a new line. */
export function wrapText(text: string, font: Font, box: Rectangle): string[] {
  const paragraphs = text.split(SUBTITLE_SEPARATOR).map((part) => measureWords(part, font));
  const spaceWidth = measureText('H H', font).width - 2 * measureText('H', font).width;
  const lineHeight = getLineHeight(font);

  let bestLines: TextRun[] = [];
  let bestFontSize = 0;
  for (let lineCount = paragraphs.length; lineCount <= MAX_LINE_COUNT; lineCount += 1) {
    const lines = balanceLines(paragraphs, spaceWidth, lineCount);
    const fontSize = Math.min(
      font.maxSize,
      box.width / Math.max(...lines.map((line) => line.width)),
      box.height / (lines.length * lineHeight),
    );
    if (fontSize > bestFontSize * MIN_FONT_SIZE_GAIN) {
      bestLines = lines;
      bestFontSize = fontSize;
    }
  }
  return bestLines.map((line) => line.text);
}
