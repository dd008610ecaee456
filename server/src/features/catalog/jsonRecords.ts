import { z } from 'zod';

import { MAX_LINE_LENGTH, readLines, type Line } from './readLines.ts';

const INDENTED_OBJECT_START_PATTERN = /^([ \t]*)\{\s*$/;

/** Joins the lines of each indented object, which ends at the brace that is indented like its first. */
async function* joinIndentedObjects(lines: AsyncIterable<Line>): AsyncGenerator<Line> {
  let openObject: (Line & { closingPrefix: string }) | null = null;
  for await (const line of lines) {
    if (openObject) {
      openObject.text += line.text;
      if (
        line.text.startsWith(openObject.closingPrefix) ||
        openObject.text.length > MAX_LINE_LENGTH
      ) {
        yield openObject;
        openObject = null;
      }
      continue;
    }
    const indentation = INDENTED_OBJECT_START_PATTERN.exec(line.text)?.[1];
    if (indentation === undefined) yield line;
    else openObject = { ...line, closingPrefix: `${indentation}}` };
  }
  if (openObject) yield openObject;
}

function splitArray(json: string): string[] {
  try {
    return z
      .array(z.unknown())
      .parse(JSON.parse(json))
      .map((value) => JSON.stringify(value));
  } catch {
    // The caller reports the error when it parses the text.
    return [json];
  }
}

/** Returns the JSON of each record in `text`, without the punctuation of an enclosing array. */
function extractRecords(text: string): string[] {
  let json = text.trim();
  if (json.startsWith('[') && json.endsWith(']')) return splitArray(json);
  if (json.startsWith('[')) json = json.slice(1);
  if (json.endsWith(',') || json.endsWith(']')) json = json.slice(0, -1);
  return json === '' ? [] : [json];
}

/** Streams the unparsed records of JSON Lines or a JSON array. A broken line affects no other. */
export async function* readJsonRecords(
  filePath: string,
): AsyncGenerator<{ lineNumber: number; json: string }> {
  for await (const { lineNumber, text } of joinIndentedObjects(readLines(filePath))) {
    for (const json of extractRecords(text)) yield { lineNumber, json };
  }
}

/** Describes invalid JSON or a failed validation in one line. Rethrows any other error. */
export function describeParseError(error: unknown): string {
  if (error instanceof SyntaxError) return `is not valid JSON (${error.message})`;
  if (!(error instanceof z.ZodError)) throw error;
  return error.issues
    .map(({ path, message }) => `${path.join('.') || 'row'}: ${message}`)
    .join('; ');
}
