import type { Schemas } from '@/lib/api/types';
import { getLocale } from '@/lib/i18n/localeStore';

/** Holds whole images and titles instead of ids, so that a queued draft can show them offline. */
export type DraftFields = Pick<
  Schemas['ArticleDraft'],
  'title' | 'bodyHtml' | 'tag' | 'language' | 'coverImage' | 'titles' | 'bodyImages' | 'bodyTitles'
>;

export type Draft = DraftFields &
  Pick<Schemas['ArticleDraft'], 'id' | 'status' | 'publishedAt' | 'editedAt'> & {
    /** Null until the first save. */
    updatedAt: string | null;
  };

export function createEmptyDraft(articleId: string): Draft {
  return {
    id: articleId,
    status: 'draft',
    title: '',
    bodyHtml: '',
    tag: 'opinion',
    language: getLocale(),
    coverImage: null,
    titles: [],
    bodyImages: [],
    bodyTitles: [],
    publishedAt: null,
    editedAt: null,
    updatedAt: null,
  };
}

/** A field that is absent from `fields` stays undefined, and so is left out of the request. */
export function toRequestBody(fields: Partial<DraftFields>): Schemas['ArticleDraftChanges'] {
  const { title, bodyHtml, tag, language, coverImage, titles } = fields;
  return {
    title,
    bodyHtml,
    tag,
    language,
    coverImageId: coverImage && coverImage.id,
    titleIds: titles?.map(({ id }) => id),
  };
}
