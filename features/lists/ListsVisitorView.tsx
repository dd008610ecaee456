import { VisitorView } from '@/components/VisitorView';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function ListsVisitorView() {
  const { t } = useTranslation();
  return <VisitorView title={t('lists.visitorTitle')} message={t('lists.visitorMessage')} />;
}
