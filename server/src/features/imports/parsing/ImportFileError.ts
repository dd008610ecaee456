import type { ImportFailure } from '../schemas.ts';

/** A problem that makes the whole upload unusable. */
export class ImportFileError extends Error {
  constructor(
    readonly failure: ImportFailure,
    options?: ErrorOptions,
  ) {
    super(`The upload is rejected with code=${failure.code}`, options);
  }
}
