import type { Viewer } from '../../http/access.ts';
import { requireFound } from '../../http/HttpError.ts';
import type { Page } from '../../http/pagination.ts';
import type { Services } from '../../services.ts';
import { signImage } from '../images/service.ts';
import { findOwnDraft, listOwnDrafts } from './draftQueries.ts';
import { findPublishedArticle } from './queries.ts';
import type { Article, ArticleSummary, Draft, DraftQuery, DraftSummary } from './schemas.ts';

function signCover<Summary extends ArticleSummary>(secret: string, summary: Summary): Summary {
  if (!summary.coverImage) return summary;
  const coverImage = signImage(secret, summary.coverImage);
  return { ...summary, coverImage, coverUrl: coverImage.mediaUrl };
}

function signImages<Version extends Article>(secret: string, version: Version): Version {
  const bodyImages = version.bodyImages.map((image) => signImage(secret, image));
  return { ...signCover(secret, version), bodyImages };
}

export async function getDraft(
  { db, secret }: Services,
  viewer: Viewer,
  articleId: string,
): Promise<Draft> {
  const draft = await findOwnDraft(db, viewer, articleId);
  return signImages(secret, requireFound(draft, `articleId=${articleId}`));
}

/** Returns the published version, or the draft to the author of an article that is not published. */
export async function getArticle(
  services: Services,
  viewer: Viewer,
  articleId: string,
): Promise<Article> {
  const article = await findPublishedArticle(services.db, viewer, articleId);
  if (!article) return getDraft(services, viewer, articleId);
  return article.isHidden ? signImages(services.secret, article) : article;
}

export async function listDrafts(
  { db, secret }: Services,
  viewer: Viewer,
  query: DraftQuery,
): Promise<Page<DraftSummary>> {
  const page = await listOwnDrafts(db, viewer, query);
  return { ...page, items: page.items.map((draft) => signCover(secret, draft)) };
}
