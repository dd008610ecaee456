import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** `purpose` keeps a hash computed for one use from being valid in another. */
export function computeHmac(secret: string, purpose: string, text: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${text}`).digest('hex');
}

/** Compares two hashes in constant time. */
export function areHashesEqual(actualHash: string, expectedHash: string): boolean {
  const actual = Buffer.from(actualHash);
  const expected = Buffer.from(expectedHash);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
