import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';

import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  path: string;
  isCompressible: boolean;
  /** Called when the archive reaches this entry, so that one entry is in memory at a time. */
  openStream: () => Promise<Readable>;
}

/** Writes a ZIP to `output`. Rejects if an entry fails, but not if the reader of `output` leaves. */
export async function streamArchive(entries: ArchiveEntry[], output: Writable): Promise<void> {
  const archive = new ZipFile();
  let currentStream: Readable | undefined;
  let entryError: Error | undefined;
  let isClosed = false;

  function abortArchive(error: Error): void {
    entryError = error;
    output.destroy();
  }

  async function openEntry(entry: ArchiveEntry): Promise<Readable> {
    currentStream = (await entry.openStream()).on('error', abortArchive);
    return isClosed ? currentStream.destroy() : currentStream;
  }

  archive.on('error', abortArchive);
  for (const entry of entries) {
    archive.addReadStreamLazy(
      entry.path,
      { compress: entry.isCompressible },
      callbackify(() => openEntry(entry)),
    );
  }
  archive.end();

  await Promise.allSettled([pipeline(archive.outputStream, output)]);
  isClosed = true;
  currentStream?.destroy();
  if (entryError) throw entryError;
}
