import { VisitorView } from '@/components/VisitorView';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function ProfileVisitorView() {
  const { t } = useTranslation();

  return (
    <VisitorView
      icon="person-outline"
      title={t('profile.visitor.title')}
      message={t('profile.visitor.message')}
    />
  );
}
