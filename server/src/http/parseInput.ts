import type { z } from 'zod';

import { HttpError } from './HttpError.ts';

const MAX_REPORTED_ISSUES = 5;

/** Lists the first invalid fields of `error` on one line. */
function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${issue.path.join('.')}: ${issue.message}`)
    .join('; ');
}

/** Parses `input`, or throws a 400 that names the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, 'invalid_request', formatIssues(result.error));
  return result.data;
}
