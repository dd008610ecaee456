import { ArtworkBackdrop } from '@/components/ArtworkBackdrop';

import { getArticleCover, type CoverFields } from './getArticleCover';

const BACKDROP_HEIGHT = 240;

export function ArticleBackdrop({ article }: { article: CoverFields }) {
  const cover = getArticleCover(article);
  return cover && <ArtworkBackdrop {...cover} height={BACKDROP_HEIGHT} />;
}
