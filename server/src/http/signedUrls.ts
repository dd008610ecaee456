import { secondsInDay } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Request } from 'express';
import { z } from 'zod';

import { areHashesEqual, computeHmac } from '../hashing.ts';

const MIN_LIFETIME_DAYS = 1;

const signatureQuerySchema = z.object({ expires: z.coerce.number().int(), signature: z.string() });

function computeSignature(secret: string, path: string, expires: number): string {
  return computeHmac(secret, 'signed-url', `${expires}:${path}`);
}

/**
 * Returns `path` with a signature that is valid for 24 to 48 hours. The expiry is rounded up to
 * midnight UTC, so that the URL, which is the phone's cache key, changes only once a day.
 */
export function signUrl(secret: string, path: string, now = new Date()): string {
  const expires = (Math.ceil(getUnixTime(now) / secondsInDay) + MIN_LIFETIME_DAYS) * secondsInDay;
  return `${path}?expires=${expires}&signature=${computeSignature(secret, path, expires)}`;
}

/** Checks the signature of the request's path. Other query parameters are not signed. */
export function hasValidSignature(request: Request): boolean {
  const query = signatureQuerySchema.safeParse(request.query).data;
  if (!query || query.expires < getUnixTime(new Date())) return false;

  const { secret } = request.app.locals.services;
  return areHashesEqual(query.signature, computeSignature(secret, request.path, query.expires));
}
