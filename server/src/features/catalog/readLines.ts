import { createReadStream } from 'node:fs';
import { createGunzip } from 'node:zlib';

/** Bounds memory for a file without line breaks. */
export const MAX_LINE_LENGTH = 16 * 1024 * 1024;
const CHUNK_BYTES = 64 * 1024;

export interface Line {
  lineNumber: number;
  text: string;
}

function openFile(filePath: string): AsyncIterable<Buffer> {
  const file = createReadStream(filePath);
  if (!filePath.toLowerCase().endsWith('.gz')) return file;

  const gunzip = createGunzip({ chunkSize: CHUNK_BYTES });
  file.on('error', (error) => gunzip.destroy(error));
  gunzip.on('close', () => file.destroy());
  return file.pipe(gunzip);
}

/** Streams a UTF-8 file, plain or gzipped. Unlike `readline`, never splits at U+2028 in a string. */
export async function* readLines(filePath: string): AsyncGenerator<Line> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let lineNumber = 1;
  let text = '';
  try {
    for await (const chunk of openFile(filePath)) {
      const [continuation = '', ...nextTexts] = decoder.decode(chunk, { stream: true }).split('\n');
      text += continuation;
      for (const nextText of nextTexts) {
        yield { lineNumber, text };
        lineNumber += 1;
        text = nextText;
      }
      if (text.length > MAX_LINE_LENGTH) {
        throw new Error(`line ${lineNumber} is longer than MAX_LINE_LENGTH=${MAX_LINE_LENGTH}`);
      }
    }
    yield { lineNumber, text: text + decoder.decode() };
  } catch (cause) {
    throw new Error(`Cannot read ${filePath} as UTF-8 text, plain or .gz (${String(cause)})`, {
      cause,
    });
  }
}
