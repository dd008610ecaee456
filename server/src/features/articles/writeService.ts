import type { Queryable } from '../../db/query.ts';
import { HttpError } from '../../http/HttpError.ts';
import { LIMITS } from '../../limits.ts';
import type { Locale } from '../../locales.ts';
import {
  insertContent,
  isContentDeleted,
  markContentDeleted,
  replaceLinkedTitles,
  setContentPublic,
  type ContentKey,
} from '../contents/queries.ts';
import { requireOwnContent } from '../contents/service.ts';
import { retainOwnImage } from '../images/queries.ts';
import {
  insertEmptyDraft,
  setDraftBody,
  setDraftFields,
  setDraftEditTimes,
  type DraftEdit,
  type DraftFields,
} from './draftQueries.ts';
import type { PreparedBody } from './prepareBody.ts';
import { copyDraftToPublished, deleteVersions } from './queries.ts';

interface ArticleEdit extends DraftEdit {
  /** The language of a new article whose first edit names none. */
  locale: Locale;
}

function createContentKey(userId: string, articleId: string): ContentKey {
  return { id: articleId, type: 'article', userId };
}

async function ensureOwnArticle(db: Queryable, edit: ArticleEdit): Promise<void> {
  const key = createContentKey(edit.userId, edit.articleId);
  const isNew = await insertContent(db, { ...key, language: edit.locale });
  if (isNew) await insertEmptyDraft(db, edit);
  else await requireOwnContent(db, key);
}

function validateBodyLength({ characterCount }: PreparedBody): void {
  const { minLength, maxLength } = LIMITS.articleBody;
  if (characterCount < minLength) {
    const detail = `bodyHtml has characterCount=${characterCount}, below minLength=${minLength}`;
    throw new HttpError(400, 'article_too_short', detail);
  }
  if (characterCount > maxLength) {
    const detail = `bodyHtml has characterCount=${characterCount}, above maxLength=${maxLength}`;
    throw new HttpError(400, 'article_too_long', detail);
  }
}

/** Creates the article if its id is new. */
export async function saveDraft(
  db: Queryable,
  edit: ArticleEdit,
  fields: DraftFields,
  body: PreparedBody | null,
): Promise<void> {
  await ensureOwnArticle(db, edit);
  const coverImageId =
    fields.coverImageId && (await retainOwnImage(db, edit.userId, fields.coverImageId));
  await setDraftFields(db, edit, { ...fields, coverImageId });
  if (body) await setDraftBody(db, edit, body);
}

export async function publishArticle(
  db: Queryable,
  edit: ArticleEdit,
  fields: DraftFields,
  body: PreparedBody,
): Promise<void> {
  const { articleId } = edit;
  validateBodyLength(body);
  await saveDraft(db, edit, fields, body);

  const { titleIds } = await setDraftEditTimes(db, edit);
  await copyDraftToPublished(db, articleId);
  await replaceLinkedTitles(db, articleId, titleIds);
  await setContentPublic(db, articleId, true);
}

/** Likes, comments and the publication date return when the article is published again. */
export async function unpublishArticle(
  db: Queryable,
  userId: string,
  articleId: string,
): Promise<void> {
  await requireOwnContent(db, createContentKey(userId, articleId));
  await setContentPublic(db, articleId, false);
}

/** Succeeds on an unknown id too, leaving a tombstone that refuses a save still in transit. */
export async function deleteArticle(db: Queryable, edit: ArticleEdit): Promise<void> {
  if (await isContentDeleted(db, createContentKey(edit.userId, edit.articleId))) return;
  await ensureOwnArticle(db, edit);
  await markContentDeleted(db, edit.articleId);
  await deleteVersions(db, edit.articleId);
}
