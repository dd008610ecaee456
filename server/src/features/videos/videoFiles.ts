import { mkdir, open } from 'node:fs/promises';

import type { MediaStorage } from '../../adapters/storage.ts';

/** Returns the storage keys of a video. Nothing in `uploadDirectory` is ever served. */
export function getVideoKeys(videoId: string) {
  const directory = `videos/${videoId}`;
  return {
    directory,
    media: `${directory}/video.mp4`,
    thumbnail: `${directory}/thumbnail.webp`,
    uploadDirectory: `${directory}/upload`,
    source: `${directory}/upload/source`,
  };
}

/** Makes `chunk` the end of the source file, starting at `offset`, and flushes it to disk. */
export async function appendChunk(
  storage: MediaStorage,
  videoId: string,
  offset: number,
  chunk: Buffer,
): Promise<void> {
  const keys = getVideoKeys(videoId);
  await mkdir(storage.resolvePath(keys.uploadDirectory), { recursive: true });
  const file = await open(storage.resolvePath(keys.source), 'a');
  try {
    // Drops the bytes of a request whose transaction did not commit.
    await file.truncate(offset);
    await file.appendFile(chunk);
    await file.datasync();
  } finally {
    await file.close();
  }
}
