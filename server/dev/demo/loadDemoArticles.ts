import { subHours } from 'date-fns/subHours';
import { v5 as createNameBasedUuid } from 'uuid';

import { prepareBody } from '../../src/features/articles/prepareBody.ts';
import { publishArticle, saveDraft } from '../../src/features/articles/writeService.ts';
import { renderBackdrop } from '../../src/features/artwork/renderArtwork.ts';
import { getCatalogTitleId } from '../../src/features/catalog/stableIds.ts';
import { saveImage } from '../../src/features/images/service.ts';
import { localeSchema, type Locale } from '../../src/locales.ts';
import { createRandom } from '../random.ts';
import { ILLUSTRATIONS, type DemoArticle } from './articles/demoArticle.ts';
import { ENGLISH_ARTICLES } from './articles/englishArticles.ts';
import { PORTUGUESE_ARTICLES } from './articles/portugueseArticles.ts';
import { SPANISH_ARTICLES } from './articles/spanishArticles.ts';
import type { DemoContext, DemoUser } from './demoContext.ts';
import { getTestUser, listGeneratedUsers } from './demoUsers.ts';

const ILLUSTRATION_WIDTH = 800;
const DRAFT_AGE_HOURS = 3;
const ARTICLES: Record<Locale, DemoArticle[]> = {
  'en-US': ENGLISH_ARTICLES,
  'es-419': SPANISH_ARTICLES,
  'pt-BR': PORTUGUESE_ARTICLES,
};

function selectAuthor(users: DemoUser[], article: DemoArticle, locale: Locale): DemoUser {
  if (article.isByTestMember) return getTestUser(users, 'member');
  const candidates = listGeneratedUsers(users).filter((user) => user.locale === locale);
  return createRandom(article.title).pickItem(candidates);
}

/** Uploads the illustrations that `article` uses, and returns their image ids by key. */
async function uploadIllustrations(
  context: DemoContext,
  author: DemoUser,
  article: DemoArticle,
): Promise<Map<string, string>> {
  const imageIds = new Map<string, string>();
  for (const [key, illustration] of Object.entries(ILLUSTRATIONS)) {
    if (article.cover !== key && !article.bodyHtml.includes(`data-image-id="${key}"`)) continue;

    const artwork = { ...illustration, font: 'anton' } as const;
    const file = await renderBackdrop({ artwork, width: ILLUSTRATION_WIDTH, hasGlyph: true });
    imageIds.set(key, (await saveImage(context, author.id, file)).id);
  }
  return imageIds;
}

async function loadArticle(
  context: DemoContext,
  author: DemoUser,
  article: DemoArticle,
): Promise<void> {
  const { db } = context;
  const imageIds = await uploadIllustrations(context, author, article);
  const bodyHtml = article.bodyHtml
    .replace(/(?<=data-image-id=")[^"]+/g, (key) => imageIds.get(key) ?? key)
    .replace(/(?<=data-title-id=")[^"]+/g, getCatalogTitleId);
  const body = await prepareBody(db, author.id, bodyHtml);
  const fields = {
    title: article.title,
    tag: article.tag,
    titleIds: article.titleSlugs.map(getCatalogTitleId),
    coverImageId: article.cover && imageIds.get(article.cover),
  };
  const articleId = createNameBasedUuid(article.title, createNameBasedUuid.URL);
  const editedAt = subHours(new Date(), article.publishedHoursAgo ?? DRAFT_AGE_HOURS).toISOString();
  const edit = { articleId, editedAt, userId: author.id, locale: author.locale };

  if (article.publishedHoursAgo === undefined) {
    await saveDraft(db, edit, fields, body);
    return;
  }
  await publishArticle(db, edit, fields, body);
  await db.query('UPDATE contents SET created_at = $2, published_at = $2 WHERE id = $1', [
    articleId,
    editedAt,
  ]);
}

export async function loadDemoArticles(context: DemoContext): Promise<void> {
  for (const locale of localeSchema.options) {
    for (const article of ARTICLES[locale]) {
      await loadArticle(context, selectAuthor(context.users, article, locale), article);
    }
  }
}
