import { z } from 'zod';

/** Returns the JSON of a line without the punctuation of an enclosing array; '' if none is left. */
export function extractJson(lineText: string): string {
  let json = lineText.trim();
  if (json.startsWith('[')) json = json.slice(1);
  if (json.endsWith(',') || json.endsWith(']')) json = json.slice(0, -1);
  return json;
}

/** Describes invalid JSON or a failed validation in one line. Rethrows any other error. */
export function describeParseError(error: unknown): string {
  if (error instanceof SyntaxError) return `expected one JSON object per line (${error.message})`;
  if (!(error instanceof z.ZodError)) throw error;
  return error.issues
    .map(({ path, message }) => `${path.join('.') || 'row'}: ${message}`)
    .join('; ');
}
