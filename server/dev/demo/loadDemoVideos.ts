import { createReadStream } from 'node:fs';
import { link, stat } from 'node:fs/promises';

import { v5 as createNameBasedUuid } from 'uuid';

import { getCatalogTitleId } from '../../src/features/catalog/stableIds.ts';
import { replaceLinkedTitles } from '../../src/features/contents/queries.ts';
import { getVideoKeys } from '../../src/features/videos/videoFiles.ts';
import type { Locale } from '../../src/locales.ts';
import { createRandom } from '../random.ts';
import type { DemoContext, DemoUser } from './demoContext.ts';
import { getTestUser, listGeneratedUsers } from './demoUsers.ts';
import { SAMPLE_CLIP_PATH } from './loadDemoTrailers.ts';
import { DEMO_VIDEOS, type DemoVideo } from './videos/demoVideos.ts';

const CLIP = { key: 'videos/sample-clip.mp4', durationSeconds: 30, aspectRatio: 16 / 9 };
const CLIP_CREDIT = 'Big Buck Bunny, Blender Foundation, CC BY 3.0';
const SAMPLE_LABELS: Record<Locale, string> = {
  'en-US': 'Sample',
  'es-419': 'Muestra',
  'pt-BR': 'Exemplo',
};

function selectAuthor(users: DemoUser[], video: DemoVideo): DemoUser {
  if (video.isByTestMember) return getTestUser(users, 'member');
  const otherUsers = listGeneratedUsers(users);
  return createRandom(video.frameName).pickItem(
    otherUsers.filter(({ locale }) => locale === video.locale),
  );
}

async function loadVideo({ db, storage, users }: DemoContext, video: DemoVideo): Promise<void> {
  const id = createNameBasedUuid(`video:${video.frameName}`, createNameBasedUuid.URL);
  const keys = getVideoKeys(id);
  const frameUrl = new URL(`videos/${video.frameName}.webp`, import.meta.url);
  await storage.removeFiles(keys.directory);
  await storage.writeFile(keys.thumbnail, createReadStream(frameUrl));
  // Hard links store the clip once, yet let each video be deleted by itself.
  await link(storage.resolvePath(CLIP.key), storage.resolvePath(keys.media));
  const { size: sizeBytes } = await stat(SAMPLE_CLIP_PATH);

  await db.query(
    `INSERT INTO contents (id, type, user_id, language, is_public, created_at, published_at)
     SELECT $1, 'video', $2, $3, true, published_at, published_at
       FROM (SELECT now() - make_interval(hours => $4) AS published_at) AS publication`,
    [id, selectAuthor(users, video).id, video.locale, video.publishedHoursAgo],
  );
  const caption = `${SAMPLE_LABELS[video.locale]}: ${video.caption} (${CLIP_CREDIT})`;
  await db.query(
    `INSERT INTO videos (id, upload_id, status, caption, size_bytes, received_bytes,
                         duration_seconds, aspect_ratio, dominant_color)
     VALUES ($1, $1, 'ready', $2, $3, $3, $4, $5, $6)`,
    [id, caption, sizeBytes, CLIP.durationSeconds, CLIP.aspectRatio, video.dominantColor],
  );
  await replaceLinkedTitles(db, id, video.titleSlugs.map(getCatalogTitleId));
}

/** Every video plays the sample clip as it is, so no transcoding runs at start-up. */
export async function loadDemoVideos(context: DemoContext): Promise<void> {
  await context.storage.writeFile(CLIP.key, createReadStream(SAMPLE_CLIP_PATH));
  for (const video of DEMO_VIDEOS) await loadVideo(context, video);
  await context.storage.removeFiles(CLIP.key);
}
