import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Describes the option of the list's template, such as "Top 10", "Horror" or "1999". */
export function useTemplateLabel({
  template,
  targetCount,
  genre,
  year,
}: Schemas['List']): string | null {
  const { t } = useTranslation();
  const { getGenreLabel } = useCatalogLabels();

  if (template === 'ranked' && targetCount !== null)
    return t('customLists.topCount', { target: targetCount });
  if (template === 'themed' && genre !== null) return getGenreLabel(genre);
  if (template === 'year' && year !== null) return String(year);
  return null;
}
