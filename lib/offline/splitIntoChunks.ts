export const MAX_CHUNK_LENGTH = 500;
/** Shorter chunks are merged with adjacent changes, so that single edits do not fragment a list. */
const MIN_REUSED_CHUNK_LENGTH = 100;

export type Chunk = unknown[];

/**
 * Splits `items` into chunks of at most `MAX_CHUNK_LENGTH`. A run of items that is identical to one
 * of `previousChunks` is returned as that same array, so that an insertion or removal changes only
 * the chunk around it instead of shifting every later one.
 */
export function splitIntoChunks(items: unknown[], previousChunks: Chunk[]): Chunk[] {
  const reusableChunks = previousChunks.filter((chunk) => chunk.length >= MIN_REUSED_CHUNK_LENGTH);
  const chunks: Chunk[] = [];
  let newChunk: Chunk | undefined;
  let index = 0;

  while (index < items.length) {
    const reusedChunk = reusableChunks.find((chunk) =>
      chunk.every((item, offset) => item === items[index + offset]),
    );
    if (reusedChunk) {
      chunks.push(reusedChunk);
      newChunk = undefined;
      index += reusedChunk.length;
      continue;
    }

    if (!newChunk || newChunk.length === MAX_CHUNK_LENGTH) {
      newChunk = [];
      chunks.push(newChunk);
    }
    newChunk.push(items[index]);
    index += 1;
  }
  return chunks;
}
