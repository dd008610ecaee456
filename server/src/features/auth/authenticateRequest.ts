import type { NextFunction, Request, Response } from 'express';

import { HttpError } from '../../http/HttpError.ts';
import { authenticateToken } from './sessionService.ts';

/** An invalid token is a 401 on public routes too, which tells the app to sign in again. */
export async function authenticateRequest(
  request: Request,
  response: Response,
  next: NextFunction,
): Promise<void> {
  const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  const user = token ? await authenticateToken(request.app.locals.services.db, token) : null;
  if (token && !user) {
    throw new HttpError(401, 'unauthenticated', 'The bearer token is unknown, expired or revoked');
  }
  response.locals.user = user;
  next();
}
