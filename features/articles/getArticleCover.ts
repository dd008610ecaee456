import type { Schemas } from '@/lib/api/types';

export type CoverFields = Pick<Schemas['ArticleSummary'], 'coverImage' | 'titles'>;

/** Returns the image props of the uploaded cover, or else of the first linked title's backdrop. */
export function getArticleCover({ coverImage, titles: [firstTitle] }: CoverFields) {
  if (coverImage) return { path: coverImage.mediaUrl, placeholderColor: coverImage.dominantColor };
  if (firstTitle)
    return { path: firstTitle.backdropUrl, placeholderColor: firstTitle.dominantColor };
  return null;
}
