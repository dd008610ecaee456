import { VisitorView } from '@/components/VisitorView';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function CommunitiesVisitorView() {
  const { t } = useTranslation();

  return (
    <VisitorView
      icon="people-outline"
      title={t('communities.visitor.title')}
      message={t('communities.visitor.message')}
    />
  );
}
