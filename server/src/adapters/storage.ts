import { randomUUID } from 'node:crypto';
import { access, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** Stores media under keys such as `images/<id>/original.webp`. Only the server composes keys. */
export interface MediaStorage {
  resolvePath: (key: string) => string;
  hasFile: (key: string) => Promise<boolean>;
  /** Readers see the whole file or none of it. */
  writeFile: (key: string, data: Buffer | Readable) => Promise<void>;
  /** Removes the file or the directory at `key`, if there is one. */
  removeFiles: (key: string) => Promise<void>;
}

export function createDiskStorage(mediaDirectory: string): MediaStorage {
  function resolvePath(key: string): string {
    return path.resolve(mediaDirectory, key);
  }

  return {
    resolvePath,
    hasFile: (key) =>
      access(resolvePath(key)).then(
        () => true,
        () => false,
      ),
    async writeFile(key, data) {
      const filePath = resolvePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, data);
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    removeFiles: (key) => rm(resolvePath(key), { recursive: true, force: true }),
  };
}
