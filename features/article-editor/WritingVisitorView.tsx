import { VisitorView } from '@/components/VisitorView';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function WritingVisitorView() {
  const { t } = useTranslation();

  return (
    <VisitorView
      icon="create-outline"
      title={t('articleEditor.visitorTitle')}
      message={t('articleEditor.visitorMessage')}
    />
  );
}
