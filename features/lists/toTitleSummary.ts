import type { Schemas } from '@/lib/api/types';

/** Drops the cast, synopsis and other detail fields, which would be stored with a queued edit. */
export function toTitleSummary(title: Schemas['TitleSummary']): Schemas['TitleSummary'] {
  return {
    id: title.id,
    kind: title.kind,
    name: title.name,
    originalName: title.originalName,
    year: title.year,
    genres: title.genres,
    directorName: title.directorName,
    posterUrl: title.posterUrl,
    backdropUrl: title.backdropUrl,
    dominantColor: title.dominantColor,
    avgRating: title.avgRating,
    ratingCount: title.ratingCount,
  };
}
