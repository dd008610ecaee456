import { MESSAGES } from '@/lib/i18n/messages';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Falls back to `code`, because a newer server may send one that this version has no label for. */
function getLabel(labelsByCode: Partial<Record<string, string>>, code: string): string {
  return labelsByCode[code] ?? code;
}

export function useCatalogLabels() {
  const { locale } = useTranslation();
  const { catalog } = MESSAGES[locale];

  return {
    getGenreLabel: (code: string) => getLabel(catalog.genres, code),
    getCountryLabel: (code: string) => getLabel(catalog.countries, code),
    getCrewRoleLabel: (code: string) => getLabel(catalog.crewRoles, code),
    getAwardEventLabel: (code: string) => getLabel(catalog.awardEvents, code),
    getAwardCategoryLabel: (code: string) => getLabel(catalog.awardCategories, code),
  };
}
