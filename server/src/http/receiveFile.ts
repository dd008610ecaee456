import type { Request, RequestHandler } from 'express';
import multer from 'multer';

import { MEMBER_ACCESS } from './access.ts';
import { HttpError } from './HttpError.ts';

const MAX_FIELD_COUNT = 10;

/** Returns middleware that reads the multipart part named `file` into memory, for members only. */
export function receiveFile({ maxBytes }: { maxBytes: number }): RequestHandler {
  const limits = { fileSize: maxBytes, files: 1, fields: MAX_FIELD_COUNT };
  const parseMultipart = multer({ limits }).single('file');

  return (request, response, next) => {
    MEMBER_ACCESS.authorizeUser(response.locals.user);

    return parseMultipart(request, response, (error: unknown) => {
      // multer reports a truncated or malformed body as a plain Error, which would become a 500.
      const isMalformed = error instanceof Error && !(error instanceof multer.MulterError);
      next(isMalformed ? new HttpError(400, 'invalid_request', error.message) : error);
    });
  };
}

/** Returns the file that `receiveFile` read, or throws a 400. */
export function requireFile(request: Request): Express.Multer.File {
  if (!request.file) {
    throw new HttpError(400, 'invalid_request', 'The multipart part named "file" is missing');
  }
  return request.file;
}
