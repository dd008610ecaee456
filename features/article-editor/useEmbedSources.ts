import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { resolveImageUrl } from '@/lib/api/mediaUrls';

import type { DraftFields } from './draft';
import type { EmbedSources } from './protocol';

const POSTER_WIDTH = 44;

export function useEmbedSources({ bodyImages, bodyTitles }: DraftFields): EmbedSources {
  const { width: windowWidth } = useWindowDimensions();

  return useMemo(() => {
    const sources: EmbedSources = { imageUrls: {}, titleCards: {} };
    for (const image of bodyImages) {
      sources.imageUrls[image.id] = resolveImageUrl(image.mediaUrl, windowWidth);
    }
    for (const title of bodyTitles) {
      sources.titleCards[title.id] = {
        name: title.name,
        metadata: joinMetadata([title.year, title.directorName]),
        posterUrl: resolveImageUrl(title.posterUrl, POSTER_WIDTH),
      };
    }
    return sources;
  }, [bodyImages, bodyTitles, windowWidth]);
}
