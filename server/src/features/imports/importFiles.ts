import type { Services } from '../../services.ts';
import type { ImportKey } from './queries.ts';

function getDirectoryKey(userId: string): string {
  return `imports/${userId}`;
}

export function getUploadKey({ userId, id }: ImportKey): string {
  return `${getDirectoryKey(userId)}/${id}`;
}

/** Removes all of a user's uploaded import files. Exports are streamed and leave no file. */
export function removeUserImportFiles({ storage }: Services, userId: string): Promise<void> {
  return storage.removeFiles(getDirectoryKey(userId));
}
