import { z } from 'zod';

const INVISIBLE_TEXT_PATTERN = /^[\p{Cc}\p{Default_Ignorable_Code_Point}\s]+$/u;

interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

/** Applies NFC, trims, and replaces lone surrogates, which UTF-8 cannot encode. */
export function normalizeText(text: string): string {
  return text
    .replace(/\p{Surrogate}/gu, '\uFFFD')
    .normalize('NFC')
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the schema of a user-typed string: normalized, free of NUL and within the limits. */
export function createTextSchema({ minLength = 0, maxLength }: LengthLimits): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => !text.includes('\0'), 'must not contain NUL')
    .refine((text) => countCodePoints(text) >= minLength, `is shorter than minLength=${minLength}`)
    .refine((text) => countCodePoints(text) <= maxLength, `is longer than maxLength=${maxLength}`)
    .refine(
      (text) => minLength === 0 || !INVISIBLE_TEXT_PATTERN.test(text),
      'must have a visible character',
    )
    .meta({ minLength, maxLength });
}
