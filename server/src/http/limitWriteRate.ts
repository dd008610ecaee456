import type { NextFunction, Request, Response } from 'express';

import type { RateLimit } from './rateLimiter.ts';

/** Leaves room for a phone to replay 1,000 queued edits at once. */
const WRITE_RATE_LIMIT: RateLimit = { name: 'writes', maxPoints: 3000, durationSeconds: 300 };
const READ_METHODS = ['GET', 'HEAD', 'OPTIONS'];

export async function limitWriteRate(
  request: Request,
  response: Response,
  next: NextFunction,
): Promise<void> {
  const { user } = response.locals;
  if (user && !READ_METHODS.includes(request.method)) {
    await request.app.locals.services.rateLimiter.consumePoints(WRITE_RATE_LIMIT, user.id);
  }
  next();
}
