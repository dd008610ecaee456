import { buffer } from 'node:stream/consumers';

import yauzl from 'yauzl';

import { LIMITS } from '../../../limits.ts';
import { ImportFileError } from './ImportFileError.ts';
import { createLabel } from './importedText.ts';

const ZIP_SIGNATURE = 'PK';
const HISTORY_PATH_PATTERN =
  /(^|\/)(watched|watchlist|ratings|diary|reviews|lists|lists\/[^/]+)\.csv$/i;
/** These directories repeat the names of the history files. */
const IGNORED_PATH_PATTERN = /(^|\/)(deleted|orphaned|likes|__MACOSX)\//i;
const MAX_FILE_COUNT = 5000;
const SEPARATOR_BYTES = Buffer.from(',;\t|\n\r');
const MAX_SEPARATORS_PER_ROW = 40;

export interface UploadedFile {
  path: string;
  bytes: Buffer;
}

export function isArchive({ bytes }: UploadedFile): boolean {
  return bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
}

async function readArchive(bytes: Buffer): Promise<UploadedFile[]> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const files: UploadedFile[] = [];
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    const { fileName, uncompressedSize } = entry;
    if (!HISTORY_PATH_PATTERN.test(fileName) || IGNORED_PATH_PATTERN.test(fileName)) continue;

    // yauzl fails a stream that outgrows its declared size, so the declared sizes bound memory.
    unpackedBytes += uncompressedSize;
    if (unpackedBytes > LIMITS.importFile.maxUnpackedBytes || files.length >= MAX_FILE_COUNT) {
      throw new ImportFileError({ code: 'archive_too_large' });
    }
    const stream = await archive.openReadStreamPromise(entry);
    files.push({ path: createLabel(fileName), bytes: await buffer(stream) });
  }
  return files;
}

/** Rows can be counted only after parsing, which must not start on millions of tiny cells. */
function enforceCellLimit(files: UploadedFile[]): void {
  let remainingCount = LIMITS.importFile.maxRowCount * MAX_SEPARATORS_PER_ROW;
  for (const { bytes } of files) {
    for (const byte of SEPARATOR_BYTES) {
      for (let index = bytes.indexOf(byte); index >= 0; index = bytes.indexOf(byte, index + 1)) {
        remainingCount -= 1;
        if (remainingCount < 0) throw new ImportFileError({ code: 'too_many_rows' });
      }
    }
  }
}

/** Returns the history files of a ZIP, or `upload` itself if it is not one. */
export async function unpackUpload(upload: UploadedFile): Promise<UploadedFile[]> {
  try {
    const files = isArchive(upload) ? await readArchive(upload.bytes) : [upload];
    enforceCellLimit(files);
    return files;
  } catch (cause) {
    if (cause instanceof ImportFileError) throw cause;
    throw new ImportFileError({ code: 'invalid_archive' }, { cause });
  }
}
