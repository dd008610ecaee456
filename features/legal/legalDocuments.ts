import type { Translator } from '@/lib/i18n/messages';

export const LEGAL_DOCUMENTS = [
  { name: 'guidelines', icon: 'people-outline', href: '/legal/guidelines' },
  { name: 'terms', icon: 'document-text-outline', href: '/legal/terms' },
  { name: 'privacy', icon: 'shield-checkmark-outline', href: '/legal/privacy' },
] as const;

export type LegalDocumentName = (typeof LEGAL_DOCUMENTS)[number]['name'];

export function listLegalLinks(t: Translator) {
  return LEGAL_DOCUMENTS.map(({ name, icon, href }) => ({
    icon,
    href,
    label: t(`legal.${name}.title`),
  }));
}
