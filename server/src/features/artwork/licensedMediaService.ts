import path from 'node:path';

import { runInTransaction } from '../../db/transactions.ts';
import type { Services } from '../../services.ts';
import {
  createImportReport,
  type ImportCounts,
  type ImportListener,
} from '../catalog/importReport.ts';
import { refreshTitles } from '../titles/queries.ts';
import {
  BadMediaFileError,
  computeFileHash,
  convertMediaFile,
  listMediaPaths,
  parseMediaPath,
} from './licensedMediaFiles.ts';
import { findLicensedMediaKeys, setLicensedMediaKey } from './licensedMediaQueries.ts';
import type { MediaType } from './schemas.ts';

const KEY_HASH_LENGTH = 16;

type MediaServices = Pick<Services, 'db' | 'storage'>;

interface Attachment {
  filePath: string;
  titleId: string;
  mediaType: MediaType;
  previousKey: string | null;
}

/** The key depends on the file's contents, so URLs stay immutable and a second run is detected. */
async function computeStorageKey({ filePath, titleId, mediaType }: Attachment): Promise<string> {
  const hash = (await computeFileHash(filePath)).slice(0, KEY_HASH_LENGTH);
  return mediaType === 'trailer'
    ? `trailers/${titleId}-${hash}.mp4`
    : `licensed-artwork/${titleId}-${mediaType}-${hash}.webp`;
}

async function attachFile(
  { db, storage }: MediaServices,
  attachment: Attachment,
): Promise<keyof ImportCounts> {
  const { filePath, titleId, mediaType, previousKey } = attachment;
  const key = await computeStorageKey(attachment);
  if (key === previousKey && (await storage.hasFile(key))) return 'unchanged';

  await storage.writeFile(key, await convertMediaFile(filePath, mediaType));
  await runInTransaction(db, async (transaction) => {
    await setLicensedMediaKey(transaction, titleId, mediaType, key);
    await refreshTitles(transaction, [titleId]);
  });
  // A key without the title's id names a file that other titles may share.
  if (previousKey !== key && previousKey?.includes(titleId)) await storage.removeFiles(previousKey);
  return previousKey ? 'updated' : 'added';
}

export async function attachLicensedMedia(
  services: MediaServices,
  directory: string,
  listener: ImportListener,
): Promise<ImportCounts> {
  const report = createImportReport(listener);
  const attachedPathsByTarget = new Map<string, string>();

  async function attachPath(mediaPath: string): Promise<void> {
    const { identifier, mediaType } = parseMediaPath(mediaPath);
    const keys = await findLicensedMediaKeys(services.db, identifier);
    if (!keys) throw new BadMediaFileError(`no title has id=${identifier}`);

    const target = `${keys.titleId}:${mediaType}`;
    const attachedPath = attachedPathsByTarget.get(target);
    if (attachedPath)
      throw new BadMediaFileError(`${attachedPath} is already this title's ${mediaType}`);

    const outcome = await attachFile(services, {
      filePath: path.join(directory, mediaPath),
      titleId: keys.titleId,
      mediaType,
      previousKey: keys[mediaType],
    });
    report.counts[outcome] += 1;
    attachedPathsByTarget.set(target, mediaPath);
  }

  for (const [index, mediaPath] of (await listMediaPaths(directory)).entries()) {
    try {
      await attachPath(mediaPath);
    } catch (error) {
      if (!(error instanceof BadMediaFileError)) throw error;
      report.skipRow(mediaPath, error.message);
    }
    report.reportProgress('Attaching files', index + 1);
  }
  return report.counts;
}
