import type { MediaStorage } from '../../adapters/storage.ts';
import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { requireFound } from '../../http/HttpError.ts';
import type { Page } from '../../http/pagination.ts';
import { signUrl } from '../../http/signedUrls.ts';
import type { Services } from '../../services.ts';
import { markContentDeleted, replaceLinkedTitles } from '../contents/queries.ts';
import {
  deleteVideoRow,
  findVideo,
  listOwnVideos,
  listPublishedVideos,
  listUserVideoIds,
} from './queries.ts';
import type { Video, VideoQuery } from './schemas.ts';
import { getVideoKeys } from './videoFiles.ts';

export interface VideoStores {
  db: Queryable;
  storage: MediaStorage;
}

function signHiddenMedia(secret: string, video: Video): Video {
  const { isHidden, mediaUrl, thumbUrl } = video;
  if (!isHidden || !mediaUrl || !thumbUrl) return video;
  return { ...video, mediaUrl: signUrl(secret, mediaUrl), thumbUrl: signUrl(secret, thumbUrl) };
}

export async function requireVideo(
  { db, secret }: Services,
  viewer: Viewer,
  videoId: string,
): Promise<Video> {
  const video = requireFound(await findVideo(db, viewer, videoId), `videoId=${videoId}`);
  return signHiddenMedia(secret, video);
}

export async function listVideos(
  { db, secret }: Services,
  viewer: Viewer,
  query: VideoQuery,
): Promise<Page<Video>> {
  if (query.userId !== viewer.id) return listPublishedVideos(db, viewer, query);

  const page = await listOwnVideos(db, viewer, query);
  return { ...page, items: page.items.map((video) => signHiddenMedia(secret, video)) };
}

/** Call this in a transaction, so that a failure to remove the files keeps the row. */
export async function deleteVideo({ db, storage }: VideoStores, videoId: string): Promise<void> {
  // Locks `videos` before `contents`, in the same order as the processing job.
  await deleteVideoRow(db, videoId);
  await markContentDeleted(db, videoId);
  await replaceLinkedTitles(db, videoId, []);
  await storage.removeFiles(getVideoKeys(videoId).directory);
}

/** Call this before deleting the user's row, whose cascade removes the ids of their videos. */
export async function removeUserVideoFiles(
  { db, storage }: VideoStores,
  userId: string,
): Promise<void> {
  for (const videoId of await listUserVideoIds(db, userId)) {
    await storage.removeFiles(getVideoKeys(videoId).directory);
  }
}
