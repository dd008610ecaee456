type CsvFileErrorCode = 'not_utf8' | 'malformed' | 'missing_header' | 'ambiguous_dates';

/** A problem that makes the whole file unusable, as opposed to one bad row. */
export class CsvFileError extends Error {
  constructor(
    readonly code: CsvFileErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
