import { STATUS_CODES } from 'node:http';

import type { NextFunction, Request, Response } from 'express';
import multer from 'multer';
import pg from 'pg';
import { z } from 'zod';

import { isDatabaseUnavailableError } from '../db/isDatabaseUnavailableError.ts';
import { HttpError } from './HttpError.ts';

/** SQLSTATEs of a well-formed number, date or UTC offset that PostgreSQL's type cannot hold. */
const OUT_OF_RANGE_SQLSTATES = ['22003', '22008', '22009'];

/** Express, its body parser and its file sender throw errors of this shape. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;

  if (error instanceof multer.MulterError) {
    return error.code === 'LIMIT_FILE_SIZE'
      ? new HttpError(413, 'payload_too_large', error.message)
      : new HttpError(400, 'invalid_request', error.message);
  }
  if (error instanceof pg.DatabaseError && OUT_OF_RANGE_SQLSTATES.includes(error.code ?? '')) {
    return new HttpError(400, 'invalid_request', error.message);
  }
  // The app gives up on a queued edit after five 500s, but retries a 503 until the outage ends.
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(503, 'service_unavailable', 'The database is unavailable');
  }

  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new HttpError(500, 'internal_error', 'The request failed on the server');
  // The file sender's own 404 message contains a path on the server's disk.
  if (clientError.status === 404) return new HttpError(404, 'not_found', 'The file does not exist');
  const code = clientError.status === 413 ? 'payload_too_large' : 'invalid_request';
  return new HttpError(clientError.status, code, clientError.message);
}

export function handleUnknownRoute(request: Request): never {
  throw new HttpError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, headers } = convertToHttpError(error);
  if (status >= 500) request.app.locals.services.logger.error({ error }, 'request failed');

  response
    .status(status)
    .set({ ...headers, 'Cache-Control': 'no-store' })
    .type('application/problem+json')
    .json({ type: 'about:blank', title: STATUS_CODES[status], status, code, detail: message });
}
